import {
  createDeadlineSheet,
  type DeadlineSheetPage,
} from '@/components/deadline-picker/deadline-sheet';
import { useOverlays } from '@/components/overlay/overlay-context';
import { getDatePart, getTimePart } from '@/domain/time/wall-clock';

import { getEntryDeadline, getEntryParts } from './deadline-entry';
import { useEditorStore, usePickParts } from './editor-store';

interface OpenOptions {
  readonly initialPage?: DeadlineSheetPage;
  readonly submitLabel?: string;
  /** This runs once a deadline has been set and the sheet has closed. */
  readonly onSet?: () => void;
}

/** Returns a function that opens the date and time sheet on the draft's deadline. */
export function useDeadlineSheet(): (options?: OpenOptions) => void {
  const editorStore = useEditorStore();
  const pickParts = usePickParts();
  const { openSheet, closeSheet } = useOverlays();

  return ({ onSet, ...sheetProps } = {}) => {
    const { deadlineEntry } = editorStore.getState();
    const { timeZone, time } = getEntryParts(deadlineEntry);

    function submitWallClock(wallClock: string, isTimeEdited: boolean): void {
      const date = getDatePart(wallClock);
      const isTypedDate = date === deadlineEntry.appliedReading?.parts.date;
      pickParts({
        ...(!isTypedDate && { date }),
        ...(isTimeEdited && { time: getTimePart(wallClock) }),
      });
      // While the sheet was open, a sync or the clock may have changed the parts that were left.
      const result = getEntryDeadline(editorStore.getState().deadlineEntry);
      if (result?.wallClock !== wallClock || result.timeZone !== timeZone)
        pickParts({ date, time: getTimePart(wallClock), timeZone });
      closeSheet(onSet);
    }

    const deadline = getEntryDeadline(deadlineEntry);
    openSheet(
      createDeadlineSheet({
        ...sheetProps,
        initialWallClock: deadline?.wallClock ?? null,
        initialTime: time,
        timeZone,
        onSubmit: submitWallClock,
      }),
    );
  };
}
