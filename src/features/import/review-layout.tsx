import { type ReactElement, useEffect, useState } from 'react';

import { DiscardGuard } from '@/components/overlay/discard-guard';
import { ModalStack } from '@/components/overlay/modal-stack';
import { clearPendingSource, getPendingSource } from '@/hooks/import-request';
import { openRoute } from '@/hooks/navigation';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useRuntime } from '@/hooks/use-runtime';
import { waitForPaint } from '@/hooks/wait-for-paint';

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
  const isFinished = useReviewState((state) => state.isFinished);
  const closeScreen = useCloseScreen();

  useEffect(() => {
    if (!isFinished) return;
    openRoute('timeline');
    // An editor with unsaved changes blocks that, and asks in a dialog that this stack would cover.
    void waitForPaint().then(closeScreen);
  }, [isFinished, closeScreen]);

  // The effect above closes every modal in one transition, which the guard's own exit would not.
  return <DiscardGuard hasChanges={hasEdits && !isFinished} isFinished={false} />;
}
