import { STARTER_PRESETS } from '@/domain/defaults';
import { createTombstone, deleteRecord } from '@/domain/records/deletion';
import { createPresetRecord } from '@/domain/records/preset-edits';
import { createStamp } from '@/domain/records/stamps';
import { DAY_MS, formatInstant } from '@/domain/time/instant';
import type { Region, ReminderPreset, Task, Tombstone } from '@/domain/types';

import { MemoryStorage } from '../../dev/fakes/memory-storage';
import {
  createSampleTask,
  editSampleTask,
  type SampleTaskChanges,
  type SampleTaskFields,
} from '../../dev/sample-data/sample-task';
import { encodeStoredData, type StoredData } from '../../dev/sample-data/stored-data';

export type { StoredData };

/** Tuesday 12 January 2027, 14:20 in New York. */
export const NOW_MS = Date.parse('2027-01-12T19:20:00.000Z');

export const WEEKLY = { unit: 'week', interval: 1, endDate: null } as const;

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

/** Returns `task` as another device would have it after making `changes` at `editedAtMs`. */
export function createRemoteEdit(task: Task, changes: SampleTaskChanges, editedAtMs = NOW_MS) {
  return editSampleTask(task, changes, editedAtMs);
}

export function createTombstoneFixture(id: string, deletedAtMs = NOW_MS): Tombstone {
  return createTombstone(id, createStamp('edited', deletedAtMs));
}

export function createPresetFixture(overrides: Partial<ReminderPreset> = {}): ReminderPreset {
  const values = {
    id: `preset-${++fixtureCount}`,
    updatedAt: getInstantFromNow(-DAY_MS),
    deleted: false,
    label: '3 days before',
    offsetMinutes: 4320,
    sortOrder: STARTER_PRESETS.length + fixtureCount,
    isDefault: false,
    ...overrides,
  };
  const updatedAtMs = Date.parse(values.updatedAt);
  const preset = createPresetRecord(values, createStamp('edited', updatedAtMs));
  return values.deleted ? deleteRecord(preset, updatedAtMs) : preset;
}

export function createStorageFixture(data: StoredData = {}) {
  return new MemoryStorage(encodeStoredData(data));
}
