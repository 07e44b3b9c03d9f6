import { isTaskItem, listMatchItems, listOpenItems, type TimelineItem } from './timeline-items';
import {
  createTaskFixture,
  getInstantFromNow,
  NEW_YORK_REGION,
  NOW_MS,
} from '../../../test/support/fixtures';
import { DAY_MS } from '../time/instant';

const FORMAT_CONTEXT = { nowMs: NOW_MS, region: NEW_YORK_REGION };

/** Each task's title is its offset in days. */
function createTasks(dayOffsets: number[]) {
  return dayOffsets.map((dayOffset) =>
    createTaskFixture({
      title: `${dayOffset}`,
      deadlineUtc: getInstantFromNow(dayOffset * DAY_MS),
    }),
  );
}

function formatItem(item: TimelineItem) {
  if (isTaskItem(item)) return item.title;
  if (item.kind === 'fold') return `${item.olderTaskCount} older`;
  return item.kind === 'freeTime' ? item.label : item.title;
}

function listItemTexts(dayOffsets: number[], isOverdueExpanded = false) {
  const options = { seriesList: [], isOverdueExpanded };
  return listOpenItems(createTasks(dayOffsets), options, FORMAT_CONTEXT).map(formatItem);
}

it('listOpenItems shows three overdue tasks in full', () => {
  expect(listItemTexts([-3, -2, -1])).toEqual(['Overdue', '-3', '-2', '-1']);
});

it('listOpenItems folds four overdue tasks to the latest two', () => {
  expect(listItemTexts([-4, -3, -2, -1])).toEqual(['Overdue', '2 older', '-2', '-1']);
});

it('listOpenItems lists every overdue task when expanded', () => {
  expect(listItemTexts([-4, -3, -2, -1], true).slice(2)).toEqual(['-4', '-3', '-2', '-1']);
});

it('listOpenItems puts free time between groups, never inside one', () => {
  expect(listItemTexts([21, 38, 66])).toEqual([
    'February',
    '21',
    '38',
    '4 weeks free',
    'March',
    '66',
  ]);
});

it('listOpenItems counts free time after an overdue task from now', () => {
  expect(listItemTexts([-40, 21])).toEqual(['Overdue', '-40', '3 weeks free', 'February', '21']);
});

it('listMatchItems has no fold and no free time', () => {
  const items = listMatchItems(createTasks([-4, -3, -2, -1, 66]), FORMAT_CONTEXT);

  expect(items.map(formatItem)).toEqual(['Overdue', '-4', '-3', '-2', '-1', 'March', '66']);
});
