import { createTaskFixture, NEW_YORK_REGION } from '../../../test/support/fixtures';
import { planFixtures } from '../../../test/support/notification-fixtures';
import { DAY_MS, formatInstant, MINUTE_MS } from '../time/instant';
import { getWallClock, resolveWallClock } from '../time/time-zone';

const { timeZone } = NEW_YORK_REGION;

/** Returns a task that is due at `wallClock` and was added `leadTimeMs` before that. */
function createTask(title: string, wallClock: string, leadTimeMs = DAY_MS) {
  const { deadlineUtc } = resolveWallClock(wallClock, timeZone);
  const createdAt = formatInstant(Date.parse(deadlineUtc) - leadTimeMs);
  return createTaskFixture({ title, deadlineUtc, createdAt, reminderOffsetsMinutes: [0] });
}

/** Returns the title and body of each heads-up, by the wall clock of its delivery. */
function planHeadsUps(tasks, options = {}) {
  const headsUps = planFixtures(tasks, { headsUpTime: '08:00', ...options })
    .filter(({ taskId }) => taskId === null)
    .map(({ fireAtMs, title, body }) => [
      getWallClock(formatInstant(fireAtMs), timeZone),
      `${title} | ${body}`,
    ]);
  return Object.fromEntries(headsUps);
}

function createTasksOn(date: string, titles: string[]) {
  return titles.map((title, index) => createTask(title, `${date}T1${index}:00`));
}

it('names what is due today, then a busy day', () => {
  const tasks = [
    createTask('Return signed lease', '2027-01-19T11:00'),
    createTask('Lab report', '2027-01-19T22:00'),
    ...createTasksOn('2027-01-21', ['Essay', 'Quiz', 'Slides']),
  ];

  expect(planHeadsUps(tasks)['2027-01-19T08:00']).toBe(
    '2 due today | Return signed lease at 11:00, Lab report at 22:00. 3 due on Thursday.',
  );
});

it('mentions an overdue task on three mornings', () => {
  expect(planHeadsUps([createTask('Essay', '2027-01-12T09:00')])).toEqual({
    '2027-01-13T08:00': '1 overdue | Essay since yesterday.',
    '2027-01-14T08:00': '1 overdue | Essay since Tuesday.',
    '2027-01-15T08:00': '1 overdue | Essay since Tuesday.',
  });
});

it('calls a task overdue that was due earlier that morning', () => {
  expect(planHeadsUps([createTask('Essay', '2027-01-13T07:00')])).toEqual({
    '2027-01-13T08:00': '1 overdue | Essay since 07:00.',
    '2027-01-14T08:00': '1 overdue | Essay since yesterday.',
    '2027-01-15T08:00': '1 overdue | Essay since Wednesday.',
  });
});

it('warns of a day with three tasks on each of the three mornings before it', () => {
  const listText = 'Essay at 10:00, Quiz at 11:00, Slides at 12:00.';

  const headsUps = planHeadsUps(createTasksOn('2027-01-21', ['Essay', 'Quiz', 'Slides']));

  expect(Object.entries(headsUps).slice(0, 3)).toEqual([
    ['2027-01-18T08:00', `3 due on Thursday | ${listText}`],
    ['2027-01-19T08:00', `3 due on Thursday | ${listText}`],
    ['2027-01-20T08:00', `3 due tomorrow | ${listText}`],
  ]);
});

it('gives no early warning of a day with two tasks', () => {
  const headsUps = planHeadsUps(createTasksOn('2027-01-21', ['Essay', 'Quiz']));

  expect(Object.keys(headsUps)[0]).toBe('2027-01-21T08:00');
});

it.each([
  [60 * DAY_MS, '30 days left'],
  [60 * DAY_MS - MINUTE_MS, '14 days left'],
  [14 * DAY_MS, '7 days left'],
  [6 * DAY_MS, '3 days left'],
  [6 * DAY_MS - MINUTE_MS, '1 due today'],
])('starts a task added %i ms before its deadline with "%s"', (leadTimeMs, expectedTitle) => {
  const headsUps = planHeadsUps([createTask('Thesis', '2027-03-01T17:00', leadTimeMs)]);

  expect(Object.values(headsUps)[0].split(' | ')[0]).toBe(expectedTitle);
});

it('gives each other topic a sentence', () => {
  const tasks = [
    createTask('Claim', '2027-01-12T09:00'),
    createTask('Quiz', '2027-01-13T10:00'),
    createTask('Thesis', '2027-01-27T17:00', 90 * DAY_MS),
  ];

  expect(planHeadsUps(tasks)['2027-01-13T08:00']).toBe(
    '1 due today | Quiz at 10:00. Claim is overdue. 14 days left for Thesis.',
  );
});

it('names three tasks at most', () => {
  const tasks = createTasksOn('2027-01-13', ['A', 'B', 'C', 'D', 'E']);

  expect(planHeadsUps(tasks)['2027-01-13T08:00']).toBe(
    '5 due today | A at 10:00, B at 11:00, C at 12:00 and 2 more.',
  );
});

it('shortens a long title', () => {
  const headsUps = planHeadsUps([createTask('🎓'.repeat(41), '2027-01-13T10:00')]);

  expect(headsUps['2027-01-13T08:00']).toBe(`1 due today | ${'🎓'.repeat(39)}… at 10:00.`);
});

it('ignores a task without a reminder', () => {
  expect(planHeadsUps([{ ...createTask('Essay', '2027-01-13T10:00'), reminders: [] }])).toEqual({});
});

it('includes today when its time is still ahead', () => {
  const headsUps = planHeadsUps([createTask('Essay', '2027-01-12T17:00')], {
    headsUpTime: '15:00',
  });

  expect(Object.keys(headsUps)[0]).toBe('2027-01-12T15:00');
});

it('keeps its wall-clock time across a clock change', () => {
  expect(Object.keys(planHeadsUps([createTask('Essay', '2027-03-13T17:00')]))).toEqual(
    ['13', '14', '15', '16'].map((day) => `2027-03-${day}T08:00`),
  );
});

it('plans the next ten, however far off', () => {
  const tasks = [2030, 4000, 8999].map((year) => createTask('Essay', `${year}-06-01T17:00`));

  expect(Object.keys(planHeadsUps(tasks)).slice(8)).toEqual([
    '8999-06-01T08:00',
    '8999-06-02T08:00',
  ]);
});
