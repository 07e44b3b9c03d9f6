import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/time/instant';

import { createTaskFixture, getInstantFromNow } from '../support/fixtures';
import { renderApp } from '../support/render-app';
import {
  fillNewTask,
  listRowTitles,
  pressButton,
  pressControl,
  pressTab,
} from '../support/user-actions';

const task = createTaskFixture({
  deadlineUtc: '2027-01-14T22:00:00.000Z',
  timeZone: 'Europe/Berlin',
  reminderOffsetsMinutes: [0],
});

function renderSettings(tasks = []) {
  return renderApp({ tasks, launchUrl: 'dueline://settings' });
}

it('shows the task’s zone first when chosen', async () => {
  await renderSettings([task]);

  await pressButton('Show first');
  await pressControl('radio', 'Task’s time zone');
  await pressTab('Timeline');

  expect(screen.getByText('Thu 23:00 Berlin · 17:00 local')).toBeOnTheScreen();
});

it('archives done tasks after the chosen period', async () => {
  await renderSettings([{ ...task, status: 'done', completedAt: getInstantFromNow(-2 * DAY_MS) }]);

  await pressButton('Archive done tasks');
  await pressControl('radio', 'After 1 day');
  await pressTab('Timeline');
  await pressTab('Done');

  expect(screen.getByRole('button', { name: 'Show 1 archived' })).toBeOnTheScreen();
});

it('gives new tasks the chosen default reminders', async () => {
  await renderSettings();

  await pressButton('Default reminders');
  await pressControl('checkbox', '2 hours before');
  await pressButton('Done');
  await pressTab('Timeline');
  await fillNewTask({ title: 'Essay' });

  expect(screen.getByRole('checkbox', { name: '2 hours before' })).not.toBeChecked();
});

describe('backup', () => {
  /** Exports `task`, then picks the file on a fresh install. */
  async function pickExportedBackup() {
    const { fileTransfer } = await renderSettings([task]);
    await pressButton('Export backup');
    screen.unmount();

    const freshApp = await renderSettings();
    freshApp.fileTransfer.setPickedFile(fileTransfer.sharedFiles[0]);
    await pressButton('Restore from backup');
    return freshApp;
  }

  it('says what a restore would do before changing anything', async () => {
    const { store } = await pickExportedBackup();

    expect(
      screen.getByText('The backup from Tue 12 Jan will add 1 task. Nothing will be deleted.'),
    ).toBeOnTheScreen();
    expect(store.getState().taskRecords).toEqual([]);
  });

  it('restores the exported tasks', async () => {
    await pickExportedBackup();

    await pressButton('Restore');
    await pressTab('Timeline');

    expect(listRowTitles()).toEqual(['Report']);
  });

  it('schedules the reminders of restored tasks', async () => {
    const { notifier } = await pickExportedBackup();

    await pressButton('Restore');

    expect(notifier.getPendingNotifications()).toMatchObject([{ title: 'Report' }]);
  });

  it.each([
    [{ text: '' }, /It is empty/],
    [{ text: 'title,deadline' }, /It isn’t a Dueline backup/],
    [{ text: '{"name":"other"}' }, /It is a JSON file, but not a Dueline backup/],
    [{ text: '{"schemaVersion":1,"format":"dueline-backup","tas' }, /cut short/],
    [{ text: '{"schemaVersion":2,"format":"dueline-backup"}' }, /newer version/],
    [{ text: '', sizeBytes: 51 * 1024 * 1024 }, /over 50 MB/],
  ])('names the cause of refusing %j', async (file, expectedMessage) => {
    const { fileTransfer } = await renderSettings();
    fileTransfer.setPickedFile({ name: 'backup.json', ...file });

    await pressButton('Restore from backup');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});
