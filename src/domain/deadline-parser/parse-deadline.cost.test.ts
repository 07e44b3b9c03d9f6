import { Chrono } from 'chrono-node/en';

import { parseDeadline } from './parse-deadline';
import { findExactZones } from '../zones/zone-search';

jest.mock('../zones/zone-search', () => ({ findExactZones: jest.fn(() => []) }));

const CONTEXT = { nowMs: Date.parse('2027-01-12T19:20:00Z'), timeZone: 'UTC', locale: 'en-US' };

beforeEach(() => jest.clearAllMocks());

describe.each(['G', 'Grant report', 'Marketing deck', 'Form 1040'])(
  'parseDeadline("%s")',
  (title) => {
    it('does not search the zone index', () => {
      parseDeadline(title, CONTEXT);

      expect(findExactZones).not.toHaveBeenCalled();
    });

    it('does not run chrono', () => {
      const parseSpy = jest.spyOn(Chrono.prototype, 'parse');

      parseDeadline(title, CONTEXT);

      expect(parseSpy).not.toHaveBeenCalled();
      parseSpy.mockRestore();
    });
  },
);

it.each([
  ['Essay 3 days from now', '2027-01-15T17:00'],
  ['Essay 2 weeks before May 15', '2027-05-01T17:00'],
])('parseDeadline runs the relative offset parsers for "%s"', (title, expectedWallClock) => {
  expect(parseDeadline(title, CONTEXT)?.wallClock).toBe(expectedWallClock);
});
