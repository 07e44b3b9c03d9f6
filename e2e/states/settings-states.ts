import type { Page } from '@playwright/test';

import { serializeBackup } from '@/domain/records/backup';

import { DEMO_DATA, type ScreenState } from './screen-state';
import {
  createPresetFixture,
  createRemoteEdit,
  createTaskFixture,
  NOW_MS,
} from '../../test/support/fixtures';
import { chooseBackupFile } from '../support/backup';
import { getButton } from '../support/locators';
import { tapInSheet } from '../support/sheet';

const BACKUP_TEXT = serializeBackup(
  { tasks: DEMO_DATA.tasks, presets: [createPresetFixture()] },
  NOW_MS,
);

const editedTask = createTaskFixture({ notes: 'Outline' });
const damagedTask = { ...createTaskFixture(), deadlineUtc: 'tomorrow' };
const FAULTY_BACKUP_TEXT = serializeBackup(
  { tasks: [...DEMO_DATA.tasks, editedTask, editedTask, damagedTask], presets: [] },
  NOW_MS,
);

async function openRecoverySheet(page: Page): Promise<void> {
  await getButton(page, /^Recovery copies/).tap();
}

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
  {
    name: 'settings-restore-problems',
    tasks: [createRemoteEdit(editedTask, { notes: 'Draft' })],
    runSteps: (page) => chooseBackupFile(page, FAULTY_BACKUP_TEXT),
    expectedText: /1 damaged task can’t be restored/,
    isCapturedAtEverySize: true,
  },
  {
    name: 'settings-export-destination',
    options: { cloud: 'none' },
    runSteps: (page) => getButton(page, 'Export backup').tap(),
    expectedText: 'Save to this device',
  },
  {
    name: 'settings-changes-not-saved',
    options: { storage: 'full', cloud: 'unreachable' },
    async runSteps(page) {
      await getButton(page, /^Show first/).tap();
      await tapInSheet(page.getByRole('radio', { name: /^Task’s time zone/ }));
      await page.getByRole('dialog').waitFor({ state: 'detached' });
      await getButton(page, 'Export').scrollIntoViewIfNeeded();
    },
    expectedText: /^Your latest changes aren’t saved/,
    isCapturedAtEverySize: true,
  },
  {
    name: 'settings-unreadable-items',
    options: { storage: 'damaged' },
    async runSteps(page) {
      await page.getByText('Couldn’t read 2 saved items').waitFor({ state: 'detached' });
      await page.getByText(/^Dueline collects nothing/).scrollIntoViewIfNeeded();
    },
    expectedText: /^2 saved items couldn’t be read/,
  },
  {
    name: 'settings-recovery-copies',
    options: { storage: 'damaged' },
    runSteps: openRecoverySheet,
    expectedText: 'Export copies',
  },
  {
    name: 'settings-recovery-removal',
    options: { storage: 'damaged' },
    async runSteps(page) {
      await openRecoverySheet(page);
      await tapInSheet(getButton(page, /^Remove copies/));
    },
    expectedText: 'Remove the recovery copies?',
  },
];

export const SETTINGS_STATES = STATES.map((state) => ({ ...state, path: '/settings' }));
