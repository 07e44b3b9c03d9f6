import { useEffect } from 'react';

import { showToast } from '@/components/overlay/show-toast';
import { formatCount } from '@/domain/text/number-format';
import { useAppState, useRuntime } from '@/hooks/use-runtime';

/** Reports each change that fails to save, and stored items that this launch was the first to skip. */
export function useStorageToasts(): void {
  const { store } = useRuntime();
  const unsavedChangeCount = useAppState((state) => state.unsavedChangeCount);

  useEffect(() => {
    if (unsavedChangeCount === 0) return;
    showToast({
      title: 'Couldn’t save to this device',
      message: 'Before you close Dueline, free up some space or export a backup.',
      isError: true,
    });
  }, [unsavedChangeCount]);

  useEffect(() => {
    const { hasNewSkippedEntries, skippedEntries } = store.getState();
    if (!hasNewSkippedEntries || skippedEntries.length === 0) return;
    showToast({
      title: `Couldn’t read ${formatCount(skippedEntries.length, 'saved item')}`,
      message: 'Everything else is here. Settings has the details.',
      isError: true,
    });
  }, [store]);
}
