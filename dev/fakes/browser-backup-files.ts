import type { BackupFiles } from '@/services/backup-files';
import { getDocumentAsync } from 'expo-document-picker';

/** A download in place of the share sheet, and the browser's file chooser. */
export const browserBackupFiles: BackupFiles = {
  async shareFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null;
  },
};
