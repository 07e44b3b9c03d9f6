import { applyDefaultTime, applyDefaultZone, confirmRow, resolveReading } from './review-rows';
import { NOW_MS } from '../../../test/support/fixtures';
import { createImportedDeadline, createRowFixture } from '../../../test/support/import-fixtures';

const AOE = 'Etc/GMT+12';

describe('applyDefaultTime', () => {
  it('moves a row without a time', () => {
    expect(applyDefaultTime([createRowFixture()], '09:00')[0].reading.deadlineUtc).toBe(
      '2027-02-01T14:00:00.000Z',
    );
  });

  it('moves the other readings of a row as well', () => {
    const alternatives = [createImportedDeadline({ wallClock: '2027-02-08T17:00' })];

    const [row] = applyDefaultTime([createRowFixture({ alternatives })], '09:00');

    expect(row.choices.map(({ wallClock }) => wallClock)).toEqual([
      '2027-02-01T09:00',
      '2027-02-08T09:00',
    ]);
  });

  it('leaves a row that names its time', () => {
    const row = createRowFixture({ hasOwnTime: true });

    expect(applyDefaultTime([row], '09:00')).toEqual([row]);
  });
});

describe('applyDefaultZone', () => {
  it.each([
    ['takes 23:59 in AoE when nothing set a time', false, false, '2027-02-02T11:59:00.000Z'],
    ['keeps a default time', false, true, '2027-02-02T05:00:00.000Z'],
    ['keeps its own time', true, false, '2027-02-02T05:00:00.000Z'],
  ])('moves a row without a zone, which %s', (_, hasOwnTime, hasDefaultTime, deadlineUtc) => {
    const rows = [createRowFixture({ hasOwnTime })];

    expect(applyDefaultZone(rows, AOE, { hasDefaultTime, nowMs: NOW_MS })[0].reading).toMatchObject(
      {
        timeZone: AOE,
        deadlineUtc,
      },
    );
  });

  it('leaves a row that names its zone', () => {
    const row = createRowFixture({ hasOwnZone: true });

    expect(applyDefaultZone([row], AOE, { hasDefaultTime: false, nowMs: NOW_MS })).toEqual([row]);
  });
});

describe('confirmRow', () => {
  it('ticks an uncertain row and ends the doubt', () => {
    const row = createRowFixture({ uncertaintyReason: 'distant-date' });

    expect(confirmRow(row, row.title, row.reading)).toMatchObject({
      uncertaintyReason: null,
      selection: true,
    });
  });

  it('drops the note about a range when the day changes', () => {
    const row = createRowFixture({ rangeText: '28–1' });
    const reading = resolveReading({ ...row.reading, wallClock: '2027-01-28T17:00' });

    expect(confirmRow(row, row.title, reading).rangeText).toBeNull();
  });
});
