import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { useBottomInset } from '@/hooks/use-screen-metrics';
import { createStylesHook } from '@/hooks/use-theme';
import {
  ADD_BUTTON_SIZE,
  CARD_PADDING,
  MAX_CONTENT_WIDTH,
  PRESS_DURATION_MS,
  RADIUS,
  SCREEN_GUTTER,
  SPACING,
} from '@/theme/metrics';

import { TOAST_TYPE, type ToastContent } from './show-toast';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface ToastHostProps {
  /** The height of a bar that toasts must clear. */
  readonly bottomOffset?: number;
  /** The width of a floating button that toasts sit beside. */
  readonly trailingOffset?: number;
}

export function ToastHost({ bottomOffset = 0, trailingOffset = 0 }: ToastHostProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const duration = useReducedMotion() ? 0 : PRESS_DURATION_MS;

  function renderToast({
    props,
    isVisible,
    hide,
  }: ToastConfigParams<ToastContent>): ReactElement | null {
    // The library only makes a hidden toast transparent, where a screen reader would still find it.
    if (!isVisible) return null;
    return (
      <View
        style={[
          styles.column,
          { paddingRight: SCREEN_GUTTER + trailingOffset, paddingBottom: bottomOffset },
        ]}
      >
        <ToastCard {...props} onHide={hide} />
      </View>
    );
  }

  return (
    <Toast
      type={TOAST_TYPE}
      position="bottom"
      bottomOffset={bottomInset + SPACING.lg}
      animationConfig={{ type: 'timing', duration }}
      config={{ [TOAST_TYPE]: renderToast }}
    />
  );
}

function ToastCard({
  title,
  message,
  isError,
  onUndo,
  onHide,
}: ToastContent & { onHide: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <View role="status" style={styles.card}>
      {isError && <Icon name="alert" size={20} color="overdue" />}
      <View style={styles.texts}>
        <Text variant="chip" weight="semibold" isCompact>
          {title}
        </Text>
        {message !== undefined && (
          <Text
            variant="caption"
            color="mutedText"
            isCompact
            numberOfLines={onUndo ? 2 : undefined}
          >
            {message}
          </Text>
        )}
      </View>
      {onUndo && (
        <Touchable
          label="Undo"
          // The toast's own swipe would take over a tap that moves by 2 pt.
          cancelable={false}
          style={styles.undoButton}
          onPress={() => {
            onHide();
            onUndo();
          }}
        >
          <Icon name="undo" size={15} color="accent" />
          <Text variant="chip" weight="semibold" color="accent" isCompact>
            Undo
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingLeft: SCREEN_GUTTER,
    pointerEvents: 'box-none',
  },
  card: {
    minHeight: ADD_BUTTON_SIZE,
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
