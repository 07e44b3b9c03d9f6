import type { ReactElement } from 'react';

import { useOverlays } from '@/components/overlay/overlay-context';
import { SheetHeader, SheetScrollView } from '@/components/overlay/sheet-content';
import { Card, Divider } from '@/components/ui/card';
import { ActionRow } from '@/components/ui/list-row';

export const RECOVERY_TITLE = 'Recovery copies';

interface RecoverySheetProps {
  readonly onExport: () => void;
  readonly onRemove: () => void;
}

export function RecoverySheet({ onExport, onRemove }: RecoverySheetProps): ReactElement {
  const { closeSheet } = useOverlays();
  return (
    <SheetScrollView>
      <SheetHeader
        title={RECOVERY_TITLE}
        message="When Dueline can’t read something it saved, it keeps a copy of whatever is left."
      />
      <Card>
        <ActionRow
          icon="export"
          title="Export copies"
          subtitle="The file holds raw text, not a backup."
          onPress={() => closeSheet(onExport)}
        />
        <Divider />
        <ActionRow
          icon="delete"
          title="Remove copies"
          subtitle="Your other tasks stay as they are."
          onPress={() => closeSheet(onRemove)}
        />
      </Card>
    </SheetScrollView>
  );
}
