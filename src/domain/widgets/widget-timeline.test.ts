import fc from 'fast-check';

import { getWidgetRows, type WidgetRow } from './widget-rows';
import { createWidgetTimeline } from './widget-timeline';
import { NEW_YORK_REGION, NOW_MS } from '../../../test/support/fixtures';
import { createPayloadFixture, createTaskDueIn } from '../../../test/support/widget-fixtures';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/instant';

const zoneArbitrary = fc.constantFrom(
  'America/New_York',
  'Asia/Tokyo',
  'America/Santiago',
  'Etc/GMT+12',
);
const remainingMinutesArbitrary = fc.oneof(
  fc.integer({ min: -5000, max: 20_000 }),
  fc.integer({ min: -600_000, max: 1_200_000 }),
);
const payloadArbitrary = fc
  .tuple(
    fc.array(fc.tuple(remainingMinutesArbitrary, zoneArbitrary), { maxLength: 18, size: 'max' }),
    zoneArbitrary,
    fc.constantFrom('device' as const, 'task' as const),
  )
  .map(([deadlines, deviceZone, zoneDisplay]) =>
    createPayloadFixture(
      deadlines.map(([minutes, timeZone], index) =>
        createTaskDueIn(`Task ${index}`, minutes * MINUTE_MS, { timeZone }),
      ),
      { region: { ...NEW_YORK_REGION, timeZone: deviceZone }, zoneDisplay },
    ),
  );

function omitBars(rows: readonly WidgetRow[]) {
  return rows.map((row) => ({ ...row, barFraction: undefined }));
}

describe('createWidgetTimeline', () => {
  it('returns entries whose order, urgency and text hold until the next entry', () => {
    fc.assert(
      fc.property(payloadArbitrary, (payload) => {
        const entries = createWidgetTimeline(payload);

        entries.forEach(({ startMs, rows }, index) => {
          const endMs = entries[index + 1]?.startMs ?? startMs + 1000 * DAY_MS;
          for (const nowMs of [Math.floor((startMs + endMs) / 2), endMs - 1]) {
            expect(omitBars(rows)).toEqual(omitBars(getWidgetRows(payload, nowMs)));
          }
        });
      }),
      { numRuns: 30 },
    );
  });

  it('keeps a bar within 5% of its exact length', () => {
    const payload = createPayloadFixture([
      createTaskDueIn('Report', 5 * DAY_MS),
      createTaskDueIn('Visa', 6 * DAY_MS),
    ]);
    const entries = createWidgetTimeline(payload);

    for (let nowMs = NOW_MS; nowMs < NOW_MS + 5 * DAY_MS; nowMs += HOUR_MS) {
      const shownRow = entries.findLast(({ startMs }) => startMs <= nowMs)!.rows[0]!;
      const exactRow = getWidgetRows(payload, nowMs)[0]!;
      expect(Math.abs(shownRow.barFraction - exactRow.barFraction)).toBeLessThanOrEqual(0.05);
    }
  });

  it.each([HOUR_MS, 2 * DAY_MS, 9 * DAY_MS, 240 * DAY_MS])(
    'returns fewer than 200 entries for deadlines %i ms apart',
    (intervalMs) => {
      const tasks = Array.from({ length: 40 }, (_, index) =>
        createTaskDueIn(`Task ${index}`, 8 * DAY_MS + index * intervalMs),
      );

      expect(createWidgetTimeline(createPayloadFixture(tasks)).length).toBeLessThan(200);
    },
  );

  it('returns one entry when there is no task', () => {
    expect(createWidgetTimeline(createPayloadFixture([]))).toEqual([{ startMs: NOW_MS, rows: [] }]);
  });

  it('accepts a deadline in the year 9999', () => {
    const task = createTaskDueIn('Report', 0, { deadlineUtc: '9999-12-31T12:00:00.000Z' });

    expect(createWidgetTimeline(createPayloadFixture([task]))).toHaveLength(1);
  });

  it('uses the device zone for an unknown task zone', () => {
    const task = createTaskDueIn('Report', HOUR_MS, { timeZone: 'Mars/Olympus' });

    const [entry] = createWidgetTimeline(createPayloadFixture([task], { zoneDisplay: 'task' }));

    expect(entry?.rows[0]?.deadlineText).toBe('Tue 15:20');
  });
});
