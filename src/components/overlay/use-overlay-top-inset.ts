import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme/metrics';

import { useToastClearance } from './toast-layout';

/** Returns the space that a sheet or a dialog leaves above itself for the status bar and toasts. */
export function useOverlayTopInset(): number {
  // The value at mount is kept, so that no control moves under a finger when the toast expires.
  const [toastClearance] = useState(useToastClearance());
  return useSafeAreaInsets().top + toastClearance + SPACING.sm;
}
