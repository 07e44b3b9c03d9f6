import { throwIfAborted } from '@/domain/batches';
import { formatInstant } from '@/domain/time/instant';
import type { CloudStatus } from '@/services/cloud-sync';
import type { Device } from '@/services/device';

import { createReplicator, type Replicator, type ReplicatorOptions } from './replicator';
import type { SyncState, SyncStatus } from './sync-state';

const STATUS_BY_CLOUD_STATE: Record<CloudStatus['state'], SyncStatus> = {
  idle: 'synced',
  transferring: 'syncing',
  full: 'full',
  unreachable: 'unreachable',
  'signed-out': 'signed-out',
};

export interface SyncRunner {
  /** Checks the account, pulls, pushes and reports. Never rejects. Calls must not overlap. */
  runSync(): Promise<void>;
  /** Lets later runs merge with the account that the latest run paused on, and no other. */
  acceptPendingAccount(): void;
}

interface SyncRunnerOptions extends ReplicatorOptions {
  readonly device: Device;
  /** Ends the run in progress and every later one. */
  readonly signal: AbortSignal;
  readonly onStateChange: (changes: Partial<SyncState>) => void;
}

export function createSyncRunner(options: SyncRunnerOptions): SyncRunner {
  const { store, device, cloudSync, signal, onStateChange } = options;
  let replicator: Replicator | null = null;
  let pendingAccountId: string | null = null;

  function reportState(changes: Partial<SyncState>): void {
    if (!signal.aborted) onStateChange(changes);
  }

  async function getCloudStatus(): Promise<CloudStatus> {
    const cloudStatus = await cloudSync.getStatus(signal);
    throwIfAborted(signal);
    return cloudStatus;
  }

  async function syncAccount(accountId: string): Promise<void> {
    if (replicator?.accountId !== accountId) {
      replicator = createReplicator(options, { accountId, signal });
    }
    reportState({ status: 'syncing' });

    const { ownDocument, remoteProblem, hasReadFailure } = await replicator.pullChanges();
    const ownProblem = ownDocument.state === 'invalid' ? ownDocument.problem : null;
    reportState({ documentProblem: remoteProblem ?? ownProblem });

    await replicator.pushChanges(ownDocument);
    reportState({ documentProblem: remoteProblem });

    const cloudStatus = await getCloudStatus();
    const status = hasReadFailure ? 'unreachable' : STATUS_BY_CLOUD_STATE[cloudStatus.state];
    if (status === 'synced') {
      store.actions.updateSyncMetadata({ lastSyncAt: formatInstant(device.getNowMs()) });
    }
    reportState({ status });
  }

  async function syncIfAccountMatches(): Promise<void> {
    const cloudStatus = await getCloudStatus();
    const syncAccountId = store.getState().syncMetadata.accountId;
    pendingAccountId = null;

    if (cloudStatus.state === 'signed-out') {
      reportState({ status: 'signed-out', documentProblem: null });
    } else if (syncAccountId !== null && syncAccountId !== cloudStatus.accountId) {
      pendingAccountId = cloudStatus.accountId;
      reportState({ status: 'account-changed', documentProblem: null });
    } else {
      store.actions.updateSyncMetadata({ accountId: cloudStatus.accountId });
      await syncAccount(cloudStatus.accountId);
    }
  }

  return {
    async runSync() {
      try {
        await syncIfAccountMatches();
      } catch {
        reportState({ status: 'unreachable' });
      }
    },

    acceptPendingAccount() {
      if (pendingAccountId === null) return;
      store.actions.updateSyncMetadata({ accountId: pendingAccountId, lastSyncAt: null });
      pendingAccountId = null;
      reportState({ status: 'syncing' });
    },
  };
}
