import type { EditContext } from '@/domain/records/task-edits';
import type {
  FocusState,
  PresetRecord,
  Region,
  Settings,
  Snooze,
  SyncMetadata,
  TaskRecord,
} from '@/domain/types';
import type { StorageEntry } from '@/services/key-value-storage';

/** The part of the state that the repository persists. */
export interface StoredState {
  /** Includes deleted tasks. A record keeps its index; new ones are appended; none is removed. */
  readonly taskRecords: readonly TaskRecord[];
  readonly presetRecords: readonly PresetRecord[];
  readonly focus: FocusState;
  readonly settings: Settings;
  readonly syncMetadata: SyncMetadata;
  readonly snoozes: readonly Snooze[];
}

export interface RecoveryState {
  /** The entries that were invalid, or from a newer version, at launch and are still in storage. */
  readonly skippedEntries: readonly StorageEntry[];
  /** Whether this launch was the first to find one of them. */
  readonly hasNewSkippedEntries: boolean;
  readonly recoveryCopyCount: number;
}

export interface AppState extends StoredState, RecoveryState {
  readonly loadStatus: 'loading' | 'ready' | 'failed';
  /** The keys whose values failed the latest load. It is empty when storage failed as a whole. */
  readonly unreadableKeys: readonly string[];
  /** Rises with each update that the user makes, and not with those that the app makes by itself. */
  readonly userUpdateCount: number;
  /** The user's changes that the latest write failed to store. */
  readonly unsavedChangeCount: number;
  readonly region: Region;
}

export interface ActionContext {
  readonly getState: () => AppState;
  readonly setState: (changes: Partial<AppState>) => void;
  readonly getNowMs: () => number;
  readonly getEditContext: () => EditContext;
}
