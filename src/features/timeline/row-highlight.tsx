import type { ReactElement } from 'react';
import Animated, { css } from 'react-native-reanimated';

import { createStylesHook } from '@/hooks/use-theme';
import { RADIUS } from '@/theme/metrics';

import { HIGHLIGHT_DURATION_MS } from './use-revealed-task';

const animations = css.create({
  fade: {
    animationName: css.keyframes({
      '0%': { opacity: 1 },
      '70%': { opacity: 1 },
      '100%': { opacity: 0 },
    }),
    animationDuration: HIGHLIGHT_DURATION_MS,
    animationFillMode: 'forwards',
  },
});

/** An outline over its parent row, which fades out. */
export function RowHighlight(): ReactElement {
  return <Animated.View style={[useStyles().highlight, animations.fade]} />;
}

const useStyles = createStylesHook((colors) => ({
  highlight: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.card - 1,
    borderWidth: 2,
    borderColor: colors.accent.solid,
    pointerEvents: 'none',
  },
}));
