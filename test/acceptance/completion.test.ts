import { screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS } from '@/domain/time/instant';
import { TAP_BATCH_TIMEOUT_MS } from '@/theme/metrics';

import { createTaskFixture, getInstantFromNow } from '../support/fixtures';
import { advanceClock, renderApp } from '../support/render-app';
import {
  enterText,
  getTaskRow,
  listRowTitles,
  longPressRow,
  pressButton,
  pressControl,
  pressTab,
  tapCircles,
} from '../support/user-actions';

const task = createTaskFixture();

describe('completion', () => {
  const threeTasks = ['Essay', 'Slides', 'Invoice'].map((title, index) =>
    createTaskFixture({ id: `${index}`, title }),
  );

  it('completes a task with one tap', async () => {
    await renderApp({ tasks: [task] });

    await tapCircles('Report');

    expect(screen.getByRole('tab', { name: 'Done, 1 task' })).toBeOnTheScreen();
  });

  it('shows the all-done state when no task is open', async () => {
    await renderApp({ tasks: [createTaskFixture({ status: 'done' })] });

    expect(screen.getByText('All done')).toBeOnTheScreen();
  });

  it('keeps rows in place between quick taps', async () => {
    await renderApp({ tasks: threeTasks });

    await pressControl('checkbox', /Essay/);
    await pressControl('checkbox', /Slides/);

    expect(listRowTitles()).toEqual(['Essay', 'Slides', 'Invoice']);
  });

  it('undoes quick completions together', async () => {
    await renderApp({ tasks: threeTasks });
    await tapCircles('Essay', 'Slides');
    expect(listRowTitles()).toEqual(['Invoice']);

    await pressButton('Undo');

    expect(listRowTitles()).toEqual(['Essay', 'Slides', 'Invoice']);
  });

  it('writes a completion while its row is still there', async () => {
    const { store } = await renderApp({ tasks: [task] });

    await pressControl('checkbox', /Report/);

    expect(screen.getByRole('checkbox', { name: /Report/ })).toBeChecked();
    expect(store.getState().taskRecords).toMatchObject([{ status: 'done' }]);
  });

  it('unticks a task on a later tap while its row is still there', async () => {
    const { store } = await renderApp({ tasks: [task] });

    await tapCircles('Report', 'Report');

    expect(screen.getByRole('checkbox', { name: /Report/ })).not.toBeChecked();
    expect(store.getState().taskRecords).toMatchObject([{ status: 'open' }]);
  });

  it('unticks the circle when Undo is pressed before the row has left', async () => {
    await renderApp({ tasks: [task] });
    await pressControl('checkbox', /Report/);

    await pressButton('Undo');

    expect(screen.getByRole('checkbox', { name: /Report/ })).not.toBeChecked();
  });

  it('shows the successor of a repeating task only once the ticked row has left', async () => {
    const repeatSchedule = { unit: 'week', interval: 1, endDate: null } as const;
    await renderApp({ tasks: [createTaskFixture({ repeatSchedule })] });

    await pressControl('checkbox', /Report/);
    expect(getTaskRow('Report')).toHaveTextContent(/Thu 14:20/);

    await advanceClock(TAP_BATCH_TIMEOUT_MS);
    expect(getTaskRow('Report')).toHaveTextContent(/Thu 21 Jan 14:20/);
  });

  it('undoes a completion', async () => {
    await renderApp({ tasks: [task] });
    await longPressRow('Report');
    await pressButton('Mark done');

    await pressButton('Undo');

    expect(screen.getByRole('checkbox', { name: 'Mark Report done' })).not.toBeChecked();
  });

  it('offers Undo for 5 seconds', async () => {
    await renderApp({ tasks: [task] });
    await longPressRow('Report');
    await pressButton('Mark done');

    await advanceClock(4400);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();

    await advanceClock(200);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('Done segment', () => {
  function createDoneTask(title: string, ageMs: number, marginMs = 0) {
    return createTaskFixture({
      title,
      status: 'done',
      completedAt: getInstantFromNow(-ageMs),
      deadlineUtc: getInstantFromNow(marginMs - ageMs),
    });
  }

  beforeEach(async () => {
    await renderApp({
      tasks: [
        createDoneTask('Claim', 3 * DAY_MS, -DAY_MS),
        createDoneTask('Passport', 31 * DAY_MS),
        createDoneTask('Essay', HOUR_MS, 5 * HOUR_MS),
      ],
    });
    await pressTab('Done');
  });

  it('lists recent tasks, latest first', () => {
    expect(listRowTitles()).toEqual(['Essay', 'Claim']);
  });

  it('says how early or late each task was', () => {
    expect(getTaskRow('Essay')).toHaveTextContent(/5h early/);
    expect(getTaskRow('Claim')).toHaveTextContent(/1d late/);
  });

  it('shows archived tasks on request', async () => {
    await pressButton(/^Show 1 archived/);

    expect(listRowTitles()).toEqual(['Essay', 'Claim', 'Passport']);
  });

  it('shows and counts the archived matches of a search', async () => {
    await pressButton('Search');
    enterText('Search tasks', 'passport');
    await advanceClock();

    expect(listRowTitles()).toEqual(['Passport']);
    expect(screen.getByRole('tab', { name: 'Done, 1 task' })).toBeOnTheScreen();
  });

  it('writes a reopening while its row is still there', async () => {
    await pressControl('checkbox', /Claim/);

    expect(screen.getByRole('checkbox', { name: /Claim/ })).not.toBeChecked();
    expect(screen.getByRole('tab', { name: 'Open, 1 task' })).toBeOnTheScreen();
  });

  it('keeps the completion time when a later tap ticks the task again', async () => {
    await tapCircles('Claim', 'Claim');

    expect(getTaskRow('Claim')).toHaveTextContent(/Done Sat 9 Jan/);
  });

  it('reopens a task from its circle', async () => {
    await tapCircles('Claim');
    await pressTab('Open');

    expect(listRowTitles()).toEqual(['Claim']);
  });

  it('restores the completion time when a reopening is undone', async () => {
    await tapCircles('Claim');
    await pressButton('Undo');

    expect(getTaskRow('Claim')).toHaveTextContent(/Done Sat 9 Jan/);
  });
});
