import { getWallClock, resolveWallClock } from '@/domain/time/time-zone';
import type { AppStore } from '@/store/app-store';
import { selectOpenTasks } from '@/store/selectors';

import { createTaskFixture, NEW_YORK_REGION, NOW_MS, WEEKLY } from './fixtures';
import { startStore } from './start-store';

const { timeZone } = NEW_YORK_REGION;

export function getDeadlineUtc(date: string) {
  return resolveWallClock(`2027-${date}T23:59`, timeZone).deadlineUtc;
}

/** Starts a device whose only task is due on Thursday 14 January, and repeats weekly. */
export async function startDevice(fields = {}) {
  const task = createTaskFixture({
    id: 'set',
    deadlineUtc: getDeadlineUtc('01-14'),
    repeatSchedule: WEEKLY,
    ...fields,
  });
  return (await startStore({ tasks: [task] })).store;
}

export function listOpenDates(store: AppStore) {
  return selectOpenTasks(store.getState()).map(({ deadlineUtc }) =>
    getWallClock(deadlineUtc, timeZone).slice(5, 10),
  );
}

export function advanceTo(offsetMs: number, store?: AppStore) {
  jest.setSystemTime(NOW_MS + offsetMs);
  store?.actions.reconcileAllSeries();
}
