import { getCoarseWidgetRows } from './widget-coarse-rows';
import { NOW_MS } from '../../../test/support/fixtures';
import { createPayloadFixture, createTaskDueIn } from '../../../test/support/widget-fixtures';
import { DAY_MS, MINUTE_MS } from '../time/instant';

function getRow(remainingMs: number) {
  const payload = createPayloadFixture([createTaskDueIn('Report', remainingMs)]);
  return getCoarseWidgetRows(payload, NOW_MS)[0];
}

describe('getCoarseWidgetRows', () => {
  it.each([
    [3050, '2d 2h'],
    [460, '7h'],
    [60, '1h'],
    [59, 'Due 15:19'],
    [1, 'Due 14:21'],
    [0, 'Overdue'],
    [-59, 'Overdue'],
    [-200, 'Overdue 3h'],
  ])('formats %i remaining minutes as "%s"', (remainingMinutes, expectedText) => {
    expect(getRow(remainingMinutes * MINUTE_MS)?.countdownText).toBe(expectedText);
  });

  it('returns the shortest bar in the final hour', () => {
    expect(getRow(10 * MINUTE_MS)?.barFraction).toBe(0);
  });

  it('adds the countdown to the accessibility label', () => {
    expect(getRow(2 * DAY_MS)?.accessibilityLabel).toBe('Report, due Thu 14:20, 2 days left');
  });
});
