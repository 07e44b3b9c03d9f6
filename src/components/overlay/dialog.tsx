import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { createStylesHook, useTheme } from '@/hooks/use-theme';
import { PRESS_DURATION_MS, RADIUS, SPACING } from '@/theme/metrics';

import { DialogItems } from './dialog-items';
import type { DialogOptions, DialogResult } from './overlay-context';
import { TopToastLayer } from './toast-layer';
import { useDismissTriggers } from './use-dismiss-triggers';
import { useInitialFocus } from './use-initial-focus';
import { useOverlayTopInset } from './use-overlay-top-inset';
import { Button, ButtonPair } from '../ui/button';
import { GuardedPressable } from '../ui/guarded-pressable';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

interface DialogProps extends DialogOptions {
  readonly onResult: (result: DialogResult) => void;
}

export function Dialog({
  icon,
  title,
  message,
  items = [],
  confirmLabel,
  cancelLabel,
  tone = 'accent',
  onResult,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const dismissDialog = (): void => onResult('dismiss');

  useDismissTriggers(dismissDialog);
  const headingRef = useInitialFocus();
  const paddingVertical = Math.max(useOverlayTopInset(), SPACING.huge);

  const confirmButton = (
    <Button
      label={confirmLabel}
      variant={tone === 'overdue' ? 'destructive' : 'primary'}
      onPress={() => onResult('confirm')}
    />
  );

  return (
    <Animated.View
      role="alertdialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={dismissDialog}
      entering={FadeIn.duration(PRESS_DURATION_MS)}
      style={styles.scrim}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingVertical }]}
      >
        <GuardedPressable
          accessible={false}
          tabIndex={-1}
          onPress={dismissDialog}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.card}>
          <View style={[styles.iconCircle, { backgroundColor: colors[tone].tint }]}>
            <Icon name={icon} size={22} color={tone} />
          </View>
          <View ref={headingRef} accessible role="heading">
            <Text variant="sheetTitle" isCentered>
              {title}
            </Text>
          </View>
          <Text color="mutedText" isCentered style={styles.message}>
            {message}
          </Text>
          {items.length > 0 && <DialogItems items={items} />}
          {cancelLabel === undefined ? (
            confirmButton
          ) : (
            <ButtonPair>
              <Button label={cancelLabel} variant="secondary" onPress={() => onResult('cancel')} />
              {confirmButton}
            </ButtonPair>
          )}
        </View>
      </ScrollView>
      <TopToastLayer />
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
  card: {
    width: '100%',
    maxWidth: 340,
    padding: SPACING.xl,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 12px 32px ${colors.shadow}`,
  },
  iconCircle: {
    width: 48,
    height: 48,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    borderRadius: RADIUS.round,
  },
  message: { marginTop: SPACING.xs, marginBottom: SPACING.xl },
}));
