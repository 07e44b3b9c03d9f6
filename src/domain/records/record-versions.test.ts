import fc from 'fast-check';

import {
  expireDeletedContent,
  getNextUpdatedAt,
  indexRecords,
  mergeRecords,
} from './record-versions';
import {
  createPresetFixture,
  createTaskFixture,
  getInstantFromNow,
  NOW_MS,
} from '../../../test/support/fixtures';
import { DAY_MS } from '../time/instant';
import type { SyncRecord } from '../types';

describe('mergeRecords', () => {
  // Few distinct values make ties frequent. Devices may also order a record's keys differently.
  const id = fc.constantFrom('a', 'b', 'c');
  const updatedAt = fc.constantFrom(0, 1).map(getInstantFromNow);
  const fullRecord = fc.record({
    id,
    updatedAt,
    deleted: fc.boolean(),
    title: fc.constantFrom('Report', 'Résumé'),
  });
  const record = fc.oneof(
    fullRecord,
    fullRecord.map(
      (fields) => Object.fromEntries(Object.entries(fields).reverse()) as typeof fields,
    ),
    fc.record({ id, updatedAt, deleted: fc.constant(true) }),
  );
  const recordList = fc.uniqueArray(record, { selector: (fields) => fields.id });
  const parameters = { seed: 2027, numRuns: 500 };

  function expectSameRecords(left: readonly SyncRecord[], right: readonly SyncRecord[]) {
    expect(indexRecords(left)).toEqual(indexRecords(right));
  }

  it('is commutative', () => {
    const property = fc.property(recordList, recordList, (first, second) =>
      expectSameRecords(mergeRecords(first, second), mergeRecords(second, first)),
    );
    fc.assert(property, parameters);
  });

  it('is associative', () => {
    const property = fc.property(recordList, recordList, recordList, (first, second, third) =>
      expectSameRecords(
        mergeRecords(mergeRecords(first, second), third),
        mergeRecords(first, mergeRecords(second, third)),
      ),
    );
    fc.assert(property, parameters);
  });

  it('is idempotent, and returns the same array when nothing changed', () => {
    const property = fc.property(recordList, recordList, (first, second) => {
      const mergedRecords = mergeRecords(first, second);
      const copies = [...first, ...second].map((fields) => ({ ...fields }));
      expect(mergeRecords(mergedRecords, copies)).toBe(mergedRecords);
    });
    fc.assert(property, parameters);
  });

  it.each([
    ['a later edit to a deletion', { deleted: true }, { updatedAt: getInstantFromNow(0) }],
    ['a deletion on a tie', { title: 'Z' }, { title: 'A', deleted: true }],
    ['the greater canonical JSON on any other tie', { title: 'A' }, { title: 'B' }],
  ])('prefers %s', (_title, localFields, remoteFields) => {
    const localTask = createTaskFixture({ id: 'a', ...localFields });
    const remoteTask = createTaskFixture({ id: 'a', ...remoteFields });

    expect(mergeRecords([localTask], [remoteTask])).toEqual([remoteTask]);
  });
});

it.each([
  [-5000, 0],
  [0, 1],
  [5000, 5001],
])('getNextUpdatedAt follows an edit at %d ms from now with %d ms', (previousMs, expectedMs) => {
  expect(getNextUpdatedAt(getInstantFromNow(previousMs), NOW_MS)).toBe(
    getInstantFromNow(expectedMs),
  );
});

describe.each([
  ['task', createTaskFixture],
  ['preset', createPresetFixture],
])('expireDeletedContent on a %s', (_kind, createRecord) => {
  const tombstone = { id: 'a', updatedAt: getInstantFromNow(-31 * DAY_MS), deleted: true };

  it('leaves only a tombstone 30 days after the deletion', () => {
    expect(expireDeletedContent([createRecord(tombstone)], NOW_MS)).toEqual([tombstone]);
  });

  it('keeps tombstones, recent deletions and old active records', () => {
    const records = [
      tombstone,
      createRecord({ deleted: true, updatedAt: getInstantFromNow(-29 * DAY_MS) }),
      createRecord({ updatedAt: getInstantFromNow(-400 * DAY_MS) }),
    ];

    expect(expireDeletedContent(records, NOW_MS)).toBe(records);
  });
});
