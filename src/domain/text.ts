export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Latin letters whose diacritic is not a combining mark, and the iOS keyboard's smart quotes. */
const PLAIN_CHARACTERS: Readonly<Record<string, string>> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACEABLE_CHARACTER_PATTERN = new RegExp(
  `[${Object.keys(PLAIN_CHARACTERS).join('')}]`,
  'g',
);

/** Returns `text` in lower case without accents, for comparison in a search. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(REPLACEABLE_CHARACTER_PATTERN, (character) => PLAIN_CHARACTERS[character] ?? '');
}

/** Returns a non-negative integer with thousands separators: "5,000". */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns "1 task" or "5,000 tasks" for a `noun` with a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Compares by code unit, which is the same on every device, unlike `localeCompare`. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Joins pasted lines with a space, and trims white space and zero-width spaces from both ends. */
export function normalizeLine(text: string): string {
  return text
    .split(/[\t\n\r\u2028\u2029]/)
    .map((line) => line.replace(/^[\s\u200b]+|\u200b+$/g, '').trim())
    .filter(Boolean)
    .join(' ');
}

/** Returns whether the first letter of `text` belongs to a right-to-left script. */
export function isRightToLeft(text: string): boolean {
  const firstLetter = /\p{L}/u.exec(text)?.[0] ?? '';
  return /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/.test(firstLetter);
}
