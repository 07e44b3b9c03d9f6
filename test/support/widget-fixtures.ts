import type { DisplayContext } from '@/domain/tasks/deadline-format';
import { compareByDeadline } from '@/domain/tasks/task-order';
import type { Task } from '@/domain/types';
import { createWidgetPayload } from '@/domain/widgets/widget-snapshot';

import { createTaskFixture, getInstantFromNow, NEW_YORK_REGION, NOW_MS } from './fixtures';

/** Returns a task whose id is its title, due `remainingMs` after `NOW_MS`. */
export function createTaskDueIn(title: string, remainingMs: number, overrides: Partial<Task> = {}) {
  const deadlineUtc = getInstantFromNow(remainingMs);
  return createTaskFixture({ id: title, title, deadlineUtc, ...overrides });
}

/** Returns the payload for `openTasks`, published at `NOW_MS` in New York by default. */
export function createPayloadFixture(
  openTasks: readonly Task[],
  overrides: Partial<DisplayContext> = {},
) {
  return createWidgetPayload([...openTasks].sort(compareByDeadline), [], {
    nowMs: NOW_MS,
    region: NEW_YORK_REGION,
    zoneDisplay: 'device',
    ...overrides,
  });
}
