/** The horizontal positions that the ruler, the axis and the rows share. */
import { useContentWidth } from '@/hooks/use-screen-metrics';
import { CARD_PADDING, SCREEN_GUTTER } from '@/theme/metrics';

export const AXIS_CENTER_X = 26;
export const AXIS_WIDTH = 2;
export const CARD_LEFT = 48;
const CARD_BORDER_WIDTH = 1;
export const BAR_LEFT = CARD_LEFT + CARD_BORDER_WIDTH + CARD_PADDING;

/** Returns the length of a full bar, which is also the length of the ruler's scale. */
export function useBarWidth(): number {
  return useContentWidth() - BAR_LEFT - CARD_PADDING - CARD_BORDER_WIDTH - SCREEN_GUTTER;
}
