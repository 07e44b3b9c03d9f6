import { DAY_MS, HOUR_MS } from '@/domain/time/instant';
import type { Task } from '@/domain/types';
import { PALETTES } from '@/theme/colors';

import { createTaskFixture, NOW_MS } from '../../test/support/fixtures';
import {
  renderMediumWidgetRows,
  renderWidgetTree,
  type WidgetOptions,
} from '../../test/support/render-widget';
import { createPayloadFixture, createTaskDueIn } from '../../test/support/widget-fixtures';
import {
  getTextColor,
  listAccessibilityLabels,
  listTexts,
  listUrls,
} from '../../test/support/widget-tree';

const invoice = createTaskDueIn('Invoice', 3 * HOUR_MS);
const report = createTaskDueIn('Report', 2 * DAY_MS);
const visa = createTaskDueIn('Visa', 5 * DAY_MS);
const thesis = createTaskDueIn('Thesis', 30 * DAY_MS);

describe.each([
  { platform: 'ios', expectedOverdueText: 'Overdue' },
  { platform: 'android', expectedOverdueText: 'Overdue 3h' },
] as const)('$platform widget layout', ({ platform, expectedOverdueText }) => {
  function renderTasks(tasks: Task[], options: Partial<WidgetOptions> = {}) {
    const payload = createPayloadFixture(tasks);
    return renderWidgetTree(platform, payload, { family: 'small', nowMs: NOW_MS, ...options });
  }

  it.each([
    ['small', true],
    ['medium', false],
  ] as const)(
    'in the %s family, tints the background for the next deadline: %s',
    (family, isTinted) => {
      const tree = renderTasks([invoice, report], { family });

      expect(JSON.stringify(tree).includes(PALETTES.light.urgent.tint)).toBe(isTinted);
    },
  );

  it('links each of the nearest three tasks to Focus in the medium family', () => {
    const payload = createPayloadFixture([invoice, report, visa, thesis]);

    expect(renderMediumWidgetRows(platform, payload)).toEqual([
      { title: 'Invoice', url: 'dueline://focus?taskId=Invoice' },
      { title: 'Report', url: 'dueline://focus?taskId=Report' },
      { title: 'Visa', url: 'dueline://focus?taskId=Visa' },
    ]);
  });

  it('links a single task to Focus in the medium family', () => {
    expect(renderMediumWidgetRows(platform, createPayloadFixture([visa]))).toEqual([
      { title: 'Visa', url: 'dueline://focus?taskId=Visa' },
    ]);
  });

  it('links only the nearest task in the small family', () => {
    expect(listUrls(renderTasks([invoice, report]))).toEqual(['dueline://focus?taskId=Invoice']);
  });

  it('shows the fourth task once the first three are more than a day overdue', () => {
    const tree = renderTasks([invoice, report, visa, thesis], { nowMs: NOW_MS + 21 * DAY_MS });

    expect(listTexts(tree)).toContain('Thesis');
  });

  it.each([
    [23, 'Thu 11 Feb 14:20'],
    [24, 'Thu 14:20'],
  ])('%i days after the write, shows the deadline as "%s"', (elapsedDays, expectedText) => {
    const tree = renderTasks([thesis], { nowMs: NOW_MS + elapsedDays * DAY_MS });

    expect(listTexts(tree)).toContain(expectedText);
  });

  describe.each(['small', 'medium'] as const)('in the %s family', (family) => {
    it('renders a snapshot from 09:00 of a task due at 10:00 as overdue at 13:00', () => {
      const task = createTaskFixture({ deadlineUtc: '2027-01-12T15:00:00.000Z' });
      const payload = createPayloadFixture([task, visa], {
        nowMs: Date.parse('2027-01-12T09:00-05:00'),
      });

      const tree = renderWidgetTree(platform, payload, {
        family,
        nowMs: Date.parse('2027-01-12T13:00-05:00'),
      });

      expect(getTextColor(tree, expectedOverdueText)).toBe(PALETTES.light.overdue.text);
    });

    it('shows the empty state when there is no task', () => {
      expect(listTexts(renderTasks([], { family }))).toEqual([
        'No deadlines yet',
        'Tap to add one',
      ]);
    });

    it('links the empty state to the editor', () => {
      expect(listUrls(renderTasks([], { family }))).toEqual(['dueline://editor']);
    });

    it.each(['light', 'dark'] as const)('uses the %s palette', (colorScheme) => {
      const tree = renderTasks([invoice, report], { family, colorScheme });

      expect(getTextColor(tree, 'Invoice')).toBe(PALETTES[colorScheme].text);
    });

    it('labels a task with its title and deadline', () => {
      const [label] = listAccessibilityLabels(renderTasks([invoice, report], { family }));

      expect(label).toMatch(/^Invoice, due Tue 17:20/);
    });

    it('passes a title with markup through as plain text', () => {
      const title = '**Pay** [now](https://example.com) <b>%@</b> `${1}` 🎉';

      const tree = renderTasks([{ ...invoice, title }, report], { family });

      expect(listTexts(tree)).toContain(title);
      expect(JSON.stringify(tree)).not.toContain('markdownEnabled');
    });
  });
});
