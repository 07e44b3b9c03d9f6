import { throwIfAborted } from '@/domain/batches';
import type { DocumentProblem } from '@/domain/records/sync-document';
import type { RecordSet } from '@/domain/types';
import type { CloudDocument, CloudError, CloudSync, SyncScope } from '@/services/cloud-sync';
import type { Device } from '@/services/device';
import type { AppStore } from '@/store/app-store';
import type { RecoveryArchive } from '@/store/recovery';
import { selectRecordSet } from '@/store/selectors';

import {
  getDocumentProblem,
  isRead,
  listRecordSets,
  listRetirableDocuments,
  type ReadDocument,
  supersedesDocument,
} from './cloud-documents';
import { findMissingRecords, findRemovedText, hasRecords } from './record-diff';

const RECOVERY_SOURCE_KEY = 'sync-document';

/** Exchanges records between the store and one account. Calls must not overlap. */
export interface Replicator {
  readonly accountId: string;
  /** Merges the cloud's documents into the store. Resolves to the errors of the reads that failed. */
  pullChanges(): Promise<readonly CloudError[]>;
  /** Rewrites this device's document if it must, and otherwise deletes the ones that it retires. */
  pushChanges(): Promise<void>;
  /** Returns whether the latest pull read the listed version of every document. */
  hasReadAllDocuments(): boolean;
  getDocumentProblem(): DocumentProblem | null;
}

export interface ReplicatorOptions {
  readonly store: AppStore;
  readonly device: Device;
  readonly recovery: RecoveryArchive;
  readonly cloudSync: CloudSync;
}

export function createReplicator(
  { store, device, recovery, cloudSync }: ReplicatorOptions,
  scope: SyncScope,
): Replicator {
  const { signal } = scope;
  let documents: readonly CloudDocument[] = [];
  /** The listing lags a write, and until it has a new time, it describes the replaced document. */
  let replacedModifiedAtMs: number | undefined;
  /**
   * A document causes at most one rewrite and one deletion in a replicator's lifetime. Otherwise a
   * device whose clock is a month off would be retired again each time it wrote its document back.
   */
  const rewriteCauseNames = new Set<string>();
  const deletedNames = new Set<string>();

  async function writeOwnDocument(ownDocument: ReadDocument | undefined): Promise<void> {
    const invalidText = ownDocument?.content.invalidText ?? null;
    if (invalidText !== null) await recovery.saveCopy([RECOVERY_SOURCE_KEY, invalidText]);
    replacedModifiedAtMs = ownDocument?.modifiedAtMs;
    await cloudSync.pushRecords(selectRecordSet(store.getState()), scope);
    documents = documents.filter(({ isOwn }) => !isOwn);
  }

  async function isRewriteNeeded(ownDocument: ReadDocument | undefined): Promise<boolean> {
    const { hasDocument } = store.getState().syncMetadata;
    if (ownDocument ? ownDocument.content.problem : hasDocument) return true;
    const localSet = selectRecordSet(store.getState());
    if (hasRecords(await findMissingRecords(localSet, listRecordSets(documents), signal))) {
      return true;
    }
    if (!ownDocument) return false;
    return hasRecords(await findRemovedText(ownDocument.content.recordSet, localSet, signal));
  }

  async function retireDocuments(ownDocument: ReadDocument | undefined): Promise<void> {
    const isUploaded =
      ownDocument?.isTransferred && ownDocument.modifiedAtMs !== replacedModifiedAtMs;
    if (ownDocument && !isUploaded) return;

    const unsupersededNames: string[] = [];
    for (const document of listRetirableDocuments(documents, device.getNowMs())) {
      if (deletedNames.has(document.name)) continue;
      if (ownDocument && (await supersedesDocument(ownDocument, document, signal))) {
        await cloudSync.deleteDocument(document, scope);
        deletedNames.add(document.name);
      } else if (!rewriteCauseNames.has(document.name)) {
        unsupersededNames.push(document.name);
      }
    }
    if (unsupersededNames.length === 0) return;
    await writeOwnDocument(ownDocument);
    unsupersededNames.forEach((name) => rewriteCauseNames.add(name));
  }

  return {
    accountId: scope.accountId,

    async pullChanges() {
      const localRecordSet = selectRecordSet(store.getState());
      const result = await cloudSync.pullRecords(
        { previousDocuments: documents, localRecordSet },
        scope,
      );
      documents = result.documents;

      // An unchanged document counts too, since a record that was undeleted can take from it again.
      const changeSets: RecordSet[] = [];
      for (const recordSet of listRecordSets(documents)) {
        changeSets.push(await findMissingRecords(recordSet, [localRecordSet], signal));
      }
      throwIfAborted(signal);
      // One merge for all documents, or a task from an old one would appear before its deletion.
      if (changeSets.some(hasRecords)) {
        store.actions.mergeRecordSet({
          tasks: changeSets.flatMap(({ tasks }) => tasks),
          presets: changeSets.flatMap(({ presets }) => presets),
        });
      }
      if (documents.some(({ isOwn }) => isOwn)) {
        store.actions.updateSyncMetadata({ hasDocument: true });
      }
      return result.readErrors;
    },

    async pushChanges() {
      const ownDocument = documents.find(({ isOwn }) => isOwn);
      // A document that has not been read may hold the only copy of a record.
      if (ownDocument && !isRead(ownDocument)) return;
      if (await isRewriteNeeded(ownDocument)) await writeOwnDocument(ownDocument);
      else await retireDocuments(ownDocument);
    },

    hasReadAllDocuments: () => documents.every(isRead),
    getDocumentProblem: () => getDocumentProblem(documents),
  };
}
