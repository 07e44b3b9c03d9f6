/** Real touch input, sent through the DevTools protocol. */
import type { Locator } from '@playwright/test';

const MOVE_STEP_COUNT = 10;
/** Far enough for the browser to report a move, and for a pressed control to give up its long press. */
const FIRST_MOVE_DISTANCE = 20;
const REST_DURATION_MS = 150;

interface Offset {
  readonly x: number;
  readonly y: number;
}

const NO_OFFSET: Offset = { x: 0, y: 0 };

type TouchEventType = 'touchStart' | 'touchMove' | 'touchEnd';
type SendTouchEvent = (type: TouchEventType, offset?: Offset) => Promise<unknown>;

interface Touch {
  /** Moves the finger in steps to this offset from where it went down. */
  moveBy(offsetX: number, offsetY: number): Promise<void>;
  release(): Promise<void>;
}

/** Waits until `locator` can be touched, and returns a sender of events relative to its centre. */
async function createTouchSender(locator: Locator): Promise<SendTouchEvent> {
  const session = await locator.page().context().newCDPSession(locator.page());
  await locator.tap({ trial: true });
  const box = await locator.boundingBox();
  if (!box) throw new Error(`locator must be visible, got ${locator}`);

  return (type, offset = NO_OFFSET) => {
    const point = { x: box.x + box.width / 2 + offset.x, y: box.y + box.height / 2 + offset.y };
    const touchPoints = type === 'touchEnd' ? [] : [point];
    return session.send('Input.dispatchTouchEvent', { type, touchPoints });
  };
}

function interpolateOffset(start: Offset, end: Offset, progress: number): Offset {
  return { x: start.x + (end.x - start.x) * progress, y: start.y + (end.y - start.y) * progress };
}

async function moveInSteps(sendEvent: SendTouchEvent, start: Offset, end: Offset): Promise<void> {
  for (let step = 1; step <= MOVE_STEP_COUNT; step++)
    await sendEvent('touchMove', interpolateOffset(start, end, step / MOVE_STEP_COUNT));
}

/** Puts a finger down on the centre of `locator`. */
export async function startTouch(locator: Locator): Promise<Touch> {
  const sendEvent = await createTouchSender(locator);
  await sendEvent('touchStart');
  return {
    moveBy: (x, y) => moveInSteps(sendEvent, NO_OFFSET, { x, y }),
    async release() {
      await sendEvent('touchEnd');
    },
  };
}

export async function dragElement(locator: Locator, offsetX: number, offsetY = 0): Promise<void> {
  const sendEvent = await createTouchSender(locator);
  const end = { x: offsetX, y: offsetY };
  const start = interpolateOffset(NO_OFFSET, end, FIRST_MOVE_DISTANCE / Math.hypot(end.x, end.y));
  // The two are sent together, since on a busy machine a gap between them would be a long press.
  await Promise.all([sendEvent('touchStart'), sendEvent('touchMove', start)]);
  await moveInSteps(sendEvent, start, end);
  // A finger that lifts while moving starts a fling, and Chromium spends the next tap to stop it.
  await locator.page().waitForTimeout(REST_DURATION_MS);
  await sendEvent('touchEnd');
}

/** Holds a finger on `locator` until its menu has opened. */
export async function longPressElement(locator: Locator): Promise<void> {
  const touch = await startTouch(locator);
  await locator.page().getByRole('dialog').waitFor();
  await touch.release();
}
