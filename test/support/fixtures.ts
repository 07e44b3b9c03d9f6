import { DEFAULT_SETTINGS, NO_FOCUS, STARTER_PRESETS } from '@/domain/defaults';
import { DAY_MS, formatInstant } from '@/domain/instant';
import type {
  FocusState,
  PresetRecord,
  Region,
  ReminderPreset,
  Settings,
  Task,
  TaskRecord,
} from '@/domain/types';
import { encodeChanges } from '@/store/storage-format';

import { MemoryStorage } from '../../dev/fakes/memory-storage';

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

export function createTaskFixture({
  reminderOffsetsMinutes = [],
  ...overrides
}: Partial<Task> & { reminderOffsetsMinutes?: number[] } = {}): Task {
  const id = overrides.id ?? `task-${++fixtureCount}`;
  return {
    id,
    updatedAt: getInstantFromNow(-DAY_MS),
    deleted: false,
    title: 'Report',
    deadlineUtc: getInstantFromNow(2 * DAY_MS),
    timeZone: NEW_YORK_REGION.timeZone,
    notes: '',
    details: [],
    reminders: reminderOffsetsMinutes.map((offsetMinutes) => ({
      id: `${id}-reminder-${offsetMinutes}`,
      taskId: id,
      offsetMinutes,
      presetId: null,
    })),
    status: 'open',
    createdAt: getInstantFromNow(-DAY_MS),
    completedAt: overrides.status === 'done' ? getInstantFromNow(0) : null,
    ...overrides,
  };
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

export interface StoredData {
  tasks?: readonly TaskRecord[];
  /** Merged with the starter presets at launch. */
  presets?: readonly PresetRecord[];
  focus?: FocusState;
  settings?: Partial<Settings>;
}

export function createStorageFixture(data: StoredData = {}) {
  return new MemoryStorage(
    encodeChanges({
      taskRecords: data.tasks ?? [],
      presetRecords: data.presets ?? [],
      focus: data.focus ?? NO_FOCUS,
      settings: { ...DEFAULT_SETTINGS, ...data.settings },
    }),
  );
}
