import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/ui/card';
import { DeferredContent } from '@/components/ui/deferred-content';
import { EmptyState } from '@/components/ui/empty-state';
import { KeyboardSpacer } from '@/components/ui/keyboard-spacer';
import { BackButton, ModalHeader } from '@/components/ui/modal-header';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { SectionHeader } from '@/components/ui/section-header';
import { getCatalogId } from '@/domain/zones/zone-catalog';
import {
  listSuggestedZones,
  searchTimeZones,
  type TimeZoneOption,
} from '@/domain/zones/zone-search';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useDisplayContext } from '@/hooks/use-display-context';
import { useAppState } from '@/hooks/use-runtime';
import { useBottomInset } from '@/hooks/use-screen-metrics';
import { selectDoneTasks, selectOpenTasks } from '@/store/selectors';
import { SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { setTimeZone, useEditorState, useEditorStore } from './editor-store';
import { TimeZoneRow } from './time-zone-row';

/** A string is a section label. */
type ZoneListItem = string | TimeZoneOption;

export function TimeZoneScreen(): ReactElement {
  const editorStore = useEditorStore();
  const closeScreen = useCloseScreen();
  const displayContext = useDisplayContext();
  const bottomInset = useBottomInset();
  const openTasks = useAppState(selectOpenTasks);
  const doneTasks = useAppState(selectDoneTasks);
  const selectedZone = useEditorState((state) => state.deadline.timeZone);
  const initialQuery = useLocalSearchParams<{ query?: string }>().query ?? '';
  const [query, setQuery] = useState(initialQuery);
  const listRef = useRef<FlatList<ZoneListItem>>(null);
  const deviceZone = displayContext.region.timeZone;

  const items = useMemo((): ZoneListItem[] => {
    const options = searchTimeZones(query);
    if (query.trim() !== '') return options.length > 0 ? ['Results', ...options] : [];
    const taskZones = [...openTasks, ...doneTasks].map((task) => task.timeZone);
    return [
      'Suggested',
      ...listSuggestedZones(deviceZone, [selectedZone, ...taskZones]),
      'All time zones',
      ...options,
    ];
  }, [query, deviceZone, selectedZone, openTasks, doneTasks]);

  const selectZone = useCallback(
    (timeZone: string) => {
      setTimeZone(editorStore, timeZone);
      closeScreen();
    },
    [editorStore, closeScreen],
  );

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen>
      <ModalHeader title="Time zone" leading={<BackButton />} />
      <View style={styles.gutters}>
        <SearchField
          label="Search time zones"
          placeholder="City, country, PST, UTC+9"
          value={query}
          onChangeText={changeQuery}
        />
      </View>
      {items.length === 0 ? (
        <EmptyState
          icon="searchEmpty"
          title="No time zone found"
          message="Try a large city nearby, a country, or an offset such as UTC+9."
        />
      ) : (
        <DeferredContent>
          <FlatList
            ref={listRef}
            data={items}
            // Keyed by position, so that a keystroke updates the mounted rows in place.
            keyExtractor={(_, index) => String(index)}
            initialNumToRender={14}
            windowSize={2}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.gutters}
            ListFooterComponent={<KeyboardSpacer minHeight={bottomInset + SPACING.md} />}
            renderItem={({ item, index }) =>
              typeof item === 'string' ? (
                <SectionHeader title={item} />
              ) : (
                <CardSegment items={items} index={index}>
                  <TimeZoneRow
                    option={item}
                    isSelected={getCatalogId(item.id) === getCatalogId(selectedZone)}
                    displayContext={displayContext}
                    onSelect={selectZone}
                  />
                </CardSegment>
              )
            }
          />
        </DeferredContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ gutters: { paddingHorizontal: SCREEN_GUTTER } });
