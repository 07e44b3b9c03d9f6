import { indexTasks, type StatusContext } from '@/domain/import/review-status';
import { memoizeLatest } from '@/domain/memoize';
import { useCurrentMinute } from '@/hooks/use-current-time';
import { useAppState } from '@/hooks/use-runtime';
import type { AppState } from '@/store/app-state';

const indexLatestTasks = memoizeLatest(indexTasks);

export function selectStatusContext(state: AppState, nowMs: number): StatusContext {
  return { taskIndex: indexLatestTasks(state.taskRecords), nowMs };
}

/** Follows the current tasks and time, so that a sync during the review changes a row's status. */
export function useStatusContext(): StatusContext {
  const taskIndex = useAppState((state) => indexLatestTasks(state.taskRecords));
  return { taskIndex, nowMs: useCurrentMinute() };
}
