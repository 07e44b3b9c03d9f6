/** What the widgets of both platforms show at a given time. */
import {
  MAX_WIDGET_ROW_COUNT,
  sortWidgetItems,
  type WidgetItem,
  type WidgetPayload,
} from './widget-snapshot';
import { formatAppUrl } from '../links';
import { getBarFraction, getBarScaleMs } from '../tasks/bar-scale';
import { formatDeadline, getDeadlineParts } from '../tasks/deadline-format';
import { orderByNearest } from '../tasks/task-order';
import { getRemainingMs, getUrgency, type Urgency } from '../time/countdown';
import { DAY_MS } from '../time/instant';

export interface WidgetRow {
  /** Opens the task in Focus. */
  readonly url: string;
  /** Sits above the title when the task fills the widget. */
  readonly overline: string;
  readonly title: string;
  readonly deadlineUtc: string;
  readonly deadlineText: string;
  /** `deadlineText` with each zone on a line of its own. */
  readonly deadlineLines: readonly string[];
  readonly urgency: Urgency;
  /** In [0, 1], on a scale that ends at the furthest deadline shown. */
  readonly barFraction: number;
  /** The title and the deadline. Each platform adds its own countdown. */
  readonly accessibilityLabel: string;
}

/** What a widget shows in place of rows. */
export interface WidgetMessage {
  readonly title: string;
  readonly hint: string;
  readonly url: string;
}

export const EMPTY_WIDGET_MESSAGE: WidgetMessage = {
  title: 'No deadlines yet',
  hint: 'Tap to add one',
  url: formatAppUrl('editor'),
};

export const MISSING_PAYLOAD_MESSAGE: WidgetMessage = {
  title: 'Open Dueline',
  hint: 'to see what’s due',
  url: formatAppUrl('timeline'),
};

/** Returns every item of `payload` in deadline order. */
export function listWidgetItems({ snapshot, queuedItems }: WidgetPayload): WidgetItem[] {
  return sortWidgetItems([...snapshot.items, ...queuedItems]);
}

/** A future occurrence leaves a day after its deadline, since the app does not create missed ones. */
function isVisible({ visibleFrom, deadlineUtc }: WidgetItem, nowMs: number): boolean {
  if (visibleFrom === undefined) return true;
  return Date.parse(visibleFrom) <= nowMs && getRemainingMs(deadlineUtc, nowMs) >= -DAY_MS;
}

/** Returns the nearest tasks at `nowMs`, which may be long after the payload was generated. */
export function getWidgetRows(payload: WidgetPayload, nowMs: number): WidgetRow[] {
  const { region, zoneDisplay } = payload;
  const visibleItems = listWidgetItems(payload).filter((item) => isVisible(item, nowMs));
  const items = orderByNearest(visibleItems, nowMs).slice(0, MAX_WIDGET_ROW_COUNT);
  const scaleMs = getWidgetScaleMs(items, nowMs);

  return items.map((item) => {
    const remainingMs = getRemainingMs(item.deadlineUtc, nowMs);
    const urgency = getUrgency(remainingMs);
    const isOverdue = urgency === 'overdue';
    const deadlineText = formatDeadline(item, { nowMs, region, zoneDisplay });
    return {
      url: formatAppUrl('focus', { taskId: item.taskId }),
      overline: isOverdue ? 'PAST DEADLINE' : 'NEXT DEADLINE',
      title: item.title,
      deadlineUtc: item.deadlineUtc,
      deadlineText,
      deadlineLines: getDeadlineParts(item, { nowMs, region, zoneDisplay }),
      urgency,
      barFraction: getBarFraction(remainingMs, scaleMs),
      accessibilityLabel: `${item.title}, ${isOverdue ? 'was due' : 'due'} ${deadlineText}`,
    };
  });
}

/** Returns the duration of a full bar for a widget that shows `items`. */
export function getWidgetScaleMs(
  items: readonly Pick<WidgetItem, 'deadlineUtc'>[],
  nowMs: number,
): number {
  return getBarScaleMs(
    Math.max(0, ...items.map((item) => getRemainingMs(item.deadlineUtc, nowMs))),
  );
}
