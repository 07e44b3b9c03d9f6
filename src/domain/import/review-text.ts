import type { ImportedDeadline } from './import-result';
import { MAX_DETAIL_COUNT, MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../limits';
import { validateDetail } from '../tasks/task-validation';
import { isBlank, normalizeLine, truncateText } from '../text/strings';
import type { Detail } from '../types';

type ImportedText = Pick<ImportedDeadline, 'title' | 'notes' | 'details'>;

export interface FittedText extends ImportedText {
  /** Whether the title or the notes had to be cut. */
  readonly isShortened: boolean;
}

const UNTITLED_TITLE = 'Untitled';

/** Returns the title that a task would get from `text`. */
export function fitTitle(text: string): string {
  const line = normalizeLine(text);
  return isBlank(line) ? UNTITLED_TITLE : truncateText(line, MAX_TITLE_LENGTH);
}

function isValidDetail(detail: Detail, index: number): boolean {
  return index < MAX_DETAIL_COUNT && validateDetail(detail) === null;
}

/** Fits imported text to the limits of a task. A title or a detail that is too long starts the notes. */
export function fitImportedText({ title, notes, details }: ImportedText): FittedText {
  const fullTitle = normalizeLine(title);
  const isTitleShortened = truncateText(fullTitle, MAX_TITLE_LENGTH) !== fullTitle;
  const overflowingDetails = details.filter((detail, index) => !isValidDetail(detail, index));
  const fullNotes = [
    isTitleShortened ? fullTitle : '',
    ...overflowingDetails.map(({ label, value }) => `${label}: ${value}`),
    notes.trim(),
  ]
    .filter((paragraph) => paragraph !== '')
    .join('\n\n');
  const fittedNotes = truncateText(fullNotes, MAX_NOTES_LENGTH);

  return {
    title: fitTitle(fullTitle),
    notes: fittedNotes,
    details: details.filter(isValidDetail),
    isShortened: isTitleShortened || fittedNotes !== fullNotes,
  };
}
