/** Plans the future of a widget that can only replay what the app computed in advance. */
import { getWidgetRows, getWidgetScaleMs, listWidgetItems, type WidgetRow } from './widget-rows';
import type { WidgetItem, WidgetPayload } from './widget-snapshot';
import { DAY_MS, MINUTE_MS, truncateToMinute, WEEK_MS } from '../time/instant';
import { getDayStartUtc, getUsableZone, getZonedDate } from '../time/time-zone';
import { addDays, getMonthIndex, getMonthStart } from '../time/wall-clock';

/** With at most 9 changes for each of 15 items, a timeline stays under 200 entries. */
const BAR_UPDATE_COUNT = 60;
/** The share of the bar scale that elapses between two bar updates. */
const BAR_UPDATE_FRACTION = 0.05;
const MIN_BAR_UPDATE_INTERVAL_MS = 5 * MINUTE_MS;
/** More distant deadlines get no entries, which keeps date arithmetic within four-digit years. */
const HORIZON_MS = 3650 * DAY_MS;

interface WidgetTimelineEntry {
  /** `rows` apply from this instant until the next entry's. The last entry never expires. */
  readonly startMs: number;
  readonly rows: readonly WidgetRow[];
}

/** Returns when `item` becomes visible, near, urgent, overdue, and more than a day overdue. */
function listStateChangesMs(item: WidgetItem): number[] {
  const deadlineMs = truncateToMinute(Date.parse(item.deadlineUtc));
  return [
    ...(item.visibleFrom === undefined ? [] : [Date.parse(item.visibleFrom)]),
    deadlineMs - WEEK_MS + MINUTE_MS,
    deadlineMs - DAY_MS + MINUTE_MS,
    deadlineMs,
    deadlineMs + DAY_MS + MINUTE_MS,
  ];
}

/** Returns the midnights at which the deadline text of `item` drops or gains its date or year. */
function listTextChangesMs(item: WidgetItem, { region, zoneDisplay }: WidgetPayload): number[] {
  const leadingZone =
    zoneDisplay === 'task' ? getUsableZone(item.timeZone, region.timeZone) : region.timeZone;
  const date = getZonedDate(Date.parse(item.deadlineUtc), leadingZone);
  const yearStart = getMonthStart(date, -getMonthIndex(date));
  return [yearStart, addDays(date, -6), addDays(date, 1), getMonthStart(yearStart, 12)].map(
    (changeDate) => Date.parse(getDayStartUtc(changeDate, region.timeZone)),
  );
}

function listBarUpdatesMs(payload: WidgetPayload, startMs: number): number[] {
  const updatesMs: number[] = [];
  let updateMs = truncateToMinute(startMs);
  while (updatesMs.length < BAR_UPDATE_COUNT) {
    const scaleMs = getWidgetScaleMs(getWidgetRows(payload, updateMs), updateMs);
    updateMs += Math.max(
      truncateToMinute(scaleMs * BAR_UPDATE_FRACTION),
      MIN_BAR_UPDATE_INTERVAL_MS,
    );
    updatesMs.push(updateMs);
  }
  return updatesMs;
}

/**
 * Returns entries in time order from `generatedAt`: one at each change of order, urgency or
 * deadline text, and others in between that shorten the bars.
 */
export function createWidgetTimeline(payload: WidgetPayload): WidgetTimelineEntry[] {
  const generatedAtMs = Date.parse(payload.snapshot.generatedAt);
  const items = listWidgetItems(payload).filter(
    (item) => Math.abs(Date.parse(item.deadlineUtc) - generatedAtMs) < HORIZON_MS,
  );
  const changesMs = [
    ...items.flatMap(listStateChangesMs),
    ...items.flatMap((item) => listTextChangesMs(item, payload)),
    ...listBarUpdatesMs(payload, generatedAtMs),
  ].filter((changeMs) => changeMs > generatedAtMs);

  const entries = [generatedAtMs, ...new Set(changesMs)]
    .sort((left, right) => left - right)
    .map((startMs) => ({ startMs, rows: getWidgetRows(payload, startMs) }));
  const serializedRows = entries.map(({ rows }) => JSON.stringify(rows));
  return entries.filter((_, index) => serializedRows[index] !== serializedRows[index - 1]);
}
