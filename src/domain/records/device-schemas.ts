/** The shape of the data that stays on one device. */
import * as v from 'valibot';

import {
  createIntegerSchema,
  instantSchema,
  nonEmptyStringSchema,
  timeSchema,
} from './value-schemas';

export const DEFAULT_HEADS_UP_TIME = '08:00';
const MAX_ARCHIVE_DELAY_DAYS = 36_500;

export const focusStateSchema = v.object({
  taskId: v.nullable(nonEmptyStringSchema),
  startedAt: v.nullable(instantSchema),
});

/** A missing setting takes its default, so adding one needs no migration. */
export const settingsSchema = v.object({
  syncEnabled: v.optional(v.boolean(), true),
  /** When null, done tasks are never archived. */
  hideDoneAfterDays: v.optional(v.nullable(createIntegerSchema(1, MAX_ARCHIVE_DELAY_DAYS)), 30),
  zoneDisplay: v.optional(v.picklist(['device', 'task']), 'device'),
  isGestureHintDismissed: v.optional(v.boolean(), false),
  /** A time in the device's zone. When null, there is no morning heads-up. */
  headsUpTime: v.optional(v.nullable(timeSchema), DEFAULT_HEADS_UP_TIME),
});

export const syncMetadataSchema = v.object({
  lastSyncAt: v.nullable(instantSchema),
  /** The opaque identity of the iCloud account that this device last merged with. */
  accountId: v.nullable(v.string()),
  /** Whether this device has had a document in that account, and so must replace a missing one. */
  hasDocument: v.optional(v.boolean()),
});

/** One more notification for a task, which holds only while the task is due at `deadlineUtc`. */
export const snoozeSchema = v.object({
  taskId: nonEmptyStringSchema,
  deadlineUtc: instantSchema,
  fireAt: instantSchema,
  /** The fire time of the notification that was snoozed. */
  sourceFireAt: instantSchema,
});
