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

import {
  type AppliedReading,
  applyReading,
  type DeadlineEntry,
  mergeLayers,
  removeReading,
} from './deadline-entry';
import { getSavedTitle, type TaskDraft, type TypedDeadline } from './task-draft';

type DraftUpdate = Partial<TaskDraft>;

/** A phrase that names no zone is read in the zone of the form. */
export function createParseContext(draft: TaskDraft, region: Region, nowMs: number): ParseContext {
  return { ...region, nowMs, timeZone: draft.deadlineEntry.pickedParts.timeZone };
}

export function listReadings(parsed: ParsedDeadline): DeadlineReading[] {
  return [parsed, ...parsed.alternatives];
}

function listPhrases(parsed: ParsedDeadline | null): string[] {
  return parsed ? listReadings(parsed).map(({ phrase }) => phrase) : [];
}

/** Sets a title that the user did not just type, whose phrases are therefore ignored. */
export function ignoreExistingPhrases(title: string, parseContext: ParseContext): DraftUpdate {
  const ignoredPhrases = listPhrases(parseDeadline(title, parseContext));
  return { title, typedDeadline: null, ignoredPhrases };
}

function isSamePhrase(left: ParsedDeadline, right: ParsedDeadline): boolean {
  return (
    left.phrase === right.phrase &&
    left.isCertain === right.isCertain &&
    left.alternatives.length === right.alternatives.length
  );
}

function startPhrase(
  entry: DeadlineEntry,
  typedDeadline: TypedDeadline,
  isApplied: boolean,
  nowMs: number,
): DraftUpdate {
  const deadlineEntry = isApplied
    ? applyReading(entry, typedDeadline, nowMs)
    : removeReading(entry);
  return { typedDeadline, deadlineEntry };
}

/** Applies `appliedReading` again, and takes the rest of the title from `typedDeadline`. */
function keepReading(
  entry: DeadlineEntry,
  appliedReading: AppliedReading | null,
  typedDeadline: TypedDeadline,
): DraftUpdate {
  if (!appliedReading) return { typedDeadline, deadlineEntry: entry };

  const sameReading = listReadings(typedDeadline).find(
    ({ phrase }) => phrase === appliedReading.reading.phrase,
  );
  const reading = { ...appliedReading.reading, title: (sameReading ?? typedDeadline).title };
  return {
    typedDeadline,
    deadlineEntry: { ...entry, appliedReading: { ...appliedReading, reading } },
  };
}

/** Drops the confirmed reading once its words have left `title`. */
function pruneConfirmedReading(entry: DeadlineEntry, title: string): DeadlineEntry {
  const phrase = entry.confirmedReading?.reading.phrase;
  return phrase === undefined || title.includes(phrase)
    ? entry
    : { ...entry, confirmedReading: null };
}

/** Sets the title. A certain deadline in it is applied to a new task; any other is only offered. */
export function changeTitle(
  draft: TaskDraft,
  title: string,
  isNewTask: boolean,
  parseContext: ParseContext,
): DraftUpdate {
  const previous = draft.typedDeadline;
  const deadlineEntry = pruneConfirmedReading(draft.deadlineEntry, title);
  const isFromNotes = previous?.source === 'notes';
  const ignoredPhrases = draft.ignoredPhrases.filter((phrase) => title.includes(phrase));
  const update = { title, ignoredPhrases };

  const parsed = parseDeadline(title, parseContext);
  if (!parsed || listPhrases(parsed).every((phrase) => ignoredPhrases.includes(phrase))) {
    if (isFromNotes) return update;
    return { ...update, typedDeadline: null, deadlineEntry: removeReading(deadlineEntry) };
  }

  const typedDeadline = { ...parsed, source: 'title' } as const;
  const { appliedReading, confirmedReading } = deadlineEntry;
  if (confirmedReading && listPhrases(parsed).includes(confirmedReading.reading.phrase))
    return { ...update, ...keepReading(deadlineEntry, confirmedReading, typedDeadline) };
  if (previous?.source === 'title' && isSamePhrase(previous, parsed))
    return { ...update, ...keepReading(deadlineEntry, appliedReading, typedDeadline) };

  // A pasted deadline must outlast a phrase that is only the start of a word, as "Mon" of "Money".
  const lowerEntry = isFromNotes ? mergeLayers(deadlineEntry) : deadlineEntry;
  const isApplied = isNewTask && parsed.isCertain;
  return { ...update, ...startPhrase(lowerEntry, typedDeadline, isApplied, parseContext.nowMs) };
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

  const typedDeadline = { ...parsed, source: 'notes' } as const;
  return {
    notes: [draft.notes.trimEnd(), pastedText.trim()].filter(Boolean).join('\n\n'),
    ...startPhrase(draft.deadlineEntry, typedDeadline, parsed.isCertain, parseContext.nowMs),
  };
}

export function ignorePhrase(draft: TaskDraft): DraftUpdate {
  return {
    typedDeadline: null,
    ignoredPhrases: [...draft.ignoredPhrases, ...listPhrases(draft.typedDeadline)],
    deadlineEntry: { ...draft.deadlineEntry, appliedReading: null, confirmedReading: null },
  };
}

/** Takes the words of an applied deadline out of the title, and keeps the deadline. */
export function commitPhrase(draft: TaskDraft, parseContext: ParseContext): DraftUpdate {
  if (!draft.deadlineEntry.appliedReading) return {};
  return {
    ...ignoreExistingPhrases(getSavedTitle(draft), parseContext),
    deadlineEntry: mergeLayers(draft.deadlineEntry),
  };
}
