/** How text entered in the title changes a draft. Each function returns the fields to set. */
import {
  type DeadlineReading,
  type ParseContext,
  type ParsedDeadline,
  parseDeadline,
} from '@/domain/deadline-parser/parse-deadline';
import { MAX_TITLE_LENGTH } from '@/domain/limits';
import { countCodePoints, normalizeLine } from '@/domain/text/strings';
import type { Region } from '@/domain/types';

import { applyReading, mergeLayers, removeReading } from './deadline-entry';
import { getSavedTitle, type TaskDraft, type TypedDeadline } from './task-draft';

type DraftUpdate = Partial<TaskDraft>;

/** A phrase that names no zone is read in the zone of the form. */
export function createParseContext(draft: TaskDraft, region: Region, nowMs: number): ParseContext {
  return { ...region, nowMs, timeZone: draft.deadlineEntry.pickedParts.timeZone };
}

export function listReadings(parsed: ParsedDeadline): DeadlineReading[] {
  return [parsed, ...parsed.alternatives];
}

/** Marks a phrase that is already in the title as ignored, since the user did not just type it. */
export function ignoreExistingPhrase(title: string, parseContext: ParseContext): DraftUpdate {
  const parsed = parseDeadline(title, parseContext);
  return { title, typedDeadline: parsed && { ...parsed, source: 'title', isIgnored: true } };
}

function isSamePhrase(left: ParsedDeadline, right: ParsedDeadline): boolean {
  return (
    left.phrase === right.phrase &&
    left.isCertain === right.isCertain &&
    left.alternatives.length === right.alternatives.length
  );
}

function startPhrase(
  draft: TaskDraft,
  typedDeadline: TypedDeadline,
  isApplied: boolean,
  nowMs: number,
): DraftUpdate {
  const deadlineEntry = isApplied
    ? applyReading(draft.deadlineEntry, typedDeadline, nowMs)
    : removeReading(draft.deadlineEntry);
  return { typedDeadline, deadlineEntry };
}

/** Keeps what the user decided about the phrase, and takes the rest of the title from `parsed`. */
function keepPhrase(
  draft: TaskDraft,
  previous: TypedDeadline,
  parsed: ParsedDeadline,
): DraftUpdate {
  const typedDeadline = { ...previous, ...parsed };
  const { appliedReading } = draft.deadlineEntry;
  if (!appliedReading) return { typedDeadline };

  const sameReading = listReadings(parsed).find(
    ({ wallClock }) => wallClock === appliedReading.reading.wallClock,
  );
  const reading = { ...appliedReading.reading, title: (sameReading ?? parsed).title };
  return {
    typedDeadline,
    deadlineEntry: { ...draft.deadlineEntry, appliedReading: { ...appliedReading, reading } },
  };
}

/** Sets the title. A certain deadline in it is applied to a new task; any other is only offered. */
export function changeTitle(
  draft: TaskDraft,
  title: string,
  isNewTask: boolean,
  parseContext: ParseContext,
): DraftUpdate {
  const previous = draft.typedDeadline;
  const parsed = parseDeadline(title, parseContext);
  if (!parsed) {
    const isKept =
      previous?.source === 'notes' || (previous?.isIgnored && title.includes(previous.phrase));
    return isKept
      ? { title }
      : { title, typedDeadline: null, deadlineEntry: removeReading(draft.deadlineEntry) };
  }
  if (previous?.source === 'title' && isSamePhrase(previous, parsed))
    return { title, ...keepPhrase(draft, previous, parsed) };

  const typedDeadline = { ...parsed, source: 'title', isIgnored: false } as const;
  return {
    title,
    ...startPhrase(draft, typedDeadline, isNewTask && parsed.isCertain, parseContext.nowMs),
  };
}

/** Moves `pastedText` to the notes if it has a deadline and is too long for a title; else null. */
export function divertLongPaste(
  draft: TaskDraft,
  pastedText: string,
  parseContext: ParseContext,
): DraftUpdate | null {
  const isTooLong = (text: string): boolean =>
    countCodePoints(normalizeLine(text)) > MAX_TITLE_LENGTH;
  const parsed = isTooLong(pastedText) ? parseDeadline(pastedText, parseContext) : null;
  if (!parsed || !isTooLong(parsed.title)) return null;

  const typedDeadline = { ...parsed, source: 'notes', isIgnored: false } as const;
  return {
    notes: [draft.notes.trimEnd(), pastedText.trim()].filter(Boolean).join('\n\n'),
    ...startPhrase(draft, typedDeadline, parsed.isCertain, parseContext.nowMs),
  };
}

export function ignorePhrase({ typedDeadline, deadlineEntry }: TaskDraft): DraftUpdate {
  return {
    typedDeadline: typedDeadline && { ...typedDeadline, isIgnored: true },
    deadlineEntry: removeReading(deadlineEntry),
  };
}

/** Takes the words of an applied deadline out of the title, and keeps the deadline. */
export function commitPhrase(draft: TaskDraft, parseContext: ParseContext): DraftUpdate {
  if (!draft.deadlineEntry.appliedReading) return {};
  return {
    ...ignoreExistingPhrase(getSavedTitle(draft), parseContext),
    deadlineEntry: mergeLayers(draft.deadlineEntry),
  };
}
