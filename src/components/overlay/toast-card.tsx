import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';

import { createStylesHook } from '@/hooks/use-theme';
import { CARD_PADDING, PRESS_DURATION_MS, RADIUS, SPACING } from '@/theme/metrics';

import { removeToast, type Toast } from './toast-store';
import { Icon } from '../ui/icon';
import { Text, UserText } from '../ui/text';
import { Touchable } from '../ui/touchable';

/** A swipe of this many points in any direction dismisses a toast. */
const DISMISS_DISTANCE = 24;

export function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const { title, taskTitle, message, isError, onUndo } = toast;
  const swipe = Gesture.Pan()
    .minDistance(DISMISS_DISTANCE)
    .runOnJS(true)
    .onStart(() => removeToast(toast));

  function undoAction(): void {
    removeToast(toast);
    onUndo?.();
  }

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View
        role="status"
        entering={FadeIn.duration(PRESS_DURATION_MS)}
        style={styles.card}
      >
        {isError && <Icon name="alert" size={20} color="overdue" />}
        <View style={styles.texts}>
          <Text variant="chip" weight="semibold" isCompact>
            {title}
          </Text>
          {taskTitle !== undefined && (
            <UserText variant="caption" isCompact numberOfLines={1}>
              {taskTitle}
            </UserText>
          )}
          {message !== undefined && (
            <Text variant="caption" color="mutedText" isCompact>
              {message}
            </Text>
          )}
        </View>
        {onUndo && (
          <Touchable label="Undo" style={styles.undoButton} onPress={undoAction}>
            <Icon name="undo" size={15} color="accent" />
            <Text variant="chip" weight="semibold" color="accent" isCompact>
              Undo
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: CARD_PADDING,
    paddingRight: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.elevatedSurface,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  texts: { flex: 1, paddingVertical: SPACING.sm },
  undoButton: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent.tint,
  },
}));
