import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatTwoDigits } from '@/domain/text/number-format';
import { formatTime } from '@/domain/time/date-format';
import {
  DEFAULT_DEADLINE_TIME,
  END_OF_DAY_TIME,
  getHour,
  getMinute,
  joinTime,
} from '@/domain/time/wall-clock';
import type { Region } from '@/domain/types';
import { createStylesHook } from '@/hooks/use-theme';
import { RADIUS, SPACING } from '@/theme/metrics';

import { Wheel, WHEEL_ITEM_HEIGHT } from './wheel';
import { Chip, ChipGroup } from '../ui/chip';
import { Text } from '../ui/text';

const COMMON_DEADLINE_TIMES = ['09:00', '12:00', DEFAULT_DEADLINE_TIME, END_OF_DAY_TIME];
const HOUR_LABELS_24 = Array.from({ length: 24 }, (_, hour) => formatTwoDigits(hour));
const HOUR_LABELS_12 = Array.from({ length: 12 }, (_, hour) => String(hour || 12));
const MINUTE_LABELS = Array.from({ length: 60 }, (_, minute) => formatTwoDigits(minute));
const PERIOD_LABELS = ['AM', 'PM'];

interface TimePickerProps {
  readonly time: string;
  /** This takes an updater, because two wheels can be spinning at once. */
  readonly onChange: (updateTime: (time: string) => string) => void;
  readonly region: Region;
  /** The times that are offered as chips. */
  readonly commonTimes?: readonly string[];
}

/** Returns whichever of AM and PM is nearer to `hour`, so that the step after 11 AM is noon. */
function getNearestHour(hour: number, twelveHourIndex: number): number {
  const stepCount = ((twelveHourIndex - (hour % 12) + 18) % 12) - 6;
  return (hour + stepCount + 24) % 24;
}

export function TimePicker({
  time,
  onChange,
  region,
  commonTimes = COMMON_DEADLINE_TIMES,
}: TimePickerProps): ReactElement {
  const styles = useStyles();
  const { uses24HourClock } = region;
  const hourLabels = uses24HourClock ? HOUR_LABELS_24 : HOUR_LABELS_12;

  function updateHour(getNextHour: (hour: number) => number): void {
    onChange((currentTime) => joinTime(getNextHour(getHour(currentTime)), getMinute(currentTime)));
  }

  return (
    <>
      <View style={styles.wheels}>
        <View style={styles.selectionBand} />
        <Wheel
          label="Hour"
          itemLabels={hourLabels}
          index={getHour(time) % hourLabels.length}
          onChange={(index) =>
            updateHour((hour) => (uses24HourClock ? index : getNearestHour(hour, index)))
          }
          isCyclic
        />
        <Text aria-hidden variant="sheetTitle" isCompact>
          :
        </Text>
        <Wheel
          label="Minute"
          itemLabels={MINUTE_LABELS}
          index={getMinute(time)}
          onChange={(minute) => onChange((currentTime) => joinTime(getHour(currentTime), minute))}
          isCyclic
        />
        {!uses24HourClock && (
          <Wheel
            label="AM or PM"
            itemLabels={PERIOD_LABELS}
            index={Math.floor(getHour(time) / 12)}
            onChange={(periodIndex) => updateHour((hour) => (hour % 12) + periodIndex * 12)}
          />
        )}
      </View>
      <ChipGroup>
        {commonTimes.map((commonTime) => (
          <Chip
            key={commonTime}
            label={formatTime(commonTime, region)}
            role="radio"
            state={commonTime === time ? 'selected' : 'unselected'}
            onPress={() => onChange(() => commonTime)}
            isStretched
          />
        ))}
      </ChipGroup>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  wheels: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: SPACING.xs,
  },
  selectionBand: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: WHEEL_ITEM_HEIGHT,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
}));
