import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/hooks/use-theme';
import { MAX_CONTENT_WIDTH, SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { Text } from './text';

const SCREEN_HEADER_HEIGHT = 72;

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

interface ScreenHeaderProps {
  readonly overline: string;
  readonly title: string;
}

/** The header of a tab. */
export function ScreenHeader({ overline, title }: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="overline" color="mutedText" isCompact>
          {overline}
        </Text>
        <Text role="heading" variant="screenTitle" isCompact>
          {title}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  header: {
    minHeight: SCREEN_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1, paddingLeft: SPACING.xs },
}));
