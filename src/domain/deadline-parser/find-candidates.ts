/** Lists the phrases of a text that may be its deadline. */
import { findParts, type ScanOptions } from './find-parts';
import { groupPhrases } from './group-phrases';
import { judgePhrase, type PhraseRole } from './judge-phrase';
import {
  findPart,
  hasDate,
  hasTime,
  hasZone,
  isTentativePart,
  type Part,
  type Phrase,
} from './phrase';
import { getSpanText, getTextAfter, getTextBefore, type ScanText, type Span } from './scan-text';
import { findDetachedZone } from './zone-parts';

export interface Candidate extends Phrase {
  readonly role: Exclude<PhraseRole, 'none'>;
  /** The words that leave the title. There are several when the parts stand apart. */
  readonly spans: readonly Span[];
  /** True when it is one of several ways to read the same words. */
  readonly isGuess: boolean;
  /** True when its time stands apart from its day. */
  readonly hasDetachedTime: boolean;
}

/** Candidates beyond this count are ignored, which bounds the work of resolving them. */
const MAX_CANDIDATE_COUNT = 8;
const ROLE_PRECEDENCE: readonly PhraseRole[] = ['due', 'plain', 'descriptive', 'qualified'];

function hasOtherReading(part: Part): boolean {
  return isTentativePart(part) || (part.kind === 'date' && part.overlappingPart !== undefined);
}

function listJudgedPhrases(scan: ScanText, parts: readonly Part[]): Candidate[] {
  return groupPhrases(scan, parts).flatMap((phrase) => {
    const role = judgePhrase(scan, phrase);
    const isGuess = phrase.parts.some(hasOtherReading);
    return role === 'none'
      ? []
      : [{ ...phrase, role, spans: [phrase], isGuess, hasDetachedTime: false }];
  });
}

/** Returns the phrases that arise when each part with another reading takes that reading. */
function listOtherReadings(
  scan: ScanText,
  parts: readonly Part[],
  known: readonly Candidate[],
): Candidate[] {
  if (!parts.some(hasOtherReading)) return [];
  const otherParts = parts
    .filter((part) => !isTentativePart(part))
    .map((part) => (part.kind === 'date' ? (part.overlappingPart ?? part) : part));
  const knownKeys = new Set(known.map(({ startIndex, endIndex }) => `${startIndex}-${endIndex}`));
  return listJudgedPhrases(scan, otherParts)
    .filter(({ startIndex, endIndex }) => !knownKeys.has(`${startIndex}-${endIndex}`))
    .map((candidate) => ({ ...candidate, isGuess: true }));
}

/** Gives each day without a time the time that stands elsewhere, as in "Tomorrow call IT at 5pm". */
function mergeDetachedTime(candidates: readonly Candidate[]): Candidate[] {
  const datedCandidates = candidates.filter(({ parts }) => hasDate(parts));
  const detachedTime = candidates.find(({ parts }) => !hasDate(parts) && hasTime(parts));
  if (datedCandidates.length === 0) return [...candidates];
  if (!detachedTime) return datedCandidates;
  return datedCandidates.flatMap((candidate) => {
    if (hasTime(candidate.parts)) return [{ ...candidate, isGuess: true }];
    const parts = [...candidate.parts, ...detachedTime.parts];
    const isTimeDoubtful = detachedTime.isGuess || !['due', 'plain'].includes(detachedTime.role);
    const isGuess = candidate.isGuess || isTimeDoubtful || datedCandidates.length > 1;
    const merged = {
      ...candidate,
      parts,
      spans: [candidate, detachedTime],
      isGuess,
      hasDetachedTime: true,
    };
    return detachedTime.role === 'descriptive'
      ? [merged, { ...candidate, isGuess: true }]
      : [merged];
  });
}

/** Gives each candidate without a zone the zone that stands elsewhere. In brackets, it is no guess. */
function mergeDetachedZone(scan: ScanText, candidates: readonly Candidate[]): Candidate[] {
  const lacksZone = candidates.some(({ parts }) => !hasZone(parts));
  const zone = lacksZone
    ? findDetachedZone(
        scan,
        candidates.flatMap(({ spans }) => spans),
      )
    : null;
  if (!zone) return [...candidates];

  const name = getSpanText(scan.text, zone);
  const isBracketed =
    /\($/.test(getTextBefore(scan.text, zone)) && /^\)/.test(getTextAfter(scan.text, zone));
  // "PT session" and "GST return" start with acronyms that are also zones.
  const isAcronym = /^(?!aoe|utc|gmt)[a-z]{2,4}$/.test(name);
  return candidates.flatMap((candidate) => {
    const isRelevant = !isAcronym || isBracketed || (name.length > 2 && hasTime(candidate.parts));
    if (hasZone(candidate.parts) || findPart(candidate.parts, 'duration') || !isRelevant)
      return [candidate];
    const merged = {
      ...candidate,
      parts: [...candidate.parts, zone],
      spans: [...candidate.spans, zone],
    };
    if (isBracketed && !isAcronym) return [merged];
    return [merged, candidate].map((guess) => ({ ...guess, isGuess: true }));
  });
}

/** Returns the candidates, best first. Only when no phrase names a day is a time alone among them. */
export function findCandidates(scan: ScanText, options: ScanOptions): Candidate[] {
  const parts = findParts(scan, options);
  const phrases = listJudgedPhrases(scan, parts);
  const otherPhrases = listOtherReadings(scan, parts, phrases);
  const allPhrases = options.isMonthFirst
    ? [...phrases, ...otherPhrases]
    : [...otherPhrases, ...phrases];
  const candidates = mergeDetachedTime(allPhrases)
    .sort((left, right) => ROLE_PRECEDENCE.indexOf(left.role) - ROLE_PRECEDENCE.indexOf(right.role))
    .slice(0, MAX_CANDIDATE_COUNT);
  return mergeDetachedZone(scan, candidates);
}
