import { useRef } from 'react';

import { MAX_CALENDAR_SIZE_BYTES } from '@/domain/import/import-result';
import { type ImportSource, openReview } from '@/hooks/import-request';
import { useRuntime } from '@/hooks/use-runtime';

import { showToast } from '../overlay/show-toast';

/** Returns a function that opens the file picker, and calls `onPicked` unless the user cancels. */
export function usePickCalendar(onPicked: (source: ImportSource) => void): () => Promise<void> {
  const { fileTransfer, logger } = useRuntime();
  // The system rejects a second picker while the first is opening or its file is being read.
  const isPickingRef = useRef(false);

  function reportFailure(cause: unknown): null {
    logger.logError('Failed to read the picked calendar file', cause);
    showToast({
      title: 'Couldn’t open the file',
      message: 'Check that it has downloaded to this device, then try again.',
      isError: true,
    });
    return null;
  }

  return async function pickCalendar() {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    const file = await fileTransfer
      .pickFile({ maxSizeBytes: MAX_CALENDAR_SIZE_BYTES })
      .catch(reportFailure);
    isPickingRef.current = false;
    if (file && file.status !== 'canceled') onPicked({ kind: 'calendar', file });
  };
}

/** Returns a function that lets the user pick a calendar file, and opens it on the review screen. */
export function useImportCalendar(): () => Promise<void> {
  return usePickCalendar(openReview);
}
