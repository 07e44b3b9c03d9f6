import { indexTasks, type StatusContext } from '@/domain/import/review-status';
import { memoizeLatest } from '@/domain/memoize';
import { useCurrentMinute } from '@/hooks/use-current-time';
import { useAppState } from '@/hooks/use-runtime';
import type { AppState } from '@/store/app-state';

import { useReviewState } from './review-store';

const indexLatestTasks = memoizeLatest(indexTasks);

export function selectStatusContext(state: AppState, nowMs: number): StatusContext {
  return { taskIndex: indexLatestTasks(state.taskRecords), nowMs };
}

/** Follows the current tasks and time, so that a sync during the review changes a row's status. */
export function useStatusContext(): StatusContext {
  // After Add, the rows would otherwise turn to "Already added" while the screen slides away.
  const taskIndexBeforeAdd = useReviewState((state) => state.taskIndexBeforeAdd);
  const taskIndex = useAppState(
    (state) => taskIndexBeforeAdd ?? indexLatestTasks(state.taskRecords),
  );
  return { taskIndex, nowMs: useCurrentMinute() };
}
