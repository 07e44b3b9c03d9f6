/** Converts between the stored state and storage entries. */
import * as S from 'sury';

import {
  DEFAULT_SETTINGS,
  INITIAL_SYNC_METADATA,
  NO_FOCUS,
  STARTER_PRESETS,
} from '@/domain/defaults';
import {
  focusStateSchema,
  settingsSchema,
  snoozeSchema,
  syncMetadataSchema,
} from '@/domain/records/device-schemas';
import {
  type ParsedContent,
  parseDocument,
  parsePresetRecord,
  type Schema,
  serializeDocument,
} from '@/domain/records/documents';
import { mergePresetRecord, mergeRecords } from '@/domain/records/merge';
import type { ValueKind } from '@/domain/records/migrations';
import { taskRecordSchema } from '@/domain/records/schemas';
import type { TaskRecord } from '@/domain/types';
import type { StorageEntry } from '@/services/key-value-storage';

import type { StoredState } from './app-state';
import { selectValidFocus } from './selectors';

export const STATE_KEY_PREFIX = 'dueline/state/';
/** Each task has its own key because Android cannot read a value over 2 MB. */
export const TASK_KEY_PREFIX = `${STATE_KEY_PREFIX}task/`;
const PRESETS_KEY = `${STATE_KEY_PREFIX}presets`;
const FOCUS_KEY = `${STATE_KEY_PREFIX}focus`;
const SETTINGS_KEY = `${STATE_KEY_PREFIX}settings`;
const SNOOZES_KEY = `${STATE_KEY_PREFIX}snoozes`;

const presetListSchema = S.object({ presets: S.array(S.unknown) });
const snoozeListSchema = S.object({ snoozes: S.array(snoozeSchema) });
/** The two share a key, so that their migration from version 1's one object is a single write. */
const settingsDocumentSchema = S.object({
  settings: settingsSchema,
  syncMetadata: syncMetadataSchema,
});

export interface DecodedState {
  readonly state: StoredState;
  /** Entries that hold an invalid record, or one from a newer version. */
  readonly invalidEntries: readonly StorageEntry[];
}

interface StateDecoder {
  /** Decodes the tasks among `entries` at once. */
  addEntries(entries: readonly StorageEntry[]): void;
  getDecodedState(): DecodedState;
}

export function createStateDecoder(): StateDecoder {
  const taskRecords: TaskRecord[] = [];
  const invalidTaskEntries: StorageEntry[] = [];
  const collectionEntries: StorageEntry[] = [];

  function addEntry(entry: StorageEntry): void {
    const [key, value] = entry;
    if (!key.startsWith(TASK_KEY_PREFIX)) {
      collectionEntries.push(entry);
      return;
    }
    const document = parseDocument(value, taskRecordSchema, 'task');
    if (document.isValid) taskRecords.push(document.content);
    else invalidTaskEntries.push(entry);
  }

  return {
    addEntries: (entries) => entries.forEach(addEntry),
    getDecodedState() {
      const { state, invalidEntries } = decodeCollections(collectionEntries, taskRecords);
      return { state, invalidEntries: [...invalidTaskEntries, ...invalidEntries] };
    },
  };
}

function decodeCollections(
  entries: readonly StorageEntry[],
  taskRecords: readonly TaskRecord[],
): DecodedState {
  const valuesByKey = new Map(entries);
  const invalidKeys = new Set<string>();

  function decodeValue<T>(
    key: string,
    schema: Schema<T>,
    kind?: ValueKind,
  ): ParsedContent<T> | undefined {
    const value = valuesByKey.get(key);
    if (value === undefined) return undefined;
    const document = parseDocument(value, schema, kind);
    if (document.isValid) return document;
    invalidKeys.add(key);
    return undefined;
  }

  const presetList = decodeValue(PRESETS_KEY, presetListSchema);
  const presetRecords = presetList?.content.presets.flatMap((value) => {
    const record = parsePresetRecord(value, presetList.schemaVersion);
    if (!record) invalidKeys.add(PRESETS_KEY);
    return record ?? [];
  });

  const focus = decodeValue(FOCUS_KEY, focusStateSchema)?.content ?? NO_FOCUS;
  // Unreadable settings may have had sync turned off, so nothing uploads until the user chooses.
  const { settings, syncMetadata } = decodeValue(SETTINGS_KEY, settingsDocumentSchema, 'settings')
    ?.content ?? {
    settings: { ...DEFAULT_SETTINGS, syncEnabled: !invalidKeys.has(SETTINGS_KEY) },
    syncMetadata: INITIAL_SYNC_METADATA,
  };
  const snoozes = decodeValue(SNOOZES_KEY, snoozeListSchema)?.content.snoozes ?? [];

  return {
    state: {
      taskRecords,
      presetRecords: mergeRecords(STARTER_PRESETS, presetRecords ?? [], mergePresetRecord),
      focus: selectValidFocus({ taskRecords, focus }),
      settings,
      syncMetadata,
      snoozes,
    },
    invalidEntries: entries.filter(([key]) => invalidKeys.has(key)),
  };
}

/** Returns an entry for each task and each other collection of `state` that is not in `savedState`. */
export function encodeChanges(state: StoredState, savedState?: StoredState): StorageEntry[] {
  const entries = state.taskRecords
    .filter((record, index) => record !== savedState?.taskRecords[index])
    .map((record): StorageEntry => [TASK_KEY_PREFIX + record.id, serializeDocument(record)]);

  if (state.presetRecords !== savedState?.presetRecords) {
    entries.push([PRESETS_KEY, serializeDocument({ presets: state.presetRecords })]);
  }
  if (state.focus !== savedState?.focus) entries.push([FOCUS_KEY, serializeDocument(state.focus)]);
  const { settings, syncMetadata, snoozes } = state;
  if (settings !== savedState?.settings || syncMetadata !== savedState.syncMetadata) {
    entries.push([SETTINGS_KEY, serializeDocument({ settings, syncMetadata })]);
  }
  if (snoozes !== savedState?.snoozes) entries.push([SNOOZES_KEY, serializeDocument({ snoozes })]);
  return entries;
}
