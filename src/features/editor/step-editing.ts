/** The edits with which the notes field helps to write a list of steps. */
import { markStep, parseStep, STEP_PREFIX } from '@/domain/tasks/note-steps';

export interface NotesEdit {
  readonly notes: string;
  readonly caretIndex: number;
}

function joinAtCaret(textBefore: string, textAfter: string): NotesEdit {
  return { notes: textBefore + textAfter, caretIndex: textBefore.length };
}

/** Returns an open checkbox with the indentation and bullet of `stepLine`. */
function getOpenPrefix(stepLine: string): string {
  const openLine = markStep(stepLine, false);
  return `${openLine.slice(0, openLine.indexOf(']') + 1)} `;
}

function isEmptyStep(line: string): boolean {
  return parseStep(line)?.text === '';
}

/** Starts a step after the last one, or else at the end. An empty last step is used again. */
export function addStep(notes: string): NotesEdit {
  const lines = notes.split('\n');
  const lastStepIndex = lines.findLastIndex((line) => parseStep(line) !== null);
  const lastStepLine = lines[lastStepIndex];
  if (lastStepLine === undefined) {
    const separator = notes === '' || notes.endsWith('\n') ? '' : '\n';
    return joinAtCaret(notes + separator + STEP_PREFIX, '');
  }

  const keptLineCount = isEmptyStep(lastStepLine) ? lastStepIndex : lastStepIndex + 1;
  const textBefore = [...lines.slice(0, keptLineCount), getOpenPrefix(lastStepLine)].join('\n');
  return joinAtCaret(textBefore, ['', ...lines.slice(lastStepIndex + 1)].join('\n'));
}

/**
 * Returns the effect of Return at `caretIndex`: a new step after one with text, and the end of the
 * list on an empty one. Outside a step it returns null.
 */
export function continueSteps(notes: string, caretIndex: number): NotesEdit | null {
  const textBefore = notes.slice(0, caretIndex);
  const textAfter = notes.slice(caretIndex);
  const lineStartIndex = textBefore.lastIndexOf('\n') + 1;
  const lineBefore = textBefore.slice(lineStartIndex);
  if (parseStep(lineBefore) === null) return null;

  const [lineAfter = ''] = textAfter.split('\n', 1);
  return isEmptyStep(lineBefore + lineAfter)
    ? joinAtCaret(notes.slice(0, lineStartIndex), textAfter.slice(lineAfter.length))
    : joinAtCaret(`${textBefore}\n${getOpenPrefix(lineBefore)}`, textAfter);
}

export function removeEmptySteps(notes: string): string {
  return notes
    .split('\n')
    .filter((line) => !isEmptyStep(line))
    .join('\n');
}
