import type { Page } from '@playwright/test';

import { createDemoTasks } from '../../dev/sample-data/demo-tasks';
import { NEW_YORK_REGION, NOW_MS } from '../../test/support/fixtures';
import type { AppLaunch } from '../support/launch-app';

/** A state of a screen and the way to reach it. Screenshots and accessibility checks share them. */
export interface ScreenState extends AppLaunch {
  readonly name: string;
  /** Text that is on screen once the state has been reached. */
  readonly expectedText: string | RegExp;
  readonly runSteps?: (page: Page) => Promise<unknown>;
  /** A finger is still down, and other content is dimmed or covered. */
  readonly isMidGesture?: boolean;
  /** Also captured on a small phone, on an iPad and with 200% text. */
  readonly isCapturedAtEverySize?: boolean;
}

export const DEMO_DATA = {
  tasks: createDemoTasks(NOW_MS, NEW_YORK_REGION.timeZone),
  settings: { isGestureHintDismissed: true },
} satisfies AppLaunch;

export const LONGEST_TITLE =
  'Send the revised camera-ready paper, the signed copyright form and all supplementary material to the publication chairs.';
