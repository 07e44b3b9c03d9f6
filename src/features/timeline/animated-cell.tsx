import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { getItemKey, type GroupedItem } from '@/domain/tasks/task-groups';
import { useAppState } from '@/hooks/use-runtime';
import { LAYOUT_DURATION_MS } from '@/theme/metrics';

interface ListState {
  readonly items: readonly GroupedItem[];
  /** True just after a task has changed. At other times a cell moves only to correct an estimate. */
  readonly shouldAnimate: boolean;
}

const ListStateContext = createContext<ListState>({ items: [], shouldAnimate: false });

export function CellAnimationProvider({
  items,
  children,
}: PropsWithChildren<Pick<ListState, 'items'>>): ReactElement {
  const taskRecords = useAppState((state) => state.taskRecords);
  const [previousRecords, setPreviousRecords] = useState(taskRecords);

  useEffect(() => {
    const timeoutId = setTimeout(() => setPreviousRecords(taskRecords), 2 * LAYOUT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [taskRecords]);

  const shouldAnimate = taskRecords !== previousRecords;
  const listState = useMemo(() => ({ items, shouldAnimate }), [items, shouldAnimate]);
  return <ListStateContext value={listState}>{children}</ListStateContext>;
}

interface CellProps extends ViewProps {
  readonly index: number;
  readonly style: ViewStyle & { top: number };
}

/** A FlashList cell that slides from its item's previous position, unless motion is reduced. */
export function AnimatedCell({ index, style, ...viewProps }: CellProps): ReactElement {
  const { items, shouldAnimate } = use(ListStateContext);
  const item = items[index];
  const itemKey = item && getItemKey(item);
  const { top } = style;
  const previousRef = useRef({ itemKey, top });
  const offsetY = useSharedValue(0);

  useLayoutEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { itemKey, top };
    if (itemKey !== previous.itemKey) {
      offsetY.set(0);
    } else if (shouldAnimate && top !== previous.top) {
      offsetY.set(offsetY.get() + previous.top - top);
      offsetY.set(withTiming(0, { duration: LAYOUT_DURATION_MS }));
    }
  }, [itemKey, top, shouldAnimate, offsetY]);

  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  return <Animated.View {...viewProps} style={[style, slideStyle]} />;
}
