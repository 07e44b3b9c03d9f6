import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook, useTheme } from '@/hooks/use-theme';
import { CARD_PADDING, RADIUS, SPACING } from '@/theme/metrics';

import type { IconName } from './icon';
import { IconTile } from './list-row';
import { Text } from './text';
import { Touchable } from './touchable';

/** A row of a card whose values are buttons, which wrap when they do not fit. */
export function PillRow({
  icon,
  title,
  children,
}: PropsWithChildren<{ icon: IconName; title: string }>): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <View style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.content}>
        <Text weight="medium" style={isLargeText ? styles.titleStacked : styles.title}>
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
}

interface ValuePillProps {
  readonly value: string;
  /** What a screen reader says before the value. A pill without a name prompts for a value. */
  readonly name?: string;
  readonly onPress: () => void;
}

export function ValuePill({ value, name, onPress }: ValuePillProps): ReactElement {
  const styles = useStyles();
  const isPrompt = name === undefined;
  return (
    <Touchable
      label={isPrompt ? value : `${name}, ${value}`}
      onPress={() => onPress()}
      targetStyle={styles.pillTarget}
      style={[styles.pill, isPrompt && styles.promptPill]}
    >
      <Text weight="semibold" color={isPrompt ? 'accent' : 'text'}>
        {value}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.xs,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  title: { flexGrow: 1 },
  titleStacked: { width: '100%' },
  pillTarget: { maxWidth: '100%' },
  pill: {
    marginVertical: 2,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.fill,
  },
  promptPill: { backgroundColor: colors.accent.tint },
}));
