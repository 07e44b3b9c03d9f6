/** Splits pasted text into lines without bullets or Markdown. A tab separates the cells of a table. */
import { convertDelimitersToTabs } from './list-csv';
import { isBlank } from '../text/strings';

export interface ListLine {
  readonly text: string;
  readonly followsBlankLine: boolean;
  readonly isMarkdownHeading: boolean;
}

const LINE_PATTERN = /([^\n\r\v\f\u0085\u2028\u2029]*)(?:\r\n|[^]|$)/g;
const HEADING_PATTERN = /^ {0,3}#{1,6} /;
const BULLET_PATTERN =
  /^(?:[\s>]{0,24}(?:[-*+–—o](?=\s)|[•◦▪▫■□●○‣⁃·►▶➤→✓✔☐\uf0a7\uf0b7]|\(?(?:\d{1,3}|[a-z])[.)](?=\s))|(?:> ?){1,8}) ?(?:\[[ xX]\] )?/;
/** A struck-out date has been replaced by another. */
const STRUCK_TEXT_PATTERN = /~~[^~]{1,200}~~|<(del|s|strike)>[^<]{0,200}<\/\1>/gi;
const LINK_PATTERN = /\[([^[\]]{1,200})\]\([^()\s]{1,500}\)/g;
const EMPHASIS_PATTERN = /\*+|`|__+|(?<!\w)_|_(?!\w)|<\/?(?:b|i|u|em|strong|sup|mark)>/gi;
const SPACE_PATTERN = /<br ?\/?>|&nbsp;|\.{4,}|…{2,}/gi;
/** Words alone hold no markup, unless the first is the bullet "o". */
const PLAIN_LINE_PATTERN = /^(?! *o )[a-z\d ]*$/i;
/** A horizontal rule, or the line below the header of a Markdown table. */
const RULE_PATTERN = /^[\s|:=+–—-]*$/;

function removeMarkup(line: string): string {
  if (PLAIN_LINE_PATTERN.test(line)) return line.trim();
  const text = line
    .replace(HEADING_PATTERN, '')
    .replace(BULLET_PATTERN, '')
    .replace(STRUCK_TEXT_PATTERN, '')
    .replace(LINK_PATTERN, '$1')
    .replace(EMPHASIS_PATTERN, '')
    .replace(SPACE_PATTERN, ' ');
  const row = text.includes('|')
    ? text.trim().replace(/^\||\|$/g, '')
    : convertDelimitersToTabs(text);
  return row
    .split(/[\t|]/)
    .map((cell) => cell.trim())
    .join('\t');
}

/** Yields the lines that hold text. It is lazy, so that a caller can stop early. */
export function* iterateLines(text: string): Generator<ListLine> {
  let followsBlankLine = false;
  for (const [, line = ''] of text.matchAll(LINE_PATTERN)) {
    const lineText = removeMarkup(line);
    if (RULE_PATTERN.test(lineText) || isBlank(lineText)) {
      followsBlankLine = true;
      continue;
    }
    yield { text: lineText, followsBlankLine, isMarkdownHeading: HEADING_PATTERN.test(line) };
    followsBlankLine = false;
  }
}

export function splitCells(text: string): string[] {
  return text.split('\t');
}

/** Returns the cells that hold text, as one line. */
export function joinCells(cells: readonly string[]): string {
  return cells
    .map((cell) => cell.trim())
    .filter(Boolean)
    .join(' – ');
}

export function hasLetter(text: string): boolean {
  return /[a-z\u00c0-\u1fff\u3040-\ud7ff]/i.test(text);
}
