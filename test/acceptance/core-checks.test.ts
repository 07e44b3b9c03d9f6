/** The twelve acceptance checks of the product, through the real screens. */
import { screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createRuntime } from '@/create-runtime';
import { STARTER_PRESETS } from '@/domain/defaults';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/instant';
import { selectOpenTasks } from '@/store/selectors';
import { PALETTES } from '@/theme/colors';

import { createFakeServices } from '../support/fake-services';
import { createTaskFixture, getInstantFromNow, NOW_MS } from '../support/fixtures';
import { advanceClock, renderApp, emitExternalEvent } from '../support/render-app';
import { renderMediumWidgetRows } from '../support/render-widget';
import { createTemporaryFiles } from '../support/temporary-files';
import {
  addCustomReminder,
  addTask,
  enterOffset,
  enterText,
  fillNewTask,
  getTaskRow,
  listRowTitles,
  longPressRow,
  openUrl,
  pressButton,
  pressControl,
  pressTab,
  swipeRow,
} from '../support/user-actions';

it('1: a fresh install shows the empty state', async () => {
  await renderApp();

  expect(screen.getByText('No deadlines yet')).toBeOnTheScreen();
  expect(listRowTitles()).toEqual([]);
});

it('2: tasks are ordered by deadline and coloured by urgency', async () => {
  await renderApp();

  await addTask({ title: 'Report', day: /13 January/, time: '17:00' });
  await addTask({ title: 'Invoice', day: /12 January/, time: '17:20' });

  expect(listRowTitles()).toEqual(['Invoice', 'Report']);
  expect(within(getTaskRow('Invoice')).getByText('3h')).toHaveStyle({
    color: PALETTES.light.urgent.text,
  });
  expect(within(getTaskRow('Report')).getByText('1d 2h')).toHaveStyle({
    color: PALETTES.light.near.text,
  });
});

it('3: 09:00 in Tokyo shows as 19:00 on the previous day in New York', async () => {
  await renderApp();

  await addTask({ title: 'Call', zone: 'Tokyo', day: /21 January/, time: '09:00' });

  expect(screen.getByText('Wed 20 Jan 19:00 · Thu 09:00 Tokyo')).toBeOnTheScreen();
});

describe('4: a time in a DST gap', () => {
  const gapTask = { title: 'Migration', month: 'March', day: /14 March/, time: '02:30' };

  it('gets a notice', async () => {
    await renderApp();

    await fillNewTask(gapTask);

    expect(
      screen.getByText('Clocks skip 02:30 in New York that night, so the deadline is 03:00.'),
    ).toBeOnTheScreen();
  });

  it('is saved as 03:00', async () => {
    const { store } = await renderApp();

    await addTask(gapTask);

    expect(screen.getByText('Sun 14 Mar 03:00')).toBeOnTheScreen();
    expect(selectOpenTasks(store.getState())[0].deadlineUtc).toBe('2027-03-14T07:00:00.000Z');
  });
});

it('5: a reminder is delivered at its offset before the deadline', async () => {
  const { notifier } = await renderApp();
  await fillNewTask({ title: 'Call', day: /12 January/, time: '14:30' });
  await addCustomReminder('5', 'minutes');
  await pressButton('Save');

  await advanceClock(4 * MINUTE_MS);
  expect(notifier.getDeliveredNotifications()).toEqual([]);

  await advanceClock(MINUTE_MS);
  expect(notifier.getDeliveredNotifications()).toMatchObject([
    { title: 'Call', body: 'Due in 5 minutes · 14:30' },
  ]);
});

describe('6: postponing', () => {
  async function postponeTask() {
    const task = createTaskFixture({
      deadlineUtc: getInstantFromNow(10 * MINUTE_MS),
      reminderOffsetsMinutes: [5],
    });
    const app = await renderApp({ tasks: [task] });
    await swipeRow(task.id, 100);
    await pressButton('+1h');
    return app;
  }

  it('moves the deadline with its reminder', async () => {
    const { notifier } = await postponeTask();

    expect(screen.getByText('Tue 15:30')).toBeOnTheScreen();
    expect(notifier.getPendingTaskNotifications()).toMatchObject([
      { fireAtMs: NOW_MS + 65 * MINUTE_MS },
    ]);
  });

  it('is reversed by Undo', async () => {
    const { notifier } = await postponeTask();

    await pressButton('Undo');

    expect(screen.getByText('Tue 14:30')).toBeOnTheScreen();
    expect(notifier.getPendingTaskNotifications()).toMatchObject([
      { fireAtMs: NOW_MS + 5 * MINUTE_MS },
    ]);
  });
});

