import { parseDeadlineList } from '@/domain/import/parse-deadline-list';

import { createParseContext } from './parse-context';

export function parseLines(lines: readonly string[]) {
  return parseDeadlineList(lines.join('\n'), createParseContext());
}

/** Returns "Essay: 2027-02-03T17:00" for each row, followed by the reason if it is uncertain. */
export function listRows(lines: readonly string[]) {
  return parseLines(lines).deadlines.map(({ title, wallClock, uncertaintyReason }) =>
    `${title}: ${wallClock} ${uncertaintyReason ?? ''}`.trim(),
  );
}
