import type { DocumentProblem } from '@/domain/records/sync-document';
import type { RecordSet } from '@/domain/types';

import type { Unsubscribe } from './device';

export type TransferState = 'idle' | 'transferring' | 'full' | 'unreachable';

export type CloudStatus =
  { readonly state: 'signed-out' } | { readonly state: TransferState; readonly accountId: string };

/** A call rejects, with no further I/O, once `signal` aborts or `accountId` is signed out. */
export interface SyncScope {
  readonly accountId: string;
  readonly signal: AbortSignal;
}

/** This device's document. An `unavailable` one exists but was not read, so must not be replaced. */
export type OwnDocument =
  | { readonly state: 'missing' | 'unchanged' | 'unavailable' }
  | { readonly state: 'valid'; readonly recordSet: RecordSet }
  | { readonly state: 'invalid'; readonly problem: DocumentProblem; readonly text: string };

export interface PullResult {
  /** Opaque. Pass it to the next pull of the same account once `recordSets` are merged. */
  readonly cursor: string;
  /** The valid records of each document that changed, this device's included. */
  readonly recordSets: readonly RecordSet[];
  readonly ownDocument: OwnDocument;
  /** A problem in another device's document, whether or not that document changed. */
  readonly remoteProblem: DocumentProblem | null;
  /** Whether reading a document failed. The next pull reads it again. */
  readonly hasReadFailure: boolean;
}

/** The user's cloud storage: one document for each device. A rejection means unreachable. */
export interface CloudSync {
  getStatus(signal: AbortSignal): Promise<CloudStatus>;
  /** Reads the documents that changed since `cursor`, or all of them when it is null. */
  pullRecords(cursor: string | null, scope: SyncScope): Promise<PullResult>;
  /** Replaces this device's document. The upload follows later, and `getStatus` reports on it. */
  pushRecords(recordSet: RecordSet, scope: SyncScope): Promise<void>;
  /** Calls `listener` when a document, a transfer or the account may have changed. */
  subscribeToChanges(listener: () => void): Unsubscribe;
}
