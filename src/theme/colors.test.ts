import { type ForegroundName, getForegroundColor, type HexColor, PALETTES } from './colors';

const TONE_NAMES = ['accent', 'calm', 'near', 'urgent', 'overdue'] as const;
const NEUTRAL_NAMES = ['text', 'mutedText'] as const;
const TEXT_COLOR_NAMES = [...NEUTRAL_NAMES, ...TONE_NAMES];

type BackgroundCase = [name: string, color: HexColor, textColorNames: readonly ForegroundName[]];

/** Returns the WCAG 2 relative luminance of an opaque `color`. */
function getLuminance(color: HexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground: HexColor, background: HexColor) {
  const luminances = [foreground, background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('getContrastRatio returns the known ratio of #767676 on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(PALETTES))('the %s palette', (_scheme, palette) => {
  it.each<BackgroundCase>([
    ['background', palette.background, TEXT_COLOR_NAMES],
    ['surface', palette.surface, TEXT_COLOR_NAMES],
    ['elevatedSurface', palette.elevatedSurface, TEXT_COLOR_NAMES],
    ['fill', palette.fill, TEXT_COLOR_NAMES],
    ['accent.solid', palette.accent.solid, ['onAccent']],
    ['overdue.solid', palette.overdue.solid, ['onDestructive']],
    ...TONE_NAMES.map((tone): BackgroundCase => [
      `${tone}.tint`,
      palette[tone].tint,
      [tone, ...NEUTRAL_NAMES],
    ]),
    // The next deadline's card is tinted, and its row markers may be of another tone.
    ...(['calm', 'near', 'urgent'] as const).map((tone): BackgroundCase => [
      `the ${tone} next-deadline card`,
      palette[tone].tint,
      [tone, 'calm', 'near', ...NEUTRAL_NAMES],
    ]),
  ])('keeps text on %s at 4.5:1 or more', (_name, background, textColorNames) => {
    const lowContrastNames = textColorNames.filter(
      (name) => getContrastRatio(getForegroundColor(palette, name), background) < 4.5,
    );

    expect(lowContrastNames).toEqual([]);
  });
});
