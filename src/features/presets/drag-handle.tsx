import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import Sortable, { useCommonValuesContext } from 'react-native-sortables';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/icon';
import { MIN_TOUCH_TARGET } from '@/theme/metrics';

/** The list fails every drag until it has measured and positioned its rows. */
function useIsListDraggable(): boolean {
  const { usesAbsoluteLayout } = useCommonValuesContext();
  const [isDraggable, setIsDraggable] = useState(false);
  useAnimatedReaction(
    () => usesAbsoluteLayout.get(),
    (isPositioned, wasPositioned) => {
      if (isPositioned && !wasPositioned) scheduleOnRN(setIsDraggable, true);
    },
  );
  return isDraggable;
}

/** Appears once a drag can start. Screen readers reorder with the row's actions instead. */
export function DragHandle(): ReactElement | null {
  if (!useIsListDraggable()) return null;
  return (
    <View aria-hidden style={styles.slot}>
      <Sortable.Handle style={styles.handle}>
        <Icon name="dragHandle" color="decorativeIcon" />
      </Sortable.Handle>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', top: 0, bottom: 0, left: 0, justifyContent: 'center' },
  handle: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
