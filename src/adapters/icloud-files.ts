/** Interprets the metadata of the files in the iCloud container. */
import { CloudError } from '@/services/cloud-sync';

import type { ICloudFileInfo } from '../../modules/icloud-sync';

const DOCUMENT_EXTENSION = '.jsonl';

/** Foundation's `NSUbiquitousFileNotUploadedDueToQuotaError`. */
export const QUOTA_ERROR_CODE = 4354;

export function getDocumentName(deviceId: string): string {
  return deviceId + DOCUMENT_EXTENSION;
}

export function isDocumentFile({ name }: ICloudFileInfo): boolean {
  return name.endsWith(DOCUMENT_EXTENSION);
}

/**
 * Returns a string that changes with the content of `file`. Both the metadata and `revision` can
 * arrive before the content, so the download status is part of it.
 */
export function getFileVersion(file: ICloudFileInfo, revision: string | undefined): string {
  return [file.modifiedAtMs, file.sizeBytes, file.downloadStatus, revision].join('/');
}

export function isTransferred({ isUploaded, downloadStatus }: ICloudFileInfo): boolean {
  return isUploaded && downloadStatus === 'current';
}

/** Throws a `CloudError` when the transfer of one of `files` is failing. */
export function assertNoTransferError(files: readonly ICloudFileInfo[]): void {
  // iCloud can keep the error of an earlier attempt on a file whose transfer has since finished.
  const errorCodes = files
    .filter((file) => !isTransferred(file) && file.transferErrorCode !== 0)
    .map(({ transferErrorCode }) => transferErrorCode);
  if (errorCodes.length === 0) return;
  throw new CloudError(
    errorCodes.includes(QUOTA_ERROR_CODE) ? 'full' : 'unreachable',
    `A transfer failed with transferErrorCode ${errorCodes.join(', ')}`,
  );
}
