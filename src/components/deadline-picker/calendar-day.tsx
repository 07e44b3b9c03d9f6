import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Urgency } from '@/domain/time/countdown';
import { formatLongDate } from '@/domain/time/date-format';
import { getDayOfMonth } from '@/domain/time/wall-clock';
import type { Region } from '@/domain/types';
import { createStylesHook, useTheme } from '@/hooks/use-theme';
import type { ForegroundName } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface CalendarDayProps {
  readonly date: string;
  /** The current date in the calendar's zone. */
  readonly today: string;
  readonly isSelected: boolean;
  readonly isDisabled: boolean;
  /** The urgency of the first deadline on `date`, when there is one. */
  readonly urgency: Urgency | undefined;
  readonly region: Region;
  readonly onSelect: (date: string) => void;
}

function getDayColor(date: string, today: string): ForegroundName {
  if (date === today) return 'accent';
  return date < today ? 'mutedText' : 'text';
}

export function CalendarDay({
  date,
  today,
  isSelected,
  isDisabled,
  urgency,
  region,
  onSelect,
}: CalendarDayProps): ReactElement {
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
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={[styles.day, isSelected && styles.selectedDay, isDisabled && styles.disabledDay]}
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
}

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
  disabledDay: { opacity: 0.35 },
  mark: { position: 'absolute', bottom: 3, width: 4, height: 4, borderRadius: RADIUS.round },
}));
