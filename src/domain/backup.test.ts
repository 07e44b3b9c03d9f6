import { getBackupFileName, parseBackup, planRestore, serializeBackup } from './backup';
import { DAY_MS, HOUR_MS } from './instant';
import { mergeRecords } from './records';
import type { RecordSet, TaskRecord } from './types';
import {
  createPresetFixture,
  createTaskFixture,
  getInstantFromNow,
  NOW_MS,
} from '../../test/support/fixtures';
import { startStore } from '../../test/support/start-store';

const task = createTaskFixture({ title: 'Café 📅', notes: 'a\nb', reminderOffsetsMinutes: [5] });
const recordSet = { tasks: [task], presets: [createPresetFixture()] };
const backupText = serializeBackup(recordSet, NOW_MS);
const indentedText = JSON.stringify(JSON.parse(backupText), null, '\t');
const ZERO_COUNTS = { addedCount: 0, revivedCount: 0, updatedCount: 0, unchangedCount: 0 };

function parseRecordSet(text: string): RecordSet {
  const backup = parseBackup(text);
  if (!backup.isValid) throw new Error(`Expected a valid backup, got error "${backup.error}"`);
  return backup.recordSet;
}

function planTasks(localTasks: TaskRecord[], backupTasks: TaskRecord[]) {
  return planRestore(
    { tasks: localTasks, presets: [] },
    { tasks: backupTasks, presets: [] },
    NOW_MS,
  );
}

it('getBackupFileName includes the date', () => {
  expect(getBackupFileName('2027-01-12')).toBe('dueline-backup-2027-01-12.json');
});

it('serializeBackup omits deleted records', () => {
  const tasks = [task, createTaskFixture({ deleted: true })];
  const presets = [createPresetFixture({ deleted: true })];

  const text = serializeBackup({ tasks, presets }, NOW_MS);

  expect(parseRecordSet(text)).toEqual({ tasks: [task], presets: [] });
});

describe('parseBackup', () => {
  it.each([
    ['as exported', backupText],
    ['with a BOM', `\uFEFF${backupText}`],
    ['with indentation', indentedText],
    ['with CRLF', `${indentedText}\n`.replaceAll('\n', '\r\n')],
  ])('reads a backup %s', (_description, text) => {
    expect(parseBackup(text)).toEqual({
      isValid: true,
      recordSet,
      exportedAt: getInstantFromNow(0),
      invalidRecordCount: 0,
    });
  });

  it.each([
    ['no text', 'empty', ''],
    ['whitespace', 'empty', '\uFEFF \r\n'],
    ['CSV', 'not-json', 'title,deadline\nReport,2027-01-15'],
    ['RTF', 'not-json', '{\\rtf1\\ansi'],
    ['a partial backup', 'truncated', backupText.slice(0, -40)],
    ['a backup without its lists', 'truncated', '{"schemaVersion":1,"format":"dueline-backup"}'],
    ['a JSON array', 'not-backup', '[]'],
    ['JSON null', 'not-backup', 'null'],
    ["another app's JSON", 'not-backup', '{"schemaVersion":7,"tasks":[]}'],
    ['a newer backup', 'newer-version', '{"schemaVersion":2,"format":"dueline-backup"}'],
  ])('rejects %s as %s', (_description, error, text) => {
    expect(parseBackup(text)).toEqual({ isValid: false, error });
  });

  it('skips and counts an invalid record', () => {
    const tasks = [createTaskFixture({ deadlineUtc: 'tomorrow' }), task];

    const backup = parseBackup(serializeBackup({ tasks, presets: [] }, NOW_MS));

    expect(backup).toMatchObject({ recordSet: { tasks: [task] }, invalidRecordCount: 1 });
  });
});

describe('planRestore', () => {
  const newerTask = { ...task, title: 'Newer', updatedAt: getInstantFromNow(-HOUR_MS) };

  it('adds missing tasks and presets', () => {
    expect(planRestore({ tasks: [], presets: [] }, recordSet, NOW_MS)).toEqual({
      recordSet,
      tasks: { ...ZERO_COUNTS, addedCount: 1 },
      presets: { ...ZERO_COUNTS, addedCount: 1 },
    });
  });

  it('updates an older task', () => {
    expect(planTasks([task], [newerTask])).toMatchObject({
      recordSet: { tasks: [newerTask] },
      tasks: { ...ZERO_COUNTS, updatedCount: 1 },
    });
  });

  it.each([
    ['an equal', task],
    ['a newer', newerTask],
  ])('leaves %s task', (_description, localTask) => {
    expect(planTasks([localTask], [task])).toMatchObject({
      recordSet: { tasks: [] },
      tasks: { ...ZERO_COUNTS, unchangedCount: 1 },
    });
  });

  it.each([-HOUR_MS, DAY_MS])('revives a task over a deletion %i ms from now', (offsetMs) => {
    const tombstone = {
      id: task.id,
      updatedAt: getInstantFromNow(offsetMs),
      deleted: true,
    } as const;

    const plan = planTasks([tombstone], [task]);

    expect(plan.tasks).toEqual({ ...ZERO_COUNTS, revivedCount: 1 });
    expect(mergeRecords(plan.recordSet.tasks, [tombstone])).toEqual([
      { ...task, updatedAt: expect.any(String) },
    ]);
  });

  it('ignores a deletion in the backup', () => {
    expect(planTasks([task], [{ ...newerTask, deleted: true }])).toMatchObject({
      recordSet: { tasks: [] },
      tasks: ZERO_COUNTS,
    });
  });

  it('takes the latest version of a duplicated id', () => {
    expect(planTasks([], [newerTask, task])).toMatchObject({
      recordSet: { tasks: [newerTask] },
      tasks: { ...ZERO_COUNTS, addedCount: 1 },
    });
  });

  it('restores 5,000 tasks that survive a restart', async () => {
    jest.useFakeTimers();
    const tasks = Array.from({ length: 5000 }, () => createTaskFixture());
    const backup = parseRecordSet(serializeBackup({ tasks, presets: [] }, NOW_MS));
    const { store, storage } = await startStore();

    store.actions.mergeRecordSet(planRestore({ tasks: [], presets: [] }, backup, NOW_MS).recordSet);
    await jest.runAllTimersAsync();

    const restarted = await startStore({ storage });
    expect(restarted.store.getState().taskRecords).toEqual(tasks);
  });
});
