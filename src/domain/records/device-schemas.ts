/** The shape of the data that stays on one device. */
import { z } from 'zod';

import { idSchema, instantSchema, timeSchema } from './value-schemas';

export const DEFAULT_HEADS_UP_TIME = '08:00';
const MAX_ARCHIVE_DELAY_DAYS = 36_500;

export const focusStateSchema = z.object({
  taskId: idSchema.nullable(),
  startedAt: instantSchema.nullable(),
});

/** A missing setting takes its default, so adding one needs no migration. */
export const settingsSchema = z.object({
  syncEnabled: z.boolean().default(true),
  /** When null, done tasks are never archived. */
  hideDoneAfterDays: z.number().int().min(1).max(MAX_ARCHIVE_DELAY_DAYS).nullable().default(30),
  zoneDisplay: z.enum(['device', 'task']).default('device'),
  isGestureHintDismissed: z.boolean().default(false),
  /** A time in the device's zone. When null, there is no morning heads-up. */
  headsUpTime: timeSchema.nullable().default(DEFAULT_HEADS_UP_TIME),
});

export const syncMetadataSchema = z.object({
  lastSyncAt: instantSchema.nullable(),
  /** The opaque identity of the iCloud account that this device last merged with. */
  accountId: z.string().nullable(),
  /** Whether this device has had a document in that account, and so must replace a missing one. */
  hasDocument: z.boolean().optional(),
});

/** One more notification for a task, which holds only while the task is due at `deadlineUtc`. */
export const snoozeSchema = z.object({
  taskId: idSchema,
  deadlineUtc: instantSchema,
  fireAt: instantSchema,
  /** The fire time of the notification that was snoozed. */
  sourceFireAt: instantSchema,
});
