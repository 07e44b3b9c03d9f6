import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { BackupFiles } from '@/services/backup-files';

const EXPORT_DIRECTORY_NAME = 'backup-export';
/** Where expo-document-picker copies a picked file, on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function resetCacheDirectory(name: string): Directory {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

/** The cache holds at most the latest exported file and the latest picked one. */
export const expoBackupFiles: BackupFiles = {
  async shareFile(fileName, text) {
    // The file stays until the next export: an Android app can read it after the sheet has closed.
    const file = new File(resetCacheDirectory(EXPORT_DIRECTORY_NAME), fileName);
    file.create();
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pickFile() {
    resetCacheDirectory(PICKER_DIRECTORY_NAME);
    // Providers disagree on the MIME type of a JSON file, so a filter could hide a valid backup.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    // An Android provider may not report a size, but the copy always has one.
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readText: () => file.text() };
  },
};
