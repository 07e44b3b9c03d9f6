import { memo, type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

interface SegmentPaneProps extends PropsWithChildren {
  readonly isActive: boolean;
}

function Pane({ isActive, children }: SegmentPaneProps): ReactElement | null {
  const [hasBeenActive, setHasBeenActive] = useState(isActive);
  if (isActive && !hasBeenActive) setHasBeenActive(true);
  if (!hasBeenActive) return null;

  return (
    <View
      collapsable={false}
      aria-hidden={!isActive}
      style={[StyleSheet.absoluteFill, !isActive && styles.hidden]}
    >
      {children}
    </View>
  );
}

/** Mounts when first shown. Once hidden, it keeps its scroll position and skips renders. */
export const SegmentPane = memo(Pane, (previous, next) => !previous.isActive && !next.isActive);

const styles = StyleSheet.create({ hidden: { opacity: 0, zIndex: -1, pointerEvents: 'none' } });
