import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/screen';
import { excludeArchivedTasks } from '@/domain/tasks/completion';
import { searchTasks } from '@/domain/tasks/task-search';
import { openEditor } from '@/hooks/navigation';
import { useDisplayContext } from '@/hooks/use-display-context';
import { useAppState } from '@/hooks/use-runtime';
import { selectDoneTasks, selectOpenTasks } from '@/store/selectors';

import { DoneList } from './done-list';
import { AllDoneState, NoDoneTasksState, NoMatchesState, NoTasksState } from './empty-states';
import { OpenList } from './open-list';
import { SegmentPane } from './segment-pane';
import { type Segment, SegmentedControl } from './segmented-control';
import { TimelineBanners } from './timeline-banners';
import { TimelineHeader } from './timeline-header';

export function TimelineScreen(): ReactElement {
  const displayContext = useDisplayContext();
  const allOpenTasks = useAppState(selectOpenTasks);
  const allDoneTasks = useAppState(selectDoneTasks);
  const hideDoneAfterDays = useAppState((state) => state.settings.hideDoneAfterDays);
  const [segment, setSegment] = useState<Segment>('open');
  /** Null while the search field is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);

  const query = searchText?.trim() ?? '';
  const openTasks = useMemo(() => searchTasks(allOpenTasks, query), [allOpenTasks, query]);
  const recentDoneTasks = useMemo(
    () =>
      searchTasks(
        excludeArchivedTasks(allDoneTasks, hideDoneAfterDays, displayContext.nowMs),
        query,
      ),
    [allDoneTasks, hideDoneAfterDays, displayContext.nowMs, query],
  );
  const hasTasks = allOpenTasks.length + allDoneTasks.length > 0;

  function addTask(): void {
    // The new task must be visible on return.
    setSegment('open');
    setSearchText(null);
    openEditor();
  }

  function renderOpenSegment(): ReactElement {
    if (openTasks.length > 0)
      return <OpenList tasks={openTasks} query={query} displayContext={displayContext} />;
    if (query !== '') return <NoMatchesState segment="open" />;
    return hasTasks ? <AllDoneState /> : <NoTasksState onAdd={addTask} />;
  }

  function renderDoneSegment(): ReactElement {
    if (allDoneTasks.length === 0 && query === '') return <NoDoneTasksState />;
    return (
      <DoneList
        allTasks={allDoneTasks}
        recentTasks={recentDoneTasks}
        query={query}
        displayContext={displayContext}
      />
    );
  }

  return (
    <Screen>
      <TimelineHeader
        displayContext={displayContext}
        canSearch={hasTasks}
        searchText={searchText}
        onSearchTextChange={setSearchText}
      />
      <TimelineBanners />
      <SegmentedControl
        segment={segment}
        onChange={setSegment}
        openCount={openTasks.length}
        doneCount={recentDoneTasks.length}
      />
      <View style={styles.panes}>
        <SegmentPane isActive={segment === 'open'}>{renderOpenSegment()}</SegmentPane>
        <SegmentPane isActive={segment === 'done'}>{renderDoneSegment()}</SegmentPane>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ panes: { flex: 1 } });
