import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/use-theme';
import { RADIUS, SPACING } from '@/theme/metrics';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** `inactive` is selected but has no effect, such as a reminder whose time has passed. */
const TEXT_COLORS = { unselected: 'text', selected: 'accent', inactive: 'mutedText' } as const;

export type ChipState = keyof typeof TEXT_COLORS;

interface ChipProps {
  readonly label: string;
  readonly onPress: () => void;
  /** Replaces `label` for screen readers. */
  readonly accessibilityLabel?: string;
  readonly role?: 'button' | 'checkbox' | 'radio';
  readonly state?: ChipState;
  readonly icon?: IconName;
  /** Shares one line equally with its siblings. */
  readonly isStretched?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  role = 'button',
  state = 'unselected',
  icon,
  isStretched,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = TEXT_COLORS[state];
  return (
    <Touchable
      label={accessibilityLabel}
      role={role}
      aria-checked={role === 'button' ? undefined : state !== 'unselected'}
      onPress={onPress}
      targetStyle={isStretched ? styles.stretchedTarget : styles.target}
      style={[styles.chip, styles[state], isStretched && styles.stretched]}
    >
      {icon && <Icon name={icon} size={14} color={color} strokeWidth={2.4} />}
      <Text variant="chip" color={color} isCompact={isStretched} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ChipGroup({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  target: { maxWidth: '100%' },
  stretchedTarget: { flexGrow: 1 },
  chip: {
    minHeight: 36,
    marginVertical: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.round,
    borderWidth: 1,
  },
  stretched: { paddingHorizontal: 0 },
  unselected: { backgroundColor: colors.surface, borderColor: colors.border },
  selected: { backgroundColor: colors.accent.tint, borderColor: colors.accent.tint },
  inactive: { backgroundColor: colors.fill, borderColor: colors.fill },
  label: { flexShrink: 1 },
}));
