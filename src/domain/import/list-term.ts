/** A heading that says in which year the rows below it fall: "Fall 2027", "2027-28", "March 2028". */
import { hasLetter } from './list-lines';
import { MONTH, readMonth } from '../deadline-parser/vocabulary';
import { addMonths } from '../time/wall-clock';

export interface Term {
  readonly startDate: string;
  /** The first day after the term. */
  readonly endDate: string;
  /** The start of the twelve months around the term, in which a date without a year is placed. */
  readonly earliestDate: string;
}

type MonthRange = readonly [firstMonth: number, monthCount: number];

const YEAR_MONTH_COUNT = 12;
const MAX_HEADING_LENGTH = 80;
/** The months after "March 2028" often have a heading without the year. */
const MONTH_HEADING_MONTH_COUNT = 6;
const CALENDAR_YEAR: MonthRange = [1, YEAR_MONTH_COUNT];
const ACADEMIC_YEAR: MonthRange = [8, 11];
const SEASONS: Readonly<Record<string, MonthRange>> = {
  winter: [1, 4],
  spring: [1, 6],
  summer: [5, 5],
  fall: [8, 6],
  autumn: [8, 6],
};

const YEAR = '(20\\d\\d)';
const SEASON = `(?:${Object.keys(SEASONS).join('|')})`;
const ACADEMIC_YEAR_PATTERN = new RegExp(
  `\\b(?:${SEASON} |academic year )?${YEAR} ?[-/] ?(?:20)?(\\d\\d)\\b(?![-/]\\d)`,
);
const SEASON_PATTERN = new RegExp(
  `\\b(${SEASON})(?: semester| term| quarter)?,? ${YEAR}\\b(?! ?[-/] ?\\d)`,
);
const MONTH_OR_YEAR_PATTERN = new RegExp(
  `^(?:(${MONTH}) )?${YEAR}(?: (?:dates|deadlines|schedule|calendar))?:?$`,
);
/** The deadlines of "Fall 2027 admissions" come before that term. */
const LATER_EVENT_PATTERN = /\b(?:admission|appl[iy]|intake|entry|internship|conference|workshop)/;

function createTerm(year: string, [firstMonth, monthCount]: MonthRange): Term {
  const startDate = addMonths(`${year}-01-01`, firstMonth - 1);
  return {
    startDate,
    endDate: addMonths(startDate, monthCount),
    earliestDate: addMonths(startDate, -Math.floor((YEAR_MONTH_COUNT - monthCount) / 2)),
  };
}

/**
 * Returns the term that `text`, the scan text of a line without a date, names. When `followsRow`,
 * the line must start with it, because "Field trip: summer 2028" is an item of the list.
 */
export function readTerm(text: string, followsRow: boolean): Term | null {
  if (text.length > MAX_HEADING_LENGTH || LATER_EVENT_PATTERN.test(text)) return null;
  const matchHeading = (pattern: RegExp): readonly (string | undefined)[] => {
    const match = pattern.exec(text);
    return match && (!followsRow || match.index === 0) ? match.slice(1) : [];
  };

  const [firstYear, secondYear] = matchHeading(ACADEMIC_YEAR_PATTERN);
  if (firstYear && (Number(firstYear) + 1) % 100 === Number(secondYear))
    return createTerm(firstYear, ACADEMIC_YEAR);

  const [season = '', seasonYear] = matchHeading(SEASON_PATTERN);
  const seasonMonths = SEASONS[season];
  if (seasonYear && seasonMonths) return createTerm(seasonYear, seasonMonths);

  const [month, year] = matchHeading(MONTH_OR_YEAR_PATTERN);
  return year
    ? createTerm(year, month ? [readMonth(month), MONTH_HEADING_MONTH_COUNT] : CALENDAR_YEAR)
    : null;
}

/** Returns whether `text` names a term and nothing else, so that it cannot be the title of a row. */
export function isTermOnly(text: string): boolean {
  return [ACADEMIC_YEAR_PATTERN, SEASON_PATTERN, MONTH_OR_YEAR_PATTERN].some(
    (pattern) => pattern.test(text) && !hasLetter(text.replace(pattern, '')),
  );
}
