import type { PropsWithChildren, ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook } from '@/hooks/use-theme';
import { CARD_PADDING, RADIUS } from '@/theme/metrics';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.segment, styles.top, styles.bottom, style]} />;
}

/** The line between two rows of a card. */
export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

interface CardSegmentProps extends PropsWithChildren {
  /** The list's items, in which a string is the label that starts the next card. */
  readonly items: readonly (object | string)[];
  readonly index: number;
}

/** One row's slice of a card, for virtualized lists, whose rows have no common parent. */
export function CardSegment({ items, index, children }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  const isFirst = typeof items[index - 1] !== 'object';
  const isLast = typeof items[index + 1] !== 'object';
  return (
    <View style={[styles.segment, isFirst && styles.top, isLast && styles.bottom]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  segment: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  divider: { height: 1, marginLeft: CARD_PADDING, backgroundColor: colors.border },
}));
