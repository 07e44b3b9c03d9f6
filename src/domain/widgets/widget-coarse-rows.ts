/** Rows for a widget that is a still image, redrawn about every 30 minutes. */
import { getWidgetRows, type WidgetRow } from './widget-rows';
import type { WidgetPayload } from './widget-snapshot';
import { formatSpokenCountdown, formatCountdown, getRemainingMs } from '../time/countdown';
import { formatTime, formatWallClock } from '../time/date-format';
import { HOUR_MS } from '../time/instant';
import { getWallClock } from '../time/time-zone';
import { getTimePart } from '../time/wall-clock';

export interface CoarseWidgetRow extends WidgetRow {
  /** "2d 4h", "7h", "Due 22:00", "Overdue" or "Overdue 3h". */
  readonly countdownText: string;
  /** The deadline in the device's zone only. */
  readonly shortDeadlineText: string;
}

/**
 * Returns rows that count whole hours. An image drawn in the final hour can outlast the deadline,
 * so it names the time and has the shortest bar, and never claims that time is left.
 */
export function getCoarseWidgetRows(payload: WidgetPayload, nowMs: number): CoarseWidgetRow[] {
  const { region } = payload;

  return getWidgetRows(payload, nowMs).map((exactRow) => {
    const wallClock = getWallClock(exactRow.deadlineUtc, region.timeZone);
    const row = { ...exactRow, shortDeadlineText: formatWallClock(wallClock, { nowMs, region }) };
    const wholeHoursMs = Math.trunc(getRemainingMs(row.deadlineUtc, nowMs) / HOUR_MS) * HOUR_MS;

    if (wholeHoursMs !== 0) {
      return {
        ...row,
        countdownText: formatCountdown(wholeHoursMs),
        accessibilityLabel: `${row.accessibilityLabel}, ${formatSpokenCountdown(wholeHoursMs)}`,
      };
    }
    if (row.urgency === 'overdue') return { ...row, countdownText: 'Overdue' };
    const time = formatTime(getTimePart(wallClock), region);
    return { ...row, countdownText: `Due ${time}`, barFraction: 0 };
  });
}
