import type { ReactElement } from 'react';

import { CancelButton, ModalHeader } from '@/components/ui/modal-header';
import { Screen } from '@/components/ui/screen';

import { AddFooter } from './add-footer';
import { ErrorState, LoadingState, NothingFoundState } from './review-empty-states';
import { ReviewList } from './review-list';
import { useReviewState } from './review-store';
import { useSourceLoader } from './use-source-loader';

export function ReviewScreen(): ReactElement {
  useSourceLoader();

  return (
    <Screen>
      <ModalHeader title="Add deadlines" leading={<CancelButton />} />
      <ReviewBody />
    </Screen>
  );
}

function ReviewBody(): ReactElement {
  const isLoading = useReviewState((state) => state.isLoading);
  const error = useReviewState((state) => state.error);
  const isEmpty = useReviewState((state) => state.rows.length + state.undatedLines.length === 0);

  if (isLoading) return <LoadingState />;
  if (error) return <ErrorState error={error} />;
  if (isEmpty) return <NothingFoundState />;
  return (
    <>
      <ReviewList />
      <AddFooter />
    </>
  );
}
