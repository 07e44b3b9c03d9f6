import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/instant';
import type { WidgetPayload } from '@/domain/widgets/widget-snapshot';

import { NEW_YORK_REGION, NOW_MS } from '../../test/support/fixtures';
import type {
  WidgetFamily,
  WidgetOptions,
  WidgetPlatform,
  WidgetSize,
} from '../../test/support/render-widget';
import { createPayloadFixture, createTaskDueIn } from '../../test/support/widget-fixtures';

export interface WidgetState {
  readonly name: string;
  readonly payload: WidgetPayload;
  readonly options?: Partial<WidgetOptions>;
  readonly sizes?: Readonly<Record<WidgetFamily, WidgetSize>>;
}

const invoice = createTaskDueIn('Send December invoice', 7 * HOUR_MS + 40 * MINUTE_MS);
const deck = createTaskDueIn('Brand deck, final files', 2 * DAY_MS + 160 * MINUTE_MS, {
  timeZone: 'Europe/Berlin',
});
const visa = createTaskDueIn('Visa application', 5 * DAY_MS - 140 * MINUTE_MS);
const thesis = createTaskDueIn('Thesis, chapter 3', 23 * DAY_MS + 160 * MINUTE_MS);
const expenses = createTaskDueIn('Expense report', -200 * MINUTE_MS);
const slides = createTaskDueIn('Upload slides', 40 * MINUTE_MS);
const problemSet = createTaskDueIn('Problem set', 2 * DAY_MS + 579 * MINUTE_MS, {
  repeatSchedule: { unit: 'week', interval: 1, endDate: null },
});
const longTitle =
  'Submit the revised grant proposal with the budget appendix and both letters of support';

const defaultPayload = createPayloadFixture([invoice, deck, visa, thesis]);
const overduePayload = createPayloadFixture([expenses, invoice, visa]);
const longTextPayload = createPayloadFixture(
  [
    { ...deck, title: longTitle },
    { ...visa, title: 'تجديد جواز السفر' },
    { ...thesis, title: '**Not bold** <b>or this</b> 🎓', timeZone: 'America/Los_Angeles' },
  ],
  { region: { ...NEW_YORK_REGION, locale: 'en-US', uses24HourClock: false } },
);

const COMMON_STATES: readonly WidgetState[] = [
  { name: 'Three tasks', payload: defaultPayload },
  { name: 'Two tasks, final hour', payload: createPayloadFixture([slides, invoice]) },
  { name: 'One task', payload: createPayloadFixture([thesis]) },
  { name: 'Overdue', payload: overduePayload },
  { name: 'Long title, second zone, 12-hour clock', payload: longTextPayload },
  {
    name: 'Weekly task, app not opened for three weeks',
    payload: createPayloadFixture([problemSet, thesis]),
    options: { nowMs: NOW_MS + 21 * DAY_MS },
  },
  { name: 'Empty', payload: createPayloadFixture([]) },
  {
    name: 'App not opened for two weeks',
    payload: defaultPayload,
    options: { nowMs: NOW_MS + 14 * DAY_MS },
  },
];

export const WIDGET_STATES: Readonly<Record<WidgetPlatform, readonly WidgetState[]>> = {
  ios: [
    ...COMMON_STATES,
    {
      name: 'Tinted Home Screen',
      payload: overduePayload,
      options: { environment: { widgetRenderingMode: 'accented' } },
    },
    {
      name: 'Tinted Home Screen, empty',
      payload: createPayloadFixture([]),
      options: { environment: { widgetRenderingMode: 'accented' } },
    },
    {
      name: 'iPhone SE',
      payload: longTextPayload,
      sizes: { small: { width: 148, height: 148 }, medium: { width: 321, height: 148 } },
    },
  ],
  android: [
    ...COMMON_STATES,
    { name: '200% text', payload: overduePayload, options: { fontScale: 2 } },
    {
      name: 'Short launcher cells',
      payload: defaultPayload,
      sizes: { small: { width: 150, height: 140 }, medium: { width: 320, height: 140 } },
    },
    {
      name: 'Minimum size',
      payload: overduePayload,
      sizes: { small: { width: 110, height: 110 }, medium: { width: 250, height: 110 } },
    },
  ],
};
