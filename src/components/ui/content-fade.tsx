import { type ReactElement, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

interface ContentFadeProps {
  /** The edge at which the content is fully hidden. */
  readonly edge: 'top' | 'bottom';
  /** The absolute position and the height. */
  readonly style: StyleProp<ViewStyle>;
}

/** Fades scrolling content into the background where it passes under a pinned bar. */
export function ContentFade({ edge, style }: ContentFadeProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.fade, style]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={edge === 'top' ? 1 : 0} />
            <Stop offset={1} stopColor={colors.background} stopOpacity={edge === 'top' ? 0 : 1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
