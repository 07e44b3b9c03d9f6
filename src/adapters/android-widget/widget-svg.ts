/** SVG documents for the widget's shapes. None contains user text. */
import type { WidgetRow } from '@/domain/widgets/widget-rows';
import { BRAND_MARK } from '@/theme/brand-mark';
import type { Palette } from '@/theme/colors';
import { createHatchPath, HATCH_OPACITY, HATCH_STROKE_WIDTH } from '@/theme/hatch';
import { BAR_HEIGHT } from '@/theme/metrics';

type Attributes = Readonly<Record<string, string | number>>;

function createElement(name: string, attributes: Attributes, children: string[] = []): string {
  const pairs = Object.entries(attributes).map(([key, value]) => ` ${key}="${value}"`);
  return `<${name}${pairs.join('')}>${children.join('')}</${name}>`;
}

function createDocument(width: number, height: number, children: string[]): string {
  const viewBox = `0 0 ${width} ${height}`;
  return createElement(
    'svg',
    { xmlns: 'http://www.w3.org/2000/svg', width, height, viewBox },
    children,
  );
}

/** Returns the bar of `row` on a track of `width` dp. An overdue row has only a hatched track. */
export function createBarSvg(row: WidgetRow, width: number, palette: Palette): string {
  const track = { width, height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  const tone = palette[row.urgency];

  if (row.urgency === 'overdue') {
    return createDocument(width, BAR_HEIGHT, [
      createElement('clipPath', { id: 'track' }, [createElement('rect', track)]),
      createElement('rect', { ...track, fill: tone.tint }),
      createElement('path', {
        d: createHatchPath(width),
        stroke: tone.solid,
        'stroke-width': HATCH_STROKE_WIDTH,
        'stroke-opacity': HATCH_OPACITY,
        'clip-path': 'url(#track)',
      }),
    ]);
  }
  const barWidth = Math.max(Math.round(width * row.barFraction), BAR_HEIGHT);
  return createDocument(width, BAR_HEIGHT, [
    createElement('rect', { ...track, fill: palette.fill }),
    createElement('rect', { ...track, width: barWidth, fill: tone.solid }),
  ]);
}

/** Returns the brand mark in neutral colors. */
export function createMarkSvg(palette: Palette): string {
  const { size, pin, axis, bars } = BRAND_MARK;
  return createDocument(size, size, [
    createElement('circle', { ...pin, fill: palette.decorativeIcon }),
    createElement('rect', { ...axis, fill: palette.decorativeIcon }),
    ...bars.map(({ rect }) => createElement('rect', { ...rect, fill: palette.border })),
  ]);
}
