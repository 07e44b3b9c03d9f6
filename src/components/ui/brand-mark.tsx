import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';
import { BRAND_MARK } from '@/theme/brand-mark';

export function BrandMark({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${BRAND_MARK.size} ${BRAND_MARK.size}`}
    >
      <Rect {...BRAND_MARK.axis} fill={colors.accent.solid} />
      <Circle {...BRAND_MARK.pin} fill={colors.accent.solid} />
      {BRAND_MARK.bars.map(({ tone, rect }) => (
        <Rect key={tone} {...rect} fill={colors[tone].solid} />
      ))}
    </Svg>
  );
}
