import { DAY_MS, formatInstant, truncateToMinute } from '@/domain/time/instant';
import type { Task } from '@/domain/types';

import { createSampleTask } from './sample-task';

const VERBS = ['Submit', 'Review', 'Send', 'Renew', 'Draft', 'Finish', 'File', 'Prepare', 'Sign'];
const NOUNS = [
  'invoice',
  'essay',
  'grant report',
  'résumé',
  'lab notes',
  'contract',
  'tax return',
  'slides',
  'budget for the spring campaign',
];
const WORDS =
  'check attach figures appendix café portal signature final copy upload receipts'.split(' ');
const ZONES = [
  'America/New_York',
  'America/Los_Angeles',
  'Europe/Berlin',
  'Europe/London',
  'Asia/Tokyo',
  'Asia/Kolkata',
  'Etc/GMT+12',
];
const REMINDER_SETS = [[], [0], [1440, 120], [1440, 120, 0]];
/** One task in this many is open. */
const OPEN_TASK_PERIOD = 5;

/** Returns a Park–Miller generator of values in (0, 1). */
function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = (seed % (modulus - 1)) + 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

interface GeneratorOptions {
  readonly taskCount: number;
  readonly seed: number;
  readonly nowMs: number;
}

/** Returns tasks of which a fifth are open over the next half year, and the rest done over two years. */
export function generateTasks({ taskCount, seed, nowMs }: GeneratorOptions): Task[] {
  const getRandom = createRandom(seed);
  const pickInteger = (limit: number): number => Math.floor(getRandom() * limit);
  const pickItem = <T>(items: readonly T[]): T => items[pickInteger(items.length)] as T;
  const pickWords = (count: number): string =>
    Array.from({ length: count }, () => pickItem(WORDS)).join(' ');
  const getInstant = (dayOffset: number): string =>
    formatInstant(truncateToMinute(nowMs + dayOffset * DAY_MS));

  return Array.from({ length: taskCount }, (_, index) => {
    const isOpen = index % OPEN_TASK_PERIOD === 0;
    const dueDay = isOpen ? getRandom() * 181 - 1 : -2 - getRandom() * 730;
    return createSampleTask({
      id: `generated-${seed}-${index}`,
      title: `${pickItem(VERBS)} ${pickItem(NOUNS)} #${index + 1}`,
      deadlineUtc: getInstant(dueDay),
      timeZone: pickItem(ZONES),
      notes: getRandom() < 0.5 ? '' : pickWords(pickInteger(40)),
      details: Array.from({ length: pickInteger(3) }, () => ({
        label: pickWords(1),
        value: pickWords(2),
      })),
      reminderOffsetsMinutes: pickItem(REMINDER_SETS),
      status: isOpen ? 'open' : 'done',
      createdAt: getInstant(Math.min(dueDay, 0) - 5 - getRandom() * 30),
      completedAt: isOpen ? null : getInstant(dueDay + 2 - getRandom() * 6),
    });
  });
}
