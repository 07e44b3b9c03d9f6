import { throwIfAborted } from '@/domain/batches';
import { EMPTY_RECORD_SET } from '@/domain/records/merge';
import type { RecordSet } from '@/domain/types';
import type { CloudSync, OwnDocument, PullResult, SyncScope } from '@/services/cloud-sync';
import type { KeyValueStorage } from '@/services/key-value-storage';
import type { AppStore } from '@/store/app-store';
import { planRecoveryCopies } from '@/store/recovery';
import { selectRecordSet } from '@/store/selectors';

import { collectChanges, findNewerRecords } from './record-diff';

const RECOVERY_SOURCE_KEY = 'sync-document';

/** Exchanges records between the store and one account. Calls must not overlap. */
export interface Replicator {
  readonly accountId: string;
  /** Merges the documents that changed since the previous call into the store. */
  pullChanges(): Promise<PullResult>;
  /** Replaces this device's document, as the latest pull found it, if the store differs from it. */
  pushChanges(ownDocument: OwnDocument): Promise<void>;
}

export interface ReplicatorOptions {
  readonly store: AppStore;
  readonly storage: KeyValueStorage;
  readonly cloudSync: CloudSync;
}

export function createReplicator(
  { store, storage, cloudSync }: ReplicatorOptions,
  scope: SyncScope,
): Replicator {
  let cursor: string | null = null;
  /** The content of this device's document. */
  let publishedRecordSet = EMPTY_RECORD_SET;

  async function hasUnpublishedRecords(recordSet: RecordSet): Promise<boolean> {
    const { tasks, presets } = await findNewerRecords(recordSet, publishedRecordSet, scope.signal);
    return tasks.length + presets.length > 0;
  }

  async function writeRecoveryCopy(text: string): Promise<void> {
    const entries = await planRecoveryCopies(storage, [[RECOVERY_SOURCE_KEY, text]]);
    throwIfAborted(scope.signal);
    await storage.writeEntries(entries);
  }

  return {
    accountId: scope.accountId,

    async pullChanges() {
      const result = await cloudSync.pullRecords(cursor, scope);
      const localRecordSet = selectRecordSet(store.getState());
      const changes = await collectChanges(result.recordSets, localRecordSet, scope.signal);
      throwIfAborted(scope.signal);
      // One merge for all documents, or a task from an old one would appear before its deletion.
      store.actions.mergeRecordSet(changes);

      cursor = result.cursor;
      if (result.ownDocument.state === 'valid') publishedRecordSet = result.ownDocument.recordSet;
      if (result.ownDocument.state === 'missing') publishedRecordSet = EMPTY_RECORD_SET;
      return result;
    },

    async pushChanges(ownDocument) {
      if (ownDocument.state === 'unavailable') return;
      const recordSet = selectRecordSet(store.getState());
      if (ownDocument.state === 'invalid') await writeRecoveryCopy(ownDocument.text);
      else if (!(await hasUnpublishedRecords(recordSet))) return;
      await cloudSync.pushRecords(recordSet, scope);
      publishedRecordSet = recordSet;
    },
  };
}
