interface TextInsertion {
  readonly index: number;
  readonly text: string;
}

function countCommonPrefix(left: string, right: string): number {
  let length = 0;
  while (length < left.length && left[length] === right[length]) length += 1;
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
