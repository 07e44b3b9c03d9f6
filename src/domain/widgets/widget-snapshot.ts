/** What the app hands to the home-screen widgets. No field depends on the time of rendering. */
import { z } from 'zod';

import { parseDocument } from '../records/documents';
import { instantSchema } from '../records/value-schemas';
import type { DisplayContext } from '../tasks/deadline-format';
import { orderByNearest } from '../tasks/task-order';
import { formatInstant } from '../time/instant';
import type { Region, Task, ZoneDisplay } from '../types';

export const MAX_WIDGET_ROW_COUNT = 3;
export const MAX_QUEUED_ITEM_COUNT = 12;

export interface WidgetItem extends Pick<Task, 'title' | 'deadlineUtc' | 'timeZone'> {
  readonly taskId: string;
}

export interface WidgetSnapshot {
  readonly generatedAt: string;
  /** The nearest open tasks at `generatedAt`, three at most. */
  readonly items: readonly WidgetItem[];
}

export interface WidgetPayload {
  readonly snapshot: WidgetSnapshot;
  /** The next nearest tasks. They replace items that become a day overdue while the app is closed. */
  readonly queuedItems: readonly WidgetItem[];
  readonly region: Region;
  readonly zoneDisplay: ZoneDisplay;
}

const itemListSchema = z.array(
  z.object({
    taskId: z.string(),
    title: z.string(),
    deadlineUtc: instantSchema,
    timeZone: z.string(),
  }),
);

const payloadSchema: z.ZodType<WidgetPayload> = z.object({
  snapshot: z.object({ generatedAt: instantSchema, items: itemListSchema }),
  queuedItems: itemListSchema,
  region: z.object({
    timeZone: z.string(),
    locale: z.string(),
    uses24HourClock: z.boolean(),
    firstWeekday: z.number(),
  }),
  zoneDisplay: z.enum(['device', 'task']),
});

/** `openTasks` must be in deadline order. */
export function createWidgetPayload(
  openTasks: readonly Task[],
  { nowMs, region, zoneDisplay }: DisplayContext,
): WidgetPayload {
  const items = orderByNearest(openTasks, nowMs)
    .slice(0, MAX_WIDGET_ROW_COUNT + MAX_QUEUED_ITEM_COUNT)
    .map(({ id, title, deadlineUtc, timeZone }) => ({ taskId: id, title, deadlineUtc, timeZone }));
  return {
    snapshot: { generatedAt: formatInstant(nowMs), items: items.slice(0, MAX_WIDGET_ROW_COUNT) },
    queuedItems: items.slice(MAX_WIDGET_ROW_COUNT),
    region,
    zoneDisplay,
  };
}

/** Parses a payload written by `serializeDocument`. Returns null for any other `text`. */
export function parseWidgetPayload(text: string): WidgetPayload | null {
  const document = parseDocument(text, payloadSchema);
  return document.isValid ? document.content : null;
}
