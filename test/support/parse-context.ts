import type { ParseContext } from '@/domain/deadline-parser/parse-deadline';

/** Returns an en-US device in New York on Tuesday 12 January 2027 at 14:20. */
export function createParseContext(overrides: Partial<ParseContext> = {}): ParseContext {
  return {
    nowMs: Date.parse('2027-01-12T19:20:30Z'),
    timeZone: 'America/New_York',
    locale: 'en-US',
    uses24HourClock: false,
    ...overrides,
  };
}
