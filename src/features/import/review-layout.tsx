import { useNavigation } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { DiscardGuard } from '@/components/overlay/discard-guard';
import { ModalStack } from '@/components/overlay/modal-stack';
import { clearPendingSource, getPendingSource } from '@/hooks/import-request';
import { openRoute } from '@/hooks/navigation';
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

/** Closes every modal in one transition, unless an editor below this stack has unsaved changes. */
async function exitToTimeline(navigation: { isFocused(): boolean; goBack(): void }): Promise<void> {
  openRoute('timeline');
  await waitForPaint();
  if (!navigation.isFocused()) return;

  // The editor refused. It can ask about its changes only once this stack no longer covers it.
  navigation.goBack();
  await waitForPaint();
  openRoute('timeline');
}

function ReviewExitGuard(): ReactElement {
  const navigation = useNavigation();
  const hasEdits = useReviewState((state) => state.hasEdits);
  const isFinished = useReviewState((state) => state.taskIndexBeforeAdd !== null);

  useEffect(() => {
    if (isFinished) void exitToTimeline(navigation);
  }, [isFinished, navigation]);

  // The guard's own exit would close only this stack.
  return <DiscardGuard hasChanges={hasEdits && !isFinished} isFinished={false} />;
}
