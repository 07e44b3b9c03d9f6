import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import type { ReviewRow } from '@/domain/import/review-rows';
import { isBulkSelectable, isRowSelected, type StatusContext } from '@/domain/import/review-status';
import { formatInteger } from '@/domain/text/number-format';
import { MIN_TOUCH_TARGET, SPACING } from '@/theme/metrics';

import { setSelection, useReviewState, useReviewStore } from './review-store';

/** Shows the number of rows, and the button that ticks or unticks them all. */
export function FoundHeader({ statusContext }: { statusContext: StatusContext }): ReactElement {
  const reviewStore = useReviewStore();
  const rows = useReviewState((state) => state.rows);
  const isSelectable = (row: ReviewRow): boolean => isBulkSelectable(row, statusContext);
  const selectableRows = rows.filter(isSelectable);
  const areAllSelected = selectableRows.every((row) => isRowSelected(row, statusContext));

  function toggleAll(): void {
    if (areAllSelected) setSelection(reviewStore, () => true, false);
    else setSelection(reviewStore, isSelectable, true);
  }

  return (
    <>
      {selectableRows.length === 0 && (
        <Notice
          icon="allDone"
          tone="calm"
          message="You already have all of these."
          style={styles.notice}
        />
      )}
      <View style={styles.header}>
        <Text role="heading" variant="overline" color="mutedText">
          {`${formatInteger(rows.length)} found`}
        </Text>
        {selectableRows.length > 0 && (
          <TextButton
            label={areAllSelected ? 'Select none' : 'Select all'}
            variant="caption"
            onPress={toggleAll}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: SPACING.md },
  header: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginTop: SPACING.xs,
    paddingLeft: SPACING.xs,
  },
});
