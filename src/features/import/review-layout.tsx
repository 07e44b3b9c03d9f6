import { type ReactElement, useEffect, useState } from 'react';

import { DiscardGuard } from '@/components/overlay/discard-guard';
import { ModalStack } from '@/components/overlay/modal-stack';
import { clearPendingSource, getPendingSource } from '@/hooks/import-request';
import { useExitToTimeline } from '@/hooks/use-exit-to-timeline';
import { useRuntime } from '@/hooks/use-runtime';

import { createReviewStore, ReviewStoreContext, useReviewState } from './review-store';

/** The router loads every layout at launch, so this file must not import the parsers. */
export function ReviewLayout(): ReactElement {
  const { store } = useRuntime();
  const [reviewStore] = useState(() =>
    createReviewStore(getPendingSource(), store.getState().region.timeZone),
  );
  useEffect(() => clearPendingSource(), []);

  return (
    <ReviewStoreContext value={reviewStore}>
      <ModalStack>
        <ReviewExitGuard />
      </ModalStack>
    </ReviewStoreContext>
  );
}

function ReviewExitGuard(): ReactElement {
  const hasEdits = useReviewState((state) => state.hasEdits);
  const isFinished = useReviewState((state) => state.taskIndexBeforeAdd !== null);
  useExitToTimeline(isFinished);

  // The guard's own exit would close only this stack.
  return <DiscardGuard hasChanges={hasEdits && !isFinished} isFinished={false} />;
}
