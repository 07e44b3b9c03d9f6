import * as S from 'sury';

import { settingsSchema } from './device-schemas';
import { parseDocument, parseTaskRecord, serializeDocument } from './documents';
import { SCHEMA_VERSION } from './schemas';
import { createTaskFixture } from '../../../test/support/fixtures';
import { DEFAULT_SETTINGS } from '../defaults';

const contentSchema = S.object({ title: S.string });

it('parseDocument inverts serializeDocument', () => {
  const content = { title: 'Résumé "final"\n🎓' };

  expect(parseDocument(serializeDocument(content), contentSchema)).toEqual({
    isValid: true,
    content,
    schemaVersion: SCHEMA_VERSION,
  });
});

it.each([
  ['', 'not-json'],
  ['{"schemaVersion":1,"tit', 'not-json'],
  ['null', 'invalid-content'],
  ['{"title":"Report"}', 'invalid-content'],
  ['{"schemaVersion":1,"title":7}', 'invalid-content'],
  [`{"schemaVersion":${SCHEMA_VERSION + 1},"name":"Report"}`, 'newer-version'],
])('parseDocument reports %p as %s', (text, error) => {
  expect(parseDocument(text, contentSchema)).toEqual({ isValid: false, error });
});

it('parseTaskRecord does not read a damaged deleted task as a tombstone', () => {
  const damagedTask = { ...createTaskFixture({ deleted: true }), deadlineUtc: 'tomorrow' };

  expect(parseTaskRecord(damagedTask, SCHEMA_VERSION)).toBeUndefined();
});

it('a missing setting takes its default', () => {
  expect(S.parseOrThrow(settingsSchema, { zoneDisplay: 'task' })).toEqual({
    ...DEFAULT_SETTINGS,
    zoneDisplay: 'task',
  });
});
