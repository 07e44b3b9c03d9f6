import type { FileTransfer, TextFile } from '@/services/file-transfer';
import { getDocumentAsync } from 'expo-document-picker';

const HEAD_SIZE_BYTES = 1024;

async function downloadFile({ name, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A download stands in for the share sheet and, when `canSave` is true, for Android's Save. */
export function createBrowserFileTransfer({ canSave }: { canSave: boolean }): FileTransfer {
  return {
    shareFile: downloadFile,
    saveFile: canSave ? (file) => downloadFile(file).then(() => 'saved') : null,

    async pickFile({ maxSizeBytes, isExemptFromLimit }) {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      if (!file) return { status: 'canceled' };
      const headText = await file.slice(0, HEAD_SIZE_BYTES).text();
      return file.size <= maxSizeBytes || isExemptFromLimit?.(headText)
        ? { status: 'read', name: file.name, text: await file.text() }
        : { status: 'too-large', name: file.name };
    },

    removeCachedFiles() {
      // A browser keeps no copy of a picked or downloaded file.
    },
  };
}
