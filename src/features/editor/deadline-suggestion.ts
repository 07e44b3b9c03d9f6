import { router } from 'expo-router';

import { type ParsedDeadline, parseDeadline } from '@/domain/deadline-parser/parse-deadline';
import { type FormatContext, formatDate, formatTime } from '@/domain/time/date-format';
import { getWallClock } from '@/domain/time/time-zone';
import { getDatePart, getTimePart } from '@/domain/time/wall-clock';
import type { Deadline } from '@/domain/types';
import { getZoneName } from '@/domain/zones/zone-ids';

import { applySuggestion, type EditorStore } from './editor-store';

/** Returns the deadline typed at the end of `title`. One that names no zone is in `draftZone`. */
export function findSuggestion(
  title: string,
  draftZone: string,
  displayContext: FormatContext,
): ParsedDeadline | null {
  return parseDeadline(title, {
    nowMs: displayContext.nowMs,
    timeZone: draftZone,
    locale: displayContext.region.locale,
  });
}

/** Returns "Fri 15 Jan, 17:00 Berlin", without the zone when it is the device's. */
export function formatInOwnZone(
  { deadlineUtc, timeZone }: Deadline,
  displayContext: FormatContext,
): string {
  const wallClock = getWallClock(deadlineUtc, timeZone);
  const text = `${formatDate(getDatePart(wallClock), displayContext)}, ${formatTime(getTimePart(wallClock), displayContext.region)}`;
  return timeZone === displayContext.region.timeZone ? text : `${text} ${getZoneName(timeZone)}`;
}

/** Applies `suggestion`, then lets the user pick the zone if the typed one is ambiguous. */
export function acceptSuggestion(editorStore: EditorStore, suggestion: ParsedDeadline): void {
  applySuggestion(editorStore, suggestion);
  if (suggestion.ambiguousZoneQuery !== null) {
    router.navigate({
      pathname: '/editor/time-zone',
      params: { query: suggestion.ambiguousZoneQuery },
    });
  }
}
