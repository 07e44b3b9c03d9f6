/** What the widgets of both platforms show at a given time. */
import { MAX_WIDGET_ROW_COUNT, type WidgetItem, type WidgetPayload } from './widget-snapshot';
import { getBarFraction, getBarScaleMs } from '../tasks/bar-scale';
import { formatDeadline, getDeadlineParts } from '../tasks/deadline-format';
import { orderByNearest } from '../tasks/task-order';
import { compareStrings } from '../text/strings';
import { getRemainingMs, getUrgency, type Urgency } from '../time/countdown';

const APP_URL = 'dueline://';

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
  url: `${APP_URL}editor`,
};

export const MISSING_PAYLOAD_MESSAGE: WidgetMessage = {
  title: 'Open Dueline',
  hint: 'to see what’s due',
  url: APP_URL,
};

/** Returns every item of `payload` in deadline order. Equal deadlines keep their order. */
export function listWidgetItems({ snapshot, queuedItems }: WidgetPayload): WidgetItem[] {
  return [...snapshot.items, ...queuedItems].sort((left, right) =>
    compareStrings(left.deadlineUtc, right.deadlineUtc),
  );
}

/** Returns the nearest tasks at `nowMs`, which may be long after the payload was generated. */
export function getWidgetRows(payload: WidgetPayload, nowMs: number): WidgetRow[] {
  const { region, zoneDisplay } = payload;
  const items = orderByNearest(listWidgetItems(payload), nowMs).slice(0, MAX_WIDGET_ROW_COUNT);
  const scaleMs = getWidgetScaleMs(items, nowMs);

  return items.map((item) => {
    const remainingMs = getRemainingMs(item.deadlineUtc, nowMs);
    const urgency = getUrgency(remainingMs);
    const isOverdue = urgency === 'overdue';
    const deadlineText = formatDeadline(item, { nowMs, region, zoneDisplay });
    return {
      url: `${APP_URL}focus?taskId=${encodeURIComponent(item.taskId)}`,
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
