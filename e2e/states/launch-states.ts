import { DEMO_DATA, type ScreenState } from './screen-state';
import { getButton } from '../support/locators';

export const LAUNCH_STATES: readonly ScreenState[] = [
  {
    name: 'launch-storage-unreadable',
    options: { storage: 'unreadable' },
    expectedText: 'Couldn’t open your deadlines',
    isCapturedAtEverySize: true,
  },
  {
    name: 'launch-item-unreadable',
    options: { storage: 'partly-unreadable' },
    expectedText: /^1 saved item couldn’t be read/,
    isCapturedAtEverySize: true,
  },
  {
    name: 'launch-item-erase',
    options: { storage: 'partly-unreadable' },
    runSteps: (page) => getButton(page, 'Open the rest').tap(),
    expectedText: 'Erase 1 unreadable item?',
  },
  {
    name: 'launch-render-error',
    ...DEMO_DATA,
    async runSteps(page) {
      await page.addInitScript(() => {
        // The month groups of the Timeline call it while rendering.
        Date.UTC = () => {
          throw new Error('Simulated render error');
        };
      });
      await page.reload();
    },
    expectedText: 'Something went wrong',
  },
  { name: 'launch-unknown-link', path: '/no-such-screen', expectedText: 'That link doesn’t work' },
];
