import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { MAX_DOTS_PER_COLUMN, RULER_COLUMN_COUNT, type RulerDot } from '@/domain/tasks/ruler-dots';
import type { Urgency } from '@/domain/time/countdown';
import { useTheme } from '@/hooks/use-theme';

const MAX_DIAMETER = 7;
const ROW_HEIGHT = 9;
const HEIGHT = MAX_DOTS_PER_COLUMN * ROW_HEIGHT;
const PLUS_THICKNESS = 2;
const URGENCIES: readonly Urgency[] = ['urgent', 'near', 'calm'];

/** Returns the outline of a disc or, for a dot that stands for more tasks, of a plus sign. */
function createDotPath(
  { columnIndex, stackIndex, hasMore }: RulerDot,
  columnWidth: number,
): string {
  const diameter = Math.min(MAX_DIAMETER, columnWidth - 1);
  const radius = diameter / 2;
  const x = (columnIndex + 0.5) * columnWidth;
  const y = HEIGHT - (stackIndex + 0.5) * ROW_HEIGHT;
  if (!hasMore) {
    const arc = `a${radius} ${radius} 0 1 0`;
    return `M${x - radius} ${y}${arc} ${diameter} 0${arc} ${-diameter} 0z`;
  }
  const createRectangle = (width: number, height: number): string =>
    `M${x - width / 2} ${y - height / 2}h${width}v${height}h${-width}z`;
  return createRectangle(diameter, PLUS_THICKNESS) + createRectangle(PLUS_THICKNESS, diameter);
}

interface RulerDotsProps {
  readonly dots: readonly RulerDot[];
  readonly scaleWidth: number;
}

/** Draws one path for each colour, so the count of native views does not grow with the tasks. */
export function RulerDots({ dots, scaleWidth }: RulerDotsProps): ReactElement {
  const { colors } = useTheme();
  const columnWidth = scaleWidth / RULER_COLUMN_COUNT;
  return (
    <Svg width={scaleWidth + columnWidth} height={HEIGHT}>
      {URGENCIES.map((urgency) => (
        <Path
          key={urgency}
          fill={colors[urgency].solid}
          d={dots
            .filter((dot) => dot.urgency === urgency)
            .map((dot) => createDotPath(dot, columnWidth))
            .join('')}
        />
      ))}
    </Svg>
  );
}
