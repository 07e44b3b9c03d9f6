import { useOverlays } from '@/components/overlay/overlay-context';
import { showToast } from '@/components/overlay/show-toast';
import { useFileExport } from '@/components/storage/use-file-export';
import { getRecoveryFileName, serializeRecoveryFile } from '@/domain/records/recovery-file';
import { getToday } from '@/domain/time/date-format';
import { useRuntime } from '@/hooks/use-runtime';
import { selectDisplayContext } from '@/store/selectors';

import { RECOVERY_TITLE, RecoverySheet } from './recovery-sheet';

/** Returns a function that opens the sheet from which recovery copies are exported or removed. */
export function useRecoverySheet(): () => void {
  const { store, device, recovery, logger } = useRuntime();
  const { openSheet, showDialog } = useOverlays();
  const { startExport } = useFileExport({
    title: 'Export recovery copies',
    savedTitle: 'Recovery copies saved',
    failureTitle: 'Couldn’t export the copies',
    async createFile() {
      const displayContext = selectDisplayContext(store.getState(), device.getNowMs());
      return {
        name: getRecoveryFileName(getToday(displayContext)),
        text: serializeRecoveryFile(await recovery.readCopies(), displayContext.nowMs),
      };
    },
  });

  async function confirmRemoval(): Promise<void> {
    const result = await showDialog({
      icon: 'delete',
      tone: 'overdue',
      title: 'Remove the recovery copies?',
      message: 'They will be erased from this device, along with the items that couldn’t be read.',
      cancelLabel: 'Cancel',
      confirmLabel: 'Remove',
    });
    if (result !== 'confirm') return;
    try {
      await recovery.removeCopies();
      showToast({ title: 'Recovery copies removed' });
    } catch (error) {
      logger.logError('Failed to remove the recovery copies', error);
      showToast({
        title: 'Couldn’t remove the copies',
        message: 'Check that this device has free space, then try again.',
        isError: true,
      });
    }
  }

  return () =>
    openSheet({
      label: RECOVERY_TITLE,
      content: <RecoverySheet onExport={startExport} onRemove={confirmRemoval} />,
    });
}
