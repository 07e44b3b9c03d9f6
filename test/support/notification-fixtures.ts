import { createNotificationSources, planNotifications } from '@/domain/reminders/notification-plan';
import type { Region, Snooze, Task } from '@/domain/types';
import { selectOpenTasks, selectSeries } from '@/store/selectors';

import { NEW_YORK_REGION, NOW_MS } from './fixtures';

interface PlanOptions {
  nowMs?: number;
  region?: Region;
  snoozes?: readonly Snooze[];
  /** There is no heads-up by default. */
  headsUpTime?: string | null;
  maxCount?: number;
}

export function createSourcesFixture(taskRecords: readonly Task[], options: PlanOptions = {}) {
  const { nowMs = NOW_MS, snoozes = [], headsUpTime = null } = options;
  const openTasks = selectOpenTasks({ taskRecords });
  const seriesList = selectSeries({ taskRecords });
  return createNotificationSources({ openTasks, seriesList, snoozes, headsUpTime }, nowMs);
}

/** Returns the notifications for `taskRecords`, planned at `NOW_MS` in New York by default. */
export function planFixtures(taskRecords: readonly Task[], options: PlanOptions = {}) {
  const { nowMs = NOW_MS, region = NEW_YORK_REGION, maxCount = 64 } = options;
  return planNotifications(createSourcesFixture(taskRecords, options), maxCount, { nowMs, region });
}
