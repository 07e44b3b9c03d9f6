import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, UserText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { ReviewRow } from '@/domain/import/review-rows';
import {
  findMovedTask,
  getRowStatus,
  isRowSelected,
  type RowStatus,
  type StatusContext,
} from '@/domain/import/review-status';
import type { FormatContext } from '@/domain/time/date-format';
import { openRoute } from '@/hooks/navigation';
import { useContentWidth } from '@/hooks/use-screen-metrics';
import { useTheme } from '@/hooks/use-theme';
import type { ForegroundName } from '@/theme/colors';
import { CARD_PADDING, SPACING } from '@/theme/metrics';

import { ReadingChips } from './reading-chips';
import {
  formatRowDeadline,
  listRowRemarks,
  STATUS_LABELS,
  UNCERTAINTY_MESSAGES,
} from './review-messages';
import { commitRowDraft, setSelection, useReviewStore } from './review-store';
import { CHECKBOX_TARGET_WIDTH, RowCheckbox } from './row-checkbox';

/** On a narrower screen, the tag goes under the deadline. */
const MIN_INLINE_TAG_WIDTH = 360;
const STATUS_COLORS: Partial<Record<RowStatus, ForegroundName>> = {
  moved: 'accent',
  uncertain: 'near',
};

interface DeadlineRowProps {
  readonly row: ReviewRow;
  readonly statusContext: StatusContext;
  readonly formatContext: FormatContext;
}

/** The checkbox ticks the row, and the rest of it opens the screen that edits it. */
export function DeadlineRow({ row, statusContext, formatContext }: DeadlineRowProps): ReactElement {
  const reviewStore = useReviewStore();
  const { isLargeText } = useTheme();
  const isTagInline = useContentWidth() >= MIN_INLINE_TAG_WIDTH && !isLargeText;
  const { title, reading, choices, uncertaintyReason } = row;
  const status = getRowStatus(row, statusContext);
  const statusColor = STATUS_COLORS[status];
  const isSelected = isRowSelected(row, statusContext);
  const movedTask = findMovedTask(row, statusContext.taskIndex);

  const deadlineText = formatRowDeadline(reading, formatContext);
  const [tag, ...remarks] = [STATUS_LABELS[status] ?? [], listRowRemarks(row)].flat();
  const captions = [
    deadlineText,
    ...(movedTask ? [`Was ${formatRowDeadline(movedTask, formatContext)}`] : []),
    ...remarks,
  ];
  const warning =
    status === 'uncertain' && uncertaintyReason ? UNCERTAINTY_MESSAGES[uncertaintyReason] : null;

  function openRowEditor(): void {
    reviewStore.setState({ rowDraft: { row, title, reading } });
    openRoute('importRow');
  }

  return (
    <>
      <View style={styles.row}>
        <RowCheckbox
          label={`Include ${title}`}
          isChecked={isSelected}
          onPress={() => setSelection(reviewStore, ({ key }) => key === row.key, !isSelected)}
        />
        <Touchable
          label={[title, ...captions, warning, tag].filter(Boolean).join(', ')}
          accessibilityHint="Changes the title, date or time zone"
          isInRow
          onPress={openRowEditor}
          targetStyle={styles.fill}
          style={[styles.body, isTagInline && styles.bodyInline]}
        >
          <View style={isTagInline && styles.fill}>
            <UserText weight="semibold" color={isSelected ? 'text' : 'mutedText'} numberOfLines={3}>
              {title}
            </UserText>
            {captions.map((caption) => (
              <Text key={caption} variant="caption" color="mutedText">
                {caption}
              </Text>
            ))}
            {warning && (
              <Text variant="caption" color="near">
                {warning}
              </Text>
            )}
          </View>
          {tag && (
            <Text
              variant="caption"
              weight={statusColor && 'semibold'}
              color={statusColor ?? 'mutedText'}
              style={isTagInline && styles.tagInline}
            >
              {tag}
            </Text>
          )}
        </Touchable>
      </View>
      {choices.length > 0 && status !== 'added' && (
        <ReadingChips
          label={`Deadline of ${title}`}
          choices={choices}
          selectedReading={uncertaintyReason === null ? reading : null}
          formatContext={formatContext}
          onSelect={(choice) => commitRowDraft(reviewStore, { row, title, reading: choice })}
          style={styles.chips}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  body: { paddingVertical: SPACING.sm, paddingRight: CARD_PADDING },
  bodyInline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  tagInline: { maxWidth: '42%', textAlign: 'right' },
  chips: {
    marginTop: -SPACING.xs,
    paddingLeft: CHECKBOX_TARGET_WIDTH,
    paddingRight: CARD_PADDING,
    paddingBottom: SPACING.sm,
  },
});
