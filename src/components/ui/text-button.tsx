import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';

import { Text, type TextProps } from './text';
import { Touchable } from './touchable';

interface TextButtonProps extends Pick<TextProps, 'variant' | 'weight' | 'color' | 'isCompact'> {
  readonly label: string;
  readonly onPress: () => void;
}

export function TextButton({ label, onPress, ...textProps }: TextButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={styles.surface}>
      <Text weight="semibold" color="accent" isCentered {...textProps}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  surface: { padding: SPACING.xs, borderRadius: RADIUS.pill },
});
