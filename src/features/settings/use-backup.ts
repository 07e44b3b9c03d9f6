import { useRef } from 'react';

import { useOverlays } from '@/components/overlay/overlay-context';
import { showToast } from '@/components/overlay/show-toast';
import {
  getBackupFileName,
  MAX_BACKUP_SIZE_BYTES,
  parseBackup,
  serializeBackup,
} from '@/domain/records/backup';
import { planRestore } from '@/domain/records/restore-plan';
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

interface BackupCommands {
  readonly exportBackup: () => Promise<void>;
  readonly restoreBackup: () => Promise<void>;
}

export function useBackup(): BackupCommands {
  const { store, device, backupFiles } = useRuntime();
  const { showDialog } = useOverlays();
  const isRunningRef = useRef(false);

  /** The system rejects a second picker or share sheet, which a double tap would request. */
  async function runExclusively(command: () => Promise<void>, onError: () => void): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    await command().catch(onError);
    isRunningRef.current = false;
  }

  async function shareBackup(): Promise<void> {
    const context = selectDisplayContext(store.getState(), device.getNowMs());
    const text = serializeBackup(selectRecordSet(store.getState()), context.nowMs);
    await backupFiles.shareFile(getBackupFileName(getToday(context)), text);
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
    const file = await backupFiles.pickFile();
    if (!file) return;
    if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES) return showRestoreError('too-large');
    const backup = parseBackup(await file.readText());
    if (!backup.isValid) return showRestoreError(backup.error);

    const context = selectDisplayContext(store.getState(), device.getNowMs());
    const backupDate = formatDate(
      getZonedDate(Date.parse(backup.exportedAt), context.region.timeZone),
      context,
    );
    const changes = describeRestorePlan(
      planRestore(selectRecordSet(store.getState()), backup.recordSet, context.nowMs),
    );
    const warning = describeInvalidRecords(backup.invalidRecordCount);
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
    // Planned again, because a sync may have arrived while the dialog was open.
    const plan = planRestore(
      selectRecordSet(store.getState()),
      backup.recordSet,
      device.getNowMs(),
    );
    store.actions.mergeRecordSet(plan.recordSet);
    showToast({ title: 'Backup restored' });
  }

  return {
    exportBackup: () =>
      runExclusively(shareBackup, () =>
        showToast({
          title: 'Couldn’t export the backup',
          message: 'Check that this device has free space, then try again.',
          isError: true,
        }),
      ),
    restoreBackup: () => runExclusively(pickAndRestore, () => showRestoreError('unreadable')),
  };
}
