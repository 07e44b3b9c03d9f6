import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useState,
} from 'react';
import type { ViewProps } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { useAppState } from '@/hooks/use-runtime';
import { LAYOUT_DURATION_MS } from '@/theme/metrics';

/** Reanimated skips it under Reduce Motion. */
const MOVE_TRANSITION = LinearTransition.duration(LAYOUT_DURATION_MS);

const IsAnimatingContext = createContext(false);

/** Lets cells animate for a moment after a task changes. While scrolling they are recycled, and must jump. */
export function CellAnimationProvider({ children }: PropsWithChildren): ReactElement {
  const taskRecords = useAppState((state) => state.taskRecords);
  const [settledRecords, setSettledRecords] = useState(taskRecords);

  useEffect(() => {
    const timeoutId = setTimeout(() => setSettledRecords(taskRecords), 2 * LAYOUT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [taskRecords]);

  return <IsAnimatingContext value={taskRecords !== settledRecords}>{children}</IsAnimatingContext>;
}

export function AnimatedCell(viewProps: ViewProps): ReactElement {
  return (
    <Animated.View {...viewProps} layout={use(IsAnimatingContext) ? MOVE_TRANSITION : undefined} />
  );
}
