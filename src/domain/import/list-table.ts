/** The header row of a pasted table. */
import { splitCells } from './list-lines';

export interface TableHeader {
  /** The columns named "Due" or "Deadline". */
  readonly dueColumnIndexes: readonly number[];
  /** True for a class schedule, in which a "Date" column has the day and "Due" names the work. */
  readonly hasDateColumn: boolean;
}

const MAX_LABEL_WORD_COUNT = 4;
const DUE_LABEL_PATTERN = /\b(?:due|deadlines?)\b/i;
const DATE_LABEL_PATTERN = /^(?:class |lecture )?(?:dates?|day|when)$/i;
const VALUE_PATTERN = /\d|\b(?:tb[acd]|to be)\b/i;

function isLabel(cell: string): boolean {
  const label = cell.replace(/\([^()]*\)/g, '').trim();
  return label.split(' ').length <= MAX_LABEL_WORD_COUNT && !VALUE_PATTERN.test(label);
}

/** Returns the header that `text`, a line without a date, is, if any. */
export function readTableHeader(text: string): TableHeader | null {
  const cells = splitCells(text);
  if (cells.filter(Boolean).length < 2 || !cells.every(isLabel)) return null;
  const dueColumnIndexes = cells.flatMap((cell, index) =>
    DUE_LABEL_PATTERN.test(cell) && !/\blate\b/i.test(cell) ? [index] : [],
  );
  const hasDateColumn = cells.some((cell) => DATE_LABEL_PATTERN.test(cell));
  return dueColumnIndexes.length > 0 || hasDateColumn ? { dueColumnIndexes, hasDateColumn } : null;
}
