import { throwIfAborted } from '@/domain/batches';
import { formatInstant } from '@/domain/time/instant';
import { CloudError } from '@/services/cloud-sync';

import { createReplicator, type Replicator, type ReplicatorOptions } from './replicator';
import type { SyncState } from './sync-state';

export interface SyncRunner {
  /** Checks the account, pulls, pushes and reports. It rejects on a failure. Calls must not overlap. */
  runSync(): Promise<void>;
  /** Lets later runs merge with the account that the latest run paused on, and no other. */
  acceptPendingAccount(): void;
}

interface SyncRunnerOptions extends ReplicatorOptions {
  /** Ends the run in progress and every later one. */
  readonly signal: AbortSignal;
  readonly onStateChange: (changes: Partial<SyncState>) => void;
}

export function createSyncRunner(options: SyncRunnerOptions): SyncRunner {
  const { store, device, cloudSync, signal, onStateChange } = options;
  let replicator: Replicator | null = null;
  let pendingAccountId: string | null = null;
  let hasFailed = false;

  function reportState(changes: Partial<SyncState>): void {
    if (!signal.aborted) onStateChange(changes);
  }

  async function syncAccount(accountId: string): Promise<void> {
    const scope = { accountId, signal };
    if (replicator?.accountId !== accountId) replicator = createReplicator(options, scope);
    // A failure stays on screen while it is retried.
    if (!hasFailed) reportState({ status: 'syncing' });

    const readErrors = await replicator.pullChanges();
    reportState({ documentProblem: replicator.getDocumentProblem() });
    if (replicator.hasReadAllDocuments()) reportState({ isCheckingCloud: false });

    await replicator.pushChanges();
    reportState({ documentProblem: replicator.getDocumentProblem() });
    if (readErrors.length > 0) {
      const message = `Reading failed for ${readErrors.length} of the documents`;
      throw new CloudError('unreachable', message, { cause: readErrors });
    }

    const isIdle = (await cloudSync.getStatus(scope)) === 'idle';
    throwIfAborted(signal);
    if (isIdle) store.actions.updateSyncMetadata({ lastSyncAt: formatInstant(device.getNowMs()) });
    reportState({ status: isIdle ? 'synced' : 'syncing' });
  }

  async function syncIfAccountMatches(): Promise<void> {
    const knownAccountId = store.getState().syncMetadata.accountId;
    const account = await cloudSync.getAccount(knownAccountId, signal);
    throwIfAborted(signal);
    pendingAccountId = null;

    if (!account) {
      reportState({ status: 'signed-out', documentProblem: null });
    } else if (knownAccountId !== null && !account.isKnown) {
      pendingAccountId = account.id;
      reportState({ status: 'account-changed', documentProblem: null });
    } else {
      store.actions.updateSyncMetadata({ accountId: account.id });
      await syncAccount(account.id);
    }
  }

  return {
    async runSync() {
      try {
        await syncIfAccountMatches();
        hasFailed = false;
      } catch (error) {
        hasFailed = true;
        reportState({ status: error instanceof CloudError ? error.reason : 'internal-error' });
        throw error;
      }
    },

    acceptPendingAccount() {
      if (pendingAccountId === null) return;
      const accountId = pendingAccountId;
      store.actions.updateSyncMetadata({ accountId, lastSyncAt: null, hasDocument: false });
      pendingAccountId = null;
    },
  };
}
