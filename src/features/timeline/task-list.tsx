import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';

import { KeyboardSpacer } from '@/components/ui/keyboard-spacer';
import { getItemKey, type GroupedItem, isGroupLabel } from '@/domain/tasks/task-groups';
import { SPACING } from '@/theme/metrics';

import { AnimatedCell, CellAnimationProvider } from './animated-cell';

/** FlashList would otherwise keep the visible rows in place, and hide one that sorts to the top. */
const SCROLL_ANCHORING = { disabled: true };
/** How far beyond the viewport rows are mounted, in points. */
const DRAW_DISTANCE = 200;

interface TaskListProps {
  readonly items: readonly GroupedItem[];
  readonly renderItem: ListRenderItem<GroupedItem>;
  /** The list returns to its top when this changes. */
  readonly query: string;
  readonly footer?: ReactNode;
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
    <CellAnimationProvider items={items}>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        CellRendererComponent={AnimatedCell}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        drawDistance={DRAW_DISTANCE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListFooterComponent={
          <>
            {footer}
            <KeyboardSpacer minHeight={SPACING.xxl} />
          </>
        }
      />
    </CellAnimationProvider>
  );
}
