/** A document is a JSON object with a `schemaVersion`. Storage, sync and backup all use them. */
import { z } from 'zod';

import { SCHEMA_VERSION } from './schemas';

export type DocumentError = 'not-json' | 'newer-version' | 'invalid-content';

export type ParsedDocument<Content> =
  | { readonly isValid: true; readonly content: Content }
  | { readonly isValid: false; readonly error: DocumentError };

export interface ParsedRecords<T> {
  readonly records: T[];
  readonly invalidCount: number;
}

const versionSchema = z.object({ schemaVersion: z.number().int().positive() });

export function serializeDocument(content: object): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...content });
}

/** Parses `text` and validates its fields, other than `schemaVersion`, with `contentSchema`. */
export function parseDocument<Content>(
  text: string,
  contentSchema: z.ZodType<Content>,
): ParsedDocument<Content> {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { isValid: false, error: 'not-json' };
  }

  const version = versionSchema.safeParse(json);
  if (!version.success) return { isValid: false, error: 'invalid-content' };
  if (version.data.schemaVersion > SCHEMA_VERSION)
    return { isValid: false, error: 'newer-version' };

  const content = contentSchema.safeParse(json);
  return content.success
    ? { isValid: true, content: content.data }
    : { isValid: false, error: 'invalid-content' };
}

/** Validates `values` one by one, so that an invalid record does not take the others with it. */
export function parseRecords<T>(
  values: readonly unknown[],
  schema: z.ZodType<T>,
): ParsedRecords<T> {
  const records = values.flatMap((value) => {
    const result = schema.safeParse(value);
    return result.success ? [result.data] : [];
  });
  return { records, invalidCount: values.length - records.length };
}
