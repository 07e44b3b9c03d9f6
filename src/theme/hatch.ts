import { BAR_HEIGHT } from './metrics';

const HATCH_SPACING = 7;

export const HATCH_STROKE_WIDTH = 2;
export const HATCH_OPACITY = 0.4;

/** Returns the SVG path of the diagonal lines on an overdue track of `width`. */
export function createHatchPath(width: number): string {
  return Array.from(
    { length: Math.ceil(width / HATCH_SPACING) },
    (_, index) => `M${index * HATCH_SPACING} ${BAR_HEIGHT + 1}l${BAR_HEIGHT} ${-BAR_HEIGHT - 2}`,
  ).join('');
}
