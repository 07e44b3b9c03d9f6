import { DAY_MS, formatInstant, HOUR_MS, MINUTE_MS } from '@/domain/time/instant';
import { getZonedDate, resolveWallClock } from '@/domain/time/time-zone';
import { addDays, joinWallClock } from '@/domain/time/wall-clock';
import type { Task } from '@/domain/types';
import { ANYWHERE_ON_EARTH_ZONE } from '@/domain/zones/zone-ids';

import { createSampleTask, type SampleTaskFields } from './sample-task';

type DemoTask = SampleTaskFields & Pick<Task, 'id' | 'title' | 'deadlineUtc'>;

/** Returns tasks in every state, placed relative to `nowMs`. */
export function createDemoTasks(nowMs: number, deviceZone: string): Task[] {
  const hourStartMs = nowMs - (nowMs % HOUR_MS);
  const getInstant = (offsetMs: number): string => formatInstant(hourStartMs + offsetMs);

  function getDeadline(
    dayOffset: number,
    time: string,
    timeZone = deviceZone,
  ): Pick<Task, 'deadlineUtc' | 'timeZone'> {
    const wallClock = joinWallClock(addDays(getZonedDate(nowMs, deviceZone), dayOffset), time);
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

  const tasks: DemoTask[] = [
    { id: 'lease', title: 'Return signed lease', deadlineUtc: getInstant(-3 * HOUR_MS) },
    {
      id: 'invoice',
      title: 'Send December invoice',
      deadlineUtc: getInstant(8 * HOUR_MS),
      createdAt: getInstant(-33 * HOUR_MS),
      notes: 'Include the two extra workshop days.',
      details: [{ label: 'Invoice no.', value: '2026-118' }],
      reminderOffsetsMinutes: [120, 0],
    },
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
      id: 'visa',
      title: 'Visa application',
      ...getDeadline(5, '12:00'),
      notes: 'Bring two passport photos.',
    },
    {
      id: 'report',
      title: 'Quarterly report',
      ...getDeadline(8, '17:00'),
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
