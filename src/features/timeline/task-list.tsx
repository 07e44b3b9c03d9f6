import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';

import { KeyboardSpacer } from '@/components/ui/keyboard-spacer';
import { type GroupedItem, isGroupLabel } from '@/domain/task-groups';

import { ADD_BUTTON_CLEARANCE } from './add-button';
import { AnimatedCell, CellAnimationProvider } from './animated-cell';

/** FlashList would otherwise keep the visible rows in place, and hide one that sorts to the top. */
const SCROLL_ANCHORING = { disabled: true };

interface TaskListProps {
  readonly items: readonly GroupedItem[];
  readonly renderItem: ListRenderItem<GroupedItem>;
  /** The list returns to its top when this changes. */
  readonly query: string;
  readonly footer?: ReactNode;
}

function getItemKey(item: GroupedItem): string {
  return isGroupLabel(item) ? `group:${item}` : item.id;
}

function getItemType(item: GroupedItem): string {
  return isGroupLabel(item) ? 'group' : 'task';
}

/** The virtualized list of either segment. */
export function TaskList({ items, renderItem, query, footer }: TaskListProps): ReactElement {
  const listRef = useRef<FlashListRef<GroupedItem>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <CellAnimationProvider>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        CellRendererComponent={AnimatedCell}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListFooterComponent={
          <>
            {footer}
            <KeyboardSpacer minHeight={ADD_BUTTON_CLEARANCE} />
          </>
        }
      />
    </CellAnimationProvider>
  );
}
