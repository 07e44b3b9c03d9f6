import type { ReactElement, Ref } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type View,
} from 'react-native';

import { isDoublePress, type Press } from './double-press';

export interface GuardedPressableProps extends Omit<PressableProps, 'onPress'> {
  readonly onPress?: () => void;
  /** Set on a control that is meant to be pressed several times in a row, such as a month arrow. */
  readonly isRepeatable?: boolean;
  readonly ref?: Ref<View>;
}

/** All controls share this, because the two taps of a double tap may land on different ones. */
let previousPress: Press | null = null;

/** Records the press that `event` ends, and returns whether its control should act on it. */
function acceptPress(event: GestureResponderEvent | undefined, isRepeatable: boolean): boolean {
  const { pageX = 0, pageY = 0 } = event?.nativeEvent ?? {};
  const press = {
    // The touch's own time is unaffected by a slow render between the two taps.
    timeMs: event?.timeStamp ?? 0,
    position: pageX === 0 && pageY === 0 ? null : { x: pageX, y: pageY },
    isRepeatable,
  };
  const isAccepted = !isDoublePress(press, previousPress);
  previousPress = press;
  return isAccepted;
}

/** The app's only `Pressable`. It ignores the second tap of a double tap. */
export function GuardedPressable({
  onPress,
  isRepeatable = false,
  ...pressableProps
}: GuardedPressableProps): ReactElement {
  function handlePress(event: GestureResponderEvent): void {
    if (acceptPress(event, isRepeatable)) onPress?.();
  }

  return <Pressable {...pressableProps} onPress={handlePress} />;
}
