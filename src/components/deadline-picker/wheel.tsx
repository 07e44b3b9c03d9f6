import WheelPicker, {
  type RenderItemProps,
  withVirtualized,
} from '@quidone/react-native-wheel-picker';
import { type ReactElement, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '../ui/haptics';
import { Text } from '../ui/text';

export const WHEEL_ITEM_HEIGHT = 42;

const WHEEL_WIDTH = 68;
/** A cyclic wheel lists its items this many times and starts in the middle. */
const CYCLE_COUNT = 5;
const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const VirtualizedWheelPicker = withVirtualized(WheelPicker);

interface WheelItem {
  /** The position among the repeated items. */
  readonly value: number;
  readonly label: string;
}

interface WheelProps {
  readonly label: string;
  readonly itemLabels: readonly string[];
  readonly index: number;
  /** This is called on every step, so the value is current even while the wheel is still spinning. */
  readonly onChange: (index: number) => void;
  readonly isCyclic?: boolean;
}

function renderItem({ item }: RenderItemProps<WheelItem>): ReactElement {
  return (
    <View style={styles.item}>
      <Text variant="sheetTitle" weight="semibold" isTabular isCompact>
        {item.label}
      </Text>
    </View>
  );
}

export function Wheel({ label, itemLabels, index, onChange, isCyclic }: WheelProps): ReactElement {
  const itemCount = itemLabels.length;
  const cycleCount = isCyclic ? CYCLE_COUNT : 1;
  const middleCycleStart = Math.floor(cycleCount / 2) * itemCount;
  const items = Array.from({ length: cycleCount }, () => itemLabels)
    .flat()
    .map((itemLabel, position): WheelItem => ({ value: position, label: itemLabel }));

  const [visibleIndex, setVisibleIndex] = useState(index);
  const [restPosition, setRestPosition] = useState(middleCycleStart + index);
  const [pickerKey, setPickerKey] = useState(0);
  // A new `index` from outside remounts the picker, which would report every item it scrolled past.
  if (index !== visibleIndex) {
    setVisibleIndex(index);
    setRestPosition(middleCycleStart + index);
    setPickerKey(pickerKey + 1);
  }

  function handleScroll(position: number): void {
    playSelectionHaptic();
    setVisibleIndex(position % itemCount);
    onChange(position % itemCount);
  }

  function handleAdjustment({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onChange((index + step + itemCount) % itemCount);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={itemCount - 1}
      aria-valuenow={index}
      aria-valuetext={itemLabels[index]}
      accessibilityActions={ADJUSTMENT_ACTIONS}
      onAccessibilityAction={handleAdjustment}
    >
      <View aria-hidden style={styles.clip}>
        <VirtualizedWheelPicker
          key={pickerKey}
          data={items}
          value={restPosition}
          width={WHEEL_WIDTH}
          itemHeight={WHEEL_ITEM_HEIGHT}
          visibleItemCount={5}
          windowSize={3}
          enableScrollByTapOnItem
          renderItem={renderItem}
          renderOverlay={null}
          onValueChanging={(event) => handleScroll(event.index)}
          onValueChanged={(event) => setRestPosition(event.index)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The clip shows the middle three of five items, which are less foreshortened than a wheel of three.
  clip: { width: WHEEL_WIDTH, height: 112, justifyContent: 'center', overflow: 'hidden' },
  item: { height: WHEEL_ITEM_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
