import { createContext, use } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import type { ParsedDeadline } from '@/domain/deadline-parser/parse-deadline';
import type { EditorParams } from '@/hooks/navigation';
import type { AppState } from '@/store/app-state';
import { selectPresets, selectTask } from '@/store/selectors';

import {
  createDraftFromTask,
  createEmptyDraft,
  createEnteredDeadline,
  getChangedFields,
  type TaskDraft,
} from './task-draft';

/** The state that the screens of one editor stack share. */
export interface EditorState extends TaskDraft {
  /** Null for a new task. */
  readonly taskId: string | null;
  readonly initialDraft: TaskDraft;
  /** Whether the user set the date or time after last typing in the title. */
  readonly isDateSetAfterTitle: boolean;
  readonly hasAttemptedSave: boolean;
  /** Set once the task is saved or deleted, which closes the editor. */
  readonly isFinished: boolean;
}

export type EditorStore = StoreApi<EditorState>;

export const EditorStoreContext = createContext<EditorStore | null>(null);

export function createEditorStore(
  params: EditorParams,
  appState: AppState,
  nowMs: number,
): EditorStore {
  const presets = selectPresets(appState);
  const deviceZone = appState.region.timeZone;
  const editedTask = selectTask(appState, params.taskId ?? null);
  const sourceTask = editedTask ?? selectTask(appState, params.sourceTaskId ?? null);
  const draft = sourceTask
    ? createDraftFromTask(sourceTask, presets, deviceZone)
    : createEmptyDraft(presets, deviceZone, nowMs);

  return createStore<EditorState>(() => ({
    ...draft,
    taskId: editedTask?.id ?? null,
    initialDraft: draft,
    isDateSetAfterTitle: false,
    hasAttemptedSave: false,
    isFinished: false,
  }));
}

export function useEditorStore(): EditorStore {
  const editorStore = use(EditorStoreContext);
  if (!editorStore) throw new Error('useEditorStore requires an EditorLayout ancestor');
  return editorStore;
}

export function useEditorState<T>(selector: (state: EditorState) => T): T {
  return useStore(useEditorStore(), selector);
}

export function selectHasChanges(state: EditorState): boolean {
  return Object.keys(getChangedFields(state, state.initialDraft)).length > 0;
}

export function setWallClock(editorStore: EditorStore, wallClock: string): void {
  editorStore.setState(({ deadline }) => ({
    deadline:
      wallClock === deadline.wallClock
        ? deadline
        : createEnteredDeadline(wallClock, deadline.timeZone),
    isDateSetAfterTitle: true,
  }));
}

/** Keeps the entered wall-clock time. */
export function setTimeZone(editorStore: EditorStore, timeZone: string): void {
  const { deadline } = editorStore.getState();
  if (timeZone === deadline.timeZone) return;
  editorStore.setState({ deadline: createEnteredDeadline(deadline.wallClock, timeZone) });
}

export function applySuggestion(editorStore: EditorStore, suggestion: ParsedDeadline): void {
  const { title, wallClock, timeZone, deadlineUtc } = suggestion;
  const resolved = createEnteredDeadline(wallClock, timeZone);
  // "In 3 hours" can name the later occurrence of a repeated time.
  const adjustment = resolved.deadlineUtc === deadlineUtc ? resolved.adjustment : 'none';
  editorStore.setState({ title, deadline: { wallClock, timeZone, deadlineUtc, adjustment } });
}
