/** The editor's unsaved copy of a task. */
import { getChangedValues } from '@/domain/changed-values';
import type { ParsedDeadline } from '@/domain/deadline-parser/parse-deadline';
import { getDefaultReminders, resolvePresetIds } from '@/domain/reminders/presets';
import { getRepeatSchedule } from '@/domain/repeat/repeat-rule';
import { resetSteps } from '@/domain/tasks/note-steps';
import { normalizeTaskText, sortReminders } from '@/domain/tasks/task-normalization';
import { getUsableZone, getWallClock } from '@/domain/time/time-zone';
import { getDatePart, getTimePart } from '@/domain/time/wall-clock';
import type {
  Deadline,
  Detail,
  ReminderFields,
  ReminderPreset,
  Task,
  TaskFields,
} from '@/domain/types';

import {
  createEmptyEntry,
  type DeadlineEntry,
  getEntryDeadline,
  getEntryRepeat,
} from './deadline-entry';
import { removeEmptySteps } from './step-editing';

export interface DraftDetail extends Detail {
  /** This identifies the row while others are added and removed. */
  readonly key: number;
}

/** A deadline that was found in the title, or in a paste that went into the notes. */
export interface TypedDeadline extends ParsedDeadline {
  readonly source: 'title' | 'notes';
}

export interface TaskDraft {
  readonly title: string;
  readonly typedDeadline: TypedDeadline | null;
  /** These phrases are neither applied nor offered for as long as the title contains them. */
  readonly ignoredPhrases: readonly string[];
  readonly deadlineEntry: DeadlineEntry;
  readonly reminders: readonly ReminderFields[];
  readonly notes: string;
  readonly details: readonly DraftDetail[];
}

export interface DraftContext {
  readonly presets: readonly ReminderPreset[];
  readonly deviceZone: string;
  readonly nowMs: number;
}

/** The values that Save writes. The deadline and its zone change together. */
interface DraftValues extends Omit<TaskFields, keyof Deadline> {
  readonly deadline: Deadline | null;
}

export function createEmptyDraft({ presets, deviceZone, nowMs }: DraftContext): TaskDraft {
  return {
    title: '',
    typedDeadline: null,
    ignoredPhrases: [],
    deadlineEntry: createEmptyEntry(deviceZone, nowMs),
    reminders: getDefaultReminders(presets),
    notes: '',
    details: [],
  };
}

export function createDraftFromTask(
  task: Task,
  { presets, deviceZone, nowMs }: DraftContext,
): TaskDraft {
  const timeZone = getUsableZone(task.timeZone, deviceZone);
  const wallClock = getWallClock(task.deadlineUtc, timeZone);
  const repeat = getRepeatSchedule(task);
  return {
    title: task.title,
    typedDeadline: null,
    ignoredPhrases: [],
    deadlineEntry: {
      ...createEmptyEntry(timeZone, nowMs),
      pickedParts: {
        date: getDatePart(wallClock),
        time: getTimePart(wallClock),
        timeZone,
        exactUtc: task.deadlineUtc,
        repeatInterval: repeat,
        endDate: repeat?.endDate ?? null,
      },
    },
    reminders: resolvePresetIds(task.reminders, presets),
    notes: task.notes,
    details: appendDetails([], task.details),
  };
}

/** A copy is one new piece of work: it starts no second series, and its steps are open. */
export function createDuplicateDraft(task: Task, draftContext: DraftContext): TaskDraft {
  return createDraftFromTask(
    { ...task, repeat: null, notes: resetSteps(task.notes) },
    draftContext,
  );
}

export function appendDetails(
  details: readonly DraftDetail[],
  newDetails: readonly Detail[],
): DraftDetail[] {
  const firstKey = (details.at(-1)?.key ?? -1) + 1;
  return [...details, ...newDetails.map((detail, index) => ({ ...detail, key: firstKey + index }))];
}

/** Returns the title without the words of an applied deadline. */
export function getSavedTitle({ title, typedDeadline, deadlineEntry }: TaskDraft): string {
  const { appliedReading } = deadlineEntry;
  return appliedReading && typedDeadline?.source === 'title' ? appliedReading.reading.title : title;
}

export function getDraftValues(draft: TaskDraft): DraftValues {
  const deadline = getEntryDeadline(draft.deadlineEntry);
  return {
    ...normalizeTaskText({
      title: getSavedTitle(draft),
      notes: removeEmptySteps(draft.notes),
      details: draft.details,
    }),
    deadline: deadline && { deadlineUtc: deadline.deadlineUtc, timeZone: deadline.timeZone },
    repeat: getEntryRepeat(draft.deadlineEntry),
    reminders: sortReminders(draft.reminders),
  };
}

export function getDraftChanges(draft: TaskDraft, baseDraft: TaskDraft): Partial<DraftValues> {
  return getChangedValues(getDraftValues(draft), getDraftValues(baseDraft));
}
