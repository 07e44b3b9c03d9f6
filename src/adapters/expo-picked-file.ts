import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import type { PickOptions, PickResult } from '@/services/file-transfer';

const HEAD_SIZE_BYTES = 1024;
/** iOS hands over a copy in this directory. Android hands over the user's original. */
const IOS_INBOX_PATTERN = /^file:.*\/tmp\/[^/]+-Inbox\//;

function readHeadText(file: File): string {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return new TextDecoder().decode(handle.readBytes(HEAD_SIZE_BYTES));
  } finally {
    handle.close();
  }
}

function isWithinLimit(file: File, { maxSizeBytes, isExemptFromLimit }: PickOptions): boolean {
  return file.size <= maxSizeBytes || (isExemptFromLimit?.(readHeadText(file)) ?? false);
}

export async function pickFile(options: PickOptions): Promise<PickResult> {
  const { assets } = await getDocumentAsync({
    // Providers disagree on the MIME types of JSON and iCalendar, so a filter could hide the file.
    type: '*/*',
    // Android would make the copy on the main thread, however large the file is.
    copyToCacheDirectory: false,
  });
  const asset = assets?.[0];
  if (!asset) return { status: 'canceled' };

  const { name, uri } = asset;
  const file = new File(uri);
  try {
    return isWithinLimit(file, options)
      ? { status: 'read', name, text: await file.text() }
      : { status: 'too-large', name };
  } finally {
    if (IOS_INBOX_PATTERN.test(uri)) file.delete();
  }
}
