/** Every instant in the model is a string from `Date.toISOString`, so instants sort as strings. */

/** The fields that a merge compares. */
export interface SyncRecord {
  readonly id: string;
  readonly updatedAt: string;
  readonly deleted: boolean;
}

/** What remains of a deleted record after its content has expired. */
export interface Tombstone extends SyncRecord {
  readonly deleted: true;
}

export interface Detail {
  readonly label: string;
  readonly value: string;
}

export interface Reminder {
  readonly id: string;
  readonly taskId: string;
  readonly offsetMinutes: number;
  /** May name a preset that has since been deleted, which reads as null. */
  readonly presetId: string | null;
}

export interface Task extends SyncRecord {
  readonly title: string;
  readonly deadlineUtc: string;
  /** IANA id, which this device may not know. See `getUsableZone`. */
  readonly timeZone: string;
  readonly notes: string;
  readonly details: readonly Detail[];
  readonly reminders: readonly Reminder[];
  readonly status: 'open' | 'done';
  readonly createdAt: string;
  readonly completedAt: string | null;
}

export type ReminderFields = Pick<Reminder, 'offsetMinutes' | 'presetId'>;

/** The fields of a task that a user enters. */
export interface TaskFields extends Pick<
  Task,
  'title' | 'deadlineUtc' | 'timeZone' | 'notes' | 'details'
> {
  readonly reminders: readonly ReminderFields[];
}

export type Deadline = Pick<Task, 'deadlineUtc' | 'timeZone'>;

export interface ReminderPreset extends SyncRecord {
  readonly label: string;
  readonly offsetMinutes: number;
  readonly sortOrder: number;
  readonly isDefault: boolean;
}

export type PresetFields = Pick<ReminderPreset, 'label' | 'offsetMinutes' | 'isDefault'>;

export type TaskRecord = Task | Tombstone;
export type PresetRecord = ReminderPreset | Tombstone;

/** Everything that is synced. */
export interface RecordSet {
  readonly tasks: readonly TaskRecord[];
  readonly presets: readonly PresetRecord[];
}

export interface FocusState {
  readonly taskId: string | null;
  readonly startedAt: string | null;
}

export type ZoneDisplay = 'device' | 'task';

export interface Settings {
  readonly syncEnabled: boolean;
  readonly lastSyncAt: string | null;
  /** Opaque identity of the iCloud account that this device last merged with. */
  readonly syncAccountId: string | null;
  /** Null never archives. */
  readonly hideDoneAfterDays: number | null;
  readonly zoneDisplay: ZoneDisplay;
  readonly isGestureHintDismissed: boolean;
}

/** The device's time zone and format preferences. */
export interface Region {
  readonly timeZone: string;
  /** BCP 47 tag, such as "en-GB". */
  readonly locale: string;
  readonly uses24HourClock: boolean;
  /** 0 is Sunday. */
  readonly firstWeekday: number;
}
