import type { Urgency } from '@/domain/time/countdown';
import {
  EMPTY_WIDGET_MESSAGE,
  type WidgetMessage,
  type WidgetRow,
} from '@/domain/widgets/widget-rows';
import type { WidgetPayload } from '@/domain/widgets/widget-snapshot';
import { createWidgetTimeline } from '@/domain/widgets/widget-timeline';
import { BRAND_MARK } from '@/theme/brand-mark';
import { type ColorScheme, type HexColor, type Palette, PALETTES } from '@/theme/colors';

interface IosWidgetColors {
  readonly surface: HexColor;
  /** The background of a widget that shows one task. The next deadline is tinted, as on the Timeline. */
  readonly singleTaskSurface: Readonly<Record<Urgency, HexColor>>;
  readonly text: HexColor;
  readonly mutedText: HexColor;
  readonly markAxis: HexColor;
  readonly markBar: HexColor;
  readonly countdown: Readonly<Record<Urgency, HexColor>>;
  readonly bar: Readonly<Record<Urgency, HexColor>>;
}

/** Stored as a property list, so no value may be null or undefined. */
export interface IosWidgetProps {
  readonly rows: readonly WidgetRow[];
  readonly colorsByAppearance: Readonly<Record<ColorScheme | 'tinted', IosWidgetColors>>;
  /** Present only when `rows` is empty. */
  readonly emptyState?: WidgetMessage & { readonly mark: typeof BRAND_MARK };
}

interface IosWidgetEntry {
  readonly date: Date;
  readonly props: IosWidgetProps;
}

const DARK_SURFACE = PALETTES.dark.surface;
const WHITE = '#FFFFFF';
const WHITE_BY_URGENCY = { calm: WHITE, near: WHITE, urgent: WHITE, overdue: WHITE } as const;

/** A tinted Home Screen replaces every hue with one color and keeps only the opacity. */
const TINTED_COLORS: IosWidgetColors = {
  surface: DARK_SURFACE,
  singleTaskSurface: {
    calm: DARK_SURFACE,
    near: DARK_SURFACE,
    urgent: DARK_SURFACE,
    overdue: DARK_SURFACE,
  },
  text: WHITE,
  mutedText: `${WHITE}B3`,
  markAxis: WHITE,
  markBar: `${WHITE}40`,
  countdown: WHITE_BY_URGENCY,
  bar: WHITE_BY_URGENCY,
};

function selectColors(palette: Palette): IosWidgetColors {
  const { calm, near, urgent, overdue } = palette;
  return {
    surface: palette.surface,
    singleTaskSurface: {
      calm: calm.tint,
      near: near.tint,
      urgent: urgent.tint,
      overdue: palette.surface,
    },
    text: palette.text,
    mutedText: palette.mutedText,
    markAxis: palette.decorativeIcon,
    markBar: palette.border,
    countdown: { calm: calm.text, near: near.text, urgent: urgent.text, overdue: overdue.text },
    bar: { calm: calm.solid, near: near.solid, urgent: urgent.solid, overdue: overdue.solid },
  };
}

/** Returns the entries that WidgetKit replays for `payload`, with the theme in each. */
export function createIosWidgetEntries(payload: WidgetPayload): IosWidgetEntry[] {
  const colorsByAppearance = {
    light: selectColors(PALETTES.light),
    dark: selectColors(PALETTES.dark),
    tinted: TINTED_COLORS,
  };
  const emptyState = { ...EMPTY_WIDGET_MESSAGE, mark: BRAND_MARK };

  return createWidgetTimeline(payload).map(({ startMs, rows }) => ({
    date: new Date(startMs),
    props: { rows, colorsByAppearance, ...(rows.length === 0 && { emptyState }) },
  }));
}
