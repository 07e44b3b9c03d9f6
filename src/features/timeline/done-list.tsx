import type { ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTaskCommands } from '@/components/task/use-task-commands';
import { CardSegment } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { groupDoneTasks, type GroupedItem, isGroupLabel } from '@/domain/tasks/task-groups';
import { compareByLatestCompletion } from '@/domain/tasks/task-order';
import { searchTasks } from '@/domain/tasks/task-search';
import { formatCount, formatInteger } from '@/domain/text/number-format';
import type { FormatContext } from '@/domain/time/date-format';
import type { Task } from '@/domain/types';
import { useAppState } from '@/hooks/use-runtime';
import { SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { DoneTaskRow } from './done-task-row';
import { NoMatchesState } from './empty-states';
import { TaskList } from './task-list';
import { useTapBatch } from './use-tap-batch';

interface DoneListProps {
  readonly allTasks: readonly Task[];
  /** Those of `allTasks` that match `query` and are not archived. */
  readonly recentTasks: readonly Task[];
  readonly query: string;
  readonly displayContext: FormatContext;
}

export function DoneList({
  allTasks,
  recentTasks,
  query,
  displayContext,
}: DoneListProps): ReactElement {
  const hideDoneAfterDays = useAppState((state) => state.settings.hideDoneAfterDays);
  const { pendingTasks, addTask } = useTapBatch(useTaskCommands().reopenTasks);
  const [isArchiveShown, setIsArchiveShown] = useState(false);
  const tasks = useMemo(() => searchTasks(allTasks, query), [allTasks, query]);
  const archivedCount = tasks.length - recentTasks.length;
  const shownTasks = isArchiveShown ? tasks : recentTasks;
  const items = useMemo(
    () => groupDoneTasks([...shownTasks].sort(compareByLatestCompletion), displayContext),
    [shownTasks, displayContext],
  );

  const renderItem = useCallback<ListRenderItem<GroupedItem>>(
    ({ item, index }) => (
      <View style={styles.item}>
        {isGroupLabel(item) ? (
          <SectionHeader title={item} />
        ) : (
          <CardSegment items={items} index={index}>
            <DoneTaskRow
              task={item}
              displayContext={displayContext}
              isReopening={pendingTasks.has(item.id)}
              onReopen={addTask}
            />
          </CardSegment>
        )}
      </View>
    ),
    [items, displayContext, pendingTasks, addTask],
  );

  if (tasks.length === 0) return <NoMatchesState segment="done" />;

  const archiveFooter = hideDoneAfterDays !== null && archivedCount > 0 && (
    <View style={styles.footer}>
      <Text variant="caption" color="mutedText" isCentered>
        Tasks done over {formatCount(hideDoneAfterDays, 'day')} ago are archived.
      </Text>
      <TextButton
        label={isArchiveShown ? 'Hide archived' : `Show ${formatInteger(archivedCount)} archived`}
        onPress={() => setIsArchiveShown(!isArchiveShown)}
      />
    </View>
  );

  return <TaskList items={items} renderItem={renderItem} query={query} footer={archiveFooter} />;
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SCREEN_GUTTER },
  footer: { alignItems: 'center', paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.xl },
});
