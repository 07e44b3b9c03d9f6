import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/hooks/use-theme';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_TARGET, SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { Text } from './text';

/** The background and the centred content column, below the status bar. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

/** The header of a tab, with its title where the Timeline has its own. */
export function ScreenHeader({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="screenTitle" isCompact>
        {title}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  header: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    marginTop: SPACING.md,
    marginBottom: SPACING.xs,
    paddingHorizontal: SCREEN_GUTTER + SPACING.xs,
  },
}));
