import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getDefaultTime } from '@/domain/tasks/day-shortcuts';
import { formatDate, formatTime, formatWallClock } from '@/domain/time/date-format';
import { getWallClock, resolveWallClock } from '@/domain/time/time-zone';
import { getDatePart, getTimePart, joinWallClock } from '@/domain/time/wall-clock';
import { getZoneName } from '@/domain/zones/zone-ids';
import { useDisplayContext } from '@/hooks/use-display-context';
import { SPACING } from '@/theme/metrics';

import { ClockChangeNotice } from './clock-change-notice';
import { DatePicker } from './date-picker';
import { PickerSheet } from './picker-sheet';
import { TimePicker } from './time-picker';
import type { SheetOptions } from '../overlay/overlay-context';
import { useMaxSheetContentHeight } from '../overlay/sheet-content';
import { Chip, ChipGroup } from '../ui/chip';
import { SectionHeader } from '../ui/section-header';

/** In a shorter sheet, the calendar and the wheels are separate pages. */
const MIN_SINGLE_PAGE_HEIGHT = 690;
const PAGE_LABELS = { date: 'Date', time: 'Time' } as const;
const PAGES = ['date', 'time'] as const;

export type DeadlineSheetPage = (typeof PAGES)[number];

interface DeadlineSheetProps {
  /** When null, no day is selected and the button waits for one. */
  readonly initialWallClock: string | null;
  /**
   * The time to start from, which defaults to that of `initialWallClock`. When null, it follows
   * the default time of the selected day.
   */
  readonly initialTime?: string | null;
  readonly timeZone: string;
  readonly submitLabel?: string;
  /** The page that a short screen shows first. */
  readonly initialPage?: DeadlineSheetPage;
  /** This must close the sheet. `isTimeEdited` says whether the user changed the time. */
  readonly onSubmit: (wallClock: string, isTimeEdited: boolean) => void;
}

export function createDeadlineSheet(props: DeadlineSheetProps): SheetOptions {
  return {
    label: 'Date and time',
    content: <DeadlineSheet {...props} />,
    isContentPanDisabled: true,
  };
}

function DeadlineSheet({
  initialWallClock,
  initialTime = initialWallClock && getTimePart(initialWallClock),
  timeZone,
  submitLabel = 'Set deadline',
  initialPage = 'date',
  onSubmit,
}: DeadlineSheetProps): ReactElement {
  const displayContext = useDisplayContext();
  const { nowMs, region } = displayContext;
  const isPaged = useMaxSheetContentHeight() < MIN_SINGLE_PAGE_HEIGHT;
  const [visiblePage, setVisiblePage] = useState(initialPage);
  const [date, setDate] = useState(initialWallClock && getDatePart(initialWallClock));
  const [editedTime, setEditedTime] = useState<string | null>(null);

  const uneditedTime = initialTime ?? getDefaultTime(date, timeZone, nowMs);
  const time = editedTime ?? uneditedTime;
  const wallClock = date && joinWallClock(date, time);
  const deadline = wallClock
    ? { wallClock, timeZone, ...resolveWallClock(wallClock, timeZone) }
    : null;
  const resolvedWallClock = deadline && getWallClock(deadline.deadlineUtc, timeZone);
  const deviceWallClock = deadline && getWallClock(deadline.deadlineUtc, region.timeZone);

  return (
    <PickerSheet
      summary={
        resolvedWallClock
          ? `${formatDate(getDatePart(resolvedWallClock), displayContext)}, ${formatTime(getTimePart(resolvedWallClock), region)}`
          : 'Choose a day'
      }
      summaryDetail={
        deviceWallClock && deviceWallClock !== resolvedWallClock
          ? `${formatWallClock(deviceWallClock, displayContext)} your time`
          : undefined
      }
      submitLabel={submitLabel}
      onSubmit={wallClock ? () => onSubmit(wallClock, editedTime !== null) : null}
    >
      {isPaged && (
        <ChipGroup>
          {PAGES.map((page) => (
            <Chip
              key={page}
              label={PAGE_LABELS[page]}
              role="radio"
              state={page === visiblePage ? 'selected' : 'unselected'}
              onPress={() => setVisiblePage(page)}
              isStretched
            />
          ))}
        </ChipGroup>
      )}
      {(!isPaged || visiblePage === 'date') && (
        <DatePicker
          date={date}
          onChange={setDate}
          timeZone={timeZone}
          displayContext={displayContext}
        />
      )}
      {(!isPaged || visiblePage === 'time') && (
        <>
          <SectionHeader title={`Time in ${getZoneName(timeZone)}`} style={styles.timeHeader} />
          <TimePicker
            time={time}
            onChange={(updateTime) =>
              setEditedTime((previousTime) => updateTime(previousTime ?? uneditedTime))
            }
            region={region}
          />
        </>
      )}
      {deadline && <ClockChangeNotice deadline={deadline} />}
    </PickerSheet>
  );
}

const styles = StyleSheet.create({ timeHeader: { paddingTop: SPACING.sm, paddingBottom: 0 } });
