/**
 * A synced document is JSON Lines, so that it can be parsed in batches: a header with the record
 * counts, then one line for each task, then one for each preset. Every line ends in a newline.
 */
import { z } from 'zod';

import { mapInBatches } from '../batches';
import { parseDocument, parsePresetRecord, parseTaskRecord, serializeDocument } from './documents';
import { EMPTY_RECORD_SET } from './merge';
import type { RecordSet } from '../types';

export type DocumentProblem = 'invalid' | 'newer-version';

export interface ParsedSyncDocument {
  /** The valid records. Empty when the document is truncated, newer or has no valid header. */
  readonly recordSet: RecordSet;
  readonly problem: DocumentProblem | null;
}

const countSchema = z.number().int().nonnegative();
const headerSchema = z.object({ taskCount: countSchema, presetCount: countSchema });

export async function serializeSyncDocument(
  { tasks, presets }: RecordSet,
  signal: AbortSignal,
): Promise<string> {
  const headerLine = serializeDocument({ taskCount: tasks.length, presetCount: presets.length });
  const recordLines = await mapInBatches(
    [...tasks, ...presets],
    (records) => records.map((record) => JSON.stringify(record)),
    signal,
  );
  return [headerLine, ...recordLines, ''].join('\n');
}

/** Returns undefined, which no record schema accepts, when `line` is not JSON. */
function parseJsonLine(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}

function parseRecordLines<T>(
  lines: readonly string[],
  parseRecord: (value: unknown) => T | undefined,
  signal: AbortSignal,
): Promise<T[]> {
  return mapInBatches(
    lines,
    (batch) => batch.flatMap((line) => parseRecord(parseJsonLine(line)) ?? []),
    signal,
  );
}

export async function parseSyncDocument(
  text: string,
  signal: AbortSignal,
): Promise<ParsedSyncDocument> {
  const lines = text.split('\n');
  const header = parseDocument(lines[0] ?? '', headerSchema);
  if (!header.isValid) {
    const problem = header.error === 'newer-version' ? 'newer-version' : 'invalid';
    return { recordSet: EMPTY_RECORD_SET, problem };
  }

  const { taskCount, presetCount } = header.content;
  // The last element follows the last newline, so it is either empty or a truncated line.
  const recordLines = lines.slice(1, -1);
  if (recordLines.length !== taskCount + presetCount) {
    return { recordSet: EMPTY_RECORD_SET, problem: 'invalid' };
  }

  const tasks = await parseRecordLines(
    recordLines.slice(0, taskCount),
    (value) => parseTaskRecord(value, header.schemaVersion),
    signal,
  );
  const presets = await parseRecordLines(
    recordLines.slice(taskCount),
    (value) => parsePresetRecord(value, header.schemaVersion),
    signal,
  );
  const hasInvalidRecord = tasks.length + presets.length < recordLines.length;
  return { recordSet: { tasks, presets }, problem: hasInvalidRecord ? 'invalid' : null };
}
