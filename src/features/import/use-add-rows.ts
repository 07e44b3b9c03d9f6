import { showToast } from '@/components/overlay/show-toast';
import {
  buildImportedTask,
  countSelection,
  listSelectedRows,
} from '@/domain/import/review-selection';
import { getDefaultReminders } from '@/domain/reminders/presets';
import { compareByDeadline } from '@/domain/tasks/task-order';
import { revealTask } from '@/hooks/reveal-task';
import { useRuntime } from '@/hooks/use-runtime';
import { selectPresets } from '@/store/selectors';

import { describeImport } from './review-messages';
import { useReviewStore } from './review-store';
import { selectStatusContext } from './use-status-context';

/** Returns a function that saves the ticked rows, offers one Undo, and closes the review. */
export function useAddRows(): () => void {
  const { store, device, reminders } = useRuntime();
  const reviewStore = useReviewStore();

  return function addRows() {
    const { rows, taskIndexBeforeAdd } = reviewStore.getState();
    // The button stays on screen while the stack closes.
    if (taskIndexBeforeAdd) return;
    const statusContext = selectStatusContext(store.getState(), device.getNowMs());
    const { taskIndex } = statusContext;
    const selectedRows = listSelectedRows(rows, statusContext);
    if (selectedRows.length === 0) return;

    const counts = countSelection(selectedRows, taskIndex);
    const defaultReminders = getDefaultReminders(selectPresets(store.getState()));
    reviewStore.setState({ taskIndexBeforeAdd: taskIndex });
    const changes = store.actions.importTasks(
      selectedRows.map((row) => buildImportedTask(row, taskIndex, defaultReminders)),
    );
    showToast({ title: describeImport(counts), onUndo: () => store.actions.undoImport(changes) });

    const tasks = changes.map(({ task }) => task).sort(compareByDeadline);
    if (tasks.some((task) => task.reminders.length > 0)) void reminders.requestPermission();
    const earliestOpenTask = tasks.find(({ status }) => status === 'open');
    if (earliestOpenTask) revealTask(earliestOpenTask.id);
  };
}
