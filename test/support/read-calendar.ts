import { parseCalendar } from '@/domain/import/parse-calendar';

import { createCalendar } from './calendar-fixtures';
import { NEW_YORK_REGION, NOW_MS } from './fixtures';

export const PARSE_CONTEXT = { ...NEW_YORK_REGION, nowMs: NOW_MS };

/** Returns the content of a calendar of `components`, and throws if it is refused. */
export function readCalendar(components: readonly string[], context = PARSE_CONTEXT) {
  const result = parseCalendar(createCalendar(...components), context);
  if (!result.isValid) throw new Error(`Expected a valid calendar, got error "${result.error}"`);
  return result;
}

export function readDeadlines(...components: string[]) {
  return readCalendar(components).deadlines;
}
