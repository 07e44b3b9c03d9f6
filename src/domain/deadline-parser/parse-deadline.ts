/**
 * Reads the deadline in a title. The steps are: find parts anywhere (find-parts), join them into
 * phrases (group-phrases), judge each by its surroundings (judge-phrase), and resolve the rest.
 */
import { type Candidate, findCandidates } from './find-candidates';
import { mayNameForeignDay } from './foreign-days';
import { createParserSettings, type ParseContext, type ParserSettings } from './parse-context';
import { findMainDate, hasDate, hasTime, hasZone, isAbsoluteDate } from './phrase';
import { removePhrases } from './remove-phrases';
import {
  hasImplausibleYear,
  type Reading,
  removeDuplicateReadings,
  resolvePhrase,
} from './resolve-phrase';
import { isRepeatIncomplete, resolveRepeat } from './resolve-repeat';
import {
  createScanText,
  getSourceText,
  MAX_SCANNED_LENGTH,
  type ScanText,
  type Span,
} from './scan-text';
import { findSharedPhrase } from './shared-phrase';
import { hasUnreadText } from './unread-text';
import { getZonedDate, isKnownZone } from '../time/time-zone';
import { addMonths, getDatePart } from '../time/wall-clock';
import type { RepeatSchedule } from '../types';

export type { ParseContext };

export interface DeadlineReading extends Reading {
  /** The text without this reading's words, or all of it when no title would remain. */
  readonly title: string;
  /** The words used, as typed. */
  readonly phrase: string;
  /** Each is false when that part of the reading is a default. */
  readonly hasDate: boolean;
  readonly hasTime: boolean;
  readonly hasZone: boolean;
  readonly repeat: RepeatSchedule | null;
}

/** The inherited fields hold the best reading. */
export interface ParsedDeadline extends DeadlineReading {
  /** When false, the best reading and the alternatives may only be offered. */
  readonly isCertain: boolean;
  readonly alternatives: readonly DeadlineReading[];
}

export const MAX_ALTERNATIVE_COUNT = 3;

/** A phrase ends before its closing parenthesis, as in "1 March (23:59 CET". */
function formatPhrase(scan: ScanText, spans: readonly Span[]): string {
  const phrase = spans.map((span) => getSourceText(scan, span)).join(' ');
  return phrase.lastIndexOf('(') > phrase.lastIndexOf(')') ? `${phrase})` : phrase;
}

function listReadings(
  scan: ScanText,
  candidate: Candidate,
  title: string,
  settings: ParserSettings,
): DeadlineReading[] {
  const { parts } = candidate;
  return resolvePhrase(parts, settings).map((reading) => ({
    ...reading,
    title,
    phrase: formatPhrase(scan, candidate.spans),
    hasDate: hasDate(parts),
    hasTime: hasTime(parts),
    hasZone: hasZone(parts),
    repeat: resolveRepeat(parts, reading, settings),
  }));
}

/** True for "Feb 29" when the next February has no such day. */
function skipsYear({ parts }: Candidate, reading: Reading, nowMs: number): boolean {
  const date = findMainDate(parts);
  if (!isAbsoluteDate(date) || date.year !== null) return false;
  return getDatePart(reading.wallClock) > addMonths(getZonedDate(nowMs, reading.timeZone), 12);
}

function isCertainReading(
  scan: ScanText,
  candidate: Candidate,
  reading: DeadlineReading,
  parseContext: ParseContext,
): boolean {
  // On a device in another language, any word of the title may name the day.
  const mayHaveForeignDay =
    !reading.hasDate && (!/^en\b/i.test(parseContext.locale) || mayNameForeignDay(scan.text));
  return (
    (candidate.role === 'due' || candidate.role === 'plain') &&
    !candidate.isGuess &&
    !candidate.hasDetachedTime &&
    !mayHaveForeignDay &&
    !isRepeatIncomplete(candidate.parts, reading.repeat) &&
    !skipsYear(candidate, reading, parseContext.nowMs) &&
    !hasImplausibleYear(reading, parseContext.nowMs) &&
    !hasUnreadText(scan, candidate, candidate.spans)
  );
}

/** Returns the deadline that `text` states anywhere, or null when it states none. */
export function parseDeadline(text: string, parseContext: ParseContext): ParsedDeadline | null {
  if (!isKnownZone(parseContext.timeZone)) return null;
  const settings = createParserSettings(parseContext);
  const scan = createScanText(text);
  const isFullyScanned = text.length <= MAX_SCANNED_LENGTH;

  const sharedPhrase = isFullyScanned ? findSharedPhrase(scan, settings) : null;
  const candidates = sharedPhrase ? [sharedPhrase.candidate] : findCandidates(scan, settings);
  const [best, ...alternatives] = removeDuplicateReadings(
    candidates.flatMap((candidate) => {
      const title = sharedPhrase?.title ?? removePhrases(scan, candidate.spans);
      return listReadings(scan, candidate, title || text.trim(), settings);
    }),
  );
  const [candidate] = candidates;
  if (!best || !candidate) return null;

  const isOnlyReading = isFullyScanned && candidates.length === 1 && alternatives.length === 0;
  return {
    ...best,
    isCertain:
      isOnlyReading &&
      (sharedPhrase !== null || isCertainReading(scan, candidate, best, parseContext)),
    alternatives: alternatives.slice(0, MAX_ALTERNATIVE_COUNT),
  };
}
