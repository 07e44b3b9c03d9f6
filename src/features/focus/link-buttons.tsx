import type { ReactElement } from 'react';

import { useOpenLink } from '@/components/task/open-link';
import { IconButton } from '@/components/ui/icon-button';
import type { TextSegment } from '@/domain/text/text-links';

/** One button for each link in a row that is itself a control, and so cannot contain them. */
export function LinkButtons({ segments }: { segments: readonly TextSegment[] }): ReactElement {
  const openLink = useOpenLink();
  return (
    <>
      {segments.map(
        ({ text, url }, index) =>
          url !== null && (
            <IconButton
              key={index}
              label={`Open ${text}`}
              icon="openLink"
              iconSize={18}
              color="accent"
              onPress={() => openLink(url)}
            />
          ),
      )}
    </>
  );
}
