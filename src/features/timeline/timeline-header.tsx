import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { useContentWidth } from '@/hooks/use-screen-metrics';
import { useTheme } from '@/hooks/use-theme';
import { MIN_TOUCH_TARGET, SCREEN_GUTTER, SPACING } from '@/theme/metrics';

const MIN_SINGLE_ROW_WIDTH = 360;

interface TimelineHeaderProps extends PropsWithChildren {
  readonly canSearch: boolean;
  /** When null, the title shows in place of the search field. */
  readonly searchText: string | null;
  readonly onSearchTextChange: (searchText: string | null) => void;
}

/** The title, `children` and the search button in one row, which wraps when they do not fit. */
export function TimelineHeader({
  canSearch,
  searchText,
  onSearchTextChange,
  children,
}: TimelineHeaderProps): ReactElement {
  const { isLargeText } = useTheme();
  const isStacked = useContentWidth() < MIN_SINGLE_ROW_WIDTH || isLargeText;
  const isSearching = searchText !== null;
  return (
    <View style={styles.header}>
      {isSearching ? (
        <View style={styles.searchBar}>
          <View style={styles.field}>
            <SearchField
              label="Search tasks"
              placeholder="Titles, notes, details"
              value={searchText}
              onChangeText={onSearchTextChange}
              autoFocus
            />
          </View>
          <TextButton label="Cancel" isCompact onPress={() => onSearchTextChange(null)} />
        </View>
      ) : (
        <Text
          role="heading"
          variant="screenTitle"
          isCompact
          style={[styles.title, isStacked && styles.stackedTitle]}
        >
          Timeline
        </Text>
      )}
      <View style={styles.controls}>
        {children}
        {canSearch && !isSearching && (
          <View style={styles.searchButton}>
            <IconButton
              label="Search"
              icon="search"
              iconSize={22}
              onPress={() => onSearchTextChange('')}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  // The title takes nearly all spare width in a shared row. On their own row the controls take it.
  title: { flexGrow: 1000, paddingLeft: SPACING.xs },
  // With little room the row would wrap and unwrap as the counts change, which moves the list.
  stackedTitle: { width: '100%' },
  controls: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
  },
  searchButton: { marginLeft: SPACING.xs, marginRight: -SPACING.sm },
  searchBar: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
  },
  field: { flex: 1 },
});
