import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useKeyboardHeight } from '@/hooks/use-screen-metrics';

import { useToastClearance } from '../overlay/toast-layout';

/** Ends a list, so that its last row can scroll above toasts and the keyboard, which resize no window. */
export function KeyboardSpacer({ minHeight }: { minHeight: number }): ReactElement {
  const height = Math.max(useKeyboardHeight(), minHeight) + useToastClearance();
  return <View style={{ height }} />;
}
