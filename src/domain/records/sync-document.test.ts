import { EMPTY_RECORD_SET } from './merge';
import { createLineIndex, parseSyncDocument, serializeSyncDocument } from './sync-document';
import {
  createPresetFixture,
  createTaskFixture,
  createTombstoneFixture,
} from '../../../test/support/fixtures';
import type { RecordSet } from '../types';

const { signal } = new AbortController();
const recordSet: RecordSet = {
  tasks: [
    createTaskFixture({ notes: 'a\nb\r\nc\u2028📅', reminderOffsetsMinutes: [5] }),
    createTombstoneFixture('expired'),
  ],
  presets: [createPresetFixture()],
};

it('parses the records that it serialized', async () => {
  const text = await serializeSyncDocument(recordSet, signal);

  expect(await parseSyncDocument(text, signal)).toEqual({ recordSet, problem: null });
});

it('rejects a document that is truncated at any length', async () => {
  const text = await serializeSyncDocument(recordSet, signal);

  for (let length = 0; length < text.length; length += 1) {
    expect(await parseSyncDocument(text.slice(0, length), signal)).toEqual({
      recordSet: EMPTY_RECORD_SET,
      problem: 'invalid',
    });
  }
});

it('returns the object of a record that is in lineIndex', async () => {
  const text = await serializeSyncDocument(recordSet, signal);

  const document = await parseSyncDocument(
    text,
    signal,
    await createLineIndex([recordSet], signal),
  );

  expect(document.recordSet.tasks[0]).toBe(recordSet.tasks[0]);
});

it('does not accept a known preset in the place of a task', async () => {
  const text = await serializeSyncDocument(
    { tasks: recordSet.presets as never, presets: [] },
    signal,
  );

  const document = await parseSyncDocument(
    text,
    signal,
    await createLineIndex([recordSet], signal),
  );

  expect(document).toEqual({ recordSet: EMPTY_RECORD_SET, problem: 'invalid' });
});
