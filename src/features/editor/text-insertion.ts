interface TextInsertion {
  readonly index: number;
  readonly text: string;
}

function countCommonPrefix(left: string, right: string): number {
  let length = 0;
  while (length < left.length && left[length] === right[length]) length += 1;
  return length;
}

function countCommonSuffix(left: string, right: string): number {
  let length = 0;
  while (length < left.length && left.at(-1 - length) === right.at(-1 - length)) length += 1;
  return length;
}

/**
 * Returns what was inserted into `previousText` to give `nextText`, or null for any other edit.
 * Where several indexes give the same text, `caretIndex` selects among them.
 */
export function findInsertion(
  previousText: string,
  nextText: string,
  caretIndex = previousText.length,
): TextInsertion | null {
  const insertedLength = nextText.length - previousText.length;
  if (insertedLength <= 0) return null;

  const prefixLength = countCommonPrefix(previousText, nextText);
  const index = [Math.min(caretIndex, prefixLength), prefixLength].find((candidateIndex) =>
    nextText.endsWith(previousText.slice(candidateIndex)),
  );
  return index === undefined
    ? null
    : { index, text: nextText.slice(index, index + insertedLength) };
}

/**
 * Infers a paste, which a text input does not report. Returns '' when at most one word was entered,
 * as by typing or autocorrection. When several words replace a selection, returns all of `nextText`.
 */
export function getPastedText(previousText: string, nextText: string): string {
  const prefixLength = countCommonPrefix(previousText, nextText);
  const remainingText = nextText.slice(prefixLength);
  const suffixLength = countCommonSuffix(previousText.slice(prefixLength), remainingText);
  const enteredText = remainingText.slice(0, remainingText.length - suffixLength);
  if (!/\s/.test(enteredText.trim())) return '';
  return findInsertion(previousText, nextText)?.text ?? nextText;
}
