import { createContext, use } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import type { EditorParams } from '@/hooks/navigation';
import { useRuntime } from '@/hooks/use-runtime';
import type { AppState } from '@/store/app-state';
import { selectPresets, selectTask } from '@/store/selectors';

import { type DeadlineParts, pickParts } from './deadline-entry';
import {
  createDraftFromTask,
  createDuplicateDraft,
  createEmptyDraft,
  type DraftContext,
  getDraftChanges,
  type TaskDraft,
} from './task-draft';
import { createParseContext, ignoreExistingPhrases, ignorePhrase } from './typed-deadline';

/** A field that can hold an error. A number is the `key` of a detail. */
export type FieldKey = 'title' | 'endDate' | 'notes' | 'details' | number;

/** The state that the screens of one editor stack share. */
export interface EditorState extends TaskDraft {
  /** This is null for a new task. */
  readonly taskId: string | null;
  /** Each field as it was last shown before the user changed it. */
  readonly baseDraft: TaskDraft;
  /** The conflicts that were added or discarded. Their text stays on the task until Save. */
  readonly resolvedConflictIds: readonly string[];
  /** Each refused Save sets a new object, which scrolls the field's error into view. */
  readonly refusedSave: { readonly fieldKey: FieldKey } | null;
  /** This is set once the task is saved or deleted, which closes the editor. */
  readonly isFinished: boolean;
}

export type EditorStore = StoreApi<EditorState>;

export const EditorStoreContext = createContext<EditorStore | null>(null);

export function selectDraftContext(appState: AppState, nowMs: number): DraftContext {
  return { presets: selectPresets(appState), deviceZone: appState.region.timeZone, nowMs };
}

function createInitialDraft(params: EditorParams, appState: AppState, nowMs: number): TaskDraft {
  const draftContext = selectDraftContext(appState, nowMs);
  const editedTask = selectTask(appState, params.taskId ?? null);
  if (editedTask) return createDraftFromTask(editedTask, draftContext);
  const sourceTask = selectTask(appState, params.sourceTaskId ?? null);
  return sourceTask
    ? createDuplicateDraft(sourceTask, draftContext)
    : createEmptyDraft(draftContext);
}

export function createEditorStore(
  params: EditorParams,
  appState: AppState,
  nowMs: number,
): EditorStore {
  const draft = createInitialDraft(params, appState, nowMs);
  return createStore<EditorState>(() => ({
    ...draft,
    ...ignoreExistingPhrases(draft.title, createParseContext(draft, appState.region, nowMs)),
    taskId: selectTask(appState, params.taskId ?? null)?.id ?? null,
    baseDraft: draft,
    resolvedConflictIds: [],
    refusedSave: null,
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
  return (
    state.resolvedConflictIds.length > 0 ||
    Object.keys(getDraftChanges(state, state.baseDraft)).length > 0
  );
}

/** Returns a function that sets parts of the deadline by hand. */
export function usePickParts(): (parts: Partial<DeadlineParts>) => void {
  const { device } = useRuntime();
  const editorStore = useEditorStore();

  return (parts) =>
    editorStore.setState((state) => {
      const deadlineEntry = pickParts(state.deadlineEntry, parts, device.getNowMs());
      // A phrase whose every value was replaced is an ordinary part of the title again.
      const isPhraseReplaced = state.deadlineEntry.appliedReading && !deadlineEntry.appliedReading;
      return isPhraseReplaced ? { ...ignorePhrase(state), deadlineEntry } : { deadlineEntry };
    });
}
