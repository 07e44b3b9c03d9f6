/** What the app hands to the home-screen widgets. No field depends on the time of rendering. */
import * as S from 'sury';

import { parseDocument } from '../records/documents';
import { instantSchema } from '../records/value-schemas';
import type { DisplayContext } from '../tasks/deadline-format';
import { orderByNearest } from '../tasks/task-order';
import { compareStrings } from '../text/strings';
import { formatInstant } from '../time/instant';
import type { Region, Task, ZoneDisplay } from '../types';

export const MAX_WIDGET_ROW_COUNT = 3;
export const MAX_QUEUED_ITEM_COUNT = 12;

export interface WidgetItem extends Pick<Task, 'title' | 'deadlineUtc' | 'timeZone'> {
  readonly taskId: string;
  /** Only an occurrence that does not exist yet has this: the time at which its predecessor passes. */
  readonly visibleFrom?: string;
}

interface WidgetSnapshot {
  readonly generatedAt: string;
  /** The nearest open tasks at `generatedAt`, three at most. */
  readonly items: readonly WidgetItem[];
}

export interface WidgetPayload {
  readonly snapshot: WidgetSnapshot;
  /** The next nearest tasks and future occurrences, which take over while the app is closed. */
  readonly queuedItems: readonly WidgetItem[];
  readonly region: Region;
  readonly zoneDisplay: ZoneDisplay;
}

const itemListSchema = S.array(
  S.object({
    taskId: S.string,
    title: S.string,
    deadlineUtc: instantSchema,
    timeZone: S.string,
    visibleFrom: S.optional(instantSchema),
  }),
);

const payloadSchema: S.Schema<unknown, WidgetPayload> = S.object({
  snapshot: S.object({ generatedAt: instantSchema, items: itemListSchema }),
  queuedItems: itemListSchema,
  region: S.object({
    timeZone: S.string,
    locale: S.string,
    uses24HourClock: S.boolean,
    firstWeekday: S.number,
  }),
  zoneDisplay: S.union(['device', 'task']),
});

/** Returns `items` in deadline order. Equal deadlines keep their order. */
export function sortWidgetItems(items: readonly WidgetItem[]): WidgetItem[] {
  return [...items].sort((left, right) => compareStrings(left.deadlineUtc, right.deadlineUtc));
}

function createItem({ id, title, deadlineUtc, timeZone }: Task): WidgetItem {
  return { taskId: id, title, deadlineUtc, timeZone };
}

/** `openTasks` and `futureOccurrences` must be in deadline order. */
export function createWidgetPayload(
  openTasks: readonly Task[],
  futureOccurrences: readonly Task[],
  { nowMs, region, zoneDisplay }: DisplayContext,
): WidgetPayload {
  const items = orderByNearest(openTasks, nowMs)
    .slice(0, MAX_WIDGET_ROW_COUNT + MAX_QUEUED_ITEM_COUNT)
    .map(createItem);
  const futureItems = futureOccurrences
    .slice(0, MAX_QUEUED_ITEM_COUNT)
    .map((occurrence) => ({ ...createItem(occurrence), visibleFrom: occurrence.createdAt }));
  const otherItems = sortWidgetItems([...items.slice(MAX_WIDGET_ROW_COUNT), ...futureItems]);
  return {
    snapshot: { generatedAt: formatInstant(nowMs), items: items.slice(0, MAX_WIDGET_ROW_COUNT) },
    queuedItems: orderByNearest(otherItems, nowMs).slice(0, MAX_QUEUED_ITEM_COUNT),
    region,
    zoneDisplay,
  };
}

/** Parses a payload written by `serializeDocument`. Returns null for any other `text`. */
export function parseWidgetPayload(text: string): WidgetPayload | null {
  const document = parseDocument(text, payloadSchema);
  return document.isValid ? document.content : null;
}
