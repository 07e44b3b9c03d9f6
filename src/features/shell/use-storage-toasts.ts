import { useEffect } from 'react';

import { showToast } from '@/components/overlay/show-toast';
import { formatCount } from '@/domain/text/number-format';
import { useAppState } from '@/hooks/use-runtime';

/** Reports each failed write, and stored records that this launch was the first to skip. */
export function useStorageToasts(): void {
  const writeFailureCount = useAppState((state) => state.writeFailureCount);
  const newSkippedCount = useAppState((state) =>
    state.hasNewSkippedRecords ? state.skippedRecordCount : 0,
  );

  useEffect(() => {
    if (writeFailureCount === 0) return;
    showToast({
      title: 'Couldn’t save to this device',
      message: 'Your changes are still here. Free up some space and they’ll be saved.',
      isError: true,
    });
  }, [writeFailureCount]);

  useEffect(() => {
    if (newSkippedCount === 0) return;
    showToast({
      title: `Couldn’t read ${formatCount(newSkippedCount, 'saved item')}`,
      message: 'A copy has been kept, and everything else is here.',
      isError: true,
    });
  }, [newSkippedCount]);
}
