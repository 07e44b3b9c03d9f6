/** Takes the words of a deadline out of a title, with the words and punctuation that introduce it. */
import { getSourceSpan, type ScanText, type Span } from './scan-text';

const SEPARATORS = '[\\s,;:@|·•→=–—-]';
const TRAILING_SEPARATOR_PATTERN = new RegExp(`${SEPARATORS}{1,24}$`);
const LEADING_SEPARATOR_PATTERN = new RegExp(`^(?:${SEPARATORS}|[.!?](?!\\w))+`);
const PREPOSITION_PATTERN =
  /(?:^|[\s(])(?:on or before|(?:by )?not? later than|(?:extended|postponed) to|by|on|at|for|from|before|until|till)$/i;
const LABEL_PATTERN =
  /(?:^|(?<=[\s([]))(?:(?:is |are |will be )?due(?: date)?(?: is)?|(?<!\b(?:the|a) )deadline(?: is)?)$/i;
const LEADING_FILLER_PATTERN = /^\s*(?:sharp|at the latest|local time)\b/i;
/** In "Turn the heating on tomorrow", "on" belongs to the title. */
const ADVERBIAL_PHRASE_PATTERN = /^(?:to|tm|in |within |every |each )/i;

function trimSeparators(text: string): string {
  return text.replace(TRAILING_SEPARATOR_PATTERN, '');
}

function removeLabel(text: string): string {
  return trimSeparators(trimSeparators(text).replace(LABEL_PATTERN, ''));
}

function removeIntroduction(textBefore: string, phraseText: string): string {
  const text = trimSeparators(textBefore);
  const keepsOn = /(?<!due) on$/i.test(text) && ADVERBIAL_PHRASE_PATTERN.test(phraseText);
  // A preposition before punctuation ends the title: "Things to work on: May 15".
  const isAttached =
    /^\s*@?\s*$/.test(textBefore.slice(text.length)) || /\b(?:by|due \w+)$/i.test(text);
  if (keepsOn || !isAttached) return removeLabel(text);
  return removeLabel(
    text.replace(PREPOSITION_PATTERN, (words) => (words.startsWith('(') ? '(' : '')),
  );
}

/** Returns `textAfter` without the brackets and quotes that close those opened in `phraseText`. */
function balanceBrackets(phraseText: string, textAfter: string): string {
  const hasOpenQuote = phraseText.split(/["“”]/).length % 2 === 0;
  const text = hasOpenQuote ? textAfter.replace(/^["”]/, '') : textAfter;
  const openCount = phraseText.split(/[([]/).length - phraseText.split(/[)\]]/).length;
  if (openCount === 0) return text;
  if (openCount < 0) return `)${text}`;
  if (/^\s*[)\]]/.test(text)) return text.replace(/^\s*[)\]]/, '');
  return text.includes(')') ? ` (${text.replace(LEADING_SEPARATOR_PATTERN, '')}` : text;
}

function joinAroundPhrase(textBefore: string, phraseText: string, textAfter: string): string {
  const head = removeIntroduction(textBefore, phraseText);
  const tail = balanceBrackets(phraseText, textAfter).replace(LEADING_FILLER_PATTERN, '');
  const bareTail = tail.replace(LEADING_SEPARATOR_PATTERN, '');
  if (/[([]$/.test(head)) {
    return /^[)\]]/.test(bareTail)
      ? joinAroundPhrase(head.slice(0, -1), '', bareTail.slice(1))
      : head + bareTail;
  }
  if (head === '')
    return removeLabel(
      bareTail.replace(/^(?:due|deadline)\s*:\s*/i, '').replace(/(?<=\bdue)\.$/i, ''),
    );
  if (bareTail === '') return head;
  return /^[\s,;:.!?)\]]/.test(tail) ? head + tail : `${head} ${tail}`;
}

/** Returns the source text without `spans`. The result is empty when no title remains. */
export function removePhrases(scan: ScanText, spans: readonly Span[]): string {
  const sourceSpans = spans
    .map((span) => getSourceSpan(scan, span))
    .sort((left, right) => right.startIndex - left.startIndex);
  const { source } = scan;
  // From the last span to the first, so that the text before each one is still unchanged.
  let title = source;
  let unchangedLength = source.length;
  for (const { startIndex, endIndex } of sourceSpans) {
    if (endIndex > unchangedLength) continue;
    const phraseText = source.slice(startIndex, endIndex);
    title = joinAroundPhrase(source.slice(0, startIndex), phraseText, title.slice(endIndex));
    unchangedLength = startIndex;
  }
  return spans.length > 0 ? title.trim() : removeLabel(title).trim();
}
