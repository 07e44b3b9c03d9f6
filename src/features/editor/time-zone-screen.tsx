import type { ReactElement } from 'react';

import { TimeZonePicker } from '@/components/time-zone/time-zone-picker';

import { setTimeZone, useEditorState, useEditorStore } from './editor-store';

export function TimeZoneScreen(): ReactElement {
  const editorStore = useEditorStore();
  const deadline = useEditorState((state) => state.deadline);

  return (
    <TimeZonePicker
      selectedZone={deadline.timeZone}
      wallClock={deadline.wallClock}
      onSelect={(timeZone) => setTimeZone(editorStore, timeZone)}
    />
  );
}
