import type { ReactElement } from 'react';

import { TimeZonePicker } from '@/components/time-zone/time-zone-picker';

import { getEntryDeadline, getEntryParts } from './deadline-entry';
import { useEditorState, usePickParts } from './editor-store';

/** Selecting a zone keeps the entered wall-clock time. */
export function TimeZoneScreen(): ReactElement {
  const pickParts = usePickParts();
  const deadlineEntry = useEditorState((state) => state.deadlineEntry);

  return (
    <TimeZonePicker
      selectedZone={getEntryParts(deadlineEntry).timeZone}
      wallClock={getEntryDeadline(deadlineEntry)?.wallClock ?? null}
      onSelect={(timeZone) => pickParts({ timeZone })}
    />
  );
}
