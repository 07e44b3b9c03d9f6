import { EMPTY_RECORD_SET, parseSyncDocument, serializeSyncDocument } from './sync-document';
import {
  createPresetFixture,
  createTaskFixture,
  getInstantFromNow,
} from '../../../test/support/fixtures';
import type { RecordSet } from '../types';

const { signal } = new AbortController();
const recordSet: RecordSet = {
  tasks: [
    createTaskFixture({ notes: 'a\nb\r\nc\u2028📅', reminderOffsetsMinutes: [5] }),
    { id: 'expired', updatedAt: getInstantFromNow(0), deleted: true },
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
