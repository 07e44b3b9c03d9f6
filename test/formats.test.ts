/**
 * Every later version must open the data that a released version wrote. A released version's
 * fixtures never change: `expected-state.json` holds the values that must survive, and a later
 * version may add to them.
 */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parseBackup } from '@/domain/records/backup';
import { isActiveRecord } from '@/domain/records/deletion';
import { SCHEMA_VERSION } from '@/domain/records/schemas';
import { parseSyncDocument } from '@/domain/records/sync-document';

import { startStore } from './support/start-store';
import { MemoryStorage } from '../dev/fakes/memory-storage';

const VERSIONS = Array.from({ length: SCHEMA_VERSION }, (_, index) => index + 1);

function readFixture(version: number, fileName: string) {
  return readFileSync(join(__dirname, `fixtures/v${version}`, fileName), 'utf8');
}

function readExpectedState(version: number) {
  return JSON.parse(readFixture(version, 'expected-state.json'));
}

async function openStorage(version: number) {
  const entries = Object.entries(JSON.parse(readFixture(version, 'storage.json')));
  return (await startStore({ storage: new MemoryStorage(entries) })).store.getState();
}

describe.each(VERSIONS)('version %i', (version) => {
  const { tasks, presets, focus } = readExpectedState(version);

  it('storage opens', async () => {
    expect(await openStorage(version)).toMatchObject({
      taskRecords: tasks,
      presetRecords: presets,
      focus,
    });
  });

  it('a synced document opens', async () => {
    const text = readFixture(version, 'sync.jsonl');

    expect(await parseSyncDocument(text, new AbortController().signal)).toMatchObject({
      recordSet: { tasks, presets },
      problem: null,
    });
  });

  it('a backup opens', () => {
    expect(parseBackup(readFixture(version, 'backup.json'))).toMatchObject({
      recordSet: { tasks: tasks.filter(isActiveRecord), presets: presets.filter(isActiveRecord) },
      exportedAt: '2027-01-12T19:20:00.000Z',
      invalidTaskCount: 0,
      invalidPresetCount: 0,
    });
  });
});

it("version 1's settings split into settings and sync metadata", async () => {
  const { lastSyncAt, syncAccountId, ...settings } = readExpectedState(1).settings;

  expect(await openStorage(1)).toMatchObject({
    settings: { ...settings, headsUpTime: '08:00' },
    syncMetadata: { lastSyncAt, accountId: syncAccountId },
  });
});

it("version 2's device state opens", async () => {
  const { settings, syncMetadata, snoozes } = readExpectedState(2);

  expect(await openStorage(2)).toMatchObject({ settings, syncMetadata, snoozes });
});

it('a change to the fields of a record raises SCHEMA_VERSION', async () => {
  const { taskRecords, presetRecords } = await openStorage(SCHEMA_VERSION);
  const { tasks, presets } = readExpectedState(SCHEMA_VERSION);

  expect({ taskRecords, presetRecords }).toEqual({ taskRecords: tasks, presetRecords: presets });
});
