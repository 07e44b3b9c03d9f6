import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useKeyboardHeight } from '@/hooks/use-screen-metrics';
import { useTheme } from '@/hooks/use-theme';
import type { ToneName } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { BrandMark } from './brand-mark';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useToastClearance } from '../overlay/toast-layout';

interface EmptyStateProps extends PropsWithChildren {
  readonly title: string;
  readonly message: string;
  /** Defaults to the app's mark. */
  readonly icon?: IconName;
  readonly tone?: ToneName;
}

/** Fills the screen when there is nothing to list, or after an error. `children` are its actions. */
export function EmptyState({
  title,
  message,
  icon,
  tone = 'accent',
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const circleSize = Math.min(icon ? 112 : 168, useWindowDimensions().height / 5);
  const keyboardHeight = useKeyboardHeight();
  // The two spacers centre the content, which moves only when a toast would otherwise cover it.
  const bottomSpacerHeight = Math.max(useToastClearance(), SPACING.xxl);

  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingBottom: keyboardHeight }]}
      keyboardShouldPersistTaps="handled"
    >
      <View style={styles.spacer} />
      <View
        style={[
          styles.circle,
          { width: circleSize, height: circleSize, backgroundColor: colors[tone].tint },
        ]}
      >
        {icon ? (
          <Icon name={icon} size={circleSize * 0.42} color={tone} strokeWidth={1.6} />
        ) : (
          <BrandMark size={circleSize * 0.76} />
        )}
      </View>
      <Text role="heading" variant="sheetTitle" isCentered>
        {title}
      </Text>
      <Text color="mutedText" isCentered style={styles.message}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
      <View style={[styles.spacer, { minHeight: bottomSpacerHeight }]} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.xxl,
  },
  spacer: { flex: 1, minHeight: SPACING.lg },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xxl,
    borderRadius: RADIUS.round,
  },
  message: { maxWidth: 310, marginTop: SPACING.sm },
  actions: { minWidth: 170, marginTop: SPACING.xxl },
});
