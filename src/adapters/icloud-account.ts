/** An account's id is its archived identity token. Two archives of one token can differ. */
import { type CloudAccount, CloudError } from '@/services/cloud-sync';

import { getDocumentName } from './icloud-files';
import type { ICloudStorage } from '../../modules/icloud-sync';

/** Version 1 stored a hash of the archive, which `isEqual` cannot compare. */
const VERSION_1_ACCOUNT_ID_PATTERN = /^[\da-f]{32}$/;

async function isVersion1Account(client: ICloudStorage, accountHash: string): Promise<boolean> {
  if ((await client.getAccountHash()) === accountHash) return true;
  // The hash can change while the account does not, but this device wrote only where it merged.
  const ownName = getDocumentName(await client.getDeviceId());
  return (await client.listFiles()).some(({ name }) => name === ownName);
}

export async function getAccount(
  client: ICloudStorage,
  knownAccountId: string | null,
): Promise<CloudAccount | null> {
  const token = await client.getAccountToken();
  if (token === null) return null;
  if (knownAccountId === null) return { id: token, isKnown: false };
  if (VERSION_1_ACCOUNT_ID_PATTERN.test(knownAccountId)) {
    const isKnown = await isVersion1Account(client, knownAccountId);
    await assertAccount(client, token);
    return { id: token, isKnown };
  }
  const isKnown = await client.isCurrentAccount(knownAccountId);
  return { id: isKnown ? knownAccountId : token, isKnown };
}

export async function assertAccount(client: ICloudStorage, accountId: string): Promise<void> {
  if (!(await client.isCurrentAccount(accountId))) {
    throw new CloudError('unreachable', 'accountId was signed out during a sync');
  }
}
