/** The pin-headed axis and three bars of the app icon, in a square of `size` units. */
export const BRAND_MARK = {
  size: 100,
  pin: { cx: 24, cy: 22, r: 6 },
  axis: { x: 22, y: 22, width: 4, height: 58, rx: 2 },
  bars: [
    { tone: 'urgent', rect: { x: 32, y: 35, width: 16, height: 10, rx: 5 } },
    { tone: 'near', rect: { x: 32, y: 51, width: 31, height: 10, rx: 5 } },
    { tone: 'calm', rect: { x: 32, y: 67, width: 48, height: 10, rx: 5 } },
  ],
} as const;
