import type { ReactElement } from 'react';

import { createTimeSheet } from '@/components/deadline-picker/time-sheet';
import { useOverlays } from '@/components/overlay/overlay-context';
import { Card, Divider } from '@/components/ui/card';
import { NavigationRow } from '@/components/ui/list-row';
import { PillRow, ValuePill } from '@/components/ui/pill-row';
import type { ImportedReading } from '@/domain/import/import-result';
import { getDefaultTime } from '@/domain/tasks/day-shortcuts';
import { formatTime } from '@/domain/time/date-format';
import { getZoneName } from '@/domain/zones/zone-ids';
import { openRoute } from '@/hooks/navigation';
import { useDisplayContext } from '@/hooks/use-display-context';

import { type ReviewState, setDefaultTime, useReviewState, useReviewStore } from './review-store';

const DEFAULT_TIME_TITLE = 'If no time is given';

/** Returns whether any row, or any line that has yet to get a date, lacks the value at `key`. */
function isDefaultUsed(
  { rows, undatedLines }: ReviewState,
  key: keyof Pick<ImportedReading, 'hasOwnTime' | 'hasOwnZone'>,
): boolean {
  return undatedLines.length > 0 || rows.some(({ reading }) => !reading[key]);
}

/** Sets the time and the zone of the rows that named none. A control that no row needs is left out. */
export function DefaultsCard(): ReactElement | null {
  const isTimeUsed = useReviewState((state) => isDefaultUsed(state, 'hasOwnTime'));
  const isZoneUsed = useReviewState((state) => isDefaultUsed(state, 'hasOwnZone'));
  const timeZone = useReviewState((state) => state.defaultTimeZone);
  if (!isTimeUsed && !isZoneUsed) return null;

  return (
    <Card>
      {isTimeUsed && <DefaultTimeRow timeZone={timeZone} />}
      {isTimeUsed && isZoneUsed && <Divider />}
      {isZoneUsed && (
        <NavigationRow
          icon="timeZone"
          title="Time zone"
          value={getZoneName(timeZone)}
          onPress={() => openRoute('importTimeZone')}
        />
      )}
    </Card>
  );
}

function DefaultTimeRow({ timeZone }: { timeZone: string }): ReactElement {
  const reviewStore = useReviewStore();
  const { openSheet, closeSheet } = useOverlays();
  const { region, nowMs } = useDisplayContext();
  const chosenTime = useReviewState((state) => state.defaultTime);
  const time = chosenTime ?? getDefaultTime(null, timeZone, nowMs);

  function submitTime(selectedTime: string): void {
    setDefaultTime(reviewStore, selectedTime);
    closeSheet();
  }

  function openTimeSheet(): void {
    openSheet(
      createTimeSheet({
        title: DEFAULT_TIME_TITLE,
        message: 'Deadlines that name a time keep it.',
        initialTime: time,
        onSubmit: submitTime,
      }),
    );
  }

  return (
    <PillRow icon="clock" title={DEFAULT_TIME_TITLE}>
      <ValuePill
        name={DEFAULT_TIME_TITLE}
        value={formatTime(time, region)}
        onPress={openTimeSheet}
      />
    </PillRow>
  );
}
