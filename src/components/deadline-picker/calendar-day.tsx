import { createContext, memo, type ReactElement, use } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import type { Urgency } from '@/domain/time/countdown';
import { formatLongDate } from '@/domain/time/date-format';
import { getDayOfMonth } from '@/domain/time/wall-clock';
import type { Region } from '@/domain/types';
import { createStylesHook, useTheme } from '@/hooks/use-theme';
import type { ForegroundName } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface CalendarState {
  readonly selectedDate: string;
  /** In the task's zone. The calendar library would use the zone of `Date`. */
  readonly today: string;
  readonly marks: ReadonlyMap<string, Urgency>;
  readonly region: Region;
  readonly onSelect: (date: string) => void;
}

export const CalendarDayContext = createContext<CalendarState | null>(null);

/** The `dayComponent` of the calendar. */
export function CalendarDay({ date }: { date?: DateData }): ReactElement | null {
  const state = use(CalendarDayContext);
  if (!state || !date) return null;
  return (
    <DayButton
      date={date.dateString}
      isSelected={date.dateString === state.selectedDate}
      urgency={state.marks.get(date.dateString)}
      today={state.today}
      region={state.region}
      onSelect={state.onSelect}
    />
  );
}

interface DayButtonProps extends Pick<CalendarState, 'today' | 'region' | 'onSelect'> {
  readonly date: string;
  readonly isSelected: boolean;
  readonly urgency: Urgency | undefined;
}

function getDayColor(date: string, today: string): ForegroundName {
  if (date === today) return 'accent';
  return date < today ? 'mutedText' : 'text';
}

const DayButton = memo(function DayButton({
  date,
  isSelected,
  urgency,
  today,
  region,
  onSelect,
}: DayButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelParts = [
    formatLongDate(date, region),
    date === today && 'today',
    urgency && 'has deadlines',
  ];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <Text
        variant="input"
        weight={date < today ? 'regular' : 'medium'}
        color={isSelected ? 'onAccent' : getDayColor(date, today)}
        isCompact
      >
        {getDayOfMonth(date)}
      </Text>
      {urgency && (
        <View
          style={[
            styles.mark,
            { backgroundColor: isSelected ? colors.onAccent : colors[urgency].solid },
          ]}
        />
      )}
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  day: {
    width: 40,
    height: 40,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  selectedDay: { backgroundColor: colors.accent.solid },
  mark: { position: 'absolute', bottom: 3, width: 4, height: 4, borderRadius: RADIUS.round },
}));
