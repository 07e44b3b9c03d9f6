import { serializeBackup } from '@/domain/records/backup';

import { DEMO_DATA, type ScreenState } from './screen-state';
import { createPresetFixture, NOW_MS } from '../../test/support/fixtures';
import { chooseBackupFile } from '../support/backup';
import { getButton } from '../support/locators';

const BACKUP_TEXT = serializeBackup(
  { tasks: DEMO_DATA.tasks, presets: [createPresetFixture()] },
  NOW_MS,
);

const STATES: readonly ScreenState[] = [
  {
    name: 'settings',
    expectedText: /^Last synced/,
    isCapturedAtEverySize: true,
  },
  { name: 'settings-sync-off', settings: { syncEnabled: false }, expectedText: /^Off\./ },
  { name: 'settings-syncing', options: { cloud: 'slow' }, expectedText: 'Syncing…' },
  {
    name: 'settings-signed-out',
    options: { cloud: 'signed-out' },
    expectedText: 'Not signed in to iCloud',
  },
  {
    name: 'settings-icloud-full',
    ...DEMO_DATA,
    options: { cloud: 'full' },
    expectedText: 'iCloud storage is full',
  },
  {
    name: 'settings-unreachable',
    options: { cloud: 'unreachable' },
    expectedText: 'Can’t reach iCloud',
  },
  {
    name: 'settings-account-changed',
    syncMetadata: { accountId: 'previous-account' },
    expectedText: 'Paused',
  },
  { name: 'settings-android', options: { cloud: 'none' }, expectedText: /^iCloud is for iPhone/ },
  {
    name: 'settings-permission-not-asked',
    options: { permission: 'undetermined' },
    expectedText: 'Not asked yet',
  },
  {
    name: 'settings-permission-denied',
    options: { permission: 'denied' },
    expectedText: 'Not allowed',
  },
  {
    name: 'settings-default-reminders',
    runSteps: (page) => getButton(page, /^Default reminders/).tap(),
    expectedText: '1 week before',
  },
  {
    name: 'settings-zone-display',
    runSteps: (page) => getButton(page, /^Show first/).tap(),
    expectedText: 'Task’s time zone',
  },
  {
    name: 'settings-archive-period',
    runSteps: (page) => getButton(page, /^Archive done/).tap(),
    expectedText: 'After 90 days',
  },
  {
    name: 'settings-restore-summary',
    runSteps: (page) => chooseBackupFile(page, BACKUP_TEXT),
    expectedText: 'Restore this backup?',
  },
  {
    name: 'settings-restore-refusal',
    runSteps: (page) => chooseBackupFile(page, BACKUP_TEXT.slice(0, 400)),
    expectedText: 'Can’t restore this file',
  },
];

export const SETTINGS_STATES = STATES.map((state) => ({ ...state, path: '/settings' }));
