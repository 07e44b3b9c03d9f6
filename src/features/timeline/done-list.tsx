import type { ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import type { FormatContext } from '@/domain/date-format';
import { groupDoneTasks, type GroupedItem, isGroupLabel } from '@/domain/task-groups';
import { compareByLatestCompletion } from '@/domain/task-order';
import { formatCount, formatInteger } from '@/domain/text';
import type { Task } from '@/domain/types';
import { useAppState } from '@/hooks/use-runtime';
import { SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { DoneTaskRow } from './done-task-row';
import { TaskList } from './task-list';

interface DoneListProps {
  /** The done tasks that match `query`. */
  readonly tasks: readonly Task[];
  /** Those of `tasks` that are not archived. */
  readonly recentTasks: readonly Task[];
  readonly query: string;
  readonly context: FormatContext;
}

export function DoneList({ tasks, recentTasks, query, context }: DoneListProps): ReactElement {
  const hideDoneAfterDays = useAppState((state) => state.settings.hideDoneAfterDays);
  const [isArchiveShown, setIsArchiveShown] = useState(false);
  const archivedCount = tasks.length - recentTasks.length;
  const shownTasks = isArchiveShown ? tasks : recentTasks;
  const items = useMemo(
    () => groupDoneTasks([...shownTasks].sort(compareByLatestCompletion), context),
    [shownTasks, context],
  );

  const renderItem = useCallback<ListRenderItem<GroupedItem>>(
    ({ item, index }) => (
      <View style={styles.item}>
        {isGroupLabel(item) ? (
          <SectionHeader title={item} />
        ) : (
          <CardSegment items={items} index={index}>
            <DoneTaskRow task={item} context={context} />
          </CardSegment>
        )}
      </View>
    ),
    [items, context],
  );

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
