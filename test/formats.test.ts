/**
 * Every later version must open the data that version 1 wrote. When the model changes, update
 * `expected-state.json` and add a migration; the other fixture files never change.
 */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parseBackup } from '@/domain/records/backup';
import { isActiveRecord } from '@/domain/records/record-versions';
import { parseSyncDocument } from '@/domain/records/sync-document';
import { openRepository } from '@/store/repository';

import { MemoryStorage } from '../dev/fakes/memory-storage';

function readFixture(fileName: string) {
  return readFileSync(join(__dirname, 'fixtures/v1', fileName), 'utf8');
}

const { tasks, presets, focus, settings } = JSON.parse(readFixture('expected-state.json'));

it('opens version 1 storage', async () => {
  const storage = new MemoryStorage(Object.entries(JSON.parse(readFixture('storage.json'))));

  const { initialState } = await openRepository(storage);

  expect(initialState).toEqual({
    taskRecords: tasks,
    presetRecords: presets,
    focus,
    settings,
    skippedRecordCount: 0,
    hasNewSkippedRecords: false,
  });
});

it('opens a version 1 synced document', async () => {
  const document = await parseSyncDocument(readFixture('sync.jsonl'), new AbortController().signal);

  expect(document).toEqual({ recordSet: { tasks, presets }, problem: null });
});

it('opens a version 1 backup', () => {
  expect(parseBackup(readFixture('backup.json'))).toEqual({
    isValid: true,
    recordSet: { tasks: tasks.filter(isActiveRecord), presets: presets.filter(isActiveRecord) },
    exportedAt: '2027-01-12T19:20:00.000Z',
    invalidRecordCount: 0,
  });
});
