import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { formatSpokenCountdown } from '@/domain/time/countdown';
import type { Task } from '@/domain/types';
import { SPACING } from '@/theme/metrics';
import { TYPOGRAPHY } from '@/theme/typography';

import { ElapsedTimeRing } from './elapsed-time-ring';
import { useLiveCountdown } from './use-live-countdown';

/** The share of the dial's width that the digits may take without touching the ring. */
const DIGITS_SHARE_OF_DIAL = 0.68;
/** The mean advance of a countdown character in Inter Bold, in em. */
const CHARACTER_WIDTH_EM = 0.6;

interface CountdownDialProps {
  readonly task: Task;
  readonly currentMinuteMs: number;
  readonly size: number;
}

/** The live countdown inside the ring of time used. */
export function CountdownDial({ task, currentMinuteMs, size }: CountdownDialProps): ReactElement {
  const { heading, digits, remainingMs, urgency, usedFraction } = useLiveCountdown(
    task,
    currentMinuteMs,
  );
  const usage = `${Math.floor(usedFraction * 100)}% of time used`;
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
      <Text variant="overline" color="mutedText" maxFontSizeMultiplier={1}>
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

const styles = StyleSheet.create({ dial: { alignItems: 'center', justifyContent: 'center' } });
