/** Completes and reopens tasks. Changes that follow each other quickly share one Undo. */
import { formatCount } from '@/domain/text/number-format';
import type { FocusState, Task } from '@/domain/types';
import type { Runtime } from '@/hooks/use-runtime';
import { selectTask } from '@/store/selectors';
import { TAP_BATCH_TIMEOUT_MS } from '@/theme/metrics';

import { showTaskStateNotice } from './task-notices';
import { showToast } from '../overlay/show-toast';
import { removeToast, type Toast, toastStore } from '../overlay/toast-store';

/** Each command reverses a change that the visible Undo covers, and takes it out of that Undo. */
export interface StatusCommands {
  completeTask(taskId: string): void;
  reopenTask(taskId: string): void;
}

interface StatusChange {
  readonly previousTask: Task;
  readonly previousFocus: FocusState;
}

interface StatusBatch {
  readonly status: Task['status'];
  readonly changes: readonly StatusChange[];
  readonly lastChangeMs: number;
}

const TOAST_TITLES = { done: 'Marked done', open: 'Reopened' } as const;

const batchesByToast = new WeakMap<Toast, StatusBatch>();

function getVisibleBatch(): StatusBatch | undefined {
  const { undoToast } = toastStore.getState();
  return undoToast ? batchesByToast.get(undoToast) : undefined;
}

export function createStatusCommands({
  store,
  device,
}: Pick<Runtime, 'store' | 'device'>): StatusCommands {
  const { actions } = store;

  function revertChange({ previousTask, previousFocus }: StatusChange): void {
    const { id, completedAt } = previousTask;
    if (!selectTask(store.getState(), id)) showTaskStateNotice(store.getState(), id);
    else if (previousTask.status === 'done') actions.completeTask(id, completedAt ?? undefined);
    else actions.reopenTask(id);
    if (previousFocus.taskId === id) actions.restoreFocus(previousFocus);
  }

  function showBatch(batch: StatusBatch): void {
    const { status, changes } = batch;
    const toast = showToast({
      title: TOAST_TITLES[status],
      taskTitle:
        changes.length === 1 ? changes[0]?.previousTask.title : formatCount(changes.length, 'task'),
      onUndo: () => [...changes].reverse().forEach(revertChange),
    });
    batchesByToast.set(toast, batch);
  }

  function revertBatchedChange(batch: StatusBatch, change: StatusChange): void {
    revertChange(change);
    const changes = batch.changes.filter((otherChange) => otherChange !== change);
    const { undoToast } = toastStore.getState();
    if (changes.length > 0) showBatch({ ...batch, changes });
    else if (undoToast) removeToast(undoToast);
  }

  function setStatus(taskId: string, status: Task['status']): void {
    const state = store.getState();
    const task = selectTask(state, taskId);
    if (!task || task.status === status) return showTaskStateNotice(state, taskId);

    const batch = getVisibleBatch();
    const oppositeChange = batch?.changes.find(
      ({ previousTask }) => previousTask.id === taskId && previousTask.status === status,
    );
    if (batch && oppositeChange) return revertBatchedChange(batch, oppositeChange);

    if (status === 'done') actions.completeTask(taskId);
    else actions.reopenTask(taskId);

    const nowMs = device.getNowMs();
    const isSameBatch =
      batch?.status === status && nowMs - batch.lastChangeMs <= TAP_BATCH_TIMEOUT_MS;
    const change = { previousTask: task, previousFocus: state.focus };
    showBatch({
      status,
      changes: isSameBatch ? [...batch.changes, change] : [change],
      lastChangeMs: nowMs,
    });
  }

  return {
    completeTask: (taskId) => setStatus(taskId, 'done'),
    reopenTask: (taskId) => setStatus(taskId, 'open'),
  };
}
