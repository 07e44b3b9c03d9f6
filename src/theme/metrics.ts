export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  huge: 48,
} as const;
export const RADIUS = { pill: 8, control: 12, card: 16, sheet: 24, round: 999 } as const;

export const SCREEN_GUTTER = SPACING.lg;
export const CARD_PADDING = 14;
export const MAX_CONTENT_WIDTH = 600;
export const MIN_TOUCH_TARGET = 44;
/** The height of a countdown bar, and also its minimum length. */
export const BAR_HEIGHT = 4;

export const PRESS_SCALE_FACTOR = 0.98;
export const PRESS_DURATION_MS = 150;
export const LAYOUT_DURATION_MS = 240;
/** How long a row stays in place after the latest tap on any circle. */
export const TAP_BATCH_TIMEOUT_MS = 650;
export const GROWTH_DURATION_MS = 600;

export const BUTTON_HEIGHT = 50;
export const ADD_BUTTON_SIZE = 56;
