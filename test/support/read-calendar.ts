import { parseCalendar } from '@/domain/import/parse-calendar';

import { createCalendar } from './calendar-fixtures';
import { createParseContext } from './parse-context';

export const PARSE_CONTEXT = createParseContext();

/** Returns the content of a calendar of `components`, and throws if it is refused. */
export function readCalendar(components: readonly string[], parseContext = PARSE_CONTEXT) {
  const result = parseCalendar(createCalendar(...components), parseContext);
  if (!result.isValid) throw new Error(`Expected a valid calendar, got error "${result.error}"`);
  return result;
}

export function readDeadlines(...components: string[]) {
  return readCalendar(components).deadlines;
}
