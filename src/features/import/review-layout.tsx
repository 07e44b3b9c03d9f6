import { type ReactElement, useEffect, useState } from 'react';

import { DiscardGuard } from '@/components/overlay/discard-guard';
import { ModalStack } from '@/components/overlay/modal-stack';
import { clearImportRequest, getImportRequest } from '@/hooks/import-request';
import { openRoute } from '@/hooks/navigation';
import { useRuntime } from '@/hooks/use-runtime';

import { createReviewStore, ReviewStoreContext, useReviewState } from './review-store';

/** The router loads every layout at launch, so this file must not import the parsers. */
export function ReviewLayout(): ReactElement {
  const { store } = useRuntime();
  const [reviewStore] = useState(() =>
    createReviewStore(getImportRequest(), store.getState().region.timeZone),
  );
  useEffect(() => clearImportRequest(), []);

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
  const isFinished = useReviewState((state) => state.isFinished);

  // The guard's effect has closed this stack by now, so an editor below it can show its dialog.
  useEffect(() => {
    if (isFinished) openRoute('timeline');
  }, [isFinished]);

  return <DiscardGuard hasChanges={hasEdits} isFinished={isFinished} />;
}
