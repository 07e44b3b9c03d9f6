import { v4 as createUuid } from 'uuid';

import { throwIfAborted } from '@/domain/batches';
import { parseSyncDocument, serializeSyncDocument } from '@/domain/records/sync-document';
import type { CloudSync, SyncScope } from '@/services/cloud-sync';

import { getDocumentName, getFileVersion, getTransferState, isDocumentFile } from './icloud-files';
import { type DocumentContent, type ListedDocument, pullDocuments } from './icloud-pull';
import type { ICloudSyncModule } from '../../modules/icloud-sync';

/**
 * Each device writes only its own document, so iCloud never has a file conflict to resolve. The
 * key-value store maps each document's name to a random revision, as a change signal.
 */
export function createICloudSync(nativeModule: ICloudSyncModule): CloudSync {
  /** Saves parsing this device's document when a pull reads it back. */
  let pushedContent: DocumentContent | null = null;

  async function assertScope({ accountId, signal }: SyncScope): Promise<void> {
    throwIfAborted(signal);
    const currentAccountId = await nativeModule.getAccountId();
    throwIfAborted(signal);
    if (currentAccountId !== accountId) {
      throw new Error(`accountId changed from ${accountId} to ${currentAccountId} during a sync`);
    }
  }

  async function listDocuments(): Promise<ListedDocument[]> {
    const [deviceId, files, revisions] = await Promise.all([
      nativeModule.getDeviceId(),
      nativeModule.listFiles(),
      nativeModule.getValues(),
    ]);
    return files.filter(isDocumentFile).map((file) => ({
      name: file.name,
      version: getFileVersion(file, revisions[file.name]),
      isOwn: file.name === getDocumentName(deviceId),
      isDownloaded: file.downloadStatus !== 'not-downloaded',
    }));
  }

  async function readDocument(name: string, signal: AbortSignal): Promise<DocumentContent | null> {
    throwIfAborted(signal);
    const text = await nativeModule.readFile(name).catch(() => null);
    if (text === null) return null;
    if (text === pushedContent?.text) return pushedContent;
    return { text, ...(await parseSyncDocument(text, signal)) };
  }

  return {
    async getStatus(signal) {
      throwIfAborted(signal);
      const accountId = await nativeModule.getAccountId();
      if (accountId === null) return { state: 'signed-out' };
      throwIfAborted(signal);
      const files = await nativeModule.listFiles();
      return { state: getTransferState(files.filter(isDocumentFile)), accountId };
    },

    async pullRecords(cursor, scope) {
      await assertScope(scope);
      const result = await pullDocuments(await listDocuments(), cursor, (name) =>
        readDocument(name, scope.signal),
      );
      // After an account change, the records that were read may belong to the new account.
      await assertScope(scope);
      return result;
    },

    async pushRecords(recordSet, scope) {
      throwIfAborted(scope.signal);
      const name = getDocumentName(await nativeModule.getDeviceId());
      const text = await serializeSyncDocument(recordSet, scope.signal);
      await assertScope(scope);
      await nativeModule.writeFile(name, text);
      pushedContent = { text, recordSet, problem: null };
      throwIfAborted(scope.signal);
      await nativeModule.setValue(name, createUuid());
    },

    subscribeToChanges(listener) {
      const subscription = nativeModule.addListener('onICloudChange', listener);
      return () => subscription.remove();
    },
  };
}
