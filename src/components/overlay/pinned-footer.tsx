import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';

import { reserveFooterHeight } from './toast-layout';

/**
 * Holds the controls at the bottom of a screen, and keeps toasts above them. The lowest footer of a
 * screen includes the bottom inset; on a tab, that is the tab bar.
 */
export function PinnedFooter(viewProps: Omit<ViewProps, 'onLayout'>): ReactElement {
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => (isFocused ? reserveFooterHeight(height) : undefined), [isFocused, height]);

  return (
    <View
      {...viewProps}
      onLayout={(event) => setHeight(Math.ceil(event.nativeEvent.layout.height))}
    />
  );
}
