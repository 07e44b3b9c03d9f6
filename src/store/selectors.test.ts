import { selectSeries } from './selectors';
import { createTaskFixture } from '../../test/support/fixtures';

it('selectSeries returns the same array after an edit of a task that does not repeat', () => {
  const task = createTaskFixture();
  const repeatingTask = createTaskFixture({
    repeatSchedule: { unit: 'week', interval: 1, endDate: null },
  });
  const seriesList = selectSeries({ taskRecords: [repeatingTask, task] });

  expect(selectSeries({ taskRecords: [repeatingTask, { ...task, title: 'Essay' }] })).toBe(
    seriesList,
  );
});
