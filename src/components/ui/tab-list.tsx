import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** iOS has no `tablist` role. It announces the children of a `tabbar` as tabs. */
export function TabList(viewProps: ViewProps): ReactElement {
  return (
    <View
      {...viewProps}
      collapsable={false}
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
    />
  );
}
