import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { MINUTE_MS } from '@/domain/time/instant';
import type { FileTransfer, TextFile } from '@/services/file-transfer';
import type { Logger } from '@/services/logger';

import { pickFile } from './expo-picked-file';

const JSON_MIME_TYPE = 'application/json';
const EXPORT_DIRECTORY_NAME = 'backup-export';
/** Dueline 1.0 left a copy of the last picked file here. */
const LEGACY_PICKER_DIRECTORY_NAME = 'DocumentPicker';
const PICKER_CANCELED_CODE = 'ERR_PICKER_CANCELLED';
/** An Android app that receives a shared file may read it after the share sheet has closed. */
export const ANDROID_RETENTION_MS = 10 * MINUTE_MS;

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/** Returns how long ago the newest exported file was written, or infinity when there is none. */
function getLatestExportAgeMs(): number {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  const files = directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
  return Math.min(...files.map((file) => Math.abs(Date.now() - (file.lastModified ?? 0))));
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    const isCanceled =
      error instanceof Error && 'code' in error && error.code === PICKER_CANCELED_CODE;
    if (isCanceled) return null;
    throw error;
  }
}

async function saveFile({ name, text }: TextFile): Promise<'saved' | 'canceled'> {
  const directory = await pickDirectory();
  if (!directory) return 'canceled';
  // When the name is taken, Android numbers the new file and keeps the old one.
  const file = directory.createFile(name, JSON_MIME_TYPE);
  try {
    file.write(text);
  } catch (error) {
    // A partial file would look like a backup.
    file.delete();
    throw error;
  }
  return 'saved';
}

export function createExpoFileTransfer(logger: Logger): FileTransfer {
  const isAndroid = Platform.OS === 'android';
  const retentionMs = isAndroid ? ANDROID_RETENTION_MS : 0;
  let removalTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function runCleanup(cleanUp: () => void): void {
    try {
      cleanUp();
    } catch (error) {
      logger.logError('Failed to remove a file from the cache', error);
    }
  }

  function removeExports(delayMs: number): void {
    const deleteExports = (): void => runCleanup(() => deleteCacheDirectory(EXPORT_DIRECTORY_NAME));
    if (delayMs > 0) removalTimeoutId = setTimeout(deleteExports, delayMs);
    else deleteExports();
  }

  return {
    pickFile,
    saveFile: isAndroid ? saveFile : null,

    async shareFile({ name, text }) {
      clearTimeout(removalTimeoutId);
      try {
        const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
        file.create({ intermediates: true, overwrite: true });
        file.write(text);
        await shareAsync(file.uri, { mimeType: JSON_MIME_TYPE, UTI: 'public.json' });
      } finally {
        removeExports(retentionMs);
      }
    },

    removeCachedFiles() {
      runCleanup(() => {
        deleteCacheDirectory(LEGACY_PICKER_DIRECTORY_NAME);
        removeExports(retentionMs - getLatestExportAgeMs());
      });
    },
  };
}
