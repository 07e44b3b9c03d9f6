import { expect, type Page } from '@playwright/test';

import { EDITOR_STATES } from './editor-states';
import { FOCUS_STATES } from './focus-states';
import { IMPORT_STATES } from './import-states';
import { LAUNCH_STATES } from './launch-states';
import { PRESET_STATES } from './preset-states';
import { REMINDER_STATES } from './reminder-states';
import type { ScreenState } from './screen-state';
import { SETTINGS_STATES } from './settings-states';
import { SHELL_STATES } from './shell-states';
import { SYNC_STATES } from './sync-states';
import { TIMELINE_STATES } from './timeline-states';
import { waitForAnimations } from '../support/animations';
import { launchApp } from '../support/launch-app';

export const SCREEN_STATES: readonly ScreenState[] = [
  ...LAUNCH_STATES,
  ...SHELL_STATES,
  ...TIMELINE_STATES,
  ...EDITOR_STATES,
  ...IMPORT_STATES,
  ...FOCUS_STATES,
  ...PRESET_STATES,
  ...REMINDER_STATES,
  ...SETTINGS_STATES,
  ...SYNC_STATES,
];

export async function enterState(page: Page, state: ScreenState): Promise<void> {
  await launchApp(page, state);
  await state.runSteps?.(page);
  const expectedElement = page.getByText(state.expectedText, { exact: true }).last();
  await expectedElement.waitFor();
  await waitForAnimations(page);
  await expect(expectedElement).toBeVisible();
}
