/** The form of a text that the parser's patterns run on. */
import { normalizeDigits } from '../text/digits';
import { isBlank } from '../text/strings';

export interface Span {
  readonly startIndex: number;
  readonly endIndex: number;
}

export interface ScanText {
  readonly source: string;
  /** With ASCII digits and punctuation, single spaces, and "|" for a tab or a line break. */
  readonly casedText: string;
  /** `casedText` in lower case, with web and email addresses masked. */
  readonly text: string;
  /** For each index of `text`, and for its end, the index in `source`. */
  readonly sourceIndexes: readonly number[];
}

/** Text beyond this many characters is not read. */
export const MAX_SCANNED_LENGTH = 10_000;
/** A rule sees only this many characters on each side, which keeps its cost constant. */
const CONTEXT_LENGTH = 48;
const ADDRESS_PATTERN = /:\/\/|www\.|\w@[a-z][\w-]{0,63}\.[a-z]/;

function normalizeCharacter(character: string): string {
  if (character >= ' ' && character <= '~') return character;
  if (/[\t\n\r]/.test(character)) return '|';
  if (/\s/.test(character)) return ' ';
  if (/[\u2010-\u2015\u2212]/.test(character)) return '-';
  if (/[‘’]/.test(character)) return "'";
  if (/[“”]/.test(character)) return '"';
  if (/[\uff01-\uff5eˢᵗⁿᵈʳʰ]/.test(character)) return character.normalize('NFKC');
  return isBlank(character) ? '' : normalizeDigits(character);
}

export function createScanText(source: string): ScanText {
  const characters: string[] = [];
  const sourceIndexes: number[] = [];
  let sourceIndex = 0;
  for (const sourceCharacter of source.slice(0, MAX_SCANNED_LENGTH)) {
    const character = normalizeCharacter(sourceCharacter);
    if (character !== ' ' || characters[characters.length - 1] !== ' ') {
      if (character !== '') characters.push(character);
      for (let unit = 0; unit < character.length; unit += 1) sourceIndexes.push(sourceIndex + unit);
    }
    sourceIndex += sourceCharacter.length;
  }
  sourceIndexes.push(sourceIndex);

  const casedText = characters.join('');
  // Only ASCII letters change case, because "İ" would change length.
  const text = casedText
    .replace(/[A-Z]+/g, (letters) => letters.toLowerCase())
    .replace(/[^ |]{6,}/g, (word) => (ADDRESS_PATTERN.test(word) ? '•'.repeat(word.length) : word));
  return { source, casedText, text, sourceIndexes };
}

export function getSourceSpan({ sourceIndexes }: ScanText, span: Span): Span {
  return {
    startIndex: sourceIndexes[span.startIndex] ?? 0,
    endIndex: sourceIndexes[span.endIndex] ?? 0,
  };
}

export function getSpanText(text: string, { startIndex, endIndex }: Span): string {
  return text.slice(startIndex, endIndex);
}

export function getSourceText(scan: ScanText, span: Span): string {
  return getSpanText(scan.source, getSourceSpan(scan, span));
}

export function getTextBefore(text: string, { startIndex }: Span): string {
  return text.slice(Math.max(0, startIndex - CONTEXT_LENGTH), startIndex);
}

export function getTextAfter(text: string, { endIndex }: Span): string {
  return text.slice(endIndex, endIndex + CONTEXT_LENGTH);
}

export function getTextBetween(text: string, left: Span, right: Span): string {
  return text.slice(left.endIndex, right.startIndex);
}

/** Returns whether no word comes before `span`, so that the title follows it: "May 15 Essay". */
export function isLeadingSpan(text: string, span: Span): boolean {
  return !/[a-z]/.test(getTextBefore(text, span));
}

/** Returns the pieces of `text` around `spans`, which may overlap. */
export function splitAroundSpans(text: string, spans: readonly Span[]): string[] {
  const pieces: string[] = [];
  let index = 0;
  for (const span of [...spans].sort((left, right) => left.startIndex - right.startIndex)) {
    pieces.push(text.slice(index, span.startIndex));
    index = Math.max(index, span.endIndex);
  }
  return [...pieces, text.slice(index)];
}
