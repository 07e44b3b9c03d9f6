/** Converts between the stored state and storage entries. */
import { z } from 'zod';

import { DEFAULT_SETTINGS, NO_FOCUS, STARTER_PRESETS } from '@/domain/defaults';
import { parseDocument, parseRecords, serializeDocument } from '@/domain/records/documents';
import { mergeRecords } from '@/domain/records/record-versions';
import {
  focusStateSchema,
  presetRecordSchema,
  settingsSchema,
  taskRecordSchema,
} from '@/domain/records/schemas';
import type { PresetRecord } from '@/domain/types';
import type { StorageEntry } from '@/services/key-value-storage';

import type { StoredState } from './app-state';
import { selectValidFocus } from './selectors';

export const STATE_KEY_PREFIX = 'dueline/state/';
/** Each task has its own key because Android cannot read a value over 2 MB. */
export const TASK_KEY_PREFIX = `${STATE_KEY_PREFIX}task/`;
const PRESETS_KEY = `${STATE_KEY_PREFIX}presets`;
const FOCUS_KEY = `${STATE_KEY_PREFIX}focus`;
const SETTINGS_KEY = `${STATE_KEY_PREFIX}settings`;

const presetListSchema = z.object({ presets: z.array(z.unknown()) });

export interface DecodedState {
  readonly state: StoredState;
  /** Entries that hold an invalid record, or one from a newer version. */
  readonly invalidEntries: readonly StorageEntry[];
}

export function decodeState(entries: readonly StorageEntry[]): DecodedState {
  const valuesByKey = new Map(entries);
  const invalidKeys = new Set<string>();

  function decodeValue<T>(key: string, schema: z.ZodType<T>): T | undefined {
    const value = valuesByKey.get(key);
    if (value === undefined) return undefined;
    const document = parseDocument(value, schema);
    if (document.isValid) return document.content;
    invalidKeys.add(key);
    return undefined;
  }

  const taskRecords = entries
    .filter(([key]) => key.startsWith(TASK_KEY_PREFIX))
    .flatMap(([key]) => decodeValue(key, taskRecordSchema) ?? []);

  const presetValues = decodeValue(PRESETS_KEY, presetListSchema)?.presets ?? [];
  const presets = parseRecords(presetValues, presetRecordSchema);
  if (presets.invalidCount > 0) invalidKeys.add(PRESETS_KEY);

  const focus = decodeValue(FOCUS_KEY, focusStateSchema) ?? NO_FOCUS;
  // Unreadable settings may have had sync turned off, so nothing uploads until the user chooses.
  const settings = decodeValue(SETTINGS_KEY, settingsSchema) ?? {
    ...DEFAULT_SETTINGS,
    syncEnabled: !invalidKeys.has(SETTINGS_KEY),
  };

  return {
    state: {
      taskRecords,
      presetRecords: mergeRecords<PresetRecord>(STARTER_PRESETS, presets.records),
      focus: selectValidFocus({ taskRecords, focus }),
      settings,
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
  if (state.settings !== savedState?.settings) {
    entries.push([SETTINGS_KEY, serializeDocument(state.settings)]);
  }
  return entries;
}
