/** The shape of the data that stays on one device. */
import * as S from 'sury';

import {
  createIntegerSchema,
  instantSchema,
  nonEmptyStringSchema,
  timeSchema,
} from './value-schemas';

export const DEFAULT_HEADS_UP_TIME = '08:00';
const MAX_ARCHIVE_DELAY_DAYS = 36_500;

export const focusStateSchema = S.object({
  taskId: S.nullable(nonEmptyStringSchema),
  startedAt: S.nullable(instantSchema),
});

/** A missing setting takes its default, so adding one needs no migration. */
export const settingsSchema = S.object({
  syncEnabled: S.optional(S.boolean, true),
  /** When null, done tasks are never archived. */
  hideDoneAfterDays: S.optional(S.nullable(createIntegerSchema(1, MAX_ARCHIVE_DELAY_DAYS)), 30),
  zoneDisplay: S.optional(S.union(['device', 'task']), 'device'),
  isGestureHintDismissed: S.optional(S.boolean, false),
  /** A time in the device's zone. When null, there is no morning heads-up. */
  headsUpTime: S.optional(S.nullable(timeSchema), DEFAULT_HEADS_UP_TIME),
});

export const syncMetadataSchema = S.object({
  lastSyncAt: S.nullable(instantSchema),
  /** The opaque identity of the iCloud account that this device last merged with. */
  accountId: S.nullable(S.string),
  /** Whether this device has had a document in that account, and so must replace a missing one. */
  hasDocument: S.optional(S.boolean),
});

/** One more notification for a task, which holds only while the task is due at `deadlineUtc`. */
export const snoozeSchema = S.object({
  taskId: nonEmptyStringSchema,
  deadlineUtc: instantSchema,
  fireAt: instantSchema,
  /** The fire time of the notification that was snoozed. */
  sourceFireAt: instantSchema,
});
