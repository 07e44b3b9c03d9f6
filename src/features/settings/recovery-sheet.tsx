import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/overlay/action-sheet';

export const RECOVERY_TITLE = 'Recovery copies';

interface RecoverySheetProps {
  readonly onExport: () => void;
  readonly onRemove: () => void;
}

export function RecoverySheet({ onExport, onRemove }: RecoverySheetProps): ReactElement {
  return (
    <ActionSheet
      title={RECOVERY_TITLE}
      message="When Dueline can’t read something it saved, it keeps a copy of whatever is left."
      actions={[
        {
          icon: 'export',
          title: 'Export copies',
          subtitle: 'The file holds raw text, not a backup.',
          onSelect: onExport,
        },
        {
          icon: 'delete',
          title: 'Remove copies',
          subtitle: 'Your other tasks stay as they are.',
          onSelect: onRemove,
        },
      ]}
    />
  );
}
