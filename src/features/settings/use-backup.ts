import { useState } from 'react';

import { useOverlays } from '@/components/overlay/overlay-context';
import { showToast } from '@/components/overlay/show-toast';
import {
  getBackupFileName,
  MAX_BACKUP_SIZE_BYTES,
  parseBackup,
  serializeBackup,
} from '@/domain/records/backup';
import { formatDate, getToday } from '@/domain/time/date-format';
import { getZonedDate } from '@/domain/time/time-zone';
import { useRuntime } from '@/hooks/use-runtime';
import { selectDisplayContext, selectRecordSet } from '@/store/selectors';

import {
  describeInvalidRecords,
  describeRestorePlan,
  RESTORE_ERROR_MESSAGES,
  type RestoreError,
} from './backup-messages';

type CommandName = 'export' | 'restore';

interface BackupCommands {
  readonly runningCommand: CommandName | null;
  readonly exportBackup: () => void;
  readonly restoreBackup: () => void;
}

function waitForPaint(): Promise<number> {
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}

export function useBackup(): BackupCommands {
  const { store, device, fileTransfer } = useRuntime();
  const { showDialog } = useOverlays();
  const [runningCommand, setRunningCommand] = useState<CommandName | null>(null);

  /** Runs one command at a time, because the system rejects a second picker or share sheet. */
  async function runCommand(
    name: CommandName,
    command: () => Promise<void>,
    onError: () => void,
  ): Promise<void> {
    if (runningCommand !== null) return;
    setRunningCommand(name);
    // A large backup blocks the JavaScript thread, so the busy state is painted first.
    await waitForPaint();
    await command().catch(onError);
    setRunningCommand(null);
  }

  async function shareBackup(): Promise<void> {
    const displayContext = selectDisplayContext(store.getState(), device.getNowMs());
    const text = serializeBackup(selectRecordSet(store.getState()), displayContext.nowMs);
    await fileTransfer.shareFile({ name: getBackupFileName(getToday(displayContext)), text });
    if (new TextEncoder().encode(text).length > MAX_BACKUP_SIZE_BYTES) {
      showToast({
        title: 'This backup is too large to restore',
        message: 'It is over 50 MB. Delete old tasks, then export again.',
        isError: true,
      });
    }
  }

  async function showRestoreError(error: RestoreError): Promise<void> {
    await showDialog({
      icon: 'invalidFile',
      tone: 'near',
      title: 'Can’t restore this file',
      message: `${RESTORE_ERROR_MESSAGES[error]} Nothing was changed.`,
      confirmLabel: 'OK',
    });
  }

  async function pickAndRestore(): Promise<void> {
    const file = await fileTransfer.pickFile({ maxSizeBytes: MAX_BACKUP_SIZE_BYTES });
    if (file.status === 'canceled') return;
    if (file.status === 'too-large') return showRestoreError('too-large');
    const backup = parseBackup(file.text);
    if (!backup.isValid) return showRestoreError(backup.error);

    const displayContext = selectDisplayContext(store.getState(), device.getNowMs());
    const backupDate = formatDate(
      getZonedDate(Date.parse(backup.exportedAt), displayContext.region.timeZone),
      displayContext,
    );
    const changes = describeRestorePlan(store.actions.previewRestore(backup.recordSet));
    const warning = describeInvalidRecords(backup.invalidTaskCount + backup.invalidPresetCount);
    if (changes === null) {
      const message = `The backup from ${backupDate} has nothing that isn’t already here.${warning}`;
      await showDialog({ icon: 'done', title: 'Nothing to restore', message, confirmLabel: 'OK' });
      return;
    }

    const result = await showDialog({
      icon: 'restore',
      title: 'Restore this backup?',
      message: `The backup from ${backupDate} will ${changes}. Nothing will be deleted.${warning}`,
      cancelLabel: 'Cancel',
      confirmLabel: 'Restore',
    });
    if (result !== 'confirm') return;
    store.actions.restoreBackup(backup.recordSet);
    showToast({ title: 'Backup restored' });
  }

  return {
    runningCommand,
    exportBackup: () =>
      runCommand('export', shareBackup, () =>
        showToast({
          title: 'Couldn’t export the backup',
          message: 'Check that this device has free space, then try again.',
          isError: true,
        }),
      ),
    restoreBackup: () =>
      runCommand('restore', pickAndRestore, () => showRestoreError('unreadable')),
  };
}
