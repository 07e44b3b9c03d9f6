/** Chooses which of the dates in a row is its deadline, and what remains as its title. */
import { type RowEntry, scanLine } from './list-entries';
import { hasLetter, joinCells, splitCells } from './list-lines';
import type { Candidate } from '../deadline-parser/find-candidates';
import type { ParserSettings } from '../deadline-parser/parse-context';
import { findMainDate, isAbsoluteDate, listDateParts } from '../deadline-parser/phrase';
import { removePhrases } from '../deadline-parser/remove-phrases';
import { resolvePhrase } from '../deadline-parser/resolve-phrase';
import { getTextBefore, getTextBetween, type Span } from '../deadline-parser/scan-text';
import { WEEKDAY } from '../deadline-parser/vocabulary';
import { compareStrings } from '../text/strings';

export interface RowChoice {
  readonly candidate: Candidate;
  /** Other ways to read the words of `candidate`, and other deadlines that the row states. */
  readonly rivals: readonly Candidate[];
  readonly title: string;
  /** True when the row says that something is due on a day that was not chosen. */
  readonly mayBeOtherDate: boolean;
}

const DUE_LABEL_PATTERN = /\b(?:due|deadline)\b[a-z ]{0,8}[ :(|-]*$/;
/** Words that introduce the date on which work starts. */
export const START_LABEL = 'out|released|assigned|available|posted|opens?';
const START_LABEL_PATTERN = new RegExp(`[\\s,:(-]{1,4}(?:${START_LABEL})(?: and)?$`, 'i');
const STARTS_WORK_PATTERN = new RegExp(`\\b(?:${START_LABEL})(?: on| from)?[ :(-]*$`);
const EMPTY_CELL_PATTERN = new RegExp(
  `^(?:${WEEKDAY}|tb[acd]|none|n/a|(?:not )?available|[\\d./-]+ (?:pts|points|marks))$`,
  'i',
);

function preferMatching(
  candidates: readonly Candidate[],
  isMatch: (candidate: Candidate) => boolean,
): readonly Candidate[] {
  const matches = candidates.filter(isMatch);
  return matches.length > 0 ? matches : candidates;
}

function isOverlapping(left: Span, right: Span): boolean {
  return left.startIndex < right.endIndex && right.startIndex < left.endIndex;
}

function isInDueColumn({ scan, header }: RowEntry, candidate: Candidate): boolean {
  const [firstColumn = 0, lastColumn = 0] = [candidate.startIndex, candidate.endIndex].map(
    (index) => scan.text.slice(0, index).split('|').length - 1,
  );
  return (
    header?.dueColumnIndexes.some((column) => column >= firstColumn && column <= lastColumn) ??
    false
  );
}

function isTitleCell(cell: string): boolean {
  return hasLetter(cell) && !EMPTY_CELL_PATTERN.test(cell.trim());
}

/** Returns the work that a class schedule names in its "Due" column, or an empty string. */
function readDueCells({ text, header }: RowEntry, settings: ParserSettings): string {
  if (!header?.hasDateColumn) return '';
  const cells = splitCells(text).filter((_cell, index) => header.dueColumnIndexes.includes(index));
  const titles = cells.map((cell) => {
    const { scan, candidates } = scanLine(cell, settings);
    return removePhrases(scan, candidates[0]?.spans ?? []);
  });
  return joinCells(titles.filter(isTitleCell));
}

function readTitle(row: RowEntry, candidates: readonly Candidate[]): string {
  const remainder = removePhrases(
    row.scan,
    candidates.flatMap(({ spans }) => spans),
  );
  const title = candidates.length > 1 ? remainder.replace(START_LABEL_PATTERN, '') : remainder;
  return joinCells(splitCells(title).filter(isTitleCell));
}

/** A date that does not exist sorts first, so that no other date is taken in its place. */
function findLatest(
  candidates: readonly Candidate[],
  settings: ParserSettings,
): Candidate | undefined {
  if (candidates.length === 1) return candidates[0];
  return candidates
    .map((candidate) => ({
      candidate,
      sortKey: resolvePhrase(candidate.parts, settings)[0]?.deadlineUtc ?? '~',
    }))
    .sort((left, right) => compareStrings(right.sortKey, left.sortKey))[0]?.candidate;
}

/**
 * Returns whether `other` is a deadline of its own, as in "Draft Feb 3; final Feb 17", and not the
 * day on which the work that is due at `candidate` starts, as in "Lab 2 Feb 2 Feb 16".
 */
function isSeparateDeadline(row: RowEntry, candidate: Candidate, other: Candidate): boolean {
  const { text } = row.scan;
  if (STARTS_WORK_PATTERN.test(getTextBefore(text, other))) return false;
  if (other.startIndex > candidate.startIndex || isInDueColumn(row, other)) return true;
  const textBetween = getTextBetween(text, other, candidate);
  return hasLetter(textBetween) && !textBetween.includes('|');
}

/** A date under "Due" wins, then one after "due", and then the latest. */
export function chooseRowDeadline(row: RowEntry, settings: ParserSettings): RowChoice | null {
  const dates = preferMatching(row.candidates, ({ parts }) => isAbsoluteDate(findMainDate(parts)));
  const distinctDates = dates.filter(
    (candidate, index) => !dates.slice(0, index).some((other) => isOverlapping(candidate, other)),
  );
  const finalists = preferMatching(
    preferMatching(distinctDates, (candidate) => isInDueColumn(row, candidate)),
    (candidate) => DUE_LABEL_PATTERN.test(getTextBefore(row.scan.text, candidate)),
  );
  const candidate = findLatest(finalists, settings);
  if (!candidate) return null;

  const dueCellTitle = readDueCells(row, settings);
  const missesDueColumn =
    (row.header?.dueColumnIndexes.length ?? 0) > 0 &&
    !isInDueColumn(row, candidate) &&
    dueCellTitle === '';
  // In "Feb 1-5: quiz on Tuesday", the weekday picks a day of the range.
  const isRange = listDateParts(candidate.parts)[0]?.rangeText !== undefined;
  const missesDueDay = row.candidates.some(
    (other) =>
      !dates.includes(other) && (isRange || other.role === 'due' || isInDueColumn(row, other)),
  );
  const otherDeadlines = finalists.filter(
    (other) =>
      other !== candidate && (finalists.length > 2 || isSeparateDeadline(row, candidate, other)),
  );
  const otherReadings = dates.filter(
    (other) => other !== candidate && isOverlapping(other, candidate),
  );
  return {
    candidate,
    rivals: [...otherReadings, ...otherDeadlines],
    title: row.sharedTitle ?? (dueCellTitle || readTitle(row, distinctDates)),
    mayBeOtherDate: missesDueColumn || missesDueDay,
  };
}
