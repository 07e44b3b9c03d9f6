/** Approximates in CSS the SwiftUI views and modifiers that the iOS layout uses. */
import { formatCount } from '@/domain/text/number-format';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/instant';

import { createDiv, type CssStyle, escapeHtml, getLineLimitStyle } from './html';
import {
  findModifier,
  getStyleColor,
  listModifiers,
  type WidgetModifier,
  type WidgetNode,
} from '../../test/support/widget-tree';

/** Font size and line height at the default Dynamic Type size. */
const TEXT_STYLES: Readonly<Record<string, CssStyle>> = {
  title2: { 'font-size': 22, 'line-height': 26 },
  subheadline: { 'font-size': 15, 'line-height': 19 },
  caption: { 'font-size': 12, 'line-height': 15 },
  caption2: { 'font-size': 11, 'line-height': 13 },
};
const FONT_WEIGHTS: Readonly<Record<string, string>> = { semibold: '600', bold: '700' };
const SYSTEM_TRACK_COLOR = '#78788033';

/** Imitates `Text(date, style: .relative)`, which has no sign. */
function formatRelativeDate(durationMs: number): string {
  const days = Math.floor(durationMs / DAY_MS);
  const hours = Math.floor((durationMs % DAY_MS) / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (days > 0) return `${formatCount(days, 'day')}, ${hours} hr`;
  return hours > 0 ? `${hours} hr, ${minutes} min` : `${minutes} min, 0 sec`;
}

function getFrameStyle({ width, height, maxWidth, maxHeight }: WidgetModifier): CssStyle {
  return {
    ...(typeof width === 'number' && { width, flex: 'none' }),
    ...(typeof height === 'number' && { height }),
    ...(maxWidth === Infinity && { width: '100%' }),
    ...(maxHeight === Infinity && { height: '100%' }),
  };
}

function getModifierStyle(modifier: WidgetModifier): CssStyle {
  switch (modifier.$type) {
    case 'font':
      return {
        ...TEXT_STYLES[String(modifier.textStyle)],
        'font-weight': FONT_WEIGHTS[String(modifier.weight)],
      };
    case 'foregroundStyle':
      return { color: getStyleColor(modifier) };
    case 'containerBackground':
      return {
        background: getStyleColor(modifier),
        padding: 16,
        'border-radius': 22,
        height: '100%',
      };
    case 'frame':
      return getFrameStyle(modifier);
    case 'kerning':
      return { 'letter-spacing': Number(modifier.value) };
    case 'lineLimit':
      return getLineLimitStyle(Number(modifier.limit));
    case 'minimumScaleFactor':
      return { '--min-font-size': 10 };
    case 'multilineTextAlignment':
      return { 'text-align': modifier.alignment === 'trailing' ? 'right' : 'left' };
    case 'offset':
      return { position: 'absolute', left: Number(modifier.x), top: Number(modifier.y) };
    case 'padding':
      return { flex: '1', 'margin-block': Number(modifier.vertical) };
    default:
      return {};
  }
}

export function convertIosTree(node: WidgetNode, nowMs: number): string {
  const { type, props } = node;
  const style: CssStyle = Object.assign({}, ...listModifiers(node).map(getModifierStyle));
  const childrenHtml = node.children.map((child) => convertIosTree(child, nowMs)).join('');
  const stackStyle = {
    display: 'flex',
    gap: Number(props.spacing ?? 0),
    'align-items': props.alignment === 'leading' ? 'flex-start' : 'center',
    width: '100%',
  };

  switch (type) {
    case 'VStackView':
      return createDiv(
        { ...stackStyle, 'flex-direction': 'column', 'justify-content': 'center', ...style },
        childrenHtml,
      );
    case 'HStackView':
      return createDiv({ ...stackStyle, ...style }, childrenHtml);
    case 'ZStackView':
      return createDiv({ position: 'relative', ...style }, childrenHtml);
    case 'LinkView':
      return createDiv({ flex: '1', width: '100%', 'min-height': 0, ...style }, childrenHtml);
    case 'SpacerView':
      return createDiv({ flex: `1 0 ${props.minLength}px` });
    case 'CapsuleView':
      return createDiv({ background: 'currentColor', 'border-radius': 99, ...style });
    case 'ProgressView': {
      const color = getStyleColor({ style: findModifier(node, 'tint')?.tint });
      const barStyle = { ...style, 'border-radius': 99 };
      const barHtml = createDiv({
        ...barStyle,
        width: `${Number(props.value) * 100}%`,
        background: color,
      });
      return createDiv({ ...barStyle, width: '100%', background: SYSTEM_TRACK_COLOR }, barHtml);
    }
    case 'TextView': {
      const text = props.date
        ? formatRelativeDate(Math.abs(Number(props.date) - nowMs))
        : props.text;
      return createDiv(style, escapeHtml(String(text)));
    }
    default:
      throw new Error(`node.type "${type}" has no HTML equivalent`);
  }
}
