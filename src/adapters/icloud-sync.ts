import { v4 as createUuid } from 'uuid';

import { serializeSyncDocument } from '@/domain/records/sync-document';
import type { CloudSync } from '@/services/cloud-sync';

import { assertAccount, getAccount } from './icloud-account';
import { createICloudClient } from './icloud-client';
import {
  assertNoTransferError,
  getDocumentName,
  getFileVersion,
  isDocumentFile,
  isTransferred,
} from './icloud-files';
import { type ListedDocument, pullDocuments } from './icloud-pull';
import type { ICloudFileInfo, ICloudStorage, ICloudSyncModule } from '../../modules/icloud-sync';

/**
 * Each device writes only its own document, so iCloud never has a file conflict to resolve. The
 * key-value store maps each document's name to a random revision, as a change signal.
 */
export function createICloudSync(nativeModule: ICloudSyncModule): CloudSync {
  /** The `modifiedAtMs` of each deleted file, which the listing can still hold for a moment. */
  const deletedTimesByName = new Map<string, number>();

  async function listDocumentFiles(client: ICloudStorage): Promise<ICloudFileInfo[]> {
    return (await client.listFiles()).filter(
      (file) => isDocumentFile(file) && deletedTimesByName.get(file.name) !== file.modifiedAtMs,
    );
  }

  async function listDocuments(client: ICloudStorage): Promise<ListedDocument[]> {
    const ownName = getDocumentName(await client.getDeviceId());
    const files = await listDocumentFiles(client);
    const revisions = await client.getValues();
    return files.map((file) => ({
      name: file.name,
      isOwn: file.name === ownName,
      version: getFileVersion(file, revisions[file.name]),
      modifiedAtMs: file.modifiedAtMs,
      isTransferred: isTransferred(file),
      hasLocalCopy: file.downloadStatus !== 'not-downloaded',
    }));
  }

  return {
    getAccount: (knownAccountId, signal) =>
      getAccount(createICloudClient(nativeModule, signal), knownAccountId),

    async getStatus({ accountId, signal }) {
      const client = createICloudClient(nativeModule, signal);
      const files = await listDocumentFiles(client);
      await assertAccount(client, accountId);
      assertNoTransferError(files);
      return files.every(isTransferred) ? 'idle' : 'transferring';
    },

    async pullRecords(request, { accountId, signal }) {
      const client = createICloudClient(nativeModule, signal);
      const result = await pullDocuments(client, await listDocuments(client), request, signal);
      // After an account change, the records that were read may belong to the new account.
      await assertAccount(client, accountId);
      return result;
    },

    async pushRecords(recordSet, { accountId, signal }) {
      const client = createICloudClient(nativeModule, signal);
      const name = getDocumentName(await client.getDeviceId());
      const text = await serializeSyncDocument(recordSet, signal);
      await assertAccount(client, accountId);
      await client.writeFile(name, text);
      await client.setValue(name, createUuid());
    },

    async deleteDocument({ name, version, modifiedAtMs }, { accountId, signal }) {
      const client = createICloudClient(nativeModule, signal);
      await assertAccount(client, accountId);
      const listedDocument = (await listDocuments(client)).find((listed) => listed.name === name);
      if (listedDocument?.version !== version) return;
      await client.deleteFile(name);
      deletedTimesByName.set(name, modifiedAtMs);
      await client.removeValue(name);
    },

    async delaySuspension(work) {
      const taskId = await nativeModule.beginBackgroundTask();
      await work.finally(() => nativeModule.endBackgroundTask(taskId));
    },

    subscribeToChanges(listener) {
      const subscription = nativeModule.addListener('onICloudChange', listener);
      return () => subscription.remove();
    },
  };
}
