import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import {
  getFocusCountdown,
  getTimeUsedFraction,
  isFinalHour,
} from '@/domain/tasks/focus-countdown';
import { formatSpokenCountdown, getRemainingMs, getUrgency } from '@/domain/time/countdown';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/instant';
import type { Task } from '@/domain/types';
import { useCurrentTime } from '@/hooks/use-current-time';
import { SPACING } from '@/theme/metrics';
import { TYPOGRAPHY } from '@/theme/typography';

import { ElapsedTimeRing } from './elapsed-time-ring';

/** The share of the dial's width that the digits may take without touching its ticks. */
const DIGITS_SHARE_OF_DIAL = 0.62;
/** The mean advance of a countdown character in Inter Bold, in em. */
const CHARACTER_WIDTH_EM = 0.6;

interface CountdownDialProps {
  readonly task: Task;
  readonly currentMinuteMs: number;
  readonly size: number;
}

/** The live countdown inside the ring of time used. Only this component ticks each second. */
export function CountdownDial({ task, currentMinuteMs, size }: CountdownDialProps): ReactElement {
  const showsSeconds = isFinalHour(getRemainingMs(task.deadlineUtc, currentMinuteMs));
  const nowMs = useCurrentTime(showsSeconds ? SECOND_MS : MINUTE_MS);

  const remainingMs = getRemainingMs(task.deadlineUtc, nowMs);
  const urgency = getUrgency(remainingMs);
  const usedFraction = getTimeUsedFraction(task, nowMs);
  const usage = `${Math.floor(usedFraction * 100)}% of time used`;
  const { heading, digits } = getFocusCountdown(task.deadlineUtc, nowMs);
  const fittingFontSize = (size * DIGITS_SHARE_OF_DIAL) / (digits.length * CHARACTER_WIDTH_EM);
  const fontSize = Math.min(Math.floor(fittingFontSize), TYPOGRAPHY.focusDigits.fontSize);

  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatSpokenCountdown(remainingMs)}, ${usage}`}
      style={[styles.dial, { width: size, height: size }]}
    >
      <View style={StyleSheet.absoluteFill}>
        <ElapsedTimeRing size={size} fraction={usedFraction} urgency={urgency} />
      </View>
      <Text variant="overline" color="mutedText" isCompact>
        {heading}
      </Text>
      <Text
        variant="focusDigits"
        color={urgency === 'overdue' ? 'overdue' : 'text'}
        isTabular
        maxFontSizeMultiplier={1}
        style={{ fontSize, lineHeight: fontSize + SPACING.sm }}
      >
        {digits}
      </Text>
      <Text variant="caption" weight="semibold" color={urgency} maxFontSizeMultiplier={1}>
        {usage}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: SPACING.lg,
    marginBottom: SPACING.xl,
  },
});
