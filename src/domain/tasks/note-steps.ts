/** A step is a line of the notes that starts with a checkbox, such as "- [x] Plot the curve". */

interface Step {
  readonly isDone: boolean;
  readonly text: string;
}

interface StepProgress {
  readonly doneCount: number;
  readonly stepCount: number;
}

export const STEP_PREFIX = '- [ ] ';

/** The groups are the indentation with any bullet, and the checkbox's mark. */
const STEP_PREFIX_PATTERN = /^(\s*(?:[-*]\s*)?)\[([ xX]?)\](?=\s|$)/;

/** Returns null when `line` does not start with a checkbox. The step's text may be empty. */
export function parseStep(line: string): Step | null {
  const match = STEP_PREFIX_PATTERN.exec(line);
  if (!match) return null;
  return { isDone: match[2]?.toLowerCase() === 'x', text: line.slice(match[0].length).trim() };
}

/** Changes only the checkbox of `line`. A line that is not a step is returned unchanged. */
export function markStep(line: string, isDone: boolean): string {
  return line.replace(STEP_PREFIX_PATTERN, isDone ? '$1[x]' : '$1[ ]');
}

export function setStepDone(notes: string, lineIndex: number, isDone: boolean): string {
  return notes
    .split('\n')
    .map((line, index) => (index === lineIndex ? markStep(line, isDone) : line))
    .join('\n');
}

export function resetSteps(notes: string): string {
  return notes
    .split('\n')
    .map((line) => markStep(line, false))
    .join('\n');
}

/** Counts the steps that have text. */
export function getStepProgress(notes: string): StepProgress {
  const steps = notes.split('\n').flatMap((line) => {
    const step = parseStep(line);
    return step && step.text !== '' ? [step] : [];
  });
  return { doneCount: steps.filter(({ isDone }) => isDone).length, stepCount: steps.length };
}

interface NoteBlock {
  /** The index of the block's first line in the notes. */
  readonly lineIndex: number;
  readonly text: string;
  /** When null, the block is a paragraph and not a step. */
  readonly isDone: boolean | null;
}

/** Splits `notes` into steps and the paragraphs between them. Blocks without text are left out. */
export function splitNoteBlocks(notes: string): NoteBlock[] {
  const blocks: NoteBlock[] = [];
  notes.split('\n').forEach((line, lineIndex) => {
    const step = parseStep(line);
    const previous = blocks.at(-1);
    if (!step && previous?.isDone === null)
      blocks[blocks.length - 1] = { ...previous, text: `${previous.text}\n${line}` };
    else blocks.push({ lineIndex, text: step?.text ?? line, isDone: step?.isDone ?? null });
  });
  return blocks
    .map((block) => ({ ...block, text: block.text.trim() }))
    .filter(({ text }) => text !== '');
}
