import { useEffect } from 'react';

import type { ParseContext } from '@/domain/deadline-parser/parse-deadline';
import type { ImportResult } from '@/domain/import/import-result';
import { parseCalendar } from '@/domain/import/parse-calendar';
import { parseDeadlineList } from '@/domain/import/parse-deadline-list';
import { createReviewRows, createUndatedLines } from '@/domain/import/review-rows';
import { sortCalendarRows } from '@/domain/import/review-status';
import type { ImportSource } from '@/hooks/import-request';
import { useRuntime } from '@/hooks/use-runtime';
import { waitForPaint } from '@/hooks/wait-for-paint';
import type { AppState } from '@/store/app-state';

import { type ReviewState, useReviewState, useReviewStore } from './review-store';
import { selectStatusContext } from './use-status-context';

function parseSource(source: ImportSource, parseContext: ParseContext): ImportResult {
  if (source.kind === 'list') return parseDeadlineList(source.text, parseContext);
  return source.file.status === 'read'
    ? parseCalendar(source.file.text, parseContext)
    : { isValid: false, error: 'file-too-large' };
}

function loadSource(source: ImportSource, appState: AppState, nowMs: number): Partial<ReviewState> {
  const result = parseSource(source, { ...appState.region, nowMs });
  if (!result.isValid) return { isLoading: false, error: result.error };

  const rows = createReviewRows(result.deadlines);
  const statusContext = selectStatusContext(appState, nowMs);
  return {
    isLoading: false,
    error: null,
    rows: source.kind === 'calendar' ? sortCalendarRows(rows, statusContext) : rows,
    undatedLines: createUndatedLines(result.undatedLines),
    defaultTime: result.defaultTime,
    defaultTimeZone: result.defaultTimeZone ?? appState.region.timeZone,
  };
}

/** Parses each new source. A large one blocks the thread, so the loading state is painted first. */
export function useSourceLoader(): void {
  const { store, device } = useRuntime();
  const reviewStore = useReviewStore();
  const source = useReviewState((state) => (state.isLoading ? state.source : null));

  useEffect(() => {
    if (!source) return;
    void waitForPaint().then(() =>
      reviewStore.setState(loadSource(source, store.getState(), device.getNowMs())),
    );
  }, [source, reviewStore, store, device]);
}
