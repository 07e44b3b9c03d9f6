import { createSyncEngine } from '@/sync/sync-engine';

import { FakeCloudSync, type FakeCloudSyncOptions, SLOW_RESPONSE_MS } from './fake-cloud-sync';
import { MemoryFiles } from './memory-files';
import { createTaskFixture, NOW_MS } from '../../test/support/fixtures';
import { startStore } from '../../test/support/start-store';
import { getOpenTitles, getSyncState } from '../../test/support/sync-client';

const POLL_INTERVAL_MS = 2000;
let files: MemoryFiles;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  files = new MemoryFiles();
});

/** Starts a device with one task, whose title is `deviceId`. */
async function startDevice(deviceId: string, options: Partial<FakeCloudSyncOptions> = {}) {
  const { store, device, storage } = await startStore({
    tasks: [createTaskFixture({ title: deviceId })],
  });
  const cloudSync = new FakeCloudSync({ files, accountId: 'account-1', deviceId, ...options });
  const engine = createSyncEngine({ store, device, storage, cloudSync });
  const stopEngine = engine.start();
  await jest.advanceTimersByTimeAsync(0);
  return { store, cloudSync, engine, stopEngine };
}

it('shares tasks within an account', async () => {
  await startDevice('phone');

  expect(getOpenTitles(await startDevice('tablet'))).toEqual(['phone', 'tablet']);
});

it('shares nothing between accounts', async () => {
  await startDevice('phone', { accountId: 'account-2' });

  expect(getOpenTitles(await startDevice('tablet'))).toEqual(['tablet']);
});

describe.each(['signed-out', 'full', 'unreachable'] as const)('mode %s', (mode) => {
  it('is reported and uploads nothing', async () => {
    const phone = await startDevice('phone', { mode });

    expect(getSyncState(phone).status).toBe(mode);
    expect(getOpenTitles(await startDevice('tablet'))).toEqual(['tablet']);
  });

  it('uploads once the mode is available', async () => {
    const phone = await startDevice('phone', { mode });

    phone.cloudSync.setMode('available');
    await jest.runAllTimersAsync();

    expect(getOpenTitles(await startDevice('tablet'))).toEqual(['phone', 'tablet']);
  });
});

it('pulls in mode full', async () => {
  await startDevice('phone');

  expect(getOpenTitles(await startDevice('tablet', { mode: 'full' }))).toEqual(['phone', 'tablet']);
});

it('delays the pull and the push in mode slow', async () => {
  const phone = await startDevice('phone', { mode: 'slow' });

  await jest.advanceTimersByTimeAsync(2 * SLOW_RESPONSE_MS - 1);
  expect(getSyncState(phone).status).toBe('syncing');
  await jest.advanceTimersByTimeAsync(1);
  expect(getSyncState(phone).status).toBe('synced');
});

it('reports a new account id', async () => {
  const phone = await startDevice('phone');

  phone.cloudSync.setAccountId('account-2');
  await jest.runAllTimersAsync();

  expect(getSyncState(phone).status).toBe('account-changed');
});

it('stores an invalid document on demand', async () => {
  const phone = await startDevice('phone');

  await phone.cloudSync.writeDocument('tablet', '{"schemaVersion":2}');
  await phone.engine.syncNow();

  expect(getSyncState(phone).documentProblem).toBe('newer-version');
});

describe('polling', () => {
  it("detects another device's write", async () => {
    const phone = await startDevice('phone', { pollIntervalMs: POLL_INTERVAL_MS });
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
    await startDevice('tablet');

    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

    expect(getOpenTitles(phone)).toEqual(['phone', 'tablet']);
  });

  it('reads only metadata when nothing changed', async () => {
    await startDevice('phone', { pollIntervalMs: POLL_INTERVAL_MS });
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
    const readFile = jest.spyOn(files, 'readFile');

    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

    expect(readFile.mock.calls).toEqual([['cloud/account-1/metadata/phone.jsonl.json']]);
  });

  it('stops with the engine', async () => {
    const phone = await startDevice('phone', { pollIntervalMs: POLL_INTERVAL_MS, mode: 'slow' });

    phone.stopEngine();

    expect(jest.getTimerCount()).toBe(0);
  });
});
