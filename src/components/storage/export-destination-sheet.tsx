import type { ReactElement } from 'react';

import { ActionSheet } from '../overlay/action-sheet';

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
  return (
    <ActionSheet
      title={title}
      message="The file isn’t encrypted, so keep it somewhere private."
      actions={[
        {
          icon: 'restore',
          title: 'Save to this device',
          subtitle: 'Choose a folder, such as Documents.',
          onSelect: onSave,
        },
        {
          icon: 'export',
          title: 'Share',
          subtitle: 'Send it to Drive, email or another app.',
          onSelect: onShare,
        },
      ]}
    />
  );
}
