import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { formatInteger } from '@/domain/text/number-format';
import { countCodePoints } from '@/domain/text/strings';
import { SPACING } from '@/theme/metrics';

import { Icon } from './icon';
import { Text } from './text';

/** The share of a length limit from which the counter shows. */
const COUNTER_THRESHOLD = 0.8;

export function FieldError({ message }: { message: string }): ReactElement {
  // Only the first message is announced, since a character count changes on every keystroke.
  const [firstMessage] = useState(message);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(firstMessage);
  }, [firstMessage]);

  return (
    <View accessible role="alert" style={styles.message}>
      <Icon name="alert" size={15} color="overdue" />
      <Text variant="caption" color="overdue" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

/** Shows "104 of 120" when `text` is near `maxLength`. */
export function LengthCounter({
  text,
  maxLength,
}: {
  text: string;
  maxLength: number;
}): ReactElement | null {
  const length = countCodePoints(text.trim());
  if (length < maxLength * COUNTER_THRESHOLD) return null;
  return (
    <View style={styles.message}>
      <Text variant="caption" color="mutedText" isTabular style={[styles.text, styles.counter]}>
        {formatInteger(length)} of {formatInteger(maxLength)}
      </Text>
    </View>
  );
}

interface FieldMessageProps {
  readonly error: string | null;
  readonly text: string;
  readonly maxLength: number;
}

/** A text field's error, or else its counter. */
export function FieldMessage({ error, ...counterProps }: FieldMessageProps): ReactElement {
  return error === null ? <LengthCounter {...counterProps} /> : <FieldError message={error} />;
}

/** An explanation under a field or a card. */
export function HelpText({ children }: { children: string }): ReactElement {
  return (
    <View style={styles.message}>
      <Text variant="caption" color="mutedText" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.sm,
  },
  text: { flex: 1 },
  counter: { textAlign: 'right' },
});
