export const DOUBLE_PRESS_TIMEOUT_MS = 350;
/** In points. */
export const DOUBLE_PRESS_RADIUS = 24;

export interface Press {
  readonly timeMs: number;
  /** Null for an activation by a screen reader or a keyboard. */
  readonly position: { readonly x: number; readonly y: number } | null;
  /** Whether the control is meant to be pressed several times in a row. */
  readonly isRepeatable: boolean;
}

/**
 * Returns whether `press` is the second tap of a double tap. That tap lands on whatever replaced
 * the first control, so a repeatable control is exempt only after another repeatable press.
 */
export function isDoublePress(press: Press, previousPress: Press | null): boolean {
  if (!press.position || !previousPress?.position) return false;
  if (press.isRepeatable && previousPress.isRepeatable) return false;

  const intervalMs = Math.abs(press.timeMs - previousPress.timeMs);
  const distance = Math.hypot(
    press.position.x - previousPress.position.x,
    press.position.y - previousPress.position.y,
  );
  return intervalMs < DOUBLE_PRESS_TIMEOUT_MS && distance <= DOUBLE_PRESS_RADIUS;
}
