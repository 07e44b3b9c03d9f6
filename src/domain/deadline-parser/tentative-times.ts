/** Decides from its neighbours whether a number such as "9", "5p" or "10.20" is a time. */
import { isAbsoluteDate, type Part, type TimePart } from './phrase';
import {
  getSpanText,
  getTextAfter,
  getTextBefore,
  getTextBetween,
  type ScanText,
} from './scan-text';
import { ROUND_MINUTES } from './time-rules';
import { NUMBERED_NOUN_PATTERN, startsWithContentWord } from './vocabulary';
import { findZoneAfter } from './zone-parts';

type TimeVerdict = 'time' | 'tentative' | 'number';

function isDayPart(part: Part | undefined): part is Part {
  return part?.kind === 'date' || part?.kind === 'period';
}

function precedesZone(scan: ScanText, time: TimePart): boolean {
  const zone = findZoneAfter(scan, time, Infinity);
  return zone !== null && !zone.isTentative;
}

function judgeTime(scan: ScanText, time: TimePart, previous?: Part, next?: Part): TimeVerdict {
  const { text } = scan;
  const timeText = getSpanText(text, time);
  const textBefore = getTextBefore(text, time);
  const isPlainNumber = /^\d+$/.test(timeText);
  const followsAt = /(?:\bat |@ ?)$/.test(textBefore);
  const followsBy = /\b(?:by|before) $/.test(textBefore);
  const followsDay =
    isDayPart(previous) &&
    /^[ ,]*(?:at |by |before |@ ?)?$/.test(getTextBetween(text, previous, time));
  const precedesDay = isDayPart(next) && /^,? (?:on )?$/.test(getTextBetween(text, time, next));
  if (!followsAt && !followsBy && !followsDay && !precedesDay) {
    const isMilitaryTime = /^\d{4}/.test(timeText) && findZoneAfter(scan, time, Infinity) !== null;
    return isMilitaryTime ? 'tentative' : 'number';
  }

  const countsNoun =
    !precedesDay && startsWithContentWord(getTextAfter(text, time)) && !precedesZone(scan, time);
  if (countsNoun) return followsDay && (followsAt || !isPlainNumber) ? 'tentative' : 'number';

  const isDecimal = timeText.includes('.');
  if (followsDay || precedesDay) {
    if (followsAt || (followsBy && !isDecimal)) return 'time';
  } else {
    // "Call at 3" and "Call by 5p" have a time, unlike "Sell at 10.20" and "Raise it by 5".
    const isHour = followsAt && /^(?:[1-9]|1[0-2])$/.test(timeText);
    return isHour || (!isPlainNumber && !isDecimal) ? 'time' : 'number';
  }

  if (followsDay) {
    const isRound = time.clocks.every(({ minute }) => ROUND_MINUTES.includes(minute));
    return !isPlainNumber && (isRound || !isDecimal) ? 'time' : 'tentative';
  }
  const precedesDate = next?.kind === 'date' && isAbsoluteDate(next.date);
  const isLabel = NUMBERED_NOUN_PATTERN.test(textBefore) || (isPlainNumber && precedesDate);
  return isLabel && !timeText.includes(':') ? 'number' : 'tentative';
}

/** Confirms or removes each tentative time that its context decides. */
export function judgeTentativeTimes(scan: ScanText, parts: readonly Part[]): Part[] {
  const judgedParts = parts.flatMap((part, index): Part[] => {
    if (part.kind !== 'time' || !part.isTentative) return [part];
    const verdict = judgeTime(scan, part, parts[index - 1], parts[index + 1]);
    return verdict === 'number' ? [] : [{ ...part, isTentative: verdict === 'tentative' }];
  });
  const hasDefiniteTime = judgedParts.some((part) => part.kind === 'time' && !part.isTentative);
  return judgedParts.filter(
    (part) => !(hasDefiniteTime && part.kind === 'time' && part.isTentative),
  );
}
