import type { StoreApi } from 'zustand/vanilla';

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

export interface AppState extends StoredState {
  readonly loadStatus: 'loading' | 'ready' | 'failed';
  /** Stored records that were invalid, or from a newer version, at launch. */
  readonly skippedRecordCount: number;
  /** Whether this launch was the first to find one of the skipped records. */
  readonly hasNewSkippedRecords: boolean;
  /** Consecutive failed writes. Zero when the latest write succeeded. */
  readonly writeFailureCount: number;
  readonly region: Region;
}

export interface ActionContext extends Pick<StoreApi<AppState>, 'getState' | 'setState'> {
  readonly getNowMs: () => number;
  readonly getEditContext: () => EditContext;
}
