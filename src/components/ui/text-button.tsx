import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';

import { Text, type TextProps } from './text';
import { Touchable } from './touchable';

interface TextButtonProps extends Pick<TextProps, 'variant' | 'weight' | 'color' | 'isCompact'> {
  readonly label: string;
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

export function TextButton({ label, onPress, style, ...textProps }: TextButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} targetStyle={style} style={styles.surface}>
      <Text weight="semibold" color="accent" isCentered {...textProps}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  surface: { padding: SPACING.xs, borderRadius: RADIUS.pill },
});
