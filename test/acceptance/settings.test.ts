import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/time/instant';

import { createPresetFixture, createTaskFixture, getInstantFromNow } from '../support/fixtures';
import { emitExternalEvent, renderApp } from '../support/render-app';
import { fillNewTask, pressButton, pressControl, pressTab } from '../support/user-actions';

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

describe('a sixth default reminder', () => {
  async function chooseSixthDefault() {
    const presets = [1, 2].map((offsetMinutes) =>
      createPresetFixture({ label: `Preset ${offsetMinutes}`, offsetMinutes, isDefault: true }),
    );
    const app = await renderApp({ presets, launchUrl: 'dueline://settings' });
    await pressButton('Default reminders');
    await pressControl('checkbox', '1 week before');
    return app;
  }

  it('is refused', async () => {
    await chooseSixthDefault();

    expect(screen.getByText(/You can have 5 default reminders/)).toBeOnTheScreen();
  });

  it('loses its message when another device removes a default', async () => {
    const { store } = await chooseSixthDefault();

    await emitExternalEvent(() => store.actions.deletePreset('starter-1-day'));

    expect(screen.queryByText(/You can have 5 default reminders/)).toBeNull();
  });
});

it('opens no picker for a backup while the picker for a calendar is opening', async () => {
  const { fileTransfer } = await renderSettings();
  const pickSpy = jest.spyOn(fileTransfer, 'pickFile').mockReturnValue(new Promise(() => {}));
  await pressButton('Import calendar');

  await pressButton('Restore from backup');

  expect(pickSpy).toHaveBeenCalledTimes(1);
});
