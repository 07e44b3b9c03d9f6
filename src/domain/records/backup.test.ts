import { getBackupFileName, isBackupText, parseBackup, serializeBackup } from './backup';
import {
  createPresetFixture,
  createTaskFixture,
  getInstantFromNow,
  NOW_MS,
} from '../../../test/support/fixtures';
import type { RecordSet } from '../types';

const task = createTaskFixture({ title: 'Café 📅', notes: 'a\nb', reminderOffsetsMinutes: [5] });
const recordSet = { tasks: [task], presets: [createPresetFixture()] };
const backupText = serializeBackup(recordSet, NOW_MS);
const indentedText = JSON.stringify(JSON.parse(backupText), null, '\t');

function parseRecordSet(text: string): RecordSet {
  const backup = parseBackup(text);
  if (!backup.isValid) throw new Error(`Expected a valid backup, got error "${backup.error}"`);
  return backup.recordSet;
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
      invalidTaskCount: 0,
      invalidPresetCount: 0,
      duplicateIdCount: 0,
    });
  });

  it.each([
    ['no text', 'empty', ''],
    ['whitespace', 'empty', '\uFEFF \r\n'],
    ['CSV', 'not-json', 'title,deadline\nReport,2027-01-15'],
    ['RTF', 'not-json', '{\\rtf1\\ansi'],
    ['a backup in a Markdown fence', 'leading-text', ['```json', backupText, '```'].join('\n')],
    ['a backup under a comment', 'leading-text', `// January\n${backupText}`],
    ['a partial backup', 'corrupt', backupText.slice(0, -40)],
    ['a backup without its lists', 'corrupt', '{"schemaVersion":1,"format":"dueline-backup"}'],
    ['a JSON array', 'not-backup', '[]'],
    ['JSON null', 'not-backup', 'null'],
    ["another app's JSON", 'not-backup', '{"schemaVersion":7,"tasks":[]}'],
    ['a newer backup', 'newer-version', '{"schemaVersion":3,"format":"dueline-backup"}'],
  ])('rejects %s as %s', (_description, error, text) => {
    expect(parseBackup(text)).toEqual({ isValid: false, error });
  });

  it('skips and counts an invalid task', () => {
    const tasks = [{ ...createTaskFixture(), deadlineUtc: 'tomorrow' }, task];

    const backup = parseBackup(serializeBackup({ tasks, presets: [] }, NOW_MS));

    expect(backup).toMatchObject({ recordSet: { tasks: [task] }, invalidTaskCount: 1 });
  });

  it('skips and counts an invalid preset', () => {
    const presets = [{ ...createPresetFixture(), offsetMinutes: -1 }];

    const backup = parseBackup(serializeBackup({ tasks: [], presets }, NOW_MS));

    expect(backup).toMatchObject({ recordSet: { presets: [] }, invalidPresetCount: 1 });
  });

  it('counts the records that repeat an id', () => {
    const backup = parseBackup(serializeBackup({ tasks: [task, task, task], presets: [] }, NOW_MS));

    expect(backup).toMatchObject({ duplicateIdCount: 2 });
  });

  it.each(['2027-03-01T10:00:00Z', '2027-03-01T10:00:00+00:00', '2027-03-01T11:00+01:00'])(
    'reads the instant %s',
    (deadlineUtc) => {
      const text = serializeBackup({ tasks: [{ ...task, deadlineUtc }], presets: [] }, NOW_MS);

      expect(parseRecordSet(text).tasks).toMatchObject([
        { deadlineUtc: '2027-03-01T10:00:00.000Z' },
      ]);
    },
  );
});

describe('isBackupText', () => {
  it('accepts the first 100 characters of an export', () => {
    expect(isBackupText(backupText.slice(0, 100))).toBe(true);
  });

  it("rejects the start of another app's JSON", () => {
    expect(isBackupText('{"format":"geojson","features":[')).toBe(false);
  });
});
