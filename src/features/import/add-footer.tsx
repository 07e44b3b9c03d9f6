import type { ReactElement } from 'react';

import { PinnedFooter } from '@/components/overlay/pinned-footer';
import { Button } from '@/components/ui/button';
import { countSelection, listSelectedRows } from '@/domain/import/review-selection';
import { useBottomInset } from '@/hooks/use-screen-metrics';
import { createStylesHook } from '@/hooks/use-theme';
import { SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { getAddButtonLabel } from './review-messages';
import { useReviewState } from './review-store';
import { useAddRows } from './use-add-rows';
import { useStatusContext } from './use-status-context';

export function AddFooter(): ReactElement {
  const styles = useStyles();
  const addRows = useAddRows();
  const statusContext = useStatusContext();
  const selectedRows = listSelectedRows(
    useReviewState((state) => state.rows),
    statusContext,
  );

  return (
    <PinnedFooter style={[styles.footer, { paddingBottom: useBottomInset() + SPACING.xs }]}>
      <Button
        label={getAddButtonLabel(countSelection(selectedRows, statusContext.taskIndex))}
        isDisabled={selectedRows.length === 0}
        onPress={addRows}
      />
    </PinnedFooter>
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: {
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
