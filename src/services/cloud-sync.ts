import type { ParsedSyncDocument } from '@/domain/records/sync-document';
import type { RecordSet } from '@/domain/types';

import type { Unsubscribe } from './device';

type CloudErrorReason = 'unreachable' | 'full';

/** A failure of the cloud or of the connection to it. Any other error is the app's own. */
export class CloudError extends Error {
  readonly reason: CloudErrorReason;

  constructor(reason: CloudErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'CloudError';
    this.reason = reason;
  }
}

export interface CloudAccount {
  /** It is opaque, and one account can have several, so only `getAccount` can compare two. */
  readonly id: string;
  /** Whether this is the account that `knownAccountId` names. */
  readonly isKnown: boolean;
}

/** A call rejects, with no further I/O, once `signal` aborts or `accountId` is signed out. */
export interface SyncScope {
  readonly accountId: string;
  readonly signal: AbortSignal;
}

export interface DocumentContent extends ParsedSyncDocument {
  /** The `version` that the document had when it was read. */
  readonly version: string;
  /** The text of this device's document when it has a problem, and null otherwise. */
  readonly invalidText: string | null;
}

/** One device's document, as the latest pull found it. */
export interface CloudDocument {
  readonly name: string;
  readonly isOwn: boolean;
  /** It changes whenever the content may have changed. */
  readonly version: string;
  /** The time of the latest write, by the clock of the device that made it. */
  readonly modifiedAtMs: number;
  /** Whether the document waits for neither an upload nor a download. */
  readonly isTransferred: boolean;
  /** The result of the latest successful read, which may be of an earlier version. */
  readonly content: DocumentContent | null;
}

export interface PullRequest {
  /** The result of the previous pull from this account. Only what changed since then is read. */
  readonly previousDocuments: readonly CloudDocument[];
  /** A document's copies of these records are not parsed, and the result holds these objects. */
  readonly localRecordSet: RecordSet;
}

export interface PullResult {
  readonly documents: readonly CloudDocument[];
  /** One failed read leaves the other documents usable. The next pull repeats it. */
  readonly readErrors: readonly CloudError[];
}

/** The user's cloud storage, with one document for each device. A call that hangs is rejected. */
export interface CloudSync {
  /** Resolves to null when no account is signed in. */
  getAccount(knownAccountId: string | null, signal: AbortSignal): Promise<CloudAccount | null>;
  /** Rejects with a `CloudError` while an upload or a download is failing. */
  getStatus(scope: SyncScope): Promise<'idle' | 'transferring'>;
  pullRecords(request: PullRequest, scope: SyncScope): Promise<PullResult>;
  /** Replaces this device's document. The upload follows later, and `getStatus` reports on it. */
  pushRecords(recordSet: RecordSet, scope: SyncScope): Promise<void>;
  /** Deletes `document`, unless it has changed since the pull that returned it. */
  deleteDocument(document: CloudDocument, scope: SyncScope): Promise<void>;
  /** Asks the system to keep the app running in the background until `work` has settled. */
  delaySuspension(work: Promise<void>): Promise<void>;
  /** Calls `listener` when a document, a transfer or the account may have changed. */
  subscribeToChanges(listener: () => void): Unsubscribe;
}
