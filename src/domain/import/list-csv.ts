/** Rows whose cells are separated by commas or semicolons: "Essay 1,2/3/2027". */
import { MONTH, ORDINAL_SUFFIX, WEEKDAY } from '../deadline-parser/vocabulary';

const QUOTED_CELL = '(?<=^|[,;])"((?:[^"]|""){0,500})"(?=[,;]|$)';
/** The comma in "Feb 3,2027" and "Feb 3,10,17" belongs to the date. */
const DATE_COMMA = `(?<=${MONTH} \\d\\d?),\\d+(?![\\w/.:%-])`;
/** Unlike the punctuation of a sentence, a delimiter has no space after it. */
const DELIMITER = '[,;](?! )';
const TOKEN_PATTERN = new RegExp(`${QUOTED_CELL}|(${DATE_COMMA})|${DELIMITER}`, 'gi');
const DELIMITER_PATTERN = new RegExp(DELIMITER);

const DAY = `\\d\\d?${ORDINAL_SUFFIX}?`;
const NUMERIC_DATE = '\\d\\d?/\\d\\d?|\\d{1,4}[/.-]\\d\\d?[/.-]\\d{1,4}';
const NAMED_DATE = `(?:${MONTH} ${DAY}|${DAY}[ -]${MONTH})(?:[, -]{1,2}\\d{2,4})?`;
const TIME = '(?:,? |t| at )\\d\\d?(?::\\d\\d| ?[ap]m).{0,24}';
const DATE_CELL_PATTERN = new RegExp(
  `^(?:${WEEKDAY},? )?(?:${NUMERIC_DATE}|${NAMED_DATE})(?:${TIME})?$`,
  'i',
);
const HEADER_CELL_PATTERN = /^(?:due|deadline|(?:due )?date)$/i;

function replaceToken(_token: string, quotedText?: string, dateText?: string): string {
  return quotedText?.replaceAll('""', '"') ?? dateText ?? '\t';
}

/**
 * Returns `line` with tabs between its cells, if one cell is a date or the header of a date column.
 * Any other line, such as "Read 1,2,3 by Feb 3", is returned unchanged.
 */
export function convertDelimitersToTabs(line: string): string {
  if (line.includes('\t') || !DELIMITER_PATTERN.test(line)) return line;
  const row = line.replace(TOKEN_PATTERN, replaceToken);
  const hasDateColumn = row
    .split('\t')
    .some((cell) => DATE_CELL_PATTERN.test(cell) || HEADER_CELL_PATTERN.test(cell));
  return hasDateColumn ? row : line;
}
