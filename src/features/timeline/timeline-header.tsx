import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { SCREEN_HEADER_HEIGHT, ScreenHeader } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { TextButton } from '@/components/ui/text-button';
import { type FormatContext, formatLongDate, getToday } from '@/domain/time/date-format';
import { SCREEN_GUTTER, SPACING } from '@/theme/metrics';

interface TimelineHeaderProps {
  readonly displayContext: FormatContext;
  readonly canSearch: boolean;
  /** Null shows the title in place of the search field. */
  readonly searchText: string | null;
  readonly onSearchTextChange: (searchText: string | null) => void;
}

export const TimelineHeader = memo(function TimelineHeader({
  displayContext,
  canSearch,
  searchText,
  onSearchTextChange,
}: TimelineHeaderProps): ReactElement {
  if (searchText === null) {
    return (
      <ScreenHeader
        overline={formatLongDate(getToday(displayContext), displayContext.region)}
        title="Timeline"
      >
        {canSearch && (
          <IconButton
            label="Search"
            icon="search"
            isOutlined
            onPress={() => onSearchTextChange('')}
          />
        )}
      </ScreenHeader>
    );
  }
  return (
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
  );
});

const styles = StyleSheet.create({
  searchBar: {
    minHeight: SCREEN_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
  },
  field: { flex: 1 },
});
