/** Real touch input, sent through the DevTools protocol. */
import type { Locator } from '@playwright/test';

const MOVE_STEP_COUNT = 10;
const REST_DURATION_MS = 150;
const LONG_PRESS_DURATION_MS = 800;

export interface Touch {
  /** Moves the finger in steps to this offset from where it went down. */
  moveBy(offsetX: number, offsetY: number): Promise<void>;
  release(): Promise<void>;
}

/** Puts a finger down on the centre of `locator`. */
export async function startTouch(locator: Locator): Promise<Touch> {
  await locator.tap({ trial: true });
  const box = await locator.boundingBox();
  if (!box) throw new Error(`locator must be visible, got ${locator}`);
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  const session = await locator.page().context().newCDPSession(locator.page());
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });

  return {
    async moveBy(offsetX, offsetY) {
      for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
        const progress = step / MOVE_STEP_COUNT;
        const touchPoints = [{ x: x + offsetX * progress, y: y + offsetY * progress }];
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
      }
    },
    async release() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
  };
}

export async function dragElement(locator: Locator, offsetX: number, offsetY = 0): Promise<void> {
  const touch = await startTouch(locator);
  await touch.moveBy(offsetX, offsetY);
  // A finger that lifts while moving starts a fling, and Chromium spends the next tap to stop it.
  await locator.page().waitForTimeout(REST_DURATION_MS);
  await touch.release();
}

export async function longPressElement(locator: Locator): Promise<void> {
  const touch = await startTouch(locator);
  await locator.page().waitForTimeout(LONG_PRESS_DURATION_MS);
  await touch.release();
}
