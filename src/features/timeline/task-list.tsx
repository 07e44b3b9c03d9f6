import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ContentFade } from '@/components/ui/content-fade';
import { KeyboardSpacer } from '@/components/ui/keyboard-spacer';
import { getItemKey, isTaskItem, type TimelineItem } from '@/domain/tasks/timeline-items';
import { SPACING } from '@/theme/metrics';

import { AnimatedCell, CellAnimationProvider } from './animated-cell';

/** FlashList would otherwise keep the visible rows in place, and hide one that sorts to the top. */
const SCROLL_ANCHORING = { disabled: true };
/**
 * How far beyond the viewport rows are mounted, in points. Every update renders those rows too, so
 * a list that has not been scrolled has only enough of them for the start of a drag.
 */
const DRAW_DISTANCES = { unscrolled: 100, scrolled: 250 };
/** By default FlashList fills its first screen two items at a time, with a layout pass for each. */
const FIRST_DRAW = { initialDrawBatchSize: 16 };
/** A revealed row stops above the middle of the viewport, clear of the toast. */
const REVEAL_VIEW_POSITION = 0.35;

interface TaskListProps<Item extends TimelineItem> {
  readonly items: readonly Item[];
  readonly renderItem: (item: Item, index: number) => ReactElement;
  /** The list returns to its top when this changes. */
  readonly query: string;
  /** The list scrolls to this task's row. */
  readonly revealedTaskId: string | undefined;
  readonly footer?: ReactNode;
}

function getItemType(item: TimelineItem): string {
  if (isTaskItem(item)) return 'task';
  return item.kind === 'fold' || item.kind === 'freeTime' ? item.kind : 'group';
}

/** The virtualized list of either segment. */
export function TaskList<Item extends TimelineItem>({
  items,
  renderItem,
  query,
  revealedTaskId,
  footer,
}: TaskListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasScrolled, setHasScrolled] = useState(false);
  const isMotionReduced = useReducedMotion();
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const revealedIndex =
    revealedTaskId === undefined || !isLoaded
      ? -1
      : items.findIndex((item) => isTaskItem(item) && item.id === revealedTaskId);
  useEffect(() => {
    if (revealedIndex === -1) return;
    void listRef.current?.scrollToIndex({
      index: revealedIndex,
      viewPosition: REVEAL_VIEW_POSITION,
      animated: !isMotionReduced,
    });
  }, [revealedIndex, isMotionReduced]);

  return (
    <CellAnimationProvider items={items}>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={({ item, index }) => renderItem(item, index)}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        CellRendererComponent={AnimatedCell}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        drawDistance={hasScrolled ? DRAW_DISTANCES.scrolled : DRAW_DISTANCES.unscrolled}
        onScroll={() => setHasScrolled(true)}
        overrideProps={FIRST_DRAW}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onLoad={() => setIsLoaded(true)}
        ListFooterComponent={
          <>
            {footer}
            <KeyboardSpacer minHeight={SPACING.xxl} />
          </>
        }
      />
      <ContentFade edge="top" style={styles.fade} />
    </CellAnimationProvider>
  );
}

const styles = StyleSheet.create({ fade: { top: 0, height: SPACING.md } });
