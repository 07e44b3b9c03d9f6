/** Every instant in the model is a string from `Date.toISOString`, so instants sort as strings. */
import type * as S from 'sury';

import type * as deviceSchemas from './records/device-schemas';
import type * as recordSchemas from './records/schemas';

type DeepReadonly<T> = T extends object ? { readonly [Key in keyof T]: DeepReadonly<T[Key]> } : T;
type Infer<Schema> = DeepReadonly<S.Output<Schema>>;

export type Task = Infer<typeof recordSchemas.taskSchema>;
export type ReminderPreset = Infer<typeof recordSchemas.presetSchema>;
/** What remains of a deleted record after its content has been removed. */
export type Tombstone = Infer<typeof recordSchemas.tombstoneSchema>;
export type RepeatRule = Infer<typeof recordSchemas.repeatRuleSchema>;

export type TaskRecord = Task | Tombstone;
export type PresetRecord = ReminderPreset | Tombstone;
export type SyncRecord = TaskRecord | PresetRecord;

/** Everything that is synced. */
export interface RecordSet {
  readonly tasks: readonly TaskRecord[];
  readonly presets: readonly PresetRecord[];
}

export type Detail = Task['details'][number];
export type Reminder = Task['reminders'][number];
export type Deadline = Pick<Task, 'deadlineUtc' | 'timeZone'>;

export type ReminderFields = Pick<Reminder, 'offsetMinutes' | 'presetId'>;
/** The part of a repeat rule that a user chooses. The task's deadline supplies the rest. */
export type RepeatSchedule = Pick<RepeatRule, 'unit' | 'interval' | 'endDate'>;
export type RepeatInterval = Pick<RepeatRule, 'unit' | 'interval'>;
export type PresetFields = Pick<ReminderPreset, 'label' | 'offsetMinutes' | 'isDefault'>;

/** The fields of a task that a user enters. */
export interface TaskFields extends Pick<
  Task,
  'title' | 'deadlineUtc' | 'timeZone' | 'notes' | 'details'
> {
  readonly reminders: readonly ReminderFields[];
  /** When null or omitted, the task does not repeat. */
  readonly repeat?: RepeatSchedule | null;
}

export type FocusState = Infer<typeof deviceSchemas.focusStateSchema>;
export type Settings = Infer<typeof deviceSchemas.settingsSchema>;
export type SyncMetadata = Infer<typeof deviceSchemas.syncMetadataSchema>;
export type Snooze = Infer<typeof deviceSchemas.snoozeSchema>;
export type ZoneDisplay = Settings['zoneDisplay'];

/** The device's time zone and format preferences. */
export interface Region {
  readonly timeZone: string;
  /** A BCP 47 tag, such as "en-GB". */
  readonly locale: string;
  readonly uses24HourClock: boolean;
  /** 0 is Sunday. */
  readonly firstWeekday: number;
}
