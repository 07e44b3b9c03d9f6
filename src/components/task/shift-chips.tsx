import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SHIFT_STEPS, shiftDeadline, type ShiftDirection } from '@/domain/tasks/shift';
import { isPastDeadline } from '@/domain/time/countdown';
import { type FormatContext, formatDayAndMonth, formatTime } from '@/domain/time/date-format';
import { DAY_MS } from '@/domain/time/instant';
import { getWallClock } from '@/domain/time/time-zone';
import { getDatePart, getTimePart } from '@/domain/time/wall-clock';
import type { Task } from '@/domain/types';
import { createStylesHook, useTheme } from '@/hooks/use-theme';
import { RADIUS, SPACING } from '@/theme/metrics';

import { SectionHeader } from '../ui/section-header';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const DIRECTIONS = {
  postpone: { verb: 'Postpone', pastTense: 'Postponed', symbol: '+', sign: 1 },
  advance: { verb: 'Advance', pastTense: 'Advanced', symbol: '−', sign: -1 },
} as const;

interface ShiftChipsProps {
  readonly task: Task;
  readonly direction: ShiftDirection;
  readonly displayContext: FormatContext;
  readonly onSelect: (deadlineUtc: string, toastTitle: string) => void;
  readonly isPrimary?: boolean;
}

/** Returns the part of the device-zone time that `shiftMs` changes. */
function formatShiftResult(
  deadlineUtc: string,
  shiftMs: number,
  { nowMs, region }: FormatContext,
): string {
  if (isPastDeadline(deadlineUtc, nowMs)) return 'Past';
  const wallClock = getWallClock(deadlineUtc, region.timeZone);
  return Math.abs(shiftMs) < DAY_MS
    ? formatTime(getTimePart(wallClock), region)
    : formatDayAndMonth(getDatePart(wallClock), region);
}

/** One direction's steps, each with the time that it leads to. */
export function ShiftChips({
  task,
  direction,
  displayContext,
  onSelect,
  isPrimary,
}: ShiftChipsProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { verb, pastTense, symbol, sign } = DIRECTIONS[direction];

  return (
    <>
      <SectionHeader
        title={verb}
        detail={
          isPrimary && task.timeZone !== displayContext.region.timeZone ? 'Your time' : undefined
        }
      />
      <View style={styles.chips}>
        {SHIFT_STEPS.map(({ label, description, durationMs }) => {
          const deadlineUtc = shiftDeadline(
            task,
            sign * durationMs,
            displayContext.region.timeZone,
          );
          const result = formatShiftResult(deadlineUtc, sign * durationMs, displayContext);
          return (
            <Touchable
              key={label}
              label={`${verb} ${description}, ${result}`}
              onPress={() => onSelect(deadlineUtc, `${pastTense} ${description}`)}
              targetStyle={isLargeText ? styles.halfWidth : styles.quarterWidth}
              style={[styles.chip, isPrimary && styles.primaryChip]}
            >
              <Text variant="rowCountdown" color={isPrimary ? 'accent' : 'text'}>
                {symbol + label}
              </Text>
              <Text variant="caption" color="mutedText">
                {result}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  quarterWidth: { flexGrow: 1, flexBasis: '20%' },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
  chip: {
    alignItems: 'center',
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
  primaryChip: { backgroundColor: colors.accent.tint },
}));
