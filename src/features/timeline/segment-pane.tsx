import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHeldValue } from './use-held-value';

interface SegmentPaneProps extends PropsWithChildren {
  readonly isActive: boolean;
}

/**
 * Mounts `children` when it is first active. While hidden it keeps the last ones, so their list
 * keeps its scroll position and does no work.
 */
export function SegmentPane({ isActive, children }: SegmentPaneProps): ReactElement {
  const activeChildren = useHeldValue(isActive ? children : null, !isActive);
  return (
    <View
      collapsable={false}
      aria-hidden={!isActive}
      style={[StyleSheet.absoluteFill, !isActive && styles.hidden]}
    >
      {activeChildren}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, zIndex: -1, pointerEvents: 'none' } });
