/**
 * Starts index.ts with its real adapters, on the storage of a device that has just been upgraded.
 * index.ts can start only once, so one session runs first and the tests read its results.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { NATIVE_CALL_TIMEOUT_MS } from '@/adapters/icloud-client';
import { DAY_MS, SECOND_MS } from '@/domain/time/instant';
import { RETRY_DELAYS_MS, SYNC_DEBOUNCE_MS } from '@/sync/sync-engine';

import { FakeICloudAccount } from '../../dev/fakes/fake-icloud-account';
import { FakeICloudModule } from '../../dev/fakes/fake-icloud-module';
import { encodeStoredData } from '../../dev/sample-data/stored-data';
import { createTaskFixture, NOW_MS } from '../support/fixtures';
import { mockCalendar, renderProductionEntry } from '../support/production-entry';
import { advanceClock } from '../support/render-app';
import {
  listDocumentNames,
  readUploadedTasks,
  serializeVersion1Tasks,
} from '../support/sync-client';
import { getTaskRow, pressControl } from '../support/user-actions';

const account = new FakeICloudAccount();
const iCloudSyncModule = new FakeICloudModule('phone', account);
const logError = jest.fn();

const report = createTaskFixture({ title: 'Report' });
const essay = createTaskFixture({ title: 'Essay' });
const invoice = createTaskFixture({ title: 'Invoice' });

function emitAppState(appState: AppStateStatus) {
  for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (eventName === 'change') listener(appState);
  }
}

async function uploadFiles() {
  await act(() => iCloudSyncModule.uploadFiles());
  await advanceClock(0);
}

async function launchUpgradedApp() {
  await account.writeFile('phone.jsonl', serializeVersion1Tasks([report, essay]), NOW_MS - DAY_MS);
  await account.writeFile('old.jsonl', serializeVersion1Tasks([invoice]), NOW_MS - 40 * DAY_MS);
  await account.setValue('old.jsonl', 'revision');
  await iCloudSyncModule.downloadFiles();
  const syncMetadata = { accountId: iCloudSyncModule.accountHash };
  await AsyncStorage.multiSet(encodeStoredData({ tasks: [report, essay], syncMetadata }));

  await renderProductionEntry({ iCloudSyncModule });
  await advanceClock(2 * SYNC_DEBOUNCE_MS);
  await uploadFiles();
  await uploadFiles();
  return { documentNames: await listDocumentNames(account), values: await account.getValues() };
}

async function completeAndLeaveApp() {
  await pressControl('checkbox', /Report/);
  await act(async () => emitAppState('background'));
  await uploadFiles();
  const backgroundCalls = iCloudSyncModule.calls.filter((name) => name.endsWith('BackgroundTask'));
  await act(async () => emitAppState('active'));
  return { tasks: await readUploadedTasks(account), backgroundCalls };
}

async function completeDuringHungWrite() {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(logError);
  iCloudSyncModule.onCall = (name) => (name === 'writeFile' ? new Promise(() => {}) : undefined);
  await pressControl('checkbox', /Essay/);
  await advanceClock(SYNC_DEBOUNCE_MS);
  iCloudSyncModule.setFailingMethod(null);
  await advanceClock(NATIVE_CALL_TIMEOUT_MS + RETRY_DELAYS_MS[0]);
  await uploadFiles();
  consoleSpy.mockRestore();
  return readUploadedTasks(account);
}

async function changeTimeZone() {
  mockCalendar.timeZone = 'Europe/Berlin';
  await advanceClock(30 * SECOND_MS);
  return getTaskRow('Invoice').props.accessibilityLabel;
}

async function runSession() {
  const results = {
    afterLaunch: await launchUpgradedApp(),
    afterBackground: await completeAndLeaveApp(),
    tasksAfterHungWrite: await completeDuringHungWrite(),
    rowLabelAfterZoneChange: await changeTimeZone(),
  };
  screen.unmount();
  return results;
}

let results: Awaited<ReturnType<typeof runSession>>;

beforeAll(async () => {
  results = await runSession();
});

it("replaces version 1's account hash with the identity token", async () => {
  expect(await AsyncStorage.getItem('dueline/state/settings')).toContain(
    `"accountId":"${account.id}#`,
  );
});

it("deletes a retired device's file", () => {
  expect(results.afterLaunch.documentNames).toEqual(['phone.jsonl']);
});

it("removes a retired device's key-value entry", () => {
  expect(Object.keys(results.afterLaunch.values)).toEqual(['phone.jsonl']);
});

it('uploads an edit when the app goes to the background', () => {
  expect(results.afterBackground.tasks).toContainEqual(
    expect.objectContaining({ title: 'Report', status: 'done' }),
  );
});

it('runs that upload in a background task', () => {
  expect(results.afterBackground.backgroundCalls).toEqual([
    'beginBackgroundTask',
    'endBackgroundTask',
  ]);
});

it('retries a write that hung', () => {
  expect(results.tasksAfterHungWrite).toContainEqual(
    expect.objectContaining({ title: 'Essay', status: 'done' }),
  );
});

it('logs that timeout to the console', () => {
  expect(logError.mock.calls).toMatchObject([
    ['iCloud sync failed', { message: expect.stringMatching(/^writeFile did not settle/) }],
  ]);
});

it('follows a new time zone while the app stays open', () => {
  expect(results.rowLabelAfterZoneChange).toContain('20:20');
});
