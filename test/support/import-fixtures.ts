import type { ImportedDeadline } from '@/domain/import/import-result';
import { createReviewRows, resolveReading } from '@/domain/import/review-rows';

import { NEW_YORK_REGION } from './fixtures';

/** By default it is a pasted "Essay" on 1 February 2027 that names neither a time nor a zone. */
export function createImportedDeadline(
  overrides: Partial<ImportedDeadline> = {},
): ImportedDeadline {
  const fields = {
    title: 'Essay',
    wallClock: '2027-02-01T17:00',
    timeZone: NEW_YORK_REGION.timeZone,
    hasOwnTime: false,
    hasOwnZone: false,
    uncertaintyReason: null,
    alternatives: [],
    rangeText: null,
    notes: '',
    details: [],
    repeat: null,
    calendarTaskId: null,
    ...overrides,
  };
  return { ...fields, ...resolveReading(fields) };
}

export function createRowFixture(overrides: Partial<ImportedDeadline> = {}) {
  return createReviewRows([createImportedDeadline(overrides)])[0];
}
