import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** Ends a list, so that its last row can scroll above the keyboard, which resizes no window. */
export function KeyboardSpacer({ minHeight }: { minHeight: number }): ReactElement {
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return <View style={{ height: Math.max(keyboardHeight, minHeight) }} />;
}
