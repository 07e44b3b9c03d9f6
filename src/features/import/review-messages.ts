import {
  type ImportError,
  MAX_CALENDAR_SIZE_BYTES,
  MAX_IMPORTED_DEADLINE_COUNT,
  MAX_LIST_LENGTH,
  type UncertaintyReason,
} from '@/domain/import/import-result';
import type { ReviewRow } from '@/domain/import/review-rows';
import type { SelectionCounts } from '@/domain/import/review-selection';
import type { RowStatus } from '@/domain/import/review-status';
import { formatCount, formatInteger } from '@/domain/text/number-format';
import { type FormatContext, formatDate, formatTime } from '@/domain/time/date-format';
import { getUsableZone, getWallClock } from '@/domain/time/time-zone';
import { getDatePart, getTimePart } from '@/domain/time/wall-clock';
import type { Deadline } from '@/domain/types';
import { getZoneName } from '@/domain/zones/zone-ids';

const MEGABYTE = 1024 * 1024;

export const ERROR_MESSAGES: Readonly<Record<ImportError, { title: string; message: string }>> = {
  'text-too-large': {
    title: 'That’s too much text',
    message: `Dueline reads up to ${MAX_LIST_LENGTH / MEGABYTE} MB of text at a time. Paste only the part with the deadlines.`,
  },
  'file-too-large': {
    title: 'This file is too large',
    message: `Dueline reads calendar files of up to ${MAX_CALENDAR_SIZE_BYTES / MEGABYTE} MB. Export one calendar, or a shorter period.`,
  },
  'too-many-deadlines': {
    title: 'Too many deadlines',
    message: `Dueline adds up to ${formatInteger(MAX_IMPORTED_DEADLINE_COUNT)} deadlines at a time. Try again with a shorter period.`,
  },
  'empty-file': {
    title: 'This file is empty',
    message: 'Download or export the calendar again, then choose the new file.',
  },
  'not-calendar': {
    title: 'This isn’t a calendar file',
    message:
      'Choose an .ics file from your calendar or course site. For a list of dates, paste it into a new deadline’s title.',
  },
  'zip-archive': {
    title: 'This is a ZIP archive',
    message: 'Unzip it in your Files app, then choose the .ics file inside.',
  },
  'web-page': {
    title: 'This is a web page',
    message: 'The site sent a page instead of the calendar. Sign in there, then download it again.',
  },
  'unsupported-encoding': {
    title: 'This calendar is saved as UTF-16',
    message: 'Dueline reads calendars in UTF-8. Export it again, or save it as UTF-8.',
  },
  'damaged-calendar': {
    title: 'This calendar is incomplete',
    message: 'The file ends before the calendar does. Download or export it again.',
  },
};

export const STATUS_LABELS: Readonly<Record<RowStatus, string | null>> = {
  new: null,
  moved: 'Moved',
  uncertain: 'Not sure',
  past: 'Past',
  added: 'Already added',
  deleted: 'You deleted it',
  duplicate: 'Listed twice',
};

export const UNCERTAINTY_MESSAGES: Readonly<Record<UncertaintyReason, string>> = {
  'several-readings': 'Which one is meant?',
  'unclear-text': 'Check the date and time.',
  'distant-date': 'No year was given. Check the year.',
  'unknown-zone': 'The time zone is unclear. Check it.',
  'unclear-repeat': 'Its repeat couldn’t be read. Check the date.',
};

/** Returns the date, the time and the zone's name. */
function listDeadlineParts(deadline: Deadline, formatContext: FormatContext): string[] {
  const { region } = formatContext;
  const timeZone = getUsableZone(deadline.timeZone, region.timeZone);
  const wallClock = getWallClock(deadline.deadlineUtc, timeZone);
  return [
    formatDate(getDatePart(wallClock), formatContext),
    formatTime(getTimePart(wallClock), region),
    getZoneName(timeZone),
  ];
}

/** Returns "Thu 28 Jan 23:59", with the zone's name when that is not the device's zone. */
export function formatRowDeadline(deadline: Deadline, formatContext: FormatContext): string {
  const parts = listDeadlineParts(deadline, formatContext);
  const isDeviceZone = parts.at(-1) === getZoneName(formatContext.region.timeZone);
  return (isDeviceZone ? parts.slice(0, -1) : parts).join(' ');
}

/** Returns only the parts of `choice` in which `choices` differ, such as "11:59 PM" or "Dublin". */
export function formatChoice(
  choice: Deadline,
  choices: readonly Deadline[],
  formatContext: FormatContext,
): string {
  const partLists = choices.map((other) => listDeadlineParts(other, formatContext));
  const distinctParts = listDeadlineParts(choice, formatContext).filter((part, index) =>
    partLists.some((parts) => parts[index] !== part),
  );
  return distinctParts.join(' ') || formatRowDeadline(choice, formatContext);
}

/** Returns what the user should know about how `row` was read. */
export function listRowRemarks(row: ReviewRow): string[] {
  return [
    row.rangeText !== null && `Last day of ${row.rangeText}`,
    row.isNextOccurrence && 'Next in a series',
    row.repeat !== null && 'Repeats',
    row.isShortened && 'Text shortened',
  ].filter((remark) => remark !== false);
}

export function getAddButtonLabel({ addedCount, updatedCount }: SelectionCounts): string {
  if (updatedCount === 0)
    return addedCount === 0 ? 'Add deadlines' : `Add ${formatCount(addedCount, 'deadline')}`;
  if (addedCount === 0) return `Update ${formatCount(updatedCount, 'deadline')}`;
  return `Add ${formatInteger(addedCount)} and update ${formatInteger(updatedCount)}`;
}

export function describeImport({ addedCount, updatedCount }: SelectionCounts): string {
  if (updatedCount === 0) return `${formatCount(addedCount, 'deadline')} added`;
  if (addedCount === 0) return `${formatCount(updatedCount, 'deadline')} updated`;
  return `${formatInteger(addedCount)} added and ${formatInteger(updatedCount)} updated`;
}
