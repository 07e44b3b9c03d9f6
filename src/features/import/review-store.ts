import { createContext, use } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import type { ImportedReading, ImportError } from '@/domain/import/import-result';
import {
  applyDefaultTime,
  applyDefaultZone,
  confirmRow,
  createRowFromLine,
  type ReviewRow,
  type UndatedLine,
} from '@/domain/import/review-rows';
import type { TaskIndex } from '@/domain/import/review-status';
import type { ImportSource } from '@/hooks/import-request';

/** The unsaved title and deadline on the screen that edits one row. */
export interface RowDraft {
  readonly row: ReviewRow;
  readonly title: string;
  readonly reading: ImportedReading;
}

/** The state that the screens of one review stack share. */
export interface ReviewState {
  /** It is null when a link opened the screen. */
  readonly source: ImportSource | null;
  readonly isLoading: boolean;
  readonly error: ImportError | null;
  readonly rows: readonly ReviewRow[];
  readonly undatedLines: readonly UndatedLine[];
  /** When null, a row without a time has the usual time of its zone. */
  readonly defaultTime: string | null;
  readonly defaultTimeZone: string;
  readonly rowDraft: RowDraft | null;
  /** Whether the user has edited a row or dated a line. Ticks and defaults do not count. */
  readonly hasEdits: boolean;
  /** The tasks as they were just before Add. Once it is set, the stack closes. */
  readonly taskIndexBeforeAdd: TaskIndex | null;
}

type ReviewStore = StoreApi<ReviewState>;

export const ReviewStoreContext = createContext<ReviewStore | null>(null);

export function createReviewStore(source: ImportSource | null, deviceZone: string): ReviewStore {
  return createStore<ReviewState>(() => ({
    source,
    isLoading: source !== null,
    error: null,
    rows: [],
    undatedLines: [],
    defaultTime: null,
    defaultTimeZone: deviceZone,
    rowDraft: null,
    hasEdits: false,
    taskIndexBeforeAdd: null,
  }));
}

export function useReviewStore(): ReviewStore {
  const reviewStore = use(ReviewStoreContext);
  if (!reviewStore) throw new Error('useReviewStore requires a ReviewLayout ancestor');
  return reviewStore;
}

export function useReviewState<T>(selector: (state: ReviewState) => T): T {
  return useStore(useReviewStore(), selector);
}

export function setSource(reviewStore: ReviewStore, source: ImportSource): void {
  reviewStore.setState({ source, isLoading: true });
}

/** Ticks or unticks every row that satisfies `isTarget`. */
export function setSelection(
  reviewStore: ReviewStore,
  isTarget: (row: ReviewRow) => boolean,
  selection: boolean,
): void {
  reviewStore.setState(({ rows }) => ({
    rows: rows.map((row) => (isTarget(row) ? { ...row, selection } : row)),
  }));
}

export function commitRowDraft(reviewStore: ReviewStore, draft: RowDraft): void {
  reviewStore.setState(({ rows }) => ({
    rows: rows.map((row) =>
      row.key === draft.row.key ? confirmRow(row, draft.title, draft.reading) : row,
    ),
    hasEdits: true,
  }));
}

export function updateRowDraft(reviewStore: ReviewStore, changes: Partial<RowDraft>): void {
  reviewStore.setState(({ rowDraft }) => ({ rowDraft: rowDraft && { ...rowDraft, ...changes } }));
}

export function setLineDeadline(
  reviewStore: ReviewStore,
  line: UndatedLine,
  reading: ImportedReading,
): void {
  reviewStore.setState(({ rows, undatedLines }) => ({
    rows: [...rows, createRowFromLine(line, reading)],
    undatedLines: undatedLines.filter(({ key }) => key !== line.key),
    hasEdits: true,
  }));
}

export function setDefaultTime(reviewStore: ReviewStore, defaultTime: string): void {
  reviewStore.setState(({ rows }) => ({ defaultTime, rows: applyDefaultTime(rows, defaultTime) }));
}

export function setDefaultTimeZone(
  reviewStore: ReviewStore,
  timeZone: string,
  nowMs: number,
): void {
  reviewStore.setState(({ rows, defaultTime }) => ({
    defaultTimeZone: timeZone,
    rows: applyDefaultZone(rows, timeZone, { hasDefaultTime: defaultTime !== null, nowMs }),
  }));
}
