/**
 * The shape of the records that are stored, synced and exported. Any change to their fields must
 * raise `SCHEMA_VERSION` and add a migration, or an older device would strip the field.
 */
import * as v from 'valibot';

import { MAX_OFFSET_MINUTES } from '../limits';
import {
  createIntegerSchema,
  dateSchema,
  instantSchema,
  nonEmptyStringSchema,
  wallClockSchema,
} from './value-schemas';

export const SCHEMA_VERSION = 2;
export const MAX_OCCURRENCE_INDEX = 999_999;

const counterSchema = createIntegerSchema(0);
const stampSchema = counterSchema;
const offsetMinutesSchema = createIntegerSchema(0, MAX_OFFSET_MINUTES);
const detailsSchema = v.array(v.object({ label: v.string(), value: v.string() }));

/** An id goes into links, which cannot encode an unpaired surrogate. */
const recordIdSchema = v.pipe(v.string(), v.regex(/^[^\ud800-\udfff]+$/u));

const recordSchema = v.object({
  id: recordIdSchema,
  updatedAt: instantSchema,
  deleted: v.boolean(),
});
const deletionStampsSchema = v.object({ deleted: stampSchema, undeleted: stampSchema });

export const tombstoneSchema = v.object({
  ...recordSchema.entries,
  deleted: v.literal(true),
  stamps: v.object({ deleted: stampSchema }),
  // A damaged record that still has content must be reported, not read as a tombstone.
  title: v.optional(v.never()),
  label: v.optional(v.never()),
});

const writeIdSchema = v.object({ writerId: nonEmptyStringSchema, sequence: counterSchema });

/** See `text-history.ts`. */
const textHistorySchema = v.object({
  writeId: v.nullable(writeIdSchema),
  versionVector: v.record(v.string(), counterSchema),
});
const conflictSchema = v.object({ writeId: writeIdSchema, stamp: stampSchema });

export const repeatRuleSchema = v.object({
  anchorWallClock: wallClockSchema,
  timeZone: nonEmptyStringSchema,
  unit: v.picklist(['week', 'month']),
  interval: createIntegerSchema(1, 12),
  /** The last date in `timeZone` on which an occurrence may fall. */
  endDate: v.nullable(dateSchema),
});

export const taskSchema = v.object({
  ...recordSchema.entries,
  title: nonEmptyStringSchema,
  deadlineUtc: instantSchema,
  /** An IANA id, which this device may not know. See `getUsableZone`. */
  timeZone: nonEmptyStringSchema,
  notes: v.string(),
  details: detailsSchema,
  reminders: v.array(
    v.object({
      id: nonEmptyStringSchema,
      taskId: nonEmptyStringSchema,
      offsetMinutes: offsetMinutesSchema,
      /** It may name a preset that has since been deleted, which reads as null. */
      presetId: v.nullable(nonEmptyStringSchema),
    }),
  ),
  status: v.picklist(['open', 'done']),
  createdAt: instantSchema,
  completedAt: v.nullable(instantSchema),
  /** Every occurrence of a series holds the same value. It is null if the task never repeated. */
  repeat: v.nullable(
    v.object({
      /** The index of the occurrence at which the rule was set or stopped. */
      anchorIndex: createIntegerSchema(0, MAX_OCCURRENCE_INDEX),
      /** When null, the series was stopped. */
      rule: v.nullable(repeatRuleSchema),
    }),
  ),
  /** The deadline that the task's calendar gave at its latest import. */
  importedDeadlineUtc: v.nullable(instantSchema),

  // Only `domain/records` reads the merge metadata below.
  stamps: v.object({
    ...deletionStampsSchema.entries,
    title: stampSchema,
    deadline: stampSchema,
    notes: stampSchema,
    details: stampSchema,
    reminders: stampSchema,
    repeat: stampSchema,
    status: stampSchema,
    importedDeadline: stampSchema,
  }),
  notesHistory: v.object({
    ...textHistorySchema.entries,
    conflicts: v.array(
      v.object({
        ...conflictSchema.entries,
        value: v.string(),
      }),
    ),
  }),
  detailsHistory: v.object({
    ...textHistorySchema.entries,
    conflicts: v.array(
      v.object({
        ...conflictSchema.entries,
        value: detailsSchema,
      }),
    ),
  }),
});

export const presetSchema = v.object({
  ...recordSchema.entries,
  label: nonEmptyStringSchema,
  offsetMinutes: offsetMinutesSchema,
  sortOrder: createIntegerSchema(Number.MIN_SAFE_INTEGER),
  isDefault: v.boolean(),
  stamps: v.object({
    ...deletionStampsSchema.entries,
    label: stampSchema,
    offsetMinutes: stampSchema,
    sortOrder: stampSchema,
    isDefault: stampSchema,
  }),
});

export const taskRecordSchema = v.union([taskSchema, tombstoneSchema]);
export const presetRecordSchema = v.union([presetSchema, tombstoneSchema]);
