import { z } from 'zod';

import { parseDocument, parseRecords, serializeDocument } from './documents';

const contentSchema = z.object({ title: z.string() });

it('parseDocument inverts serializeDocument', () => {
  const content = { title: 'Résumé "final"\n🎓' };

  expect(parseDocument(serializeDocument(content), contentSchema)).toEqual({
    isValid: true,
    content,
  });
});

it.each([
  ['', 'not-json'],
  ['{"schemaVersion":1,"tit', 'not-json'],
  ['null', 'invalid-content'],
  ['{"title":"Report"}', 'invalid-content'],
  ['{"schemaVersion":1,"title":7}', 'invalid-content'],
  ['{"schemaVersion":2,"name":"Report"}', 'newer-version'],
])('parseDocument reports %p as %s', (text, error) => {
  expect(parseDocument(text, contentSchema)).toEqual({ isValid: false, error });
});

it('parseRecords skips and counts invalid records', () => {
  expect(parseRecords([null, { title: 'Report' }, { title: 7 }], contentSchema)).toEqual({
    records: [{ title: 'Report' }],
    invalidCount: 2,
  });
});
