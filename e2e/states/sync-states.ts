import type { ScreenState } from './screen-state';
import { corruptOwnDocument } from '../support/other-device';

export const SYNC_STATES: readonly ScreenState[] = [
  {
    // The damaged document cannot be replaced, because its recovery copy cannot be stored.
    name: 'settings-sync-internal-error',
    path: '/settings',
    options: { storage: 'full' },
    runSteps: corruptOwnDocument,
    expectedText: 'Couldn’t finish syncing',
  },
];
