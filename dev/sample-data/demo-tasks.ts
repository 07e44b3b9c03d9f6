import { DAY_MS, formatInstant, HOUR_MS, MINUTE_MS } from '@/domain/time/instant';
import { getZonedDate, resolveWallClock } from '@/domain/time/time-zone';
import { addDays, joinWallClock } from '@/domain/time/wall-clock';
import type { Task } from '@/domain/types';
import { ANYWHERE_ON_EARTH_ZONE } from '@/domain/zones/zone-ids';

import { createSampleTask, type SampleTaskFields } from './sample-task';

type DemoTask = SampleTaskFields & Pick<Task, 'id' | 'title' | 'deadlineUtc'>;

const LAB_NOTES = [
  '- [x] Plot the calibration curve',
  '- [x] Error analysis',
  '- [ ] Write the discussion',
  '- [ ] Check the references',
  'Ten pages at most.',
].join('\n');

const THESIS_NOTES = ['Introduction', 'Related work', 'Method', 'Results', 'Discussion', 'Abstract']
  .map((chapter) => `- [ ] ${chapter}`)
  .join('\n');

/** Returns a student's term of 20 open and 6 done tasks, placed relative to `nowMs`. */
export function createDemoTasks(nowMs: number, deviceZone: string): Task[] {
  const today = getZonedDate(nowMs, deviceZone);
  const hourStartMs = nowMs - (nowMs % HOUR_MS);
  const getInstant = (offsetMs: number): string => formatInstant(hourStartMs + offsetMs);

  function getDeadline(
    dayOffset: number,
    time: string,
    timeZone = deviceZone,
  ): Pick<Task, 'deadlineUtc' | 'timeZone'> {
    const wallClock = joinWallClock(addDays(today, dayOffset), time);
    return { deadlineUtc: resolveWallClock(wallClock, timeZone).deadlineUtc, timeZone };
  }

  function createDoneTask(id: string, title: string, ageMs: number, marginMs: number): DemoTask {
    return {
      id,
      title,
      status: 'done',
      createdAt: getInstant(-ageMs - 10 * DAY_MS),
      completedAt: getInstant(-ageMs - 18 * MINUTE_MS),
      deadlineUtc: getInstant(marginMs - ageMs),
    };
  }

  function createOpenTask(id: string, title: string, dayOffset: number, time: string): DemoTask {
    return { id, title, ...getDeadline(dayOffset, time), reminderOffsetsMinutes: [1440, 120] };
  }

  const tasks: DemoTask[] = [
    {
      id: 'lab',
      title: 'Lab report',
      deadlineUtc: getInstant(8 * HOUR_MS),
      createdAt: getInstant(-33 * HOUR_MS),
      notes: LAB_NOTES,
      details: [
        { label: 'Upload', value: 'https://example.org/labs/4' },
        { label: 'Group code', value: 'B-2041' },
      ],
      reminderOffsetsMinutes: [120, 0],
    },
    createOpenTask('slides', 'Slides for seminar', 2, '09:00'),
    {
      id: 'deck',
      title: 'Brand deck, final files',
      ...getDeadline(2, '23:00', 'Europe/Berlin'),
      notes: 'Export print and screen versions. Check the licence for the cover photo first.',
      details: [
        { label: 'Order no.', value: 'PO-20417' },
        { label: 'Format', value: 'PDF/X-4, 3 mm bleed' },
      ],
      reminderOffsetsMinutes: [1440, 120, 0],
    },
    {
      ...createOpenTask('problems', 'Problem set', 2, '23:59'),
      repeatSchedule: { unit: 'week', interval: 1, endDate: addDays(today, 37) },
    },
    {
      id: 'visa',
      title: 'Visa application',
      ...getDeadline(5, '12:00'),
      notes: 'Bring two passport photos.',
    },
    {
      ...createOpenTask('report', 'Quarterly report', 8, '17:00'),
      reminderOffsetsMinutes: [1440],
    },
    {
      id: 'abstract',
      title: 'Submit abstract',
      ...getDeadline(9, '23:59', ANYWHERE_ON_EARTH_ZONE),
      notes: 'Trim to 250 words, then paste it into the form.',
      details: [{ label: 'Form', value: 'https://example.org/submit' }],
      reminderOffsetsMinutes: [10_080, 1440],
    },
    {
      ...createOpenTask('invoice', 'Send December invoice', 17, '17:00'),
      notes: 'Include the two extra workshop days.',
      details: [{ label: 'Invoice no.', value: '2026-118' }],
    },
    createOpenTask('reading', 'Reading response', 17, '23:59'),
    createOpenTask('housing', 'Housing application', 23, '17:00'),
    {
      ...createOpenTask('essay-1', 'Essay 1', 24, '23:59'),
      notes: '2,500 words, with at least six sources.',
    },
    {
      ...createOpenTask('midterm', 'Midterm', 28, '10:00'),
      details: [{ label: 'Room', value: 'Science building, 214' }],
    },
    createOpenTask('lab-3', 'Lab 3', 38, '23:59'),
    { ...createOpenTask('thesis', 'Thesis: first draft', 66, '17:00'), notes: THESIS_NOTES },
    createOpenTask('essay-2', 'Essay 2', 71, '17:00'),
    {
      ...createOpenTask('rebuttal', 'Rebuttal', 77, '23:59'),
      ...getDeadline(77, '23:59', ANYWHERE_ON_EARTH_ZONE),
    },
    createOpenTask('tax', 'Tax return', 93, '23:59'),
    createOpenTask('project', 'Group project', 101, '17:00'),
    createOpenTask('exam', 'Final exam', 114, '09:00'),
    createOpenTask('permit', 'Renew residence permit', 425, '12:00'),
    createDoneTask('venue', 'Book venue', 4 * HOUR_MS, 2 * DAY_MS),
    createDoneTask('essay', 'Scholarship essay', 4 * DAY_MS, 5 * HOUR_MS),
    createDoneTask('claim', 'Expense claim', 6 * DAY_MS, -30 * HOUR_MS),
    createDoneTask('review', 'Peer review', 8 * DAY_MS, 3 * DAY_MS),
    createDoneTask('passport', 'Renew passport', 41 * DAY_MS, 6 * DAY_MS),
    createDoneTask('grant', 'Grant proposal', 55 * DAY_MS, HOUR_MS),
  ];
  return tasks.map((task) =>
    createSampleTask({ timeZone: deviceZone, createdAt: getInstant(-108 * HOUR_MS), ...task }),
  );
}
