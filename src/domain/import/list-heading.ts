/** A heading or sentence that sets the time and zone of a list: "All times 23:59 AoE". */
import type { Candidate } from '../deadline-parser/find-candidates';
import { listParts, type Part } from '../deadline-parser/phrase';
import type { ScanText } from '../deadline-parser/scan-text';
import { findDetachedZone, readZone } from '../deadline-parser/zone-parts';

export interface ListDefaults {
  readonly timeParts: readonly Part[];
  readonly zoneParts: readonly Part[];
}

export const NO_DEFAULTS: ListDefaults = { timeParts: [], zoneParts: [] };

/** Words that make a line a statement about the whole list, unlike "Office hours 3pm". */
const GENERAL_STATEMENT_PATTERN =
  /\b(?:all|every|everything|each|always|unless|dates|deadlines|times|time ?zone|(?:is|are|be) (?:due|submitted|received))\b/i;
/** A line about when a class meets says nothing about deadlines, unless it also names them. */
const MEETING_PATTERN =
  /\b(?:class(?:es)?|lectures?|labs?|seminars?|sections?|tutorials?|meets?|meetings?|office hours)\b/;
const DEADLINE_WORD_PATTERN = /\b(?:due|deadlines?|submi[a-z]+|received)\b/;
const ZONE_INTRODUCTION_PATTERN =
  /\b(?:times|time ?zone:?)(?: are| is)?(?: given| listed)?(?: in)? /;

export function isGeneralStatement(text: string): boolean {
  return GENERAL_STATEMENT_PATTERN.test(text);
}

function findZone(scan: ScanText): Part | null {
  const introduction = ZONE_INTRODUCTION_PATTERN.exec(scan.text);
  const startIndex = introduction && introduction.index + introduction[0].length;
  return (
    (startIndex === null ? null : readZone(scan, startIndex, true)) ?? findDetachedZone(scan, [])
  );
}

/** Returns what a line without a date sets for the list. `candidate` is its time, if it has one. */
export function readDefaults(
  scan: ScanText,
  candidate: Candidate | undefined,
  isHeader: boolean,
): ListDefaults | null {
  if (!isHeader && !isGeneralStatement(scan.text)) return null;
  const parts = candidate?.parts ?? [];
  const isMeeting = MEETING_PATTERN.test(scan.text) && !DEADLINE_WORD_PATTERN.test(scan.text);
  const timeParts = listParts(parts, 'time');
  if (isMeeting && timeParts.length > 0) return null;
  const attachedZones = listParts(parts, 'zone');
  const zoneParts = attachedZones.length > 0 ? attachedZones : [findZone(scan) ?? []].flat();
  return timeParts.length + zoneParts.length > 0 ? { timeParts, zoneParts } : null;
}

/** Returns `defaults`, with `fallback` supplying the time or zone that it lacks. */
export function completeDefaults(defaults: ListDefaults, fallback: ListDefaults): ListDefaults {
  return {
    timeParts: defaults.timeParts.length > 0 ? defaults.timeParts : fallback.timeParts,
    zoneParts: defaults.zoneParts.length > 0 ? defaults.zoneParts : fallback.zoneParts,
  };
}
