import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ClockChangeNotice } from '@/components/deadline-picker/clock-change-notice';
import { DeadlineRows } from '@/components/deadline-picker/deadline-rows';
import {
  createDeadlineSheet,
  type DeadlineSheetPage,
} from '@/components/deadline-picker/deadline-sheet';
import { useOverlays } from '@/components/overlay/overlay-context';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { resolveReading } from '@/domain/import/review-rows';
import { getWallClock, resolveWallClock } from '@/domain/time/time-zone';
import { openRoute } from '@/hooks/navigation';
import { useDisplayContext } from '@/hooks/use-display-context';
import { SPACING } from '@/theme/metrics';

import { ReadingChips } from './reading-chips';
import { UNCERTAINTY_MESSAGES } from './review-messages';
import { type RowDraft, updateRowDraft, useReviewStore } from './review-store';

export function RowDeadlineFields({ draft }: { draft: RowDraft }): ReactElement {
  const reviewStore = useReviewStore();
  const displayContext = useDisplayContext();
  const { openSheet, closeSheet } = useOverlays();
  const { row, reading } = draft;
  const { wallClock, timeZone, deadlineUtc } = reading;
  const resolution = resolveWallClock(wallClock, timeZone);

  function submitWallClock(selectedWallClock: string, isTimeEdited: boolean): void {
    const hasOwnTime = reading.hasOwnTime || isTimeEdited;
    if (selectedWallClock !== wallClock || hasOwnTime !== reading.hasOwnTime) {
      updateRowDraft(reviewStore, {
        reading: resolveReading({ ...reading, wallClock: selectedWallClock, hasOwnTime }),
      });
    }
    closeSheet();
  }

  function openDeadlineSheet(initialPage: DeadlineSheetPage): void {
    openSheet(
      createDeadlineSheet({
        initialWallClock: wallClock,
        timeZone,
        initialPage,
        onSubmit: submitWallClock,
      }),
    );
  }

  return (
    <>
      {row.uncertaintyReason !== null && (
        <Notice
          icon="warning"
          message={UNCERTAINTY_MESSAGES[row.uncertaintyReason]}
          style={styles.section}
        />
      )}
      {row.choices.length > 0 && (
        <ReadingChips
          label="Deadline"
          choices={row.choices}
          selectedReading={reading}
          formatContext={displayContext}
          onSelect={(choice) => updateRowDraft(reviewStore, { reading: choice })}
          style={styles.section}
        />
      )}
      <Card style={styles.section}>
        <DeadlineRows
          wallClock={getWallClock(deadlineUtc, timeZone)}
          timeZone={timeZone}
          onPressDeadline={openDeadlineSheet}
          onPressZone={() => openRoute('importRowTimeZone')}
        />
      </Card>
      {/* A calendar's instant can be the second occurrence of a repeated time, which needs no notice. */}
      {resolution.deadlineUtc === deadlineUtc && (
        <ClockChangeNotice deadline={{ wallClock, timeZone, ...resolution }} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACING.md } });
