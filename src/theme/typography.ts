/** Android selects a bundled font's weight by family name, so no style sets `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

interface TextToken {
  readonly fontSize: number;
  readonly lineHeight: number;
  readonly fontFamily: string;
  readonly letterSpacing: number;
  readonly textTransform?: 'uppercase';
}

function createTextToken(fontSize: number, lineHeight: number, weight: FontWeight): TextToken {
  const letterSpacing = fontSize >= 16 ? fontSize * -0.02 : 0;
  return { fontSize, lineHeight, fontFamily: FONT_FAMILIES[weight], letterSpacing };
}

export const TYPOGRAPHY = {
  focusDigits: createTextToken(54, 60, 'bold'),
  nextCountdown: createTextToken(36, 42, 'bold'),
  screenTitle: createTextToken(28, 34, 'bold'),
  taskHeading: createTextToken(24, 30, 'bold'),
  sheetTitle: createTextToken(20, 26, 'bold'),
  modalTitle: createTextToken(17, 22, 'bold'),
  rowTitle: createTextToken(16, 22, 'semibold'),
  rowCountdown: createTextToken(16, 22, 'bold'),
  input: { ...createTextToken(16, 22, 'regular'), letterSpacing: -0.16 },
  body: createTextToken(15, 22, 'regular'),
  chip: createTextToken(14, 20, 'medium'),
  caption: createTextToken(13, 18, 'regular'),
  footnote: createTextToken(11, 16, 'semibold'),
  overline: {
    ...createTextToken(11, 16, 'semibold'),
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextToken>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Text grows with the system setting up to this factor. */
export const MAX_FONT_SCALE = 2;
/** The limit for text in a control of fixed size, such as a tab or a calendar cell. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
/** From this system font scale up, content that sits side by side is stacked. */
export const STACKED_LAYOUT_FONT_SCALE = 1.4;
