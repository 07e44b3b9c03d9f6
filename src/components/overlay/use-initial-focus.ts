import { type RefObject, useEffect, useRef } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

import { LAYOUT_DURATION_MS } from '@/theme/metrics';

/** Returns a ref for the accessible view that a screen reader moves to once its overlay has opened. */
export function useInitialFocus(): RefObject<View | null> {
  const viewRef = useRef<View>(null);
  useEffect(() => {
    const timeoutId = setTimeout(() => {
      if (viewRef.current) AccessibilityInfo.sendAccessibilityEvent(viewRef.current, 'focus');
    }, LAYOUT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return viewRef;
}
