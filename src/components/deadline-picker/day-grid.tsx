import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCalendarMarks, listCalendarWeeks } from '@/domain/tasks/calendar-marks';
import { type FormatContext, getWeekdayName } from '@/domain/time/date-format';
import { getZonedDate } from '@/domain/time/time-zone';
import { getMonthStart } from '@/domain/time/wall-clock';
import { useAppState } from '@/hooks/use-runtime';
import { selectOpenTasks } from '@/store/selectors';
import { MIN_TOUCH_TARGET } from '@/theme/metrics';

import { CalendarDay } from './calendar-day';
import { Text } from '../ui/text';

const WEEKDAY_HEADER_HEIGHT = 26;
/** This fits six weeks, so that the sheet keeps its height from month to month. */
export const DAY_GRID_HEIGHT = WEEKDAY_HEADER_HEIGHT + 6 * MIN_TOUCH_TARGET;

interface DayGridProps {
  readonly monthStart: string;
  readonly selectedDate: string | null;
  readonly minDate: string | undefined;
  readonly onSelect: (date: string) => void;
  readonly timeZone: string;
  readonly displayContext: FormatContext;
}

export function DayGrid({
  monthStart,
  selectedDate,
  minDate,
  onSelect,
  timeZone,
  displayContext: { nowMs, region },
}: DayGridProps): ReactElement {
  const openTasks = useAppState(selectOpenTasks);
  const marks = getCalendarMarks(openTasks, monthStart, timeZone, nowMs);
  const weeks = listCalendarWeeks(monthStart, region.firstWeekday);
  const today = getZonedDate(nowMs, timeZone);

  return (
    <>
      <View aria-hidden style={styles.weekdays}>
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="footnote"
            color="mutedText"
            isCentered
            isCompact
            style={styles.cell}
          >
            {getWeekdayName(date).charAt(0)}
          </Text>
        ))}
      </View>
      {weeks.map((dates, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {dates.map((date, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {getMonthStart(date) === monthStart && (
                <CalendarDay
                  date={date}
                  today={today}
                  isSelected={date === selectedDate}
                  isDisabled={minDate !== undefined && date < minDate}
                  urgency={marks.get(date)}
                  region={region}
                  onSelect={onSelect}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  weekdays: { height: WEEKDAY_HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  week: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
});
