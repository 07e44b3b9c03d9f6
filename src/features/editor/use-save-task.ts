import { useOverlays } from '@/components/overlay/overlay-context';
import { useTaskCommands } from '@/components/task/use-task-commands';
import { findSeries } from '@/domain/repeat/series';
import { isPastDeadline } from '@/domain/time/countdown';
import type { Deadline, TaskFields } from '@/domain/types';
import { useRuntime } from '@/hooks/use-runtime';
import { selectDisplayContext, selectTask } from '@/store/selectors';

import { formatInOwnZone } from './deadline-text';
import { findInvalidField } from './draft-validation';
import { useEditorStore } from './editor-store';
import { getDraftChanges, getDraftValues } from './task-draft';
import { useDeadlineSheet } from './use-deadline-sheet';

type OnSaved = (taskId: string) => void;

/**
 * Returns a function that checks the fields, asks for a missing date, warns of a past one and then
 * saves. It calls `onSaved` unless the user stays in the editor.
 */
export function useSaveTask(): (onSaved: OnSaved) => Promise<void> {
  const { store, device, reminders } = useRuntime();
  const editorStore = useEditorStore();
  const commands = useTaskCommands();
  const openDeadlineSheet = useDeadlineSheet();
  const { showDialog } = useOverlays();

  async function confirmPastDeadline(deadline: Deadline): Promise<boolean> {
    const { taskId, baseDraft } = editorStore.getState();
    const displayContext = selectDisplayContext(store.getState(), device.getNowMs());
    const isUnchanged =
      taskId !== null && deadline.deadlineUtc === getDraftValues(baseDraft).deadline?.deadlineUtc;
    if (isUnchanged || !isPastDeadline(deadline.deadlineUtc, displayContext.nowMs)) return true;

    const result = await showDialog({
      icon: 'past',
      tone: 'near',
      title: 'This deadline has passed',
      message: `${formatInOwnZone(deadline, displayContext)} is in the past.`,
      cancelLabel: 'Change it',
      confirmLabel: 'Save anyway',
    });
    if (result === 'cancel') openDeadlineSheet();
    return result === 'confirm';
  }

  /** Returns the id of the written task. */
  function writeTask(fields: TaskFields): string {
    const state = editorStore.getState();
    const { actions } = store;

    // Saving keeps a task that was deleted elsewhere, as a new one if only its tombstone is left.
    if (state.taskId !== null) {
      actions.undeleteTask(state.taskId);
      actions.ensureOccurrence(state.taskId);
    }
    const savedTask = selectTask(store.getState(), state.taskId);
    if (!savedTask) {
      // A copy of an occurrence must not start a second series beside one that continues.
      const series = state.taskId ? findSeries(store.getState().taskRecords, state.taskId) : null;
      const { id } = actions.createTask(series?.rule ? { ...fields, repeat: null } : fields);
      commands.showAddedToast(id);
      return id;
    }

    const { deadline, ...changes } = getDraftChanges(state, state.baseDraft);
    const { notes, details } = state.baseDraft;
    actions.updateTask(savedTask.id, { ...changes, ...deadline }, { notes, details });
    actions.resolveConflicts(savedTask.id, state.resolvedConflictIds);
    return savedTask.id;
  }

  /** Returns false, and shows the first error, when a field is invalid. */
  function validateFields(): boolean {
    const fieldKey = findInvalidField(editorStore.getState());
    if (fieldKey !== undefined) editorStore.setState({ refusedSave: { fieldKey } });
    return fieldKey === undefined;
  }

  async function saveDatedDraft(onSaved: OnSaved): Promise<void> {
    const { deadline, ...fields } = getDraftValues(editorStore.getState());
    if (!deadline || !validateFields() || !(await confirmPastDeadline(deadline))) return;
    // The button stays on screen while the editor slides away.
    if (editorStore.getState().isFinished) return;

    editorStore.setState({ isFinished: true });
    if (fields.reminders.length > 0) void reminders.requestPermission();
    onSaved(writeTask({ ...fields, ...deadline }));
  }

  return async (onSaved) => {
    if (getDraftValues(editorStore.getState()).deadline) await saveDatedDraft(onSaved);
    else if (validateFields())
      openDeadlineSheet({ submitLabel: 'Save deadline', onSet: () => saveDatedDraft(onSaved) });
  };
}
