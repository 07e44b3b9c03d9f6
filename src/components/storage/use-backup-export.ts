import { getBackupFileName, serializeBackup } from '@/domain/records/backup';
import { getToday } from '@/domain/time/date-format';
import { useRuntime } from '@/hooks/use-runtime';
import { selectDisplayContext, selectRecordSet } from '@/store/selectors';

import { type FileExport, useFileExport } from './use-file-export';

/** Exports the records in memory, so the backup includes changes that storage failed to save. */
export function useBackupExport(): FileExport {
  const { store, device } = useRuntime();
  return useFileExport({
    title: 'Export backup',
    savedTitle: 'Backup saved',
    failureTitle: 'Couldn’t export the backup',
    async createFile() {
      const displayContext = selectDisplayContext(store.getState(), device.getNowMs());
      return {
        name: getBackupFileName(getToday(displayContext)),
        text: serializeBackup(selectRecordSet(store.getState()), displayContext.nowMs),
      };
    },
  });
}
