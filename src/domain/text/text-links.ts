export interface TextSegment {
  readonly text: string;
  readonly isLink: boolean;
}

/** A URL ends at white space, a quote, an em dash, CJK punctuation or the "](" of a Markdown link. */
const URL_PATTERN =
  /\bhttps?:\/\/(?:(?!\]\()[^\s\u200b<>"`“”«»—。，、！？；：（）「」『』【】])+/gi;
const OPENING_BRACKETS: Readonly<Record<string, string>> = { ')': '(', ']': '[', '}': '{' };

function endsWithSentencePunctuation(url: string): boolean {
  const lastCharacter = url.slice(-1);
  const openingBracket = OPENING_BRACKETS[lastCharacter];
  if (openingBracket === undefined) return /[.,;:!?'’…*]/.test(lastCharacter);
  return url.split(lastCharacter).length > url.split(openingBracket).length;
}

/** Splits plain text around its http and https links. The segments join to exactly `text`. */
export function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let startIndex = 0;
  for (const match of text.matchAll(URL_PATTERN)) {
    let url = match[0];
    while (endsWithSentencePunctuation(url)) url = url.slice(0, -1);
    if (url.endsWith('://')) continue;
    segments.push({ text: text.slice(startIndex, match.index), isLink: false });
    segments.push({ text: url, isLink: true });
    startIndex = match.index + url.length;
  }
  segments.push({ text: text.slice(startIndex), isLink: false });
  return segments.filter((segment) => segment.text !== '');
}
