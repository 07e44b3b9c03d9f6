import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/instant';
import { selectOpenTasks, selectTask } from '@/store/selectors';
import { TAP_BATCH_TIMEOUT_MS } from '@/theme/metrics';

import { createTaskCommands } from './use-task-commands';
import { createTaskFixture, getInstantFromNow, NOW_MS } from '../../../test/support/fixtures';
import { startStore } from '../../../test/support/start-store';
import { removeAllToasts, toastStore } from '../overlay/toast-store';

const essay = createTaskFixture({ id: 'essay', title: 'Essay' });
const slides = createTaskFixture({ id: 'slides', title: 'Slides' });
const doneTask = createTaskFixture({
  id: 'done',
  title: 'Invoice',
  status: 'done',
  completedAt: getInstantFromNow(-HOUR_MS),
});
const weeklyTask = createTaskFixture({
  id: 'weekly',
  title: 'Timesheet',
  repeatSchedule: { unit: 'week', interval: 1, endDate: null },
});
const movedDeadlineUtc = getInstantFromNow(3 * DAY_MS);

async function startCommands(tasks = [essay, slides, doneTask]) {
  jest.useFakeTimers({ now: NOW_MS });
  removeAllToasts();
  const { store, device } = await startStore({ tasks });
  return {
    store,
    commands: createTaskCommands({ store, device }),
    getTask: (taskId: string) => selectTask(store.getState(), taskId),
    listOpenTitles: () => selectOpenTasks(store.getState()).map(({ title }) => title),
  };
}

const getUndoToast = () => toastStore.getState().undoToast;
const getNoticeToast = () => toastStore.getState().noticeToast;
const runUndo = () => getUndoToast().onUndo();

describe('completeTask', () => {
  it('shares one Undo between quick completions', async () => {
    const { commands, listOpenTitles } = await startCommands();
    commands.completeTask('essay');
    jest.advanceTimersByTime(TAP_BATCH_TIMEOUT_MS);
    commands.completeTask('slides');

    runUndo();

    expect(listOpenTitles()).toEqual(['Essay', 'Slides']);
  });

  it('starts a new Undo after a pause', async () => {
    const { commands, listOpenTitles } = await startCommands();
    commands.completeTask('essay');
    jest.advanceTimersByTime(TAP_BATCH_TIMEOUT_MS + 1);
    commands.completeTask('slides');

    runUndo();

    expect(listOpenTitles()).toEqual(['Slides']);
  });

  it('leaves no Undo after the task is unticked', async () => {
    const { commands } = await startCommands();
    commands.completeTask('essay');

    commands.reopenTask('essay');

    expect(getUndoToast()).toBeNull();
  });

  it('takes an unticked task out of a shared Undo', async () => {
    const { commands } = await startCommands();
    commands.completeTask('essay');
    commands.completeTask('slides');

    commands.reopenTask('essay');

    expect(getUndoToast()).toMatchObject({ title: 'Marked done', taskTitle: 'Slides' });
  });

  it('keeps the completion time of a task that was just reopened', async () => {
    const { commands, getTask } = await startCommands();
    commands.reopenTask('done');

    commands.completeTask('done');

    expect(getTask('done')).toMatchObject({ status: 'done', completedAt: doneTask.completedAt });
  });

  it('says that a task is already done', async () => {
    const { commands } = await startCommands();

    commands.completeTask('done');

    expect(getNoticeToast()).toEqual({ title: 'That task is already done', taskTitle: 'Invoice' });
  });
});

describe.each(['completeTask', 'deleteTask'] as const)('the Undo of %s', (commandName) => {
  it('restores the focus with its start time', async () => {
    const { commands, store } = await startCommands();
    store.actions.focusTask('essay');
    jest.advanceTimersByTime(MINUTE_MS);
    commands[commandName]('essay');

    runUndo();

    expect(store.getState().focus).toEqual({ taskId: 'essay', startedAt: getInstantFromNow(0) });
  });

  it('does not focus a task that was not in focus', async () => {
    const { commands, store } = await startCommands();
    commands[commandName]('essay');

    runUndo();

    expect(store.getState().focus.taskId).toBeNull();
  });
});

describe.each([
  ['completeTask', (commands) => commands.completeTask('essay')],
  ['deleteTask', (commands) => commands.deleteTask('essay')],
  ['moveDeadline', (commands) => commands.moveDeadline('essay', movedDeadlineUtc, 'Postponed')],
])('%s', (_commandName, runCommand) => {
  it('names its task in the toast', async () => {
    const { commands } = await startCommands();

    runCommand(commands);

    expect(getUndoToast().taskTitle).toBe('Essay');
  });

  it('says so when its task is gone', async () => {
    const { commands } = await startCommands([]);

    runCommand(commands);

    expect(getNoticeToast().title).toBe('That task is no longer here');
  });

  it('says so when its task is gone by the time of Undo', async () => {
    const { commands, store } = await startCommands();
    runCommand(commands);
    store.actions.deleteTask('essay');
    store.actions.purgeTask('essay');

    runUndo();

    expect(getNoticeToast().title).toBe('That task is no longer here');
  });
});

it('the Undo of moveDeadline keeps a deadline that has changed again', async () => {
  const { commands, store, getTask } = await startCommands();
  const latestDeadlineUtc = getInstantFromNow(5 * DAY_MS);
  commands.moveDeadline('essay', movedDeadlineUtc, 'Postponed');
  store.actions.moveDeadline('essay', latestDeadlineUtc);

  runUndo();

  expect(getTask('essay').deadlineUtc).toBe(latestDeadlineUtc);
  expect(getNoticeToast().title).toBe('That deadline has changed again');
});

describe('a repeating task', () => {
  it.each([
    ['skipOccurrence', [getInstantFromNow(9 * DAY_MS)]],
    ['stopRepeating', []],
  ])('after %s has the open deadlines %j', async (commandName, expectedDeadlines) => {
    const { commands, store } = await startCommands([weeklyTask]);

    commands[commandName]('weekly');

    expect(selectOpenTasks(store.getState()).map((task) => task.deadlineUtc)).toEqual(
      expectedDeadlines,
    );
  });

  it.each(['skipOccurrence', 'stopRepeating'])(
    'is as it was after the Undo of %s',
    async (commandName) => {
      const { commands, store } = await startCommands([weeklyTask]);
      commands[commandName]('weekly');

      runUndo();

      expect(selectOpenTasks(store.getState())).toMatchObject([
        { id: 'weekly', repeat: weeklyTask.repeat },
      ]);
    },
  );
});
