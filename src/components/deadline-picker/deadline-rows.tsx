import type { ReactElement } from 'react';

import { formatDate, formatTime } from '@/domain/time/date-format';
import { getDatePart, getTimePart } from '@/domain/time/wall-clock';
import { useDisplayContext } from '@/hooks/use-display-context';

import type { DeadlineSheetPage } from './deadline-sheet';
import { formatZoneAt } from '../time-zone/zone-format';
import { Divider } from '../ui/card';
import { NavigationRow } from '../ui/list-row';
import { PillRow, ValuePill } from '../ui/pill-row';

interface DeadlineRowsProps {
  /** When null, the first row prompts for a date. */
  readonly wallClock: string | null;
  readonly timeZone: string;
  readonly onPressDeadline: (page: DeadlineSheetPage) => void;
  readonly onPressZone: () => void;
}

/** The rows of a card that show a deadline's date, time and zone. */
export function DeadlineRows({
  wallClock,
  timeZone,
  onPressDeadline,
  onPressZone,
}: DeadlineRowsProps): ReactElement {
  const displayContext = useDisplayContext();
  return (
    <>
      <PillRow icon="calendar" title="Due">
        {wallClock ? (
          <>
            <ValuePill
              name="Date"
              value={formatDate(getDatePart(wallClock), displayContext)}
              onPress={() => onPressDeadline('date')}
            />
            <ValuePill
              name="Time"
              value={formatTime(getTimePart(wallClock), displayContext.region)}
              onPress={() => onPressDeadline('time')}
            />
          </>
        ) : (
          <ValuePill value="Choose a date" onPress={() => onPressDeadline('date')} />
        )}
      </PillRow>
      <Divider />
      <NavigationRow
        icon="timeZone"
        title="Time zone"
        value={formatZoneAt(timeZone, wallClock, displayContext.nowMs)}
        onPress={onPressZone}
      />
    </>
  );
}
