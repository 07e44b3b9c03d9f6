/** The shape of stored, synced and exported data. */
import { z } from 'zod';

import { MAX_OFFSET_MINUTES } from '../limits';
import type { FocusState, PresetRecord, Settings, TaskRecord } from '../types';

export const SCHEMA_VERSION = 1;

// `z.string().datetime()` would build this pattern again for every value.
export const instantSchema = z.string().regex(z.datetimeRegex({ precision: 3 }));
const idSchema = z.string().min(1);
const offsetMinutesSchema = z.number().int().min(0).max(MAX_OFFSET_MINUTES);

const syncRecordSchema = z.object({ id: idSchema, updatedAt: instantSchema, deleted: z.boolean() });
const tombstoneSchema = syncRecordSchema.extend({ deleted: z.literal(true) });

const taskSchema = syncRecordSchema.extend({
  title: z.string().min(1),
  deadlineUtc: instantSchema,
  timeZone: z.string().min(1),
  notes: z.string(),
  details: z.array(z.object({ label: z.string(), value: z.string() })),
  reminders: z.array(
    z.object({
      id: idSchema,
      taskId: idSchema,
      offsetMinutes: offsetMinutesSchema,
      presetId: idSchema.nullable(),
    }),
  ),
  status: z.enum(['open', 'done']),
  createdAt: instantSchema,
  completedAt: instantSchema.nullable(),
});

const presetSchema = syncRecordSchema.extend({
  label: z.string().min(1),
  offsetMinutes: offsetMinutesSchema,
  sortOrder: z.number().int(),
  isDefault: z.boolean(),
});

export const taskRecordSchema: z.ZodType<TaskRecord> = z.union([taskSchema, tombstoneSchema]);
export const presetRecordSchema: z.ZodType<PresetRecord> = z.union([presetSchema, tombstoneSchema]);

export const focusStateSchema: z.ZodType<FocusState> = z.object({
  taskId: idSchema.nullable(),
  startedAt: instantSchema.nullable(),
});

export const settingsSchema: z.ZodType<Settings> = z.object({
  syncEnabled: z.boolean(),
  lastSyncAt: instantSchema.nullable(),
  syncAccountId: z.string().nullable(),
  hideDoneAfterDays: z.number().int().positive().nullable(),
  zoneDisplay: z.enum(['device', 'task']),
  isGestureHintDismissed: z.boolean(),
});
