import { useOverlays } from '@/components/overlay/overlay-context';
import { useTaskCommands } from '@/components/task/use-task-commands';
import { isPastDeadline } from '@/domain/time/countdown';
import type { FormatContext } from '@/domain/time/date-format';
import type { Task } from '@/domain/types';
import { useRuntime } from '@/hooks/use-runtime';
import { selectDisplayContext, selectTask } from '@/store/selectors';

import { acceptSuggestion, findSuggestion, formatInOwnZone } from './deadline-suggestion';
import { useEditorStore } from './editor-store';
import { type FieldKey, findInvalidField, getChangedFields, getDraftFields } from './task-draft';

/** Resolves to the saved task, or to undefined when the user stays in the editor. */
export type SaveTask = () => Promise<Task | undefined>;

/** Saves the draft after three checks, each of which reports whether saving may continue. */
export function useSaveTask(onInvalidField: (fieldKey: FieldKey) => void): SaveTask {
  const { store, device, reminders } = useRuntime();
  const editorStore = useEditorStore();
  const commands = useTaskCommands();
  const { showDialog } = useOverlays();

  async function resolveUnusedSuggestion(displayContext: FormatContext): Promise<boolean> {
    const { taskId, title, deadline, isDateSetAfterTitle } = editorStore.getState();
    if (taskId !== null || isDateSetAfterTitle) return true;
    const suggestion = findSuggestion(title, deadline.timeZone, displayContext);
    if (!suggestion) return true;
    if (
      suggestion.deadlineUtc === deadline.deadlineUtc &&
      suggestion.timeZone === deadline.timeZone
    )
      return true;

    const result = await showDialog({
      icon: 'calendarCheck',
      title: 'Which deadline?',
      message: `You typed ${formatInOwnZone(suggestion, displayContext)}, but the date is set to ${formatInOwnZone(deadline, displayContext)}.`,
      cancelLabel: 'Keep as set',
      confirmLabel: 'Use typed',
    });
    if (result !== 'confirm') return result === 'cancel';
    acceptSuggestion(editorStore, suggestion);
    // An ambiguous zone or a clock change needs the user's attention first.
    return (
      suggestion.ambiguousZoneQuery === null &&
      editorStore.getState().deadline.adjustment === 'none'
    );
  }

  function validateFields(): boolean {
    editorStore.setState({ hasAttemptedSave: true });
    const invalidField = findInvalidField(editorStore.getState());
    if (invalidField !== undefined) onInvalidField(invalidField);
    return invalidField === undefined;
  }

  async function confirmPastDeadline(displayContext: FormatContext): Promise<boolean> {
    const { taskId, deadline, initialDraft } = editorStore.getState();
    const isUnchanged =
      taskId !== null && deadline.deadlineUtc === initialDraft.deadline.deadlineUtc;
    if (isUnchanged || !isPastDeadline(deadline.deadlineUtc, displayContext.nowMs)) return true;

    const result = await showDialog({
      icon: 'past',
      tone: 'near',
      title: 'This deadline has passed',
      message: `${formatInOwnZone(deadline, displayContext)} is in the past.`,
      cancelLabel: 'Change it',
      confirmLabel: 'Save anyway',
    });
    return result === 'confirm';
  }

  function writeTask(): Task | undefined {
    const draft = editorStore.getState();
    // Both calls of a double tap get this far.
    if (draft.isFinished) return undefined;
    editorStore.setState({ isFinished: true });
    if (draft.reminders.length > 0) void reminders.requestPermission();

    // Saving keeps a task that was deleted elsewhere, as a new one if only its tombstone is left.
    if (draft.taskId !== null) store.actions.undeleteTask(draft.taskId);
    const currentTask = selectTask(store.getState(), draft.taskId);
    if (!currentTask) {
      const newTask = store.actions.createTask(getDraftFields(draft));
      commands.showAddedToast(newTask);
      return newTask;
    }
    store.actions.updateTask(currentTask.id, getChangedFields(draft, draft.initialDraft));
    return selectTask(store.getState(), currentTask.id);
  }

  return async function saveTask() {
    const displayContext = selectDisplayContext(store.getState(), device.getNowMs());
    const canSave =
      (await resolveUnusedSuggestion(displayContext)) &&
      validateFields() &&
      (await confirmPastDeadline(displayContext));
    return canSave ? writeTask() : undefined;
  };
}
