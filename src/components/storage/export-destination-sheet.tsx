import type { ReactElement } from 'react';

import { useOverlays } from '../overlay/overlay-context';
import { SheetHeader, SheetScrollView } from '../overlay/sheet-content';
import { Card, Divider } from '../ui/card';
import { ActionRow } from '../ui/list-row';

interface ExportDestinationSheetProps {
  readonly title: string;
  readonly onSave: () => void;
  readonly onShare: () => void;
}

/** Android's share sheet cannot save a file, so the app offers both. */
export function ExportDestinationSheet({
  title,
  onSave,
  onShare,
}: ExportDestinationSheetProps): ReactElement {
  const { closeSheet } = useOverlays();
  return (
    <SheetScrollView>
      <SheetHeader
        title={title}
        message="The file isn’t encrypted, so keep it somewhere private."
      />
      <Card>
        <ActionRow
          icon="restore"
          title="Save to this device"
          subtitle="Choose a folder, such as Documents."
          onPress={() => closeSheet(onSave)}
        />
        <Divider />
        <ActionRow
          icon="export"
          title="Share"
          subtitle="Send it to Drive, email or another app."
          onPress={() => closeSheet(onShare)}
        />
      </Card>
    </SheetScrollView>
  );
}
