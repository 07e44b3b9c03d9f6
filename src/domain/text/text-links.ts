/** Finds what can be opened in a user's text. Every URL is http, https, mailto or tel. */
import { LinkifyIt, type Match } from 'linkify-it';

export interface TextSegment {
  readonly text: string;
  /** When null, the segment is plain text. */
  readonly url: string | null;
}

/** The library knows the country domains and the oldest generic ones. */
const EXTRA_TOP_LEVEL_DOMAINS = 'app blog cloud dev int online page site tech wiki xyz'.split(' ');
/** These country domains are more often a file's extension, as in "main.py". */
const FILE_NAME_PATTERN = /^[^./]+\.(cc|md|ml|pl|ps|py|rs|sh)$/i;
/** The library would read a closing mark of bold text or code as part of the address. */
const MARKDOWN_MARK_PATTERN = /\*\*|`/g;

const PHONE_NUMBER_PATTERN = /^(?:tel:)?(?=(?:\D*\d){7,15}\D*$)\+?[\d\s().\u2010-\u2015-]+$/i;
/** Digits alone may be an id or an amount, so they must be written or labelled as a phone number. */
const PHONE_FORMAT_PATTERN = /^(tel:|\+|\(\d+\)|(1\W)?\d{3}\W\d{3}\W\d{4}$|0\d{1,4}(\s\d{2,})+$)/i;
const PHONE_LABEL_PATTERN = /\b(call|cell|contact|hotline|mobile|phone|tel|telephone)\b/i;

const linkify = new LinkifyIt({ fuzzyLink: true })
  .tlds(EXTRA_TOP_LEVEL_DOMAINS, true)
  .add('ftp:', null)
  .add('//', null);

function getMatchUrl({ schema, raw, url }: Match): string {
  if (schema === '') return `https://${raw}`;
  // Android matches a scheme by case, and a keyboard may have capitalized it.
  return schema + url.slice(schema.length);
}

/** Splits `text` around its web and email addresses. The segments join to exactly `text`. */
export function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let startIndex = 0;
  const unmarkedText = text.replace(MARKDOWN_MARK_PATTERN, (mark) => ' '.repeat(mark.length));
  for (const match of linkify.match(unmarkedText) ?? []) {
    if (FILE_NAME_PATTERN.test(match.raw) && match.schema === '') continue;
    segments.push({ text: text.slice(startIndex, match.index), url: null });
    segments.push({ text: match.raw, url: getMatchUrl(match) });
    startIndex = match.lastIndex;
  }
  segments.push({ text: text.slice(startIndex), url: null });
  return segments.filter((segment) => segment.text !== '');
}

/** Like `splitLinks`, except that a `value` that is a phone number is one link. */
export function splitDetailLinks(value: string, label: string): TextSegment[] {
  const text = value.trim();
  const isPhoneNumber =
    PHONE_NUMBER_PATTERN.test(text) &&
    (PHONE_FORMAT_PATTERN.test(text) || PHONE_LABEL_PATTERN.test(label));
  if (!isPhoneNumber) return splitLinks(text);
  // The "(0)" in "+44 (0)20" is dialled only without the country code.
  const number = text.replace(/(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');
  return [{ text, url: `tel:${number}` }];
}

/** Returns the first URL that a detail opens, or null when it has none. */
export function getDetailUrl(value: string, label = ''): string | null {
  return splitDetailLinks(value, label).find(({ url }) => url !== null)?.url ?? null;
}
