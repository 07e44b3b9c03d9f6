import { BottomSheetView } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { formatWallClock } from '@/domain/time/date-format';
import { getWallClock, resolveWallClock } from '@/domain/time/time-zone';
import { getDatePart, getTimePart, joinWallClock } from '@/domain/time/wall-clock';
import { getZoneName } from '@/domain/zones/zone-ids';
import { useDisplayContext } from '@/hooks/use-display-context';
import { SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { ClockChangeNotice } from './clock-change-notice';
import { DatePicker } from './date-picker';
import { TimePicker } from './time-picker';
import type { SheetOptions } from '../overlay/overlay-context';
import { useMaxSheetContentHeight, useSheetPadding } from '../overlay/sheet-content';
import { Button } from '../ui/button';
import { SectionHeader } from '../ui/section-header';

interface DeadlineSheetProps {
  readonly initialWallClock: string;
  readonly timeZone: string;
  /** Must close the sheet. */
  readonly onSubmit: (wallClock: string) => void;
}

export function createDeadlineSheet(props: DeadlineSheetProps): SheetOptions {
  return {
    label: 'Date and time',
    content: <DeadlineSheet {...props} />,
    isContentPanDisabled: true,
  };
}

function DeadlineSheet({ initialWallClock, timeZone, onSubmit }: DeadlineSheetProps): ReactElement {
  const displayContext = useDisplayContext();
  const padding = useSheetPadding();
  const maxHeight = useMaxSheetContentHeight();
  const [date, setDate] = useState(getDatePart(initialWallClock));
  const [time, setTime] = useState(getTimePart(initialWallClock));

  const wallClock = joinWallClock(date, time);
  const { deadlineUtc, adjustment } = resolveWallClock(wallClock, timeZone);
  const deviceWallClock = getWallClock(deadlineUtc, displayContext.region.timeZone);
  const isDeviceTime = deviceWallClock === getWallClock(deadlineUtc, timeZone);

  return (
    <BottomSheetView style={[padding, { maxHeight }]}>
      {/* Only the calendar scrolls on a short screen, since a wheel cannot nest in a scroll view. */}
      <ScrollView alwaysBounceVertical={false} style={styles.calendar}>
        <DatePicker
          date={date}
          onChange={setDate}
          timeZone={timeZone}
          displayContext={displayContext}
        />
      </ScrollView>
      <SectionHeader
        title={`Time in ${getZoneName(timeZone)}`}
        detail={
          isDeviceTime ? undefined : `${formatWallClock(deviceWallClock, displayContext)} your time`
        }
        style={styles.timeHeader}
      />
      <TimePicker time={time} onChange={setTime} region={displayContext.region} />
      <ClockChangeNotice deadline={{ wallClock, timeZone, deadlineUtc, adjustment }} />
      <Button label="Set deadline" onPress={() => onSubmit(wallClock)} style={styles.button} />
    </BottomSheetView>
  );
}

const styles = StyleSheet.create({
  // Reaches into the gutters, so that seven 44 pt days fit a 320 pt screen.
  calendar: { flexGrow: 0, marginHorizontal: SPACING.xs - SCREEN_GUTTER },
  timeHeader: { paddingTop: SPACING.sm, paddingBottom: 0 },
  button: { marginTop: SPACING.md },
});
