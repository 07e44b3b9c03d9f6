import type { Task } from '@/domain/types';

export interface SampleTaskFields extends Partial<Task> {
  readonly reminderOffsetsMinutes?: readonly number[];
}

/** Returns an open task with no notes, details or reminders, except as `fields` say. */
export function createSampleTask({
  reminderOffsetsMinutes = [],
  ...fields
}: SampleTaskFields & Pick<Task, 'id' | 'title' | 'deadlineUtc' | 'timeZone' | 'createdAt'>): Task {
  return {
    updatedAt: fields.createdAt,
    deleted: false,
    notes: '',
    details: [],
    reminders: reminderOffsetsMinutes.map((offsetMinutes) => ({
      id: `${fields.id}-reminder-${offsetMinutes}`,
      taskId: fields.id,
      offsetMinutes,
      presetId: null,
    })),
    status: 'open',
    completedAt: null,
    ...fields,
  };
}
