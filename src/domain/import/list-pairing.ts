/** Joins a line that holds only a date to the line with its title, above or below it. */
import { type ListEntry, type RowEntry, scanLine } from './list-entries';
import { hasLetter } from './list-lines';
import { START_LABEL } from './list-row-choice';
import type { ScanOptions } from '../deadline-parser/find-parts';
import { removePhrases } from '../deadline-parser/remove-phrases';

/** The index of a title line minus that of its date line. */
type Direction = -1 | 1;

/** What may stand beside a date without being its title: "(firm)", "10 pts", "Date", "Out". */
const ANNOTATION_PATTERN = new RegExp(
  `\\([^()]*\\)|\\b(?:pts|points|marks|date|when|and|not|${START_LABEL})\\b`,
  'gi',
);
const OPEN_RANGE_PATTERN = /(?:[-–—]| to)$/;
const SECTION_TITLE_PATTERN = /\b(?:dates|deadlines|schedule|timeline|calendar)\b/i;

function isDateOnly(entry: ListEntry | undefined): entry is RowEntry {
  if (entry?.kind !== 'row') return false;
  const remainder = removePhrases(
    entry.scan,
    entry.candidates.flatMap(({ spans }) => spans),
  );
  return !hasLetter(remainder.replace(ANNOTATION_PATTERN, ''));
}

function canBeTitle(entry: ListEntry | undefined): entry is ListEntry {
  return entry?.kind === 'text' && !SECTION_TITLE_PATTERN.test(entry.text);
}

function replaceText(row: RowEntry, text: string, options: ScanOptions): RowEntry {
  return { ...row, ...scanLine(text, options), text, header: null };
}

/** Returns the text that joins `entry` to the row above, if it is its time or the end of its range. */
function getContinuationSeparator(row: RowEntry, entry: ListEntry): string | null {
  if (entry.kind === 'time') return '\t';
  return entry.kind === 'row' && OPEN_RANGE_PATTERN.test(row.text) && isDateOnly(entry)
    ? ' '
    : null;
}

/** A row takes at most one further line, so no text is scanned repeatedly. */
function joinContinuedLines(entries: readonly ListEntry[], options: ScanOptions): ListEntry[] {
  const joinedEntries: ListEntry[] = [];
  let openRow: RowEntry | null = null;
  for (const entry of entries) {
    const separator: string | null = openRow && getContinuationSeparator(openRow, entry);
    if (openRow && separator !== null) {
      joinedEntries[joinedEntries.length - 1] = replaceText(
        openRow,
        openRow.text + separator + entry.text,
        options,
      );
    } else {
      joinedEntries.push(entry);
    }
    openRow = separator === null && entry.kind === 'row' ? entry : null;
  }
  return joinedEntries;
}

/** Returns how well the neighbour of the date at `dateIndex` serves as its title. */
function scorePair(entries: readonly ListEntry[], dateIndex: number, direction: Direction): number {
  const [dateEntry, titleEntry] = [entries[dateIndex], entries[dateIndex + direction]];
  if (!dateEntry || !canBeTitle(titleEntry)) return 0;
  const [upperEntry, lowerEntry] =
    direction < 0 ? [titleEntry, dateEntry] : [dateEntry, titleEntry];
  const signs = [
    !lowerEntry.followsBlankLine,
    upperEntry.text.endsWith(':') || upperEntry.isMarkdownHeading,
    direction < 0 && /^\s*(?:due|deadline)\b/i.test(dateEntry.text),
    direction > 0 && /\bdue$/i.test(titleEntry.text),
  ];
  return 1 + signs.filter(Boolean).length;
}

/** Returns the entries with each pair as one row. The whole list takes one direction. */
export function pairTitlesWithDates(
  allEntries: readonly ListEntry[],
  options: ScanOptions,
): ListEntry[] {
  const entries = joinContinuedLines(allEntries, options);
  const dateIndexes = entries.flatMap((entry, index) => (isDateOnly(entry) ? [index] : []));
  const [aboveScore = 0, belowScore = 0] = ([-1, 1] as const).map((direction) =>
    dateIndexes.reduce((sum, index) => sum + scorePair(entries, index, direction), 0),
  );
  const direction: Direction = belowScore > aboveScore ? 1 : -1;
  const titleIndexes = new Set(
    dateIndexes.map((index) => index + direction).filter((index) => canBeTitle(entries[index])),
  );

  return entries.flatMap((entry, index) => {
    if (titleIndexes.has(index)) return [];
    if (entry.kind !== 'row' || !titleIndexes.has(index + direction)) return [entry];
    const row = replaceText(entry, `${entries[index + direction]?.text}\t${entry.text}`, options);
    return [{ ...row, hasDoubtfulTitle: aboveScore === belowScore }];
  });
}
