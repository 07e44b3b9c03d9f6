import { getWidgetRows } from './widget-rows';
import { getInstantFromNow, NOW_MS } from '../../../test/support/fixtures';
import { createPayloadFixture, createTaskDueIn } from '../../../test/support/widget-fixtures';
import { DAY_MS, HOUR_MS } from '../time/instant';

describe('getWidgetRows', () => {
  it('scales the bars to the furthest of the three rows', () => {
    const tasks = [1, 2, 4, 20].map((days) => createTaskDueIn(`Task ${days}`, days * DAY_MS));

    const rows = getWidgetRows(createPayloadFixture(tasks), NOW_MS);

    expect(rows.map(({ barFraction }) => barFraction)).toEqual([0.25, 0.5, 1]);
  });

  it('keeps the creation order of tasks with equal deadlines', () => {
    const payload = createPayloadFixture([
      createTaskDueIn('Newer', DAY_MS, { createdAt: getInstantFromNow(-HOUR_MS) }),
      createTaskDueIn('Older', DAY_MS, { createdAt: getInstantFromNow(-DAY_MS) }),
    ]);

    expect(getWidgetRows(payload, NOW_MS).map(({ title }) => title)).toEqual(['Older', 'Newer']);
  });

  it('formats the deadline according to zoneDisplay', () => {
    const task = createTaskDueIn('Report', HOUR_MS, { timeZone: 'Europe/Berlin' });

    const [row] = getWidgetRows(createPayloadFixture([task], { zoneDisplay: 'task' }), NOW_MS);

    expect(row?.deadlineText).toBe('Tue 21:20 Berlin · 15:20 local');
  });

  it('returns one deadline line for each zone', () => {
    const task = createTaskDueIn('Report', HOUR_MS, { timeZone: 'Europe/Berlin' });

    const [row] = getWidgetRows(createPayloadFixture([task]), NOW_MS);

    expect(row?.deadlineLines).toEqual(['Tue 15:20', '21:20 Berlin']);
  });

  it('percent-encodes the task id in the URL', () => {
    const task = createTaskDueIn('Report', HOUR_MS, { id: 'a b&c' });

    const [row] = getWidgetRows(createPayloadFixture([task]), NOW_MS);

    expect(row?.url).toBe('dueline://focus?taskId=a%20b%26c');
  });
});
