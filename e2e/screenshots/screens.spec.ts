import { test } from '@playwright/test';

import { enterState, SCREEN_STATES } from '../states/all-states';
import { enlargeText, setColorScheme, setSafeAreaInsets } from '../support/phone-emulation';

const PHONE = {
  suffix: '',
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  fontScale: 1,
};
const DEVICES = [
  PHONE,
  {
    ...PHONE,
    suffix: '-small',
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
  },
  {
    ...PHONE,
    suffix: '-ipad',
    viewport: { width: 820, height: 1180 },
    insets: { top: 24, bottom: 20 },
  },
  { ...PHONE, suffix: '-large-text', fontScale: 2 },
];

for (const device of DEVICES) {
  const { suffix, viewport, insets, fontScale } = device;
  const states = SCREEN_STATES.filter((state) => device === PHONE || state.isCapturedAtEverySize);

  test.describe(() => {
    test.use({ viewport });

    for (const state of states) {
      test(state.name + suffix, async ({ page }) => {
        await setSafeAreaInsets(page, insets);
        if (fontScale > 1) await enlargeText(page, fontScale);
        await enterState(page, { ...state, options: { ...state.options, fontScale } });

        for (const colorScheme of ['light', 'dark'] as const) {
          await setColorScheme(page, colorScheme);
          await page.screenshot({
            path: `dist/screenshots/${state.name}${suffix}-${colorScheme}.png`,
          });
        }
      });
    }
  });
}
