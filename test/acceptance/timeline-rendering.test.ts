import * as doneTaskRowModule from '@/features/timeline/done-task-row';
import * as openTaskRowModule from '@/features/timeline/open-task-row';
import { selectDoneTasks, selectOpenTasks } from '@/store/selectors';

import { generateTasks } from '../../dev/sample-data/generated-tasks';
import { createRemoteEdit, NOW_MS } from '../support/fixtures';
import { emitExternalEvent, renderApp } from '../support/render-app';
import { pressTab } from '../support/user-actions';

const openRowSpy = jest.spyOn(openTaskRowModule, 'OpenTaskRow');
const doneRowSpy = jest.spyOn(doneTaskRowModule, 'DoneTaskRow');

/** Mounts both lists, and leaves `segmentName` selected. */
async function renderSegment(segmentName: string) {
  const tasks = generateTasks({ taskCount: 200, seed: 1, nowMs: NOW_MS });
  const { store } = await renderApp({ tasks, cloudMode: null });
  await pressTab('Done');
  await pressTab(segmentName);
  openRowSpy.mockClear();
  doneRowSpy.mockClear();
  return store;
}

function listRenderedTaskIds(rowSpy) {
  return rowSpy.mock.calls.map(([{ task }]) => task.id);
}

it('an edit of an open task renders only its row', async () => {
  const store = await renderSegment('Open');
  const { id } = selectOpenTasks(store.getState())[2];

  await emitExternalEvent(() => store.actions.updateTask(id, { title: 'Renamed' }));

  expect(listRenderedTaskIds(openRowSpy)).toEqual([id]);
});

it('an edit from another device renders only its row', async () => {
  const store = await renderSegment('Open');
  const task = createRemoteEdit(selectOpenTasks(store.getState())[2], { title: 'Renamed' });

  await emitExternalEvent(() => store.actions.mergeRecordSet({ tasks: [task], presets: [] }));

  expect(listRenderedTaskIds(openRowSpy)).toEqual([task.id]);
});

it('an edit of a done task renders only its row', async () => {
  const store = await renderSegment('Done');
  const { id } = selectDoneTasks(store.getState())[1];

  await emitExternalEvent(() => store.actions.updateTask(id, { title: 'Renamed' }));

  expect(listRenderedTaskIds(doneRowSpy)).toEqual([id]);
});

it('a completion renders no row of the hidden Done list', async () => {
  const store = await renderSegment('Open');

  await emitExternalEvent(() =>
    store.actions.completeTask(selectOpenTasks(store.getState())[0].id),
  );

  expect(listRenderedTaskIds(doneRowSpy)).toEqual([]);
});
