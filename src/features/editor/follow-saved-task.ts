import { compareValues } from '@/domain/records/compare-values';
import type { Runtime } from '@/hooks/use-runtime';
import { selectTask } from '@/store/selectors';

import { type DeadlineParts, getEntryDeadline, getEntryRepeat } from './deadline-entry';
import { type EditorState, type EditorStore, selectDraftContext } from './editor-store';
import { createDraftFromTask, type TaskDraft } from './task-draft';
import { createParseContext, ignoreExistingPhrases } from './typed-deadline';

interface DraftUpdate {
  readonly fields: Partial<TaskDraft>;
  readonly deadlineParts: Partial<DeadlineParts>;
}

/** Returns the values of `savedDraft` for the fields that the user has not changed in `state`. */
function getUntouchedValues(state: EditorState, savedDraft: TaskDraft): DraftUpdate {
  const isUntouched = (getValue: (draft: TaskDraft) => unknown): boolean =>
    compareValues(getValue(state), getValue(state.baseDraft)) === 0;
  const { title, reminders, notes, details } = savedDraft;
  const { repeatInterval, endDate, ...dateAndZone } = savedDraft.deadlineEntry.pickedParts;

  return {
    fields: {
      ...(isUntouched((draft) => draft.title) && { title }),
      ...(isUntouched((draft) => draft.reminders) && { reminders }),
      ...(isUntouched((draft) => draft.notes) && { notes }),
      ...(isUntouched((draft) => draft.details) && { details }),
    },
    deadlineParts: {
      ...(isUntouched((draft) => getEntryDeadline(draft.deadlineEntry)) && dateAndZone),
      ...(isUntouched((draft) => getEntryRepeat(draft.deadlineEntry)) && {
        repeatInterval,
        endDate,
      }),
    },
  };
}

function applyUpdate(draft: TaskDraft, { fields, deadlineParts }: DraftUpdate): TaskDraft {
  const pickedParts = { ...draft.deadlineEntry.pickedParts, ...deadlineParts };
  return { ...draft, ...fields, deadlineEntry: { ...draft.deadlineEntry, pickedParts } };
}

/** Shows each change to the saved task in the untouched fields, until the result is called. */
export function followSavedTask(editorStore: EditorStore, { store, device }: Runtime): () => void {
  return store.subscribe((appState, previousAppState) => {
    const state = editorStore.getState();
    const task = selectTask(appState, state.taskId);
    if (state.isFinished || !task || task === selectTask(previousAppState, task.id)) return;

    const nowMs = device.getNowMs();
    const savedDraft = createDraftFromTask(task, selectDraftContext(appState, nowMs));
    const update = getUntouchedValues(state, savedDraft);
    const draft = applyUpdate(state, update);
    editorStore.setState({
      ...draft,
      ...(draft.title !== state.title &&
        ignoreExistingPhrases(draft.title, createParseContext(draft, appState.region, nowMs))),
      baseDraft: applyUpdate(state.baseDraft, update),
    });
  });
}
