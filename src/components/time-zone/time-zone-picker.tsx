import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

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

import { TimeZoneRow } from './time-zone-row';
import { CardSegment } from '../ui/card';
import { EmptyState } from '../ui/empty-state';
import { KeyboardSpacer } from '../ui/keyboard-spacer';
import { BackButton, ModalHeader } from '../ui/modal-header';
import { Screen } from '../ui/screen';
import { SearchField } from '../ui/search-field';
import { SectionHeader } from '../ui/section-header';

/** A string is a section label. */
type ZoneListItem = string | TimeZoneOption;

interface TimeZonePickerProps {
  readonly selectedZone: string;
  /** Each zone shows its offset at this wall clock. When null, it shows its current offset. */
  readonly wallClock: string | null;
  readonly onSelect: (timeZone: string) => void;
}

function useSuggestedZones(selectedZone: string): readonly TimeZoneOption[] {
  const deviceZone = useAppState((state) => state.region.timeZone);
  const openTasks = useAppState(selectOpenTasks);
  const doneTasks = useAppState(selectDoneTasks);
  const taskZones = [...openTasks, ...doneTasks].map((task) => task.timeZone);
  return listSuggestedZones(deviceZone, [selectedZone, ...taskZones]);
}

function listItems(query: string, suggestedZones: readonly TimeZoneOption[]): ZoneListItem[] {
  const options = searchTimeZones(query);
  if (query.trim() === '') return ['Suggested', ...suggestedZones, 'All time zones', ...options];
  return options.length > 0 ? ['Results', ...options] : [];
}

/** A whole screen of a modal stack, which closes itself once a zone is selected. */
export function TimeZonePicker({
  selectedZone,
  wallClock,
  onSelect,
}: TimeZonePickerProps): ReactElement {
  const closeScreen = useCloseScreen();
  const displayContext = useDisplayContext();
  const bottomInset = useBottomInset();
  const suggestedZones = useSuggestedZones(selectedZone);
  const [query, setQuery] = useState('');
  const listRef = useRef<FlashListRef<ZoneListItem>>(null);

  const items = listItems(query, suggestedZones);

  function selectZone(timeZone: string): void {
    onSelect(timeZone);
    closeScreen();
  }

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
        <FlashList
          ref={listRef}
          data={items}
          getItemType={(item) => typeof item}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.gutters}
          ListFooterComponent={<KeyboardSpacer minHeight={bottomInset + SPACING.md} />}
          renderItem={({ item, index }) =>
            typeof item === 'string' ? (
              <SectionHeader title={item} detail="Time now" />
            ) : (
              <CardSegment items={items} index={index}>
                <TimeZoneRow
                  option={item}
                  isSelected={getCatalogId(item.id) === getCatalogId(selectedZone)}
                  wallClock={wallClock}
                  displayContext={displayContext}
                  onSelect={selectZone}
                />
              </CardSegment>
            )
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ gutters: { paddingHorizontal: SCREEN_GUTTER } });
