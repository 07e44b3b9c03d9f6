/** The editor's unsaved copy of a task. */
import { getChangedValues } from '@/domain/changed-values';
import { getDefaultReminders, resolvePresetIds } from '@/domain/reminders/presets';
import { getDefaultWallClock } from '@/domain/tasks/day-shortcuts';
import {
  normalizeTaskFields,
  validateDetail,
  validateNotes,
  validateTitle,
} from '@/domain/tasks/task-validation';
import {
  type EnteredDeadline,
  getUsableZone,
  getWallClock,
  resolveWallClock,
} from '@/domain/time/time-zone';
import type { Detail, ReminderFields, ReminderPreset, Task, TaskFields } from '@/domain/types';

export interface DraftDetail extends Detail {
  /** Identifies the row while others are added and removed. */
  readonly key: number;
}

export interface TaskDraft {
  readonly title: string;
  readonly deadline: EnteredDeadline;
  readonly reminders: readonly ReminderFields[];
  readonly notes: string;
  readonly details: readonly DraftDetail[];
}

/** A field that can hold an error. A number is the `key` of a detail. */
export type FieldKey = 'title' | 'notes' | number;

export function createEnteredDeadline(wallClock: string, timeZone: string): EnteredDeadline {
  return { wallClock, timeZone, ...resolveWallClock(wallClock, timeZone) };
}

export function createEmptyDraft(
  presets: readonly ReminderPreset[],
  deviceZone: string,
  nowMs: number,
): TaskDraft {
  return {
    title: '',
    deadline: createEnteredDeadline(getDefaultWallClock(nowMs, deviceZone), deviceZone),
    reminders: getDefaultReminders(presets),
    notes: '',
    details: [],
  };
}

/** Keeps the stored instant, which may be the later occurrence of a repeated wall-clock time. */
export function createDraftFromTask(
  task: Task,
  presets: readonly ReminderPreset[],
  deviceZone: string,
): TaskDraft {
  const { title, deadlineUtc, notes } = task;
  const timeZone = getUsableZone(task.timeZone, deviceZone);
  return {
    title,
    deadline: {
      wallClock: getWallClock(deadlineUtc, timeZone),
      timeZone,
      deadlineUtc,
      adjustment: 'none',
    },
    reminders: resolvePresetIds(task.reminders, presets),
    notes,
    details: task.details.map((detail, key) => ({ ...detail, key })),
  };
}

export function getDraftFields(draft: TaskDraft): TaskFields {
  return normalizeTaskFields({ ...draft, ...draft.deadline });
}

export function getChangedFields(draft: TaskDraft, initialDraft: TaskDraft): Partial<TaskFields> {
  return getChangedValues(getDraftFields(draft), getDraftFields(initialDraft));
}

/** Returns the first invalid field in screen order. */
export function findInvalidField(draft: TaskDraft): FieldKey | undefined {
  if (validateTitle(draft.title) !== null) return 'title';
  if (validateNotes(draft.notes) !== null) return 'notes';
  return draft.details.find((detail) => validateDetail(detail) !== null)?.key;
}
