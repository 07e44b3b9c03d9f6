/**
 * The shape of the records that are stored, synced and exported. Any change to their fields must
 * raise `SCHEMA_VERSION` and add a migration, or an older device would strip the field.
 */
import { z } from 'zod';

import { MAX_OFFSET_MINUTES } from '../limits';
import { dateSchema, idSchema, instantSchema, wallClockSchema } from './value-schemas';

export const SCHEMA_VERSION = 2;
export const MAX_OCCURRENCE_INDEX = 999_999;

const counterSchema = z.number().int().min(0).max(Number.MAX_SAFE_INTEGER);
const stampSchema = counterSchema;
const offsetMinutesSchema = z.number().int().min(0).max(MAX_OFFSET_MINUTES);
const detailsSchema = z.array(z.object({ label: z.string(), value: z.string() }));

const recordSchema = z.object({ id: idSchema, updatedAt: instantSchema, deleted: z.boolean() });
const deletionStampsSchema = z.object({ deleted: stampSchema, undeleted: stampSchema });

export const tombstoneSchema = recordSchema.extend({
  deleted: z.literal(true),
  stamps: z.object({ deleted: stampSchema }),
  // A damaged record that still has content must be reported, not read as a tombstone.
  title: z.undefined(),
  label: z.undefined(),
});

const writeIdSchema = z.object({ writerId: idSchema, sequence: counterSchema });

/** See `text-history.ts`. */
const textHistorySchema = z.object({
  writeId: writeIdSchema.nullable(),
  versionVector: z.record(counterSchema),
});
const conflictSchema = z.object({ writeId: writeIdSchema, stamp: stampSchema });

export const repeatRuleSchema = z.object({
  anchorWallClock: wallClockSchema,
  timeZone: z.string().min(1),
  unit: z.enum(['week', 'month']),
  interval: z.number().int().min(1).max(12),
  /** The last date in `timeZone` on which an occurrence may fall. */
  endDate: dateSchema.nullable(),
});

export const taskSchema = recordSchema.extend({
  title: z.string().min(1),
  deadlineUtc: instantSchema,
  /** An IANA id, which this device may not know. See `getUsableZone`. */
  timeZone: z.string().min(1),
  notes: z.string(),
  details: detailsSchema,
  reminders: z.array(
    z.object({
      id: idSchema,
      taskId: idSchema,
      offsetMinutes: offsetMinutesSchema,
      /** It may name a preset that has since been deleted, which reads as null. */
      presetId: idSchema.nullable(),
    }),
  ),
  status: z.enum(['open', 'done']),
  createdAt: instantSchema,
  completedAt: instantSchema.nullable(),
  /** Every occurrence of a series holds the same value. It is null if the task never repeated. */
  repeat: z
    .object({
      /** The index of the occurrence at which the rule was set or stopped. */
      anchorIndex: z.number().int().min(0).max(MAX_OCCURRENCE_INDEX),
      /** When null, the series was stopped. */
      rule: repeatRuleSchema.nullable(),
    })
    .nullable(),
  /** The deadline that the task's calendar gave at its latest import. */
  importedDeadlineUtc: instantSchema.nullable(),

  // Only `domain/records` reads the merge metadata below.
  stamps: deletionStampsSchema.extend({
    title: stampSchema,
    deadline: stampSchema,
    notes: stampSchema,
    details: stampSchema,
    reminders: stampSchema,
    repeat: stampSchema,
    status: stampSchema,
    importedDeadline: stampSchema,
  }),
  notesHistory: textHistorySchema.extend({
    conflicts: z.array(conflictSchema.extend({ value: z.string() })),
  }),
  detailsHistory: textHistorySchema.extend({
    conflicts: z.array(conflictSchema.extend({ value: detailsSchema })),
  }),
});

export const presetSchema = recordSchema.extend({
  label: z.string().min(1),
  offsetMinutes: offsetMinutesSchema,
  sortOrder: z.number().int(),
  isDefault: z.boolean(),
  stamps: deletionStampsSchema.extend({
    label: stampSchema,
    offsetMinutes: stampSchema,
    sortOrder: stampSchema,
    isDefault: stampSchema,
  }),
});

export const taskRecordSchema = z.union([taskSchema, tombstoneSchema]);
export const presetRecordSchema = z.union([presetSchema, tombstoneSchema]);
