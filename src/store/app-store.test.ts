import { NO_FOCUS, STARTER_PRESETS } from '@/domain/defaults';
import type { Task } from '@/domain/types';

import type { Actions } from './app-store';
import { selectDoneTasks, selectOpenTasks, selectPresets, selectTask } from './selectors';
import {
  createRemoteEdit,
  createTaskFixture,
  getInstantFromNow,
  NEW_YORK_REGION,
  NOW_MS,
} from '../../test/support/fixtures';
import { startStore } from '../../test/support/start-store';

type ActionCase = [title: string, runAction: (actions: Actions) => void];

const NOW_UTC = getInstantFromNow(0);
const STARTER_IDS = STARTER_PRESETS.map(({ id }) => id);
const reminder = { id: 'reminder', taskId: 'a', offsetMinutes: 1440, presetId: 'starter-1-day' };
const task = createTaskFixture({ id: 'a', reminders: [reminder] });
const focus = { taskId: 'a', startedAt: task.createdAt };

/** Returns a store with the open tasks "a", which is in Focus, and "b". */
async function startFocusedStore() {
  return (await startStore({ tasks: [task, createTaskFixture({ id: 'b' })], focus })).store;
}

function mergeRemoteEdit(actions: Actions, changes: Partial<Task>) {
  actions.mergeRecordSet({ tasks: [createRemoteEdit(task, changes)], presets: [] });
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

it('createTask gives a copy of a done task its own ids and an open status', async () => {
  const store = await startFocusedStore();
  const doneTask: Task = { ...task, status: 'done', completedAt: NOW_UTC };

  const copy = store.actions.createTask(doneTask);

  expect(copy).toMatchObject({ status: 'open', completedAt: null, createdAt: NOW_UTC });
  expect(copy.id).not.toBe(task.id);
  expect(copy.reminders).toEqual([{ ...reminder, id: `${copy.id}/1440`, taskId: copy.id }]);
});

it('updateTask keeps a field that a merge changed meanwhile', async () => {
  const store = await startFocusedStore();
  mergeRemoteEdit(store.actions, { notes: 'From the iPad' });

  store.actions.updateTask('a', { title: 'Invoice' });

  expect(selectTask(store.getState(), 'a')).toMatchObject({
    title: 'Invoice',
    notes: 'From the iPad',
  });
});

it.each([
  ['reopenTask', 'completeTask'],
  ['undeleteTask', 'deleteTask'],
] as const)('%s undoes %s as a new edit', async (undoAction, action) => {
  const store = await startFocusedStore();

  store.actions[action]('a');
  store.actions[undoAction]('a');

  expect(selectTask(store.getState(), 'a')).toEqual({
    ...task,
    updatedAt: getInstantFromNow(1),
    stamps: expect.anything(),
  });
});

it.each<ActionCase>([
  ['completion', (actions) => actions.completeTask('a')],
  ['deletion', (actions) => actions.deleteTask('a')],
  ['a merged completion', (actions) => mergeRemoteEdit(actions, { status: 'done' })],
  ['a merged deletion', (actions) => mergeRemoteEdit(actions, { deleted: true })],
])('Focus clears on %s', async (_title, runAction) => {
  const store = await startFocusedStore();

  runAction(store.actions);

  expect(store.getState().focus).toEqual(NO_FOCUS);
});

it.each<ActionCase>([
  ['the completion of another task', (actions) => actions.completeTask('b')],
  ['a merged edit', (actions) => mergeRemoteEdit(actions, { title: 'Invoice' })],
])('Focus survives %s', async (_title, runAction) => {
  const store = await startFocusedStore();

  runAction(store.actions);

  expect(store.getState().focus).toEqual(focus);
});

it.each<ActionCase>([
  ['an empty task edit', (actions) => actions.updateTask('a', {})],
  ['an edit of an unknown task', (actions) => actions.updateTask('unknown', { title: 'Invoice' })],
  ['reopening an open task', (actions) => actions.reopenTask('a')],
  ['focusing an unknown task', (actions) => actions.focusTask('unknown')],
  ['merging a known version', (actions) => mergeRemoteEdit(actions, {})],
  ['an unchanged preset', (actions) => actions.updatePreset('starter-1-day', { isDefault: true })],
  ['an unchanged preset order', (actions) => actions.reorderPresets(STARTER_IDS)],
  ['an unchanged setting', (actions) => actions.updateSettings({ zoneDisplay: 'device' })],
  ['an unchanged region', (actions) => actions.setRegion({ ...NEW_YORK_REGION })],
])('%s leaves the state untouched', async (_title, runAction) => {
  const store = await startFocusedStore();
  const initialState = store.getState();

  runAction(store.actions);

  expect(store.getState()).toBe(initialState);
});

it('deletePreset rewrites no task', async () => {
  const store = await startFocusedStore();
  const { taskRecords } = store.getState();

  store.actions.deletePreset(reminder.presetId);

  expect(store.getState().taskRecords).toBe(taskRecords);
});

it('deleted starter presets stay deleted after a restart', async () => {
  const { store, storage } = await startStore();

  STARTER_IDS.forEach(store.actions.deletePreset);
  await jest.runAllTimersAsync();

  const { store: restartedStore } = await startStore({ storage });
  expect(selectPresets(restartedStore.getState())).toEqual([]);
});

it('createPreset appends to the order that reorderPresets set', async () => {
  const { store } = await startStore();
  const reversedIds = [...STARTER_IDS].reverse();

  store.actions.reorderPresets(reversedIds);
  const preset = store.actions.createPreset({
    label: 'Print',
    offsetMinutes: 30,
    isDefault: false,
  });

  expect(selectPresets(store.getState()).map(({ id }) => id)).toEqual([...reversedIds, preset.id]);
});

it('the task selectors sort open tasks, separate done ones and omit deleted ones', () => {
  const dueTask = createTaskFixture({ deadlineUtc: NOW_UTC });
  const doneTask = createTaskFixture({ status: 'done' });
  const state = { taskRecords: [task, doneTask, createTaskFixture({ deleted: true }), dueTask] };

  expect(selectOpenTasks(state)).toEqual([dueTask, task]);
  expect(selectDoneTasks(state)).toEqual([doneTask]);
});

it.each([selectOpenTasks, selectDoneTasks, selectPresets])(
  '%p returns the same array after an unrelated change',
  async (selectList) => {
    const store = await startFocusedStore();
    const initialList = selectList(store.getState());

    store.actions.focusTask('b');

    expect(selectList(store.getState())).toBe(initialList);
  },
);
