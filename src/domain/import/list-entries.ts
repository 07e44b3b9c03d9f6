/** Classifies each line of a list as a row with a date, a heading, or other text. */
import {
  completeDefaults,
  isGeneralStatement,
  type ListDefaults,
  NO_DEFAULTS,
  readDefaults,
} from './list-heading';
import { hasLetter, iterateLines, type ListLine } from './list-lines';
import { readTableHeader, type TableHeader } from './list-table';
import { isTermOnly, readTerm, type Term } from './list-term';
import { type Candidate, findCandidates } from '../deadline-parser/find-candidates';
import type { ScanOptions } from '../deadline-parser/find-parts';
import { findMainDate, hasDate, isAbsoluteDate } from '../deadline-parser/phrase';
import { removePhrases } from '../deadline-parser/remove-phrases';
import { createScanText, type ScanText } from '../deadline-parser/scan-text';
import { findSharedPhrase } from '../deadline-parser/shared-phrase';
import { mayHoldDateOrTime, MONTH } from '../deadline-parser/vocabulary';

interface ScannedLine {
  readonly scan: ScanText;
  readonly candidates: readonly Candidate[];
  /** The title of a line that Share wrote. */
  readonly sharedTitle: string | null;
}

export interface RowEntry extends ListLine, ScannedLine {
  readonly kind: 'row';
  readonly header: TableHeader | null;
  /** What the headings above it have set. */
  readonly defaults: ListDefaults;
  /** The term that the nearest such heading above it names. */
  readonly term: Term | null;
  /** True when its title could also be the line on its other side. */
  readonly hasDoubtfulTitle: boolean;
  /** True when a line above names a date, a month or a week, to which a weekday here may belong. */
  readonly followsPeriod: boolean;
}

export type ListEntry =
  | RowEntry
  | (ListLine & { readonly kind: 'text' })
  /** A line with only a time, which may continue the row above it. */
  | (ListLine & { readonly kind: 'time' })
  | (ListLine & { readonly kind: 'heading'; readonly defaults: ListDefaults });

/** Lines whose date says when an email or a page was written. */
const METADATA_PATTERN = /^(?:sent:|(?:last )?(?:updated|modified)\b|on .{1,200} wrote:$)/i;
const PERIOD_HEADING_PATTERN = new RegExp(
  `^(?:(?:week|wk|module|unit) ?\\d|${MONTH}(?: \\d{4})?:?$)`,
);

function namesPeriod({ scan, candidates }: ScannedLine): boolean {
  return (
    PERIOD_HEADING_PATTERN.test(scan.text) ||
    candidates.some(({ parts }) => isAbsoluteDate(findMainDate(parts)))
  );
}

export function scanLine(text: string, options: ScanOptions): ScannedLine {
  const scan = createScanText(text);
  const sharedPhrase = findSharedPhrase(scan, options);
  return sharedPhrase
    ? { scan, candidates: [sharedPhrase.candidate], sharedTitle: sharedPhrase.title }
    : { scan, candidates: findCandidates(scan, options), sharedTitle: null };
}

/** Yields an entry for each line. It is lazy, so that a caller can stop early. */
export function* iterateEntries(text: string, options: ScanOptions): Generator<ListEntry> {
  let header: TableHeader | null = null;
  let defaults = NO_DEFAULTS;
  let followsTableRow = false;
  let hasSeenPeriod = false;
  let hasSeenRow = false;
  let term: Term | null = null;
  for (const line of iterateLines(text)) {
    const isTableRow = line.text.includes('\t');
    const canBeHeader = !followsTableRow || line.followsBlankLine;
    const followsPeriod = hasSeenPeriod;
    followsTableRow = isTableRow;
    if (!isTableRow && !mayHoldDateOrTime(line.text) && !isGeneralStatement(line.text)) {
      yield { kind: 'text', ...line };
      continue;
    }

    const scannedLine = scanLine(line.text, options);
    const [candidate] = scannedLine.candidates;
    if (namesPeriod(scannedLine)) hasSeenPeriod = true;

    if (candidate && hasDate(candidate.parts) && !METADATA_PATTERN.test(line.text)) {
      hasSeenRow = true;
      const rowHeader: TableHeader | null = isTableRow ? header : null;
      yield {
        ...line,
        ...scannedLine,
        kind: 'row',
        header: rowHeader,
        defaults,
        term,
        hasDoubtfulTitle: false,
        followsPeriod,
      };
      continue;
    }
    const lineTerm = readTerm(scannedLine.scan.text, hasSeenRow);
    const lineHeader = canBeHeader ? readTableHeader(line.text) : null;
    const lineDefaults = readDefaults(scannedLine.scan, candidate, lineHeader !== null);
    term = lineTerm ?? term;
    header = lineHeader ?? header;
    defaults = lineDefaults ? completeDefaults(lineDefaults, defaults) : defaults;
    if (lineHeader || lineDefaults || (lineTerm && isTermOnly(scannedLine.scan.text))) {
      yield { ...line, kind: 'heading', defaults };
    } else {
      const isTime = candidate && !hasLetter(removePhrases(scannedLine.scan, candidate.spans));
      yield { ...line, kind: isTime ? 'time' : 'text' };
    }
  }
}
