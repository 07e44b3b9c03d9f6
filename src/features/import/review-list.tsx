import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CardSegment } from '@/components/ui/card';
import { HelpText } from '@/components/ui/field-message';
import { KeyboardSpacer } from '@/components/ui/keyboard-spacer';
import { SectionHeader } from '@/components/ui/section-header';
import type { ReviewRow, UndatedLine } from '@/domain/import/review-rows';
import { useDisplayContext } from '@/hooks/use-display-context';
import { SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { DeadlineRow } from './deadline-row';
import { DefaultsCard } from './defaults-card';
import { FoundHeader } from './found-header';
import { useReviewState } from './review-store';
import { UndatedRow } from './undated-row';
import { useStatusContext } from './use-status-context';

/** A string is the header of a section. */
type ReviewItem = 'found' | 'undated' | ReviewRow | UndatedLine;

/** FlashList would otherwise hold the visible rows still, and hide a line that has just got a date. */
const SCROLL_ANCHORING = { disabled: true };

function listItems(rows: readonly ReviewRow[], lines: readonly UndatedLine[]): ReviewItem[] {
  const rowItems: ReviewItem[] = rows.length > 0 ? ['found', ...rows] : [];
  return lines.length > 0 ? [...rowItems, 'undated', ...lines] : rowItems;
}

function getItemKey(item: ReviewItem): string {
  return typeof item === 'string' ? item : item.key;
}

function getItemType(item: ReviewItem): string {
  if (typeof item === 'string') return item;
  return 'reading' in item ? 'row' : 'line';
}

export function ReviewList(): ReactElement {
  const displayContext = useDisplayContext();
  const statusContext = useStatusContext();
  const rows = useReviewState((state) => state.rows);
  const undatedLines = useReviewState((state) => state.undatedLines);
  const items = listItems(rows, undatedLines);

  function renderItem({ item, index }: ListRenderItemInfo<ReviewItem>): ReactElement {
    if (item === 'found') return <FoundHeader statusContext={statusContext} />;
    if (item === 'undated') return <SectionHeader title="No date found" />;
    return (
      <CardSegment items={items} index={index}>
        {'reading' in item ? (
          <DeadlineRow row={item} statusContext={statusContext} formatContext={displayContext} />
        ) : (
          <UndatedRow line={item} />
        )}
      </CardSegment>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<DefaultsCard />}
      ListFooterComponent={
        <>
          {rows.length > 0 && (
            <HelpText>Tap a deadline to change its title, date or time zone.</HelpText>
          )}
          <KeyboardSpacer minHeight={SPACING.lg} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SCREEN_GUTTER } });
