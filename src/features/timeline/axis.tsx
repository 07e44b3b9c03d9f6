/** The vertical line that joins the rows' circles, and the labelled stretches of it. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { createStylesHook } from '@/hooks/use-theme';
import { RADIUS, SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { AXIS_CENTER_X, AXIS_WIDTH, CARD_LEFT } from './timeline-layout';

const DOT_INDICES = [0, 1, 2, 3, 4, 5];

/** Goes behind the list, and spans the height of its parent. */
export function Axis(): ReactElement {
  const styles = useStyles();
  return <View style={[styles.line, styles.solidLine]} />;
}

/** Covers the solid axis with a dotted one. */
export function FreeTimeRow({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.freeTime}>
      <View style={[styles.line, styles.dottedLine]}>
        {DOT_INDICES.map((index) => (
          <View key={index} style={styles.dot} />
        ))}
      </View>
      <Text variant="caption" color="mutedText">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: AXIS_CENTER_X - AXIS_WIDTH / 2,
    width: AXIS_WIDTH,
  },
  solidLine: { backgroundColor: colors.border },
  dottedLine: {
    bottom: -SPACING.sm,
    justifyContent: 'space-evenly',
    backgroundColor: colors.background,
  },
  dot: { height: AXIS_WIDTH, borderRadius: RADIUS.round, backgroundColor: colors.decorativeIcon },
  freeTime: {
    paddingLeft: CARD_LEFT + 2,
    paddingRight: SCREEN_GUTTER,
    paddingTop: 14,
    paddingBottom: 2,
  },
}));
