import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import type { ToneName } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { BrandMark } from './brand-mark';
import { Icon, type IconName } from './icon';
import { KeyboardSpacer } from './keyboard-spacer';
import { Text } from './text';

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

  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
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
      <KeyboardSpacer minHeight={SPACING.xxl} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxl,
    paddingTop: SPACING.lg,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xxl,
    borderRadius: RADIUS.round,
  },
  message: { maxWidth: 310, marginTop: SPACING.sm },
  actions: { minWidth: 170, marginTop: SPACING.xxl },
});