describe('7: a preset that two tasks use', () => {
  async function deletePreset(label) {
    await pressButton(label);
    await pressButton('Delete preset');
    await pressButton('Delete');
  }

  async function expectReminderOnBothTasks() {
    for (const title of ['Essay', 'Slides']) {
      await pressButton(title);
      expect(screen.getByRole('checkbox', { name: '2 days before' })).toBeChecked();
      await pressButton('Cancel');
    }
  }

  beforeEach(async () => {
    const deadlineUtc = getInstantFromNow(5 * DAY_MS);
    await renderApp({
      tasks: ['Essay', 'Slides'].map((title) => createTaskFixture({ title, deadlineUtc })),
    });
    await pressTab('Settings');
    await pressButton('Reminder presets');
    for (const { label } of STARTER_PRESETS) await deletePreset(label);

    await pressButton('Add preset');
    enterOffset('2', 'days');
    await pressButton('Save');
    await pressButton('Done');
    await pressTab('Timeline');
    for (const title of ['Essay', 'Slides']) {
      await pressButton(title);
      await pressControl('checkbox', '2 days before');
      await pressButton('Save');
    }
  });

  it('gives both a reminder', async () => {
    await expectReminderOnBothTasks();
  });

  it('leaves their reminders when it is deleted', async () => {
    await pressTab('Settings');
    await pressButton('Reminder presets');
    await deletePreset('2 days before');
    await pressButton('Done');
    await pressTab('Timeline');

    await expectReminderOnBothTasks();
  });
});

describe('8: Focus', () => {
  beforeEach(async () => {
    await renderApp({ tasks: ['Essay', 'Slides'].map((title) => createTaskFixture({ title })) });
    await longPressRow('Slides');
    await pressButton('Focus');
  });

  it('shows only the chosen task', () => {
    expect(screen.getByText('In focus')).toBeOnTheScreen();
    expect(screen.getByText('Slides')).toBeOnTheScreen();
    expect(screen.queryByText('Essay')).toBeNull();
  });

  it('offers the other task after Done', async () => {
    await pressButton('Done');

    expect(screen.getByText('Nearest deadline')).toBeOnTheScreen();
    expect(screen.getByText('Essay')).toBeOnTheScreen();
  });
});

it('9: a blank title blocks Save with an error', async () => {
  const { store } = await renderApp();

  await addTask({ title: '   ' });

  expect(screen.getByRole('alert', { name: 'Enter a title.' })).toBeOnTheScreen();
  expect(store.getState().taskRecords).toEqual([]);
});

it('10: with permission denied, the reminders are saved and the banner shows', async () => {
  const { store } = await renderApp({ permission: 'denied' });

  await addTask({ title: 'Report' });

  expect(selectOpenTasks(store.getState())[0].reminders).toHaveLength(3);
  expect(
    screen.getByText('Notifications are off, so reminders can’t reach you.'),
  ).toBeOnTheScreen();
});

it('11: after offline edits on two devices, the later one wins on both', async () => {
  const task = createTaskFixture();
  const options = { tasks: [task], files: createTemporaryFiles(), cloudMode: 'unreachable' };
  const phone = await renderApp(options);
  const tabletServices = createFakeServices({ ...options, deviceId: 'tablet' });
  const tablet = createRuntime(tabletServices);
  await tablet.start();

  await pressButton('Report');
  enterText('Title', 'Earlier edit');
  await pressButton('Save');
  tablet.store.actions.updateTask(task.id, { title: 'Later edit' });
  await emitExternalEvent(() => tabletServices.cloudSync.setMode('available'));
  await emitExternalEvent(() => phone.cloudSync.setMode('available'));
  await advanceClock(MINUTE_MS);

  expect(listRowTitles()).toEqual(['Later edit']);
  expect(selectOpenTasks(tablet.store.getState())).toMatchObject([{ title: 'Later edit' }]);
});

describe('12: the medium widget', () => {
  async function renderWidgetRows() {
    const tasks = Object.entries({ Thesis: 90, Essay: 30, Invoice: 3, Slides: 50 }).map(
      ([title, hours]) =>
        createTaskFixture({ title, deadlineUtc: getInstantFromNow(hours * HOUR_MS) }),
    );
    const { widgetHost } = await renderApp({ tasks });
    return renderMediumWidgetRows(Platform.OS, await widgetHost.readPayload());
  }

  it('lists the nearest three tasks', async () => {
    const rows = await renderWidgetRows();

    expect(rows.map((row) => row.title)).toEqual(['Invoice', 'Essay', 'Slides']);
  });

  it('opens the task of a row in Focus', async () => {
    const rows = await renderWidgetRows();

    await openUrl(rows[1].url);

    expect(screen.getByText('In focus')).toBeOnTheScreen();
    expect(screen.getByText('Essay')).toBeOnTheScreen();
  });
});
