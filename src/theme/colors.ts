import type { Urgency } from '@/domain/time/countdown';

export type ColorScheme = 'light' | 'dark';
export type HexColor = `#${string}`;

/** `solid` is for shapes, `text` for text and icons, and `tint` for the background behind them. */
interface Tone {
  readonly solid: HexColor;
  readonly text: HexColor;
  readonly tint: HexColor;
}

/** The accent means "now" or "tap here". The others mean time left; `overdue` is also destructive. */
export type ToneName = 'accent' | Urgency;

export interface Palette extends Readonly<Record<ToneName, Tone>> {
  readonly background: HexColor;
  readonly surface: HexColor;
  readonly elevatedSurface: HexColor;
  readonly fill: HexColor;
  readonly border: HexColor;
  readonly text: HexColor;
  readonly mutedText: HexColor;
  /** Below 4.5:1, so never for text. */
  readonly decorativeIcon: HexColor;
  /** Text and icons on `accent.solid`. */
  readonly onAccent: HexColor;
  /** Text and icons on `overdue.solid`. */
  readonly onDestructive: HexColor;
  readonly scrim: HexColor;
  readonly shadow: HexColor;
  readonly pressedOverlay: HexColor;
}

export const PALETTES: Readonly<Record<ColorScheme, Palette>> = {
  light: {
    background: '#F7F7F8',
    surface: '#FFFFFF',
    elevatedSurface: '#FFFFFF',
    fill: '#EFEFF1',
    border: '#E4E4E7',
    text: '#18181B',
    mutedText: '#66666F',
    decorativeIcon: '#A1A1AA',
    onAccent: '#FFFFFF',
    onDestructive: '#FFFFFF',
    scrim: '#09090B70',
    shadow: '#09090B24',
    pressedOverlay: '#09090B12',
    accent: { solid: '#1F4FEB', text: '#1F4FEB', tint: '#EAEFFE' },
    calm: { solid: '#10A874', text: '#047652', tint: '#E4F7EF' },
    near: { solid: '#F2A10C', text: '#965A00', tint: '#FEF3DD' },
    urgent: { solid: '#F4511E', text: '#C2360A', tint: '#FEEBE4' },
    overdue: { solid: '#C8174B', text: '#B3123F', tint: '#FCE9EE' },
  },
  dark: {
    background: '#09090B',
    surface: '#18181B',
    elevatedSurface: '#36363C',
    fill: '#26262B',
    border: '#2A2A30',
    text: '#FAFAFA',
    mutedText: '#A1A1AA',
    decorativeIcon: '#63636C',
    onAccent: '#FFFFFF',
    onDestructive: '#09090B',
    scrim: '#00000099',
    shadow: '#00000080',
    pressedOverlay: '#00000047',
    accent: { solid: '#3D66F5', text: '#93ABFF', tint: '#1A2344' },
    calm: { solid: '#2DD4A0', text: '#4ADEB0', tint: '#0F2B23' },
    near: { solid: '#FBBF24', text: '#FCCB4E', tint: '#30250C' },
    urgent: { solid: '#FF7043', text: '#FF8F6B', tint: '#371A11' },
    overdue: { solid: '#FB4F7C', text: '#FF84A3', tint: '#33121C' },
  },
};

/** A colour for text or an icon. A tone name stands for that tone's `text`. */
export type ForegroundName =
  ToneName | 'text' | 'mutedText' | 'decorativeIcon' | 'onAccent' | 'onDestructive';

export function getForegroundColor(palette: Palette, name: ForegroundName): HexColor {
  const color = palette[name];
  return typeof color === 'string' ? color : color.text;
}
