import { type Dispatch, memo, type ReactElement, type SetStateAction, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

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

/** In a shorter window, the calendar needs their space. */
const MIN_WINDOW_HEIGHT_FOR_CHIPS = 620;
const COMMON_TIMES = ['09:00', '12:00', DEFAULT_DEADLINE_TIME, END_OF_DAY_TIME];
const HOUR_LABELS_24 = Array.from({ length: 24 }, (_, hour) => formatTwoDigits(hour));
const HOUR_LABELS_12 = Array.from({ length: 12 }, (_, hour) => String(hour || 12));
const MINUTE_LABELS = Array.from({ length: 60 }, (_, minute) => formatTwoDigits(minute));
const PERIOD_LABELS = ['AM', 'PM'];

interface TimePickerProps {
  /** "17:00". */
  readonly time: string;
  /** Takes an updater, because two wheels can be spinning at once. */
  readonly onChange: Dispatch<SetStateAction<string>>;
  readonly region: Region;
}

export const TimePicker = memo(function TimePicker({
  time,
  onChange,
  region,
}: TimePickerProps): ReactElement {
  const styles = useStyles();
  // The wheels are uncontrolled, so a chip remounts them.
  const [wheelsKey, setWheelsKey] = useState(0);
  const hasRoomForChips = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_CHIPS;
  const hourLabels = region.uses24HourClock ? HOUR_LABELS_24 : HOUR_LABELS_12;

  function updateHour(getNextHour: (hour: number) => number): void {
    onChange((currentTime) => joinTime(getNextHour(getHour(currentTime)), getMinute(currentTime)));
  }

  function selectCommonTime(commonTime: string): void {
    onChange(commonTime);
    setWheelsKey(wheelsKey + 1);
  }

  return (
    <>
      <View key={wheelsKey} style={styles.wheels}>
        <View style={styles.selectionBand} />
        <Wheel
          label="Hour"
          itemLabels={hourLabels}
          initialIndex={getHour(time) % hourLabels.length}
          onChange={(index) => updateHour((hour) => hour - (hour % hourLabels.length) + index)}
          isCyclic
        />
        <Text aria-hidden variant="sheetTitle" isCompact>
          :
        </Text>
        <Wheel
          label="Minute"
          itemLabels={MINUTE_LABELS}
          initialIndex={getMinute(time)}
          onChange={(minute) => onChange((currentTime) => joinTime(getHour(currentTime), minute))}
          isCyclic
        />
        {!region.uses24HourClock && (
          <Wheel
            label="AM or PM"
            itemLabels={PERIOD_LABELS}
            initialIndex={Math.floor(getHour(time) / 12)}
            onChange={(periodIndex) => updateHour((hour) => (hour % 12) + periodIndex * 12)}
          />
        )}
      </View>
      {hasRoomForChips && (
        <ChipGroup>
          {COMMON_TIMES.map((commonTime) => (
            <Chip
              key={commonTime}
              label={formatTime(commonTime, region)}
              role="radio"
              state={commonTime === time ? 'selected' : 'unselected'}
              onPress={() => selectCommonTime(commonTime)}
              isStretched
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
});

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
