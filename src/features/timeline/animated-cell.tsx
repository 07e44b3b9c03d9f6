import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { getItemKey, type TimelineItem } from '@/domain/tasks/timeline-items';
import { LAYOUT_DURATION_MS } from '@/theme/metrics';

interface ListState {
  readonly items: readonly TimelineItem[];
  /** It is true just after `items` has changed. At other times a cell moves only to correct an estimate. */
  readonly shouldAnimate: boolean;
}

const ListStateContext = createContext<ListState>({ items: [], shouldAnimate: false });

export function CellAnimationProvider({
  items,
  children,
}: PropsWithChildren<Pick<ListState, 'items'>>): ReactElement {
  const [previousItems, setPreviousItems] = useState(items);

  useEffect(() => {
    const timeoutId = setTimeout(() => setPreviousItems(items), 2 * LAYOUT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [items]);

  const shouldAnimate = items !== previousItems;
  return <ListStateContext value={{ items, shouldAnimate }}>{children}</ListStateContext>;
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
