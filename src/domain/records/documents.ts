/** A document is a JSON object with a `schemaVersion`. Storage, sync and backup all use them. */
import { z } from 'zod';

import { migrateValue, type ValueKind } from './migrations';
import { presetRecordSchema, SCHEMA_VERSION, taskRecordSchema } from './schemas';
import type { PresetRecord, TaskRecord } from '../types';

export type DocumentError = 'not-json' | 'newer-version' | 'invalid-content';

export interface ParsedContent<Content> {
  readonly isValid: true;
  readonly content: Content;
  readonly schemaVersion: number;
}

export type ParsedDocument<Content> =
  ParsedContent<Content> | { readonly isValid: false; readonly error: DocumentError };

export type Schema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

const versionSchema = z.object({ schemaVersion: z.number().int().positive() });

export function serializeDocument(content: object): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...content });
}

/**
 * Parses `text` and validates its fields, other than `schemaVersion`, with `contentSchema`. When
 * the whole document is one value of `kind`, it is migrated first.
 */
export function parseDocument<Content>(
  text: string,
  contentSchema: Schema<Content>,
  kind?: ValueKind,
): ParsedDocument<Content> {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    // The SyntaxError can quote a task's text, so `not-json` stands in for it.
    return { isValid: false, error: 'not-json' };
  }

  const version = versionSchema.safeParse(json);
  if (!version.success) return { isValid: false, error: 'invalid-content' };
  const { schemaVersion } = version.data;
  if (schemaVersion > SCHEMA_VERSION) return { isValid: false, error: 'newer-version' };

  const content = contentSchema.safeParse(kind ? migrateValue(kind, json, schemaVersion) : json);
  return content.success
    ? { isValid: true, content: content.data, schemaVersion }
    : { isValid: false, error: 'invalid-content' };
}

/** Migrates and validates one record. Returns undefined when it is invalid. */
export function parseTaskRecord(value: unknown, schemaVersion: number): TaskRecord | undefined {
  return taskRecordSchema.safeParse(migrateValue('task', value, schemaVersion)).data;
}

/** Migrates and validates one record. Returns undefined when it is invalid. */
export function parsePresetRecord(value: unknown, schemaVersion: number): PresetRecord | undefined {
  return presetRecordSchema.safeParse(migrateValue('preset', value, schemaVersion)).data;
}
