import { Fragment, type PropsWithChildren, type ReactElement } from 'react';

import { useOverlays } from './overlay-context';
import { SheetHeader, SheetScrollView } from './sheet-content';
import { Card, Divider } from '../ui/card';
import type { IconName } from '../ui/icon';
import { ActionRow } from '../ui/list-row';

interface SheetAction {
  readonly icon: IconName;
  readonly title: string;
  readonly subtitle: string;
  /** Runs after the sheet has closed. */
  readonly onSelect: () => void;
}

interface ActionSheetProps extends PropsWithChildren {
  readonly title: string;
  readonly message?: string;
  readonly actions: readonly SheetAction[];
}

/** Sheet content that offers a choice of `actions`. `children` go below them. */
export function ActionSheet({ title, message, actions, children }: ActionSheetProps): ReactElement {
  const { closeSheet } = useOverlays();
  return (
    <SheetScrollView>
      <SheetHeader title={title} message={message} />
      <Card>
        {actions.map(({ onSelect, ...content }, index) => (
          <Fragment key={content.title}>
            {index > 0 && <Divider />}
            <ActionRow {...content} onPress={() => closeSheet(onSelect)} />
          </Fragment>
        ))}
      </Card>
      {children}
    </SheetScrollView>
  );
}
