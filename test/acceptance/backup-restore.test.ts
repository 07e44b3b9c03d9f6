import { screen } from '@testing-library/react-native';

import { serializeBackup } from '@/domain/records/backup';
import type { Task, TaskRecord } from '@/domain/types';

import type { FakeFile } from '../../dev/fakes/fake-file-transfer';
import { shareExport } from '../support/export-actions';
import {
  createRemoteEdit,
  createTaskFixture,
  createTombstoneFixture,
  NOW_MS,
} from '../support/fixtures';
import { emitExternalEvent, renderApp } from '../support/render-app';
import { listRowTitles, pressButton, pressTab } from '../support/user-actions';

const HUGE_SIZE_BYTES = 200 * 1024 * 1024;
const task = createTaskFixture({ notes: 'Outline', reminderOffsetsMinutes: [0] });
const damagedTask = { ...createTaskFixture(), deadlineUtc: 'tomorrow' };

function createBackupFile(tasks: Task[]) {
  return { text: serializeBackup({ tasks, presets: [] }, NOW_MS) };
}

function renderSettings(tasks: TaskRecord[] = []) {
  return renderApp({ tasks, launchUrl: 'dueline://settings' });
}

async function pickFile(file: Omit<FakeFile, 'name'>, localTasks: TaskRecord[] = []) {
  const app = await renderSettings(localTasks);
  app.fileTransfer.setPickedFile({ name: 'backup.json', ...file });
  await pressButton('Restore from backup');
  return app;
}

it('restores what Export wrote on a fresh install', async () => {
  const { fileTransfer } = await renderSettings([task]);
  await shareExport('Export backup');
  screen.unmount();
  await pickFile(fileTransfer.sharedFiles[0]);

  await pressButton('Restore');
  await pressTab('Timeline');

  expect(listRowTitles()).toEqual(['Report']);
});

it('schedules the reminders of restored tasks', async () => {
  const { notifier } = await pickFile(createBackupFile([task]));

  await pressButton('Restore');

  expect(notifier.getPendingNotifications()).toContainEqual(
    expect.objectContaining({ title: 'Report' }),
  );
});

it('changes nothing when the user cancels the summary', async () => {
  const { store } = await pickFile(createBackupFile([task]));

  await pressButton('Cancel');

  expect(store.getState().taskRecords).toEqual([]);
});

it('accepts a backup of any size', async () => {
  await pickFile({ ...createBackupFile([task]), sizeBytes: HUGE_SIZE_BYTES });

  expect(screen.getByText('Restore this backup?')).toBeOnTheScreen();
});

describe('the summary', () => {
  it('gives the date of the backup', async () => {
    await pickFile(createBackupFile([task]));

    expect(screen.getByText(/^It was made on Tue 12 Jan\./)).toBeOnTheScreen();
  });

  it.each([
    ['added tasks', [task], [], '1 task will be added.'],
    [
      'updated tasks',
      [createRemoteEdit(task, { title: 'Essay' })],
      [task],
      '1 task will be updated.',
    ],
    [
      'deleted tasks',
      [task],
      [createTombstoneFixture(task.id)],
      '1 deleted task will be brought back.',
    ],
    ['conflicts', [task], [createRemoteEdit(task, { notes: 'Draft' })], /differ in 1 task,/],
    ['duplicate ids', [task, task], [], /The file has 1 duplicate\./],
    ['damaged tasks', [task, damagedTask], [], /1 damaged task can’t be restored\./],
  ])('counts %s', async (_description, backupTasks, localTasks, expectedText) => {
    await pickFile(createBackupFile(backupTasks), localTasks);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is shown again when a sync has changed what Restore would do', async () => {
    const { store } = await pickFile(createBackupFile([task, createTaskFixture()]), [task]);
    await emitExternalEvent(() => store.actions.deleteTask(task.id));

    await pressButton('Restore');

    expect(screen.getByText('1 deleted task will be brought back.')).toBeOnTheScreen();
  });

  it('says when everything is already here', async () => {
    await pickFile(createBackupFile([task]), [task]);

    expect(screen.getByText(/^Everything in the backup from Tue 12 Jan/)).toBeOnTheScreen();
  });

  it('does not call a damaged task already here', async () => {
    await pickFile(createBackupFile([task, damagedTask]), [task]);

    expect(screen.getByText(/^Everything readable in the backup/)).toBeOnTheScreen();
  });
});

it('calls a restore that left out a damaged task partial', async () => {
  await pickFile(createBackupFile([task, damagedTask]));

  await pressButton('Restore');

  expect(screen.getByText('Backup partly restored')).toBeOnTheScreen();
});

it.each([
  ['an empty file', { text: '' }, /It is empty/],
  ['CSV', { text: 'title,deadline' }, /It isn’t a Dueline backup/],
  ['other JSON', { text: '{"name":"other"}' }, /It is a JSON file, but not a Dueline backup/],
  ['a partial file', { text: '{"schemaVersion":1,"format":"dueline-backup","tas' }, /cut short/],
  ['a quoted file', { text: '> {"format":"dueline-backup"}' }, /starts with other text/],
  ['a newer file', { text: '{"schemaVersion":99,"format":"dueline-backup"}' }, /newer version/],
  ['a huge video', { text: 'ftypmp42', sizeBytes: HUGE_SIZE_BYTES }, /a large file that isn’t/],
  ['only damaged tasks', createBackupFile([damagedTask]), /every task in it is damaged/],
])('names the cause of refusing %s', async (_description, file, expectedMessage) => {
  await pickFile(file);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

describe('a file that cannot be opened', () => {
  async function pickUnreadableFile() {
    const app = await renderSettings();
    app.fileTransfer.shouldFail = true;
    await pressButton('Restore from backup');
    return app;
  }

  it('is reported', async () => {
    await pickUnreadableFile();

    expect(screen.getByText(/It couldn’t be opened as text/)).toBeOnTheScreen();
  });

  it('is logged with its cause', async () => {
    const { logger } = await pickUnreadableFile();

    expect(logger.errors).toMatchObject([{ cause: new Error('Simulated file transfer failure') }]);
  });
});

it('does not blame the file for an error in the app', async () => {
  const { store, fileTransfer } = await renderSettings();
  jest.spyOn(store.actions, 'previewRestore').mockImplementation(() => {
    throw new TypeError('Simulated defect');
  });
  fileTransfer.setPickedFile({ name: 'backup.json', ...createBackupFile([task]) });

  await pressButton('Restore from backup');

  expect(screen.getByText(/Something went wrong in Dueline/)).toBeOnTheScreen();
});
