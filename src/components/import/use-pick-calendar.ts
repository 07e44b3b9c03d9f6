import { useRef } from 'react';

import { type ImportSource, openReview } from '@/hooks/import-request';
import { useRuntime } from '@/hooks/use-runtime';

import { showToast } from '../overlay/show-toast';

/** Returns a function that opens the file picker, and calls `onPicked` unless the user cancels. */
export function usePickCalendar(onPicked: (source: ImportSource) => void): () => void {
  const { backupFiles, logger } = useRuntime();
  // The system rejects a second picker, which a double tap would request.
  const isPickingRef = useRef(false);

  function reportFailure(cause: unknown): null {
    logger.logError('The file picker failed for a calendar import.', cause);
    showToast({
      title: 'Couldn’t open the file',
      message: 'Check that it is on this device, then try again.',
      isError: true,
    });
    return null;
  }

  return async function pickCalendar() {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    const file = await backupFiles.pickFile().catch(reportFailure);
    isPickingRef.current = false;
    if (file) onPicked({ kind: 'calendar', file });
  };
}

/** Returns a function that lets the user pick a calendar file, and opens it on the review screen. */
export function useImportCalendar(): () => void {
  return usePickCalendar((source) => openReview({ source }));
}
