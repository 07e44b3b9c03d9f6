import { type ReactElement, useState } from 'react';

import { formatDate } from '@/domain/time/date-format';
import { useDisplayContext } from '@/hooks/use-display-context';

import { DatePicker } from './date-picker';
import { PickerSheet } from './picker-sheet';
import type { SheetOptions } from '../overlay/overlay-context';

interface DateSheetProps {
  /** What a screen reader calls the sheet. */
  readonly label: string;
  readonly initialDate: string | null;
  /** Earlier days cannot be selected. */
  readonly minDate?: string;
  readonly timeZone: string;
  readonly submitLabel: string;
  /** This must close the sheet. */
  readonly onSubmit: (date: string) => void;
}

/** Returns a sheet that picks a date without a time. */
export function createDateSheet(props: DateSheetProps): SheetOptions {
  return { label: props.label, content: <DateSheet {...props} />, isContentPanDisabled: true };
}

function DateSheet({
  initialDate,
  minDate,
  timeZone,
  submitLabel,
  onSubmit,
}: DateSheetProps): ReactElement {
  const displayContext = useDisplayContext();
  const [date, setDate] = useState(initialDate);

  return (
    <PickerSheet
      summary={date ? formatDate(date, displayContext) : 'Choose a day'}
      submitLabel={submitLabel}
      onSubmit={date ? () => onSubmit(date) : null}
    >
      <DatePicker
        date={date}
        minDate={minDate}
        onChange={setDate}
        timeZone={timeZone}
        displayContext={displayContext}
      />
    </PickerSheet>
  );
}
