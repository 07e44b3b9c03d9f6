/** The Unicode blocks of common scripts. Property escapes are a build option of Hermes. */
const LETTER_PATTERN = /[A-Za-z\u00c0-\u1fff\u3040-\ud7ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Returns whether the first letter of `text` belongs to a right-to-left script. */
export function isRightToLeft(text: string): boolean {
  const firstLetter = LETTER_PATTERN.exec(text)?.[0] ?? '';
  return /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/.test(firstLetter);
}
