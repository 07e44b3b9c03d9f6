import { type Overlays, useOverlays } from '@/components/overlay/overlay-context';
import { showToast } from '@/components/overlay/show-toast';
import { useBusyState } from '@/components/storage/use-busy-state';
import {
  isBackupText,
  MAX_UNIDENTIFIED_FILE_SIZE_BYTES,
  parseBackup,
  type ValidBackup,
} from '@/domain/records/backup';
import { formatDate } from '@/domain/time/date-format';
import { getZonedDate } from '@/domain/time/time-zone';
import { type Runtime, useRuntime } from '@/hooks/use-runtime';
import type { PickOptions } from '@/services/file-transfer';
import { selectDisplayContext } from '@/store/selectors';

import {
  createErrorDialog,
  createNoChangeDialog,
  createSummaryDialog,
  hasChanges,
  hasDamagedRecords,
  hasSameChanges,
  type RestoreError,
} from './restore-messages';

const PICK_OPTIONS: PickOptions = {
  maxSizeBytes: MAX_UNIDENTIFIED_FILE_SIZE_BYTES,
  isExemptFromLimit: isBackupText,
};

interface BackupRestore {
  readonly isRestoring: boolean;
  readonly startRestore: () => void;
}

function formatBackupDate({ exportedAt }: ValidBackup, { store, device }: Runtime): string {
  const displayContext = selectDisplayContext(store.getState(), device.getNowMs());
  const date = getZonedDate(Date.parse(exportedAt), displayContext.region.timeZone);
  return formatDate(date, displayContext);
}

async function confirmRestore(
  backup: ValidBackup,
  runtime: Runtime,
  showDialog: Overlays['showDialog'],
): Promise<void> {
  const { store } = runtime;
  const plan = store.actions.previewRestore(backup.recordSet);
  const backupDate = formatBackupDate(backup, runtime);
  if (!hasChanges(plan)) {
    void showDialog(createNoChangeDialog(backup, backupDate));
    return;
  }

  if ((await showDialog(createSummaryDialog(backup, backupDate, plan))) !== 'confirm') return;
  // A sync while the dialog was open may have changed what the user agreed to.
  if (!hasSameChanges(plan, store.actions.previewRestore(backup.recordSet)))
    return confirmRestore(backup, runtime, showDialog);

  store.actions.restoreBackup(backup.recordSet);
  showToast(
    hasDamagedRecords(backup)
      ? {
          title: 'Backup partly restored',
          message: 'Damaged items were left out.',
          isError: true,
        }
      : { title: 'Backup restored' },
  );
}

/** Lets the user pick a backup, says what it would change, and restores it on confirmation. */
export function useBackupRestore(): BackupRestore {
  const runtime = useRuntime();
  const { fileTransfer, logger } = runtime;
  const { showDialog } = useOverlays();
  const { isBusy, runCommand } = useBusyState();

  function showError(error: RestoreError): void {
    void showDialog(createErrorDialog(error));
  }

  function reportFailure(error: RestoreError, cause: unknown): null {
    logger.logError(`Failed to restore a backup: ${error}`, cause);
    showError(error);
    return null;
  }

  async function restorePickedFile(): Promise<void> {
    const file = await fileTransfer
      .pickFile(PICK_OPTIONS)
      .catch((cause) => reportFailure('unreadable', cause));
    if (!file || file.status === 'canceled') return;
    if (file.status === 'too-large') return showError('too-large');

    const backup = parseBackup(file.text);
    return backup.isValid ? confirmRestore(backup, runtime, showDialog) : showError(backup.error);
  }

  function startRestore(): void {
    void runCommand(async () => {
      await restorePickedFile().catch((cause) => reportFailure('unexpected', cause));
    });
  }

  return { isRestoring: isBusy, startRestore };
}
