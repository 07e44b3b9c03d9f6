/** A document is a JSON object with a `schemaVersion`. Storage, sync and backup all use them. */
import * as S from 'sury';

import { migrateValue, type ValueKind } from './migrations';
import { presetRecordSchema, SCHEMA_VERSION, taskRecordSchema } from './schemas';
import { createIntegerSchema } from './value-schemas';
import type { PresetRecord, TaskRecord } from '../types';

export type DocumentError = 'not-json' | 'newer-version' | 'invalid-content';

export interface ParsedContent<Content> {
  readonly isValid: true;
  readonly content: Content;
  readonly schemaVersion: number;
}

export type ParsedDocument<Content> =
  ParsedContent<Content> | { readonly isValid: false; readonly error: DocumentError };

export type Schema<Output> = S.Schema<unknown, Output>;

const versionSchema = S.object({ schemaVersion: createIntegerSchema(1) });

/** Returns undefined when `value` is invalid. */
function parseValue<Output>(schema: Schema<Output>, value: unknown): Output | undefined {
  return S.parseAsResult(schema)(value).value;
}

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

  const schemaVersion = parseValue(versionSchema, json)?.schemaVersion;
  if (schemaVersion === undefined) return { isValid: false, error: 'invalid-content' };
  if (schemaVersion > SCHEMA_VERSION) return { isValid: false, error: 'newer-version' };

  const content = parseValue(contentSchema, kind ? migrateValue(kind, json, schemaVersion) : json);
  return content !== undefined
    ? { isValid: true, content, schemaVersion }
    : { isValid: false, error: 'invalid-content' };
}

/** Migrates and validates one record. Returns undefined when it is invalid. */
export function parseTaskRecord(value: unknown, schemaVersion: number): TaskRecord | undefined {
  return parseValue(taskRecordSchema, migrateValue('task', value, schemaVersion));
}

/** Migrates and validates one record. Returns undefined when it is invalid. */
export function parsePresetRecord(value: unknown, schemaVersion: number): PresetRecord | undefined {
  return parseValue(presetRecordSchema, migrateValue('preset', value, schemaVersion));
}
