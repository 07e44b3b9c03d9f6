import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStylesHook, useTheme } from '@/hooks/use-theme';
import type { ForegroundName } from '@/theme/colors';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { surface: 'accent', color: 'onAccent' },
  secondary: { surface: 'outlined', color: 'text' },
  destructive: { surface: 'destructive', color: 'onDestructive' },
  secondaryDestructive: { surface: 'outlined', color: 'overdue' },
} as const satisfies Record<string, { surface: string; color: ForegroundName }>;

interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly icon?: IconName;
  readonly variant?: keyof typeof VARIANTS;
  readonly isDisabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isDisabled,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { surface, color } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      targetStyle={style}
      style={[styles.button, styles[surface], isDisabled && styles.disabled]}
    >
      {icon && <Icon name={icon} color={color} />}
      <Text weight="semibold" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Two buttons of equal width, stacked when the text is large. */
export function ButtonPair({ children }: { children: [ReactNode, ReactNode] }): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <View style={[styles.pair, !isLargeText && styles.pairRow]}>
      {children.map((button, index) => (
        <View key={index} style={!isLargeText && styles.pairItem}>
          {button}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  accent: { backgroundColor: colors.accent.solid },
  destructive: { backgroundColor: colors.overdue.solid },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
  pair: { gap: SPACING.sm },
  pairRow: { flexDirection: 'row' },
  pairItem: { flex: 1 },
}));
