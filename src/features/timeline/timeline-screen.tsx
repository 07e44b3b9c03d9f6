import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PermissionBanner } from '@/components/reminder/permission-banner';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { excludeArchivedTasks } from '@/domain/completion';
import { searchTasks } from '@/domain/task-search';
import { openEditor } from '@/hooks/navigation';
import { useDisplayContext } from '@/hooks/use-display-context';
import { useAppState } from '@/hooks/use-runtime';
import { selectDoneTasks, selectOpenTasks } from '@/store/selectors';
import { SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { AddButton } from './add-button';
import { DoneList } from './done-list';
import { AllDoneState, NoDoneTasksState, NoMatchesState, NoTasksState } from './empty-states';
import { OpenList } from './open-list';
import { type Segment, SegmentedControl } from './segmented-control';
import { TimelineHeader } from './timeline-header';

export function TimelineScreen(): ReactElement {
  const context = useDisplayContext();
  const allOpenTasks = useAppState(selectOpenTasks);
  const allDoneTasks = useAppState(selectDoneTasks);
  const hideDoneAfterDays = useAppState((state) => state.settings.hideDoneAfterDays);
  const hasUnsavedChanges = useAppState((state) => state.writeFailureCount > 0);
  const [segment, setSegment] = useState<Segment>('open');
  /** Null while the search field is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);

  const query = searchText?.trim() ?? '';
  const openTasks = useMemo(() => searchTasks(allOpenTasks, query), [allOpenTasks, query]);
  const doneTasks = useMemo(
    () => searchTasks(allDoneTasks, segment === 'done' ? query : ''),
    [allDoneTasks, segment, query],
  );
  const recentDoneTasks = useMemo(
    () => searchTasks(excludeArchivedTasks(allDoneTasks, hideDoneAfterDays, context.nowMs), query),
    [allDoneTasks, hideDoneAfterDays, context.nowMs, query],
  );
  const hasTasks = allOpenTasks.length + allDoneTasks.length > 0;

  function addTask(): void {
    // The new task must be visible on return.
    setSegment('open');
    setSearchText(null);
    openEditor();
  }

  function renderSegment(): ReactElement {
    if (segment === 'open' && openTasks.length > 0) {
      return <OpenList tasks={openTasks} query={query} context={context} />;
    }
    if (segment === 'done' && doneTasks.length > 0) {
      return (
        <DoneList tasks={doneTasks} recentTasks={recentDoneTasks} query={query} context={context} />
      );
    }
    if (query !== '') return <NoMatchesState segment={segment} />;
    if (segment === 'done') return <NoDoneTasksState />;
    return hasTasks ? <AllDoneState /> : <NoTasksState onAdd={addTask} />;
  }

  return (
    <Screen>
      <TimelineHeader
        context={context}
        canSearch={hasTasks}
        searchText={searchText}
        onSearchTextChange={setSearchText}
      />
      <PermissionBanner style={styles.banner} />
      {hasUnsavedChanges && (
        <Notice
          icon="storage"
          tone="overdue"
          message="Your latest changes aren’t saved yet."
          style={styles.banner}
        />
      )}
      <SegmentedControl
        segment={segment}
        onChange={setSegment}
        openCount={openTasks.length}
        doneCount={recentDoneTasks.length}
      />
      {renderSegment()}
      {hasTasks && <AddButton onPress={addTask} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_GUTTER, marginBottom: SPACING.md },
});
