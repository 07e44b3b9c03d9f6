import { type ReactElement, useState } from 'react';

import { formatTime } from '@/domain/time/date-format';
import { useAppState } from '@/hooks/use-runtime';

import { PickerSheet } from './picker-sheet';
import { TimePicker } from './time-picker';
import type { SheetOptions } from '../overlay/overlay-context';
import { SheetHeader } from '../overlay/sheet-content';

interface TimeSheetProps {
  readonly title: string;
  readonly message?: string;
  readonly initialTime: string;
  /** This must close the sheet. */
  readonly onSubmit: (time: string) => void;
}

/** Returns a sheet that picks a time without a date. */
export function createTimeSheet(props: TimeSheetProps): SheetOptions {
  return { label: props.title, content: <TimeSheet {...props} />, isContentPanDisabled: true };
}

function TimeSheet({
  title,
  message,
  initialTime,

  onSubmit,
}: TimeSheetProps): ReactElement {
  const region = useAppState((state) => state.region);
  const [time, setTime] = useState(initialTime);

  return (
    <PickerSheet
      summary={formatTime(time, region)}
      submitLabel="Set time"
      onSubmit={() => onSubmit(time)}
    >
      <SheetHeader title={title} message={message} />
      <TimePicker time={time} onChange={setTime} region={region} />
    </PickerSheet>
  );
}
