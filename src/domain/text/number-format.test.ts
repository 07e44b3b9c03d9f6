import { formatCount } from './number-format';

it.each([
  [0, '0 tasks'],
  [1, '1 task'],
  [5000, '5,000 tasks'],
])('formatCount writes %d as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'task')).toBe(expectedText);
});
