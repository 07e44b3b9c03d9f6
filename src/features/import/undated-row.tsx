import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { createDeadlineSheet } from '@/components/deadline-picker/deadline-sheet';
import { useOverlays } from '@/components/overlay/overlay-context';
import { Text, UserText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { resolveReading, type UndatedLine } from '@/domain/import/review-rows';
import { fitTitle } from '@/domain/import/review-text';
import { useTheme } from '@/hooks/use-theme';
import { CARD_PADDING, SPACING } from '@/theme/metrics';

import { setLineDeadline, useReviewStore } from './review-store';

export function UndatedRow({ line }: { line: UndatedLine }): ReactElement {
  const reviewStore = useReviewStore();
  const { isLargeText } = useTheme();
  const { openSheet, closeSheet } = useOverlays();
  const title = fitTitle(line.text);

  function openDeadlineSheet(): void {
    const { defaultTime: initialTime, defaultTimeZone: timeZone } = reviewStore.getState();
    const onSubmit = (wallClock: string, hasOwnTime: boolean): void => {
      const reading = resolveReading({ wallClock, timeZone, hasOwnTime, hasOwnZone: false });
      setLineDeadline(reviewStore, line, reading);
      closeSheet();
    };
    openSheet(createDeadlineSheet({ initialWallClock: null, initialTime, timeZone, onSubmit }));
  }

  return (
    <Touchable
      label={`${title}, Set date`}
      isInRow
      onPress={openDeadlineSheet}
      style={[styles.row, !isLargeText && styles.rowInline]}
    >
      <UserText color="mutedText" numberOfLines={3} style={!isLargeText && styles.titleInline}>
        {title}
      </UserText>
      <Text variant="chip" weight="semibold" color="accent">
        Set date
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: CARD_PADDING, paddingVertical: SPACING.md },
  rowInline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titleInline: { flex: 1 },
});
