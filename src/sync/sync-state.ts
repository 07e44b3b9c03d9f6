import type { DocumentProblem } from '@/domain/records/sync-document';

/**
 * `syncing` lasts until iCloud has finished its uploads and downloads. `internal-error` is a failure
 * of the app or its storage, not of iCloud.
 */
export type SyncStatus =
  | 'unsupported'
  | 'off'
  | 'syncing'
  | 'synced'
  | 'signed-out'
  | 'full'
  | 'unreachable'
  | 'internal-error'
  | 'account-changed';

export interface SyncState {
  readonly status: SyncStatus;
  /** Set for as long as the cloud holds a document that this app cannot read in full. */
  readonly documentProblem: DocumentProblem | null;
  /** Whether a device that has never synced is still waiting for the tasks that iCloud may hold. */
  readonly isCheckingCloud: boolean;
}
