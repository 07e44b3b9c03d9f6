import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { TimeZonePicker } from '@/components/time-zone/time-zone-picker';
import { resolveReading } from '@/domain/import/review-rows';
import { formatRoutePath } from '@/domain/links';
import { useRuntime } from '@/hooks/use-runtime';

import { setDefaultTimeZone, updateRowDraft, useReviewState, useReviewStore } from './review-store';

/** Picks the zone of the rows that named none. */
export function DefaultTimeZoneScreen(): ReactElement {
  const { device } = useRuntime();
  const reviewStore = useReviewStore();
  const defaultTimeZone = useReviewState((state) => state.defaultTimeZone);
  return (
    <TimeZonePicker
      selectedZone={defaultTimeZone}
      wallClock={null}
      onSelect={(timeZone) => setDefaultTimeZone(reviewStore, timeZone, device.getNowMs())}
    />
  );
}

/** Picks the zone of the row being edited, which keeps its date and time. */
export function RowTimeZoneScreen(): ReactElement {
  const reviewStore = useReviewStore();
  const reading = useReviewState((state) => state.rowDraft?.reading);
  // Only a link can open this screen without a draft.
  if (!reading) return <Redirect href={formatRoutePath('import')} />;
  return (
    <TimeZonePicker
      selectedZone={reading.timeZone}
      wallClock={reading.wallClock}
      onSelect={(timeZone) =>
        updateRowDraft(reviewStore, {
          reading: resolveReading({ ...reading, timeZone, hasOwnZone: true }),
        })
      }
    />
  );
}
