/**
 * A synced document is JSON Lines, so that it can be parsed in batches: a header with the record
 * counts, then one line for each task, then one for each preset. Every line ends in a newline.
 */
import * as S from 'sury';

import { forEachBatch, mapInBatches } from '../batches';
import { parseDocument, parsePresetRecord, parseTaskRecord, serializeDocument } from './documents';
import { EMPTY_RECORD_SET } from './merge';
import { SCHEMA_VERSION } from './schemas';
import { createIntegerSchema } from './value-schemas';
import type { PresetRecord, RecordSet, SyncRecord, TaskRecord } from '../types';

export type DocumentProblem = 'invalid' | 'newer-version';

export interface ParsedSyncDocument {
  /** The valid records. Empty when the document is truncated, newer or has no valid header. */
  readonly recordSet: RecordSet;
  readonly problem: DocumentProblem | null;
}

/** The records that are already in memory, by their lines. A line in here is not parsed again. */
export interface LineIndex {
  readonly tasks: Map<string, TaskRecord>;
  readonly presets: Map<string, PresetRecord>;
}

const countSchema = createIntegerSchema(0);
const headerSchema = S.object({ taskCount: countSchema, presetCount: countSchema });

/** Records are immutable, so each is serialized once. */
const linesByRecord = new WeakMap<SyncRecord, string>();

export function getRecordLine(record: SyncRecord): string {
  let line = linesByRecord.get(record);
  if (line === undefined) {
    line = JSON.stringify(record);
    linesByRecord.set(record, line);
  }
  return line;
}

export async function serializeSyncDocument(
  { tasks, presets }: RecordSet,
  signal: AbortSignal,
): Promise<string> {
  const serializeBatch = (records: readonly SyncRecord[]): string[] => [
    `${records.map(getRecordLine).join('\n')}\n`,
  ];
  const headerLine = serializeDocument({ taskCount: tasks.length, presetCount: presets.length });
  const taskChunks = await mapInBatches(tasks, serializeBatch, signal);
  const presetChunks = await mapInBatches(presets, serializeBatch, signal);
  return [`${headerLine}\n`, ...taskChunks, ...presetChunks].join('');
}

/** Of records that have the same line, the one in the last of `recordSets` is kept. */
export async function createLineIndex(
  recordSets: readonly RecordSet[],
  signal: AbortSignal,
): Promise<LineIndex> {
  function addRecords<T extends SyncRecord>(
    recordsByLine: Map<string, T>,
    records: readonly T[],
  ): Promise<void> {
    return forEachBatch(
      records,
      (batch) => batch.forEach((record) => recordsByLine.set(getRecordLine(record), record)),
      signal,
    );
  }

  const lineIndex: LineIndex = { tasks: new Map(), presets: new Map() };
  for (const { tasks, presets } of recordSets) {
    await addRecords(lineIndex.tasks, tasks);
    await addRecords(lineIndex.presets, presets);
  }
  return lineIndex;
}

/** Returns undefined, which no record schema accepts, when `line` is not JSON. */
function parseJsonLine(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    // The SyntaxError can quote a task's text, so the document's `invalid` problem stands in for it.
    return undefined;
  }
}

/** Adds `record` to `recordsByLine` unless an equal one is there, and returns the one that is. */
function internRecord<T extends SyncRecord>(record: T, recordsByLine: Map<string, T>): T {
  const line = getRecordLine(record);
  const internedRecord = recordsByLine.get(line) ?? record;
  recordsByLine.set(line, internedRecord);
  return internedRecord;
}

/** Returns a record of `lineIndex` wherever an equal one is there, and adds the others to it. */
export async function parseSyncDocument(
  text: string,
  signal: AbortSignal,
  lineIndex: LineIndex = { tasks: new Map(), presets: new Map() },
): Promise<ParsedSyncDocument> {
  const lines = text.split('\n');
  const header = parseDocument(lines[0] ?? '', headerSchema);
  if (!header.isValid) {
    const problem = header.error === 'newer-version' ? 'newer-version' : 'invalid';
    return { recordSet: EMPTY_RECORD_SET, problem };
  }

  const { content, schemaVersion } = header;
  // The last element follows the last newline, so it is either empty or a truncated line.
  const recordLines = lines.slice(1, -1);
  if (recordLines.length !== content.taskCount + content.presetCount) {
    return { recordSet: EMPTY_RECORD_SET, problem: 'invalid' };
  }

  function parseLines<T extends SyncRecord>(
    sectionLines: readonly string[],
    recordsByLine: Map<string, T>,
    parseRecord: (value: unknown, schemaVersion: number) => T | undefined,
  ): Promise<T[]> {
    function parseLine(line: string): T | undefined {
      const knownRecord = schemaVersion === SCHEMA_VERSION ? recordsByLine.get(line) : undefined;
      if (knownRecord) return knownRecord;
      const record = parseRecord(parseJsonLine(line), schemaVersion);
      return record && internRecord(record, recordsByLine);
    }
    return mapInBatches(
      sectionLines,
      (batch) => batch.map(parseLine).filter((record) => record !== undefined),
      signal,
    );
  }

  const taskLines = recordLines.slice(0, content.taskCount);
  const presetLines = recordLines.slice(content.taskCount);
  const tasks = await parseLines(taskLines, lineIndex.tasks, parseTaskRecord);
  const presets = await parseLines(presetLines, lineIndex.presets, parsePresetRecord);
  const hasInvalidRecord = tasks.length + presets.length < recordLines.length;
  return { recordSet: { tasks, presets }, problem: hasInvalidRecord ? 'invalid' : null };
}
