import { applyDefaultTime, createReviewRows, type ReviewRow } from './review-rows';
import { buildImportedTask } from './review-selection';
import { getRowStatus, indexTasks, isRowSelected, sortCalendarRows } from './review-status';
import { createTaskFixture, createTombstoneFixture, NOW_MS } from '../../../test/support/fixtures';
import { createImportedDeadline, createRowFixture } from '../../../test/support/import-fixtures';
import { deleteRecord } from '../records/deletion';
import { generateTask, withdrawTask } from '../records/generated-tasks';
import type { Task, TaskRecord } from '../types';

const CALENDAR_ENTRY = { calendarTaskId: 'essay' };
const LATER_UTC = '2027-02-10T22:00:00.000Z';

function createContext(...records: TaskRecord[]) {
  return { taskIndex: indexTasks(records), nowMs: NOW_MS };
}

/** Returns the task that adding `row` to an empty app creates. */
function createImportedTask(row: ReviewRow): Task {
  const { id, fields, importedDeadlineUtc } = buildImportedTask(row, indexTasks([]), []);
  return generateTask(id, { ...fields, repeat: null, importedDeadlineUtc }, NOW_MS);
}

describe('a row without a task', () => {
  it.each([
    ['new', true, {}],
    ['past', false, { wallClock: '2027-01-12T14:00' }],
    ['uncertain', false, { uncertaintyReason: 'unclear-text' as const }],
  ])('is %s, and its tick starts as %s', (status, isSelected, overrides) => {
    const row = createRowFixture(overrides);

    expect(getRowStatus(row, createContext())).toBe(status);
    expect(isRowSelected(row, createContext())).toBe(isSelected);
  });

  it('is a duplicate when an earlier row says the same', () => {
    const rows = createReviewRows([createImportedDeadline(), createImportedDeadline()]);

    expect(rows.map((row) => getRowStatus(row, createContext()))).toEqual(['new', 'duplicate']);
  });

  it('is already added when a typed task has its title and deadline', () => {
    const row = createRowFixture();
    const task = createTaskFixture({ title: 'ESSAY', deadlineUtc: row.reading.deadlineUtc });

    expect(getRowStatus(row, createContext(task))).toBe('added');
  });
});

describe.each([
  ['pasted', {}],
  ['calendar', CALENDAR_ENTRY],
])('a %s row that was imported before', (_, overrides) => {
  const row = createRowFixture(overrides);
  const task = createImportedTask(row);

  it('is already added after the user renamed and shifted its task', () => {
    const editedTask = { ...task, title: 'My essay', deadlineUtc: LATER_UTC };

    expect(getRowStatus(row, createContext(editedTask))).toBe('added');
  });

  it('is already added when it was imported with another default time', () => {
    const taskAtMidnight = createImportedTask(applyDefaultTime([row], '23:59')[0]);

    expect(getRowStatus(row, createContext(taskAtMidnight))).toBe('added');
  });

  it('is already added after the device changed zone', () => {
    const rowInTokyo = createRowFixture({ ...overrides, timeZone: 'Asia/Tokyo' });

    expect(getRowStatus(rowInTokyo, createContext(task))).toBe('added');
  });

  it.each([
    ['deleted', deleteRecord(task, NOW_MS)],
    ['deleted for good', createTombstoneFixture(task.id)],
  ])('says that the user %s its task', (_action, record) => {
    expect(getRowStatus(row, createContext(record))).toBe('deleted');
  });

  it('is new after that import was undone', () => {
    expect(getRowStatus(row, createContext(withdrawTask(task, NOW_MS)))).toBe('new');
  });
});

describe('a calendar row whose date has changed', () => {
  const task = createImportedTask(createRowFixture(CALENDAR_ENTRY));
  const row = createRowFixture({ ...CALENDAR_ENTRY, wallClock: '2027-02-10T17:00' });

  it('is moved', () => {
    expect(getRowStatus(row, createContext(task))).toBe('moved');
  });

  it('is already added when the user has made the same move', () => {
    expect(getRowStatus(row, createContext({ ...task, deadlineUtc: LATER_UTC }))).toBe('added');
  });

  it('starts unticked when it moved into the past', () => {
    const pastRow = createRowFixture({ ...CALENDAR_ENTRY, wallClock: '2027-01-05T17:00' });

    expect(isRowSelected(pastRow, createContext(task))).toBe(false);
  });

  it('sorts before new rows, which sort by deadline before past ones', () => {
    const rows = [
      createRowFixture({ title: 'Past', wallClock: '2027-01-05T17:00' }),
      createRowFixture({ title: 'Later', wallClock: '2027-01-25T17:00' }),
      createRowFixture({ title: 'Sooner', wallClock: '2027-01-20T17:00' }),
      row,
    ];

    expect(sortCalendarRows(rows, createContext(task)).map(({ title }) => title)).toEqual([
      'Essay',
      'Sooner',
      'Later',
      'Past',
    ]);
  });
});

it('gives a pasted row that is ticked again a task of its own', () => {
  const row = createRowFixture();

  expect(buildImportedTask(row, indexTasks([createImportedTask(row)]), []).id).toBeNull();
});
