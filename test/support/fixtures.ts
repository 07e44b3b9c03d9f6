import { STARTER_PRESETS } from '@/domain/defaults';
import { DAY_MS, formatInstant } from '@/domain/time/instant';
import type { Region, ReminderPreset, Task } from '@/domain/types';

import { MemoryStorage } from '../../dev/fakes/memory-storage';
import { createSampleTask, type SampleTaskFields } from '../../dev/sample-data/sample-task';
import { encodeStoredData, type StoredData } from '../../dev/sample-data/stored-data';

export type { StoredData };

/** Tuesday 12 January 2027, 14:20 in New York. */
export const NOW_MS = Date.parse('2027-01-12T19:20:00.000Z');

export const NEW_YORK_REGION: Region = {
  timeZone: 'America/New_York',
  locale: 'en-GB',
  uses24HourClock: true,
  firstWeekday: 0,
};

let fixtureCount = 0;

/** Returns the instant `offsetMs` after `NOW_MS`. */
export function getInstantFromNow(offsetMs: number) {
  return formatInstant(NOW_MS + offsetMs);
}

export function createTaskFixture(overrides: SampleTaskFields = {}): Task {
  return createSampleTask({
    id: `task-${++fixtureCount}`,
    title: 'Report',
    deadlineUtc: getInstantFromNow(2 * DAY_MS),
    timeZone: NEW_YORK_REGION.timeZone,
    createdAt: getInstantFromNow(-DAY_MS),
    updatedAt: getInstantFromNow(-DAY_MS),
    completedAt: overrides.status === 'done' ? getInstantFromNow(0) : null,
    ...overrides,
  });
}

export function createPresetFixture(overrides: Partial<ReminderPreset> = {}): ReminderPreset {
  return {
    id: `preset-${++fixtureCount}`,
    updatedAt: getInstantFromNow(-DAY_MS),
    deleted: false,
    label: '3 days before',
    offsetMinutes: 4320,
    sortOrder: STARTER_PRESETS.length + fixtureCount,
    isDefault: false,
    ...overrides,
  };
}

export function createStorageFixture(data: StoredData = {}) {
  return new MemoryStorage(encodeStoredData(data));
}
