import { projectOccurrences } from '@/domain/repeat/occurrence-projection';
import { listSeries } from '@/domain/repeat/series';
import type { DisplayContext } from '@/domain/tasks/deadline-format';
import { compareByDeadline } from '@/domain/tasks/task-order';
import type { Task } from '@/domain/types';
import { createWidgetPayload } from '@/domain/widgets/widget-snapshot';

import { createTaskFixture, getInstantFromNow, NEW_YORK_REGION, NOW_MS } from './fixtures';
import type { SampleTaskFields } from '../../dev/sample-data/sample-task';

/** Returns a task whose id is its title, due `remainingMs` after `NOW_MS`. */
export function createTaskDueIn(
  title: string,
  remainingMs: number,
  overrides: SampleTaskFields = {},
) {
  const deadlineUtc = getInstantFromNow(remainingMs);
  return createTaskFixture({ id: title, title, deadlineUtc, ...overrides });
}

/** Returns the payload for `openTasks`, published at `NOW_MS` in New York by default. */
export function createPayloadFixture(
  openTasks: readonly Task[],
  overrides: Partial<DisplayContext> = {},
) {
  const { occurrences } = projectOccurrences(listSeries(openTasks), overrides.nowMs ?? NOW_MS);
  return createWidgetPayload([...openTasks].sort(compareByDeadline), occurrences, {
    nowMs: NOW_MS,
    region: NEW_YORK_REGION,
    zoneDisplay: 'device',
    ...overrides,
  });
}
