/**
 * Recognizes the form that Share writes: a title, "due", and then a weekday, date, year, time and
 * zone that end the text. Nothing in the title of such a line can change its deadline.
 */
import { type Candidate, findCandidates } from './find-candidates';
import type { ScanOptions } from './find-parts';
import { findMainDate, hasTime, hasZone, isAbsoluteDate, type Part } from './phrase';
import { getSourceText, type ScanText } from './scan-text';
import { WEEKDAY } from './vocabulary';

interface SharedPhrase {
  readonly title: string;
  readonly candidate: Candidate;
}

const DUE_WORD = ' due ';
const LEADING_WEEKDAY_PATTERN = new RegExp(`^${WEEKDAY} `);

function isFullySpecified(parts: readonly Part[]): boolean {
  const date = findMainDate(parts);
  return isAbsoluteDate(date) && date.year !== null && hasTime(parts) && hasZone(parts);
}

export function findSharedPhrase(scan: ScanText, options: ScanOptions): SharedPhrase | null {
  const dueIndex = scan.text.lastIndexOf(DUE_WORD);
  const startIndex = dueIndex + DUE_WORD.length;
  if (dueIndex < 0 || !LEADING_WEEKDAY_PATTERN.test(scan.text.slice(startIndex))) return null;

  const textWithoutTitle = '|'.repeat(dueIndex) + scan.text.slice(dueIndex);
  const [candidate, ...others] = findCandidates({ ...scan, text: textWithoutTitle }, options);
  if (candidate?.startIndex !== startIndex || others.length > 0) return null;
  const endsText = /^\)?[ |]*$/.test(scan.text.slice(candidate.endIndex));
  if (!endsText || !isFullySpecified(candidate.parts)) return null;
  return { title: getSourceText(scan, { startIndex: 0, endIndex: dueIndex }).trim(), candidate };
}
