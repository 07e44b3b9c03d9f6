/**
 * The shape of the records that are stored, synced and exported. Any change to their fields must
 * raise `SCHEMA_VERSION` and add a migration, or an older device would strip the field.
 */
import * as S from 'sury';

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
const detailsSchema = S.array(S.object({ label: S.string, value: S.string }));

/** An id goes into links, which cannot encode an unpaired surrogate. */
const recordIdSchema = S.string.with(S.pattern, /^[^\ud800-\udfff]+$/u);

const recordFields = {
  id: recordIdSchema,
  updatedAt: instantSchema,
  deleted: S.boolean,
};
const deletionStampsFields = { deleted: stampSchema, undeleted: stampSchema };

export const tombstoneSchema = S.object({
  ...recordFields,
  deleted: S.literal(true),
  stamps: S.object({ deleted: stampSchema }),
  // A damaged record that still has content must be reported, not read as a tombstone.
  title: S.optional(S.never),
  label: S.optional(S.never),
}).with(S.shape, ({ id, updatedAt, deleted, stamps }) => ({ id, updatedAt, deleted, stamps }));

const writeIdSchema = S.object({ writerId: nonEmptyStringSchema, sequence: counterSchema });

/** See `text-history.ts`. */
const textHistoryFields = {
  writeId: S.nullable(writeIdSchema),
  versionVector: S.record(counterSchema),
};
const conflictFields = { writeId: writeIdSchema, stamp: stampSchema };

export const repeatRuleSchema = S.object({
  anchorWallClock: wallClockSchema,
  timeZone: nonEmptyStringSchema,
  unit: S.union(['week', 'month']),
  interval: createIntegerSchema(1, 12),
  /** The last date in `timeZone` on which an occurrence may fall. */
  endDate: S.nullable(dateSchema),
});

export const taskSchema = S.object({
  ...recordFields,
  title: nonEmptyStringSchema,
  deadlineUtc: instantSchema,
  /** An IANA id, which this device may not know. See `getUsableZone`. */
  timeZone: nonEmptyStringSchema,
  notes: S.string,
  details: detailsSchema,
  reminders: S.array(
    S.object({
      id: nonEmptyStringSchema,
      taskId: nonEmptyStringSchema,
      offsetMinutes: offsetMinutesSchema,
      /** It may name a preset that has since been deleted, which reads as null. */
      presetId: S.nullable(nonEmptyStringSchema),
    }),
  ),
  status: S.union(['open', 'done']),
  createdAt: instantSchema,
  completedAt: S.nullable(instantSchema),
  /** Every occurrence of a series holds the same value. It is null if the task never repeated. */
  repeat: S.nullable(
    S.object({
      /** The index of the occurrence at which the rule was set or stopped. */
      anchorIndex: createIntegerSchema(0, MAX_OCCURRENCE_INDEX),
      /** When null, the series was stopped. */
      rule: S.nullable(repeatRuleSchema),
    }),
  ),
  /** The deadline that the task's calendar gave at its latest import. */
  importedDeadlineUtc: S.nullable(instantSchema),

  // Only `domain/records` reads the merge metadata below.
  stamps: S.object({
    ...deletionStampsFields,
    title: stampSchema,
    deadline: stampSchema,
    notes: stampSchema,
    details: stampSchema,
    reminders: stampSchema,
    repeat: stampSchema,
    status: stampSchema,
    importedDeadline: stampSchema,
  }),
  notesHistory: S.object({
    ...textHistoryFields,
    conflicts: S.array(
      S.object({
        ...conflictFields,
        value: S.string,
      }),
    ),
  }),
  detailsHistory: S.object({
    ...textHistoryFields,
    conflicts: S.array(
      S.object({
        ...conflictFields,
        value: detailsSchema,
      }),
    ),
  }),
});

export const presetSchema = S.object({
  ...recordFields,
  label: nonEmptyStringSchema,
  offsetMinutes: offsetMinutesSchema,
  sortOrder: createIntegerSchema(Number.MIN_SAFE_INTEGER),
  isDefault: S.boolean,
  stamps: S.object({
    ...deletionStampsFields,
    label: stampSchema,
    offsetMinutes: stampSchema,
    sortOrder: stampSchema,
    isDefault: stampSchema,
  }),
});

// The tombstone is first because `deleted` rules it out at once, and a failed member costs an exception.
export const taskRecordSchema = S.union([tombstoneSchema, taskSchema]);
export const presetRecordSchema = S.union([tombstoneSchema, presetSchema]);
