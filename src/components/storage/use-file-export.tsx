import { useRuntime } from '@/hooks/use-runtime';
import type { TextFile } from '@/services/file-transfer';

import { ExportDestinationSheet } from './export-destination-sheet';
import { useBusyState } from './use-busy-state';
import { useOverlays } from '../overlay/overlay-context';
import { showToast } from '../overlay/show-toast';

interface FileExportOptions {
  /** Heads the choice between saving and sharing. */
  readonly title: string;
  readonly savedTitle: string;
  readonly failureTitle: string;
  readonly createFile: () => Promise<TextFile>;
}

export interface FileExport {
  readonly isExporting: boolean;
  readonly startExport: () => void;
}

/** Exports a file through the share sheet, or to a directory where the platform needs that too. */
export function useFileExport(options: FileExportOptions): FileExport {
  const { title, savedTitle, failureTitle, createFile } = options;
  const { fileTransfer, logger } = useRuntime();
  const { openSheet } = useOverlays();
  const { isBusy, runCommand } = useBusyState();

  function reportFailure(cause: unknown): void {
    logger.logError('Failed to export a file', cause);
    showToast({
      title: failureTitle,
      message: 'Check that this device has free space, then try again.',
      isError: true,
    });
  }

  function runExport(sendFile: (file: TextFile) => Promise<void>): void {
    void runCommand(() => createFile().then(sendFile).catch(reportFailure));
  }

  function shareFile(): void {
    runExport((file) => fileTransfer.shareFile(file));
  }

  function saveFile(): void {
    runExport(async (file) => {
      if ((await fileTransfer.saveFile?.(file)) === 'saved') showToast({ title: savedTitle });
    });
  }

  function chooseDestination(): void {
    if (isBusy) return;
    openSheet({
      label: title,
      content: <ExportDestinationSheet title={title} onSave={saveFile} onShare={shareFile} />,
    });
  }

  return {
    isExporting: isBusy,
    startExport: fileTransfer.saveFile ? chooseDestination : shareFile,
  };
}
