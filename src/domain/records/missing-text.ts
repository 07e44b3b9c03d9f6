/** Finds and adds what one version of the notes or details has that another lacks. */
import { markStep, parseStep } from '../tasks/note-steps';
import type { Detail } from '../types';

/** Returns the lines of `otherNotes` that `notes` lacks. A done step includes its open version. */
export function findMissingNotes(notes: string, otherNotes: string): string {
  const presentLines = new Set(
    notes.split('\n').flatMap((line) => [line.trim(), markStep(line, false).trim()]),
  );
  return otherNotes
    .split('\n')
    .filter((line) => line.trim() !== '' && !presentLines.has(line.trim()))
    .join('\n');
}

export function findMissingDetails(
  details: readonly Detail[],
  otherDetails: readonly Detail[],
): Detail[] {
  return otherDetails.filter(
    (other) => !details.some(({ label, value }) => label === other.label && value === other.value),
  );
}

/** Appends the lines that `notes` lacks, except that a done step ticks its open version. */
export function addMissingNotes(notes: string, otherNotes: string): string {
  const missingNotes = findMissingNotes(notes, otherNotes);
  if (missingNotes === '') return notes;

  const lines = notes.trim() === '' ? [] : notes.trimEnd().split('\n');
  for (const missingLine of missingNotes.split('\n')) {
    const openLine = markStep(missingLine, false).trim();
    const openIndex = parseStep(missingLine)?.isDone
      ? lines.findIndex((line) => line.trim() === openLine)
      : -1;
    if (openIndex === -1) lines.push(missingLine);
    else lines[openIndex] = missingLine;
  }
  return lines.join('\n');
}
