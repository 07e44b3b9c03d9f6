import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { type FormatContext, getMonthName } from '@/domain/time/date-format';
import { getZonedDate } from '@/domain/time/time-zone';
import { getMonthIndex, getMonthStart, getYear } from '@/domain/time/wall-clock';
import { RADIUS, SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { DAY_GRID_HEIGHT, DayGrid } from './day-grid';
import { useInitialFocus } from '../overlay/use-initial-focus';
import { Chip } from '../ui/chip';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const MONTHS_PER_YEAR = 12;

interface DatePickerProps {
  readonly date: string | null;
  /** Earlier days cannot be selected. */
  readonly minDate?: string;
  readonly onChange: (date: string) => void;
  /** The zone whose calendar is shown. */
  readonly timeZone: string;
  readonly displayContext: FormatContext;
}

/** A month of days. Its title switches to a year of months, whose arrows jump by year. */
export function DatePicker({
  date,
  minDate,
  onChange,
  timeZone,
  displayContext,
}: DatePickerProps): ReactElement {
  const [monthStart, setMonthStart] = useState(
    getMonthStart(date ?? minDate ?? getZonedDate(displayContext.nowMs, timeZone)),
  );
  const [isYearShown, setIsYearShown] = useState(false);
  const title = isYearShown
    ? `${getYear(monthStart)}`
    : `${getMonthName(monthStart)} ${getYear(monthStart)}`;
  const titleRef = useInitialFocus();
  const pageName = isYearShown ? 'year' : 'month';

  function shiftVisibleMonth(pageOffset: number): void {
    setMonthStart(getMonthStart(monthStart, pageOffset * (isYearShown ? MONTHS_PER_YEAR : 1)));
  }

  function selectMonth(selectedMonthStart: string): void {
    setMonthStart(selectedMonthStart);
    setIsYearShown(false);
  }

  return (
    <ScrollView alwaysBounceVertical={false} style={styles.picker}>
      <View style={styles.header}>
        <Touchable
          ref={titleRef}
          label={`${title}, choose month and year`}
          aria-expanded={isYearShown}
          onPress={() => setIsYearShown(!isYearShown)}
          targetStyle={styles.titleTarget}
          style={styles.title}
        >
          <Text variant="sheetTitle" isCompact>
            {title}
          </Text>
          <Icon name={isYearShown ? 'collapse' : 'expand'} color="accent" strokeWidth={2.5} />
        </Touchable>
        <IconButton
          label={`Previous ${pageName}`}
          icon="back"
          iconSize={22}
          isRepeatable
          onPress={() => shiftVisibleMonth(-1)}
        />
        <IconButton
          label={`Next ${pageName}`}
          icon="forward"
          iconSize={22}
          isRepeatable
          onPress={() => shiftVisibleMonth(1)}
        />
      </View>
      <View style={styles.page}>
        {isYearShown ? (
          <MonthGrid selectedMonthStart={monthStart} onSelect={selectMonth} />
        ) : (
          <DayGrid
            monthStart={monthStart}
            selectedDate={date}
            minDate={minDate}
            onSelect={onChange}
            timeZone={timeZone}
            displayContext={displayContext}
          />
        )}
      </View>
    </ScrollView>
  );
}

interface MonthGridProps {
  readonly selectedMonthStart: string;
  readonly onSelect: (monthStart: string) => void;
}

function MonthGrid({ selectedMonthStart, onSelect }: MonthGridProps): ReactElement {
  const monthStarts = Array.from({ length: MONTHS_PER_YEAR }, (_, monthIndex) =>
    getMonthStart(selectedMonthStart, monthIndex - getMonthIndex(selectedMonthStart)),
  );
  return (
    <View style={styles.monthGrid}>
      {monthStarts.map((monthStart) => (
        <View key={monthStart} style={styles.monthCell}>
          <Chip
            label={getMonthName(monthStart)}
            role="radio"
            state={monthStart === selectedMonthStart ? 'selected' : 'unselected'}
            onPress={() => onSelect(monthStart)}
            isStretched
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The picker reaches into the gutters, so that seven 44 pt days fit a 320 pt screen.
  picker: { flexGrow: 0, marginHorizontal: SPACING.xs - SCREEN_GUTTER },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  titleTarget: { marginRight: 'auto' },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  page: { minHeight: DAY_GRID_HEIGHT },
  monthGrid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-evenly',
    paddingHorizontal: SPACING.sm,
  },
  monthCell: { width: '33.3%', paddingHorizontal: SPACING.xs },
});
