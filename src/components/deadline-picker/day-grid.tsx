import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { getCalendarMarks } from '@/domain/tasks/calendar-marks';
import type { FormatContext } from '@/domain/time/date-format';
import { getZonedDate } from '@/domain/time/time-zone';
import { useAppState } from '@/hooks/use-runtime';
import { selectOpenTasks } from '@/store/selectors';
import { MIN_TOUCH_TARGET } from '@/theme/metrics';

import { CalendarDay, CalendarDayContext } from './calendar-day';
import { Text } from '../ui/text';

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];
const WEEKDAY_HEADER_HEIGHT = 26;
/** Fits six weeks, so that the sheet keeps its height from month to month. */
export const DAY_GRID_HEIGHT = WEEKDAY_HEADER_HEIGHT + 6 * MIN_TOUCH_TARGET;

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface DayGridProps {
  readonly monthStart: string;
  readonly selectedDate: string;
  readonly onSelect: (date: string) => void;
  readonly timeZone: string;
  readonly displayContext: FormatContext;
}

export function DayGrid({
  monthStart,
  selectedDate,
  onSelect,
  timeZone,
  displayContext,
}: DayGridProps): ReactElement {
  const { nowMs, region } = displayContext;
  const openTasks = useAppState(selectOpenTasks);
  const marks = useMemo(
    () => getCalendarMarks(openTasks, monthStart, timeZone, nowMs),
    [openTasks, monthStart, timeZone, nowMs],
  );
  const today = getZonedDate(nowMs, timeZone);

  return (
    <CalendarDayContext value={{ selectedDate, today, marks, region, onSelect }}>
      <Calendar
        initialDate={monthStart}
        firstDay={region.firstWeekday}
        hideExtraDays
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </CalendarDayContext>
  );
}

function WeekdayHeader({ firstDay }: { firstDay: number }): ReactElement {
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAY_INITIALS.map((_, columnIndex) => (
        <Text
          key={columnIndex}
          variant="footnote"
          color="mutedText"
          isCentered
          isCompact
          style={styles.weekday}
        >
          {WEEKDAY_INITIALS[(firstDay + columnIndex) % WEEKDAY_INITIALS.length]}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { height: WEEKDAY_HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  weekday: { flex: 1 },
});
