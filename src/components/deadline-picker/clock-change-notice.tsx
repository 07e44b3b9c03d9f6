import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatTime } from '@/domain/time/date-format';
import { type EnteredDeadline, getWallClock } from '@/domain/time/time-zone';
import { getTimePart } from '@/domain/time/wall-clock';
import { getZoneName } from '@/domain/zones/zone-ids';
import { useAppState } from '@/hooks/use-runtime';
import { SPACING } from '@/theme/metrics';

import { Notice } from '../ui/notice';

/** Explains how an entered time that a DST transition skips or repeats was resolved. */
export function ClockChangeNotice({
  deadline,
}: {
  deadline: EnteredDeadline;
}): ReactElement | null {
  const region = useAppState((state) => state.region);
  const { wallClock, timeZone, deadlineUtc, adjustment } = deadline;
  if (adjustment === 'none') return null;

  const zoneName = getZoneName(timeZone);
  const enteredTime = formatTime(getTimePart(wallClock), region);
  const resolvedTime = formatTime(getTimePart(getWallClock(deadlineUtc, timeZone)), region);
  const message =
    adjustment === 'gap'
      ? `Clocks skip ${enteredTime} in ${zoneName} that night, so the deadline is ${resolvedTime}.`
      : `Clocks repeat ${enteredTime} in ${zoneName} that night, so the deadline is the first one.`;
  return <Notice icon="clockChange" message={message} style={styles.notice} />;
}

const styles = StyleSheet.create({ notice: { marginTop: SPACING.sm } });
