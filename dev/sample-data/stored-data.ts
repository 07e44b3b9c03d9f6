import { DEFAULT_SETTINGS, INITIAL_SYNC_METADATA, NO_FOCUS } from '@/domain/defaults';
import type {
  FocusState,
  PresetRecord,
  Settings,
  Snooze,
  SyncMetadata,
  TaskRecord,
} from '@/domain/types';
import type { StorageEntry } from '@/services/key-value-storage';
import { encodeChanges } from '@/store/storage-format';

export interface StoredData {
  readonly tasks?: readonly TaskRecord[];
  /** Merged with the starter presets at launch. */
  readonly presets?: readonly PresetRecord[];
  readonly focus?: FocusState;
  readonly settings?: Partial<Settings>;
  readonly syncMetadata?: Partial<SyncMetadata>;
  readonly snoozes?: readonly Snooze[];
}

/** Returns the storage entries of an install that holds `data`. */
export function encodeStoredData(data: StoredData): StorageEntry[] {
  return encodeChanges({
    taskRecords: data.tasks ?? [],
    presetRecords: data.presets ?? [],
    focus: data.focus ?? NO_FOCUS,
    settings: { ...DEFAULT_SETTINGS, ...data.settings },
    syncMetadata: { ...INITIAL_SYNC_METADATA, ...data.syncMetadata },
    snoozes: data.snoozes ?? [],
  });
}
