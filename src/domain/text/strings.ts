import { normalizeDigits } from './digits';

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Letter variants that Unicode does not decompose, and the iOS keyboard's smart quotes. */
const PLAIN_CHARACTERS: Readonly<Record<string, string>> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACEABLE_CHARACTER_PATTERN = new RegExp(
  `[${Object.keys(PLAIN_CHARACTERS).join('')}]`,
  'g',
);

/** Combining accents, Hebrew vowel points and Arabic vowel marks. */
const DIACRITIC_PATTERN = /[\u0300-\u036f\u05b0-\u05bd\u05c1\u05c2\u064b-\u065f]/g;
/** Soft hyphens, zero-width and direction marks, and the placeholder of a pasted attachment. */
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufffc]/g;

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

/** Returns whether `text` has no visible character. */
export function isBlank(text: string): boolean {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '').trim() === '';
}

/** Returns `text` in lower case, without accents and with ASCII digits, for comparison in a search. */
export function normalizeSearchText(text: string): string {
  // The first search normalizes every task, and on Android `normalize` is a call into Java.
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return normalizeDigits(text)
    .normalize('NFKD')
    .replace(DIACRITIC_PATTERN, '')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .toLowerCase()
    .replace(REPLACEABLE_CHARACTER_PATTERN, (character) => PLAIN_CHARACTERS[character] ?? '');
}

/** Compares by code unit, which is the same on every device, unlike `localeCompare`. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Joins pasted lines with a space, and trims white space and zero-width spaces from both ends. */
export function normalizeLine(text: string): string {
  return text
    .split(/[\t\n\v\f\r\u0085\u2028\u2029]/)
    .map((line) => /[^\s\u200b](.*[^\s\u200b])?/.exec(line)?.[0])
    .filter(Boolean)
    .join(' ');
}

/** Returns `text`, or its start and an ellipsis in `maxLength` code points. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // A code point has at most two code units.
  const codePoints = Array.from(text.slice(0, 2 * maxLength + 1));
  if (codePoints.length <= maxLength) return text;
  const prefix = codePoints.slice(0, maxLength - 1).join('');
  return `${prefix.trimEnd()}…`;
}
