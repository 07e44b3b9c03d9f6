/** Interprets the metadata of the files in the iCloud container. */
import type { TransferState } from '@/services/cloud-sync';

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

export function getTransferState(files: readonly ICloudFileInfo[]): TransferState {
  // iCloud can keep the error of an earlier attempt on a file whose transfer has since finished.
  const pendingFiles = files.filter(
    ({ isUploaded, downloadStatus }) => !isUploaded || downloadStatus !== 'current',
  );
  const errorCodes = pendingFiles.map(({ transferErrorCode }) => transferErrorCode);
  if (errorCodes.includes(QUOTA_ERROR_CODE)) return 'full';
  if (errorCodes.some((errorCode) => errorCode !== 0)) return 'unreachable';
  return pendingFiles.length > 0 ? 'transferring' : 'idle';
}
