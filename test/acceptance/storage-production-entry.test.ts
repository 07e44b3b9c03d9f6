/** Starts index.ts with its real storage and file adapters. Only the native sides are replaced. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { parseBackup, serializeBackup } from '@/domain/records/backup';
import { HOUR_MS } from '@/domain/time/instant';
import { TASK_KEY_PREFIX } from '@/store/storage-format';

import { encodeStoredData } from '../../dev/sample-data/stored-data';
import { shareExport } from '../support/export-actions';
import { createTaskFixture, NOW_MS } from '../support/fixtures';
import { renderProductionEntry } from '../support/production-entry';
import { advanceClock } from '../support/render-app';
import { pressButton, pressTab } from '../support/user-actions';

// jest-expo runs expo-file-system over the in-memory native module that the package ships.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const IS_ANDROID = Platform.OS === 'android';
const UNREADABLE_KEY = `${TASK_KEY_PREFIX}unreadable`;
const READ_ERROR = new Error('Row too big to fit into CursorWindow');
const PICKED_URI = IS_ANDROID
  ? 'content://documents/document/backup.json'
  : 'file:///app/tmp/com.dueline.app-Inbox/backup.json';

const storedTask = createTaskFixture({ id: 'stored' });
const restoredTask = createTaskFixture({ id: 'restored' });
const chosenDirectory = new Directory(Paths.document, 'Backups');
const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
let sharedText: string;

function createFile(file: File, text: string) {
  file.create({ intermediates: true });
  file.write(text);
}

function listTaskIds(backupText: string) {
  const backup = parseBackup(backupText);
  return backup.isValid ? backup.recordSet.tasks.map(({ id }) => id) : [];
}

async function launchWithUnreadableValue() {
  await AsyncStorage.multiSet([
    ...encodeStoredData({ tasks: [storedTask] }),
    [UNREADABLE_KEY, '{}'],
  ]);
  const readValues = jest.mocked(AsyncStorage.multiGet).getMockImplementation();
  jest
    .mocked(AsyncStorage.multiGet)
    .mockImplementation((keys) =>
      keys.includes(UNREADABLE_KEY) ? Promise.reject(READ_ERROR) : readValues(keys),
    );

  await renderProductionEntry();
  await pressButton('Open the rest');
  await pressButton('Erase');
}

async function restoreBackup() {
  createFile(new File(PICKED_URI), serializeBackup({ tasks: [restoredTask], presets: [] }, NOW_MS));
  const assets = [{ name: 'backup.json', uri: PICKED_URI, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  await pressButton('Restore from backup');
  await pressButton('Restore');
}

async function shareBackup() {
  jest.mocked(shareAsync).mockImplementation(async (uri) => {
    sharedText = await new File(uri).text();
  });
  await shareExport('Export backup');
}

async function saveBackup() {
  chosenDirectory.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(chosenDirectory);
  await pressButton('Export backup');
  await pressButton(/^Save to this device/);
}

beforeAll(async () => {
  createFile(new File(Paths.cache, 'DocumentPicker', 'picked-by-version-1.json'), '{}');
  await launchWithUnreadableValue();
  await pressTab('Settings');
  await restoreBackup();
  await shareBackup();
  if (IS_ANDROID) await saveBackup();
  await advanceClock(HOUR_MS);
  screen.unmount();
});

it('logs the cause of the failed load', () => {
  expect(consoleSpy.mock.calls).toEqual([
    [expect.stringContaining('Failed to load'), expect.objectContaining({ cause: READ_ERROR })],
  ]);
});

it('erases the unreadable value', async () => {
  expect(await AsyncStorage.getAllKeys()).not.toContain(UNREADABLE_KEY);
});

it('stores the task of the picked backup', async () => {
  expect(await AsyncStorage.getAllKeys()).toContain(TASK_KEY_PREFIX + restoredTask.id);
});

it("deletes iOS's copy of the picked file, and never Android's original", () => {
  expect(new File(PICKED_URI).exists).toBe(IS_ANDROID);
});

it('shares a backup of every task', () => {
  expect(listTaskIds(sharedText)).toEqual(['stored', 'restored']);
});

if (IS_ANDROID) {
  it('saves a backup to the chosen directory', async () => {
    const savedFile = new File(chosenDirectory, 'dueline-backup-2027-01-12.json');

    expect(listTaskIds(await savedFile.text())).toEqual(['stored', 'restored']);
  });
}

it('leaves nothing in the cache', () => {
  expect(Paths.cache.list()).toEqual([]);
});
