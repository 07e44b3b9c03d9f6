import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { useTheme } from '@/hooks/use-theme';
import type { HexColor } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

import { AXIS_CENTER_X, CARD_LEFT } from './timeline-layout';

const CIRCLE_SIZE = 22;

interface CompletionCircleProps {
  readonly taskTitle: string;
  readonly color: HexColor;
  readonly isChecked: boolean;
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

/** The task's point on the axis, which is also its checkbox. */
export function CompletionCircle({
  taskTitle,
  color,
  isChecked,
  onPress,
  style,
}: CompletionCircleProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      label={`Mark ${taskTitle} done`}
      role="checkbox"
      aria-checked={isChecked}
      isInRow
      onPress={onPress}
      targetStyle={[styles.target, style]}
      style={[
        styles.circle,
        {
          borderColor: color,
          backgroundColor: isChecked ? color : colors.background,
          outlineColor: colors.background,
        },
      ]}
    >
      {isChecked && <Icon name="check" size={14} color="onDestructive" strokeWidth={3.5} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: CARD_LEFT, height: 44, paddingLeft: AXIS_CENTER_X - CIRCLE_SIZE / 2 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    // Leaves a gap in the axis around the circle.
    outlineWidth: 3,
    outlineStyle: 'solid',
  },
});
