import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/screen';
import { countUnarchivedTasks } from '@/domain/tasks/completion';
import { searchTasks } from '@/domain/tasks/task-search';
import { useDisplayContext } from '@/hooks/use-display-context';
import { useAppState } from '@/hooks/use-runtime';
import { selectDoneTasks, selectOpenTasks, selectSeries } from '@/store/selectors';

import { DoneSegment } from './done-segment';
import { OpenSegment } from './open-segment';
import { SegmentPane } from './segment-pane';
import { type Segment, SegmentedControl } from './segmented-control';
import { TimelineBanners } from './timeline-banners';
import { TimelineHeader } from './timeline-header';
import { useRevealedTask } from './use-revealed-task';

export function TimelineScreen(): ReactElement {
  const displayContext = useDisplayContext();
  const allOpenTasks = useAppState(selectOpenTasks);
  const allDoneTasks = useAppState(selectDoneTasks);
  const seriesList = useAppState(selectSeries);
  const hideDoneAfterDays = useAppState((state) => state.settings.hideDoneAfterDays);
  const [segment, setSegment] = useState<Segment>('open');
  /** It is null while the search field is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);

  const revealedTask = useRevealedTask();
  const revealedTaskId = revealedTask?.id;
  const [previousRevealedTaskId, setPreviousRevealedTaskId] = useState<string>();
  if (revealedTaskId !== previousRevealedTaskId) {
    setPreviousRevealedTaskId(revealedTaskId);
    if (revealedTask) {
      setSegment(revealedTask.status);
      setSearchText(null);
    }
  }

  const query = searchText?.trim() ?? '';
  const openTasks = searchTasks(allOpenTasks, query);
  const doneTasks = searchTasks(allDoneTasks, query);
  // A search also covers the archive.
  const archivePeriodDays = query === '' ? hideDoneAfterDays : null;
  const doneCount = countUnarchivedTasks(doneTasks, archivePeriodDays, displayContext.nowMs);

  return (
    <Screen>
      <TimelineHeader
        canSearch={allOpenTasks.length + allDoneTasks.length > 0}
        searchText={searchText}
        onSearchTextChange={setSearchText}
      >
        <SegmentedControl
          segment={segment}
          onChange={setSegment}
          openCount={openTasks.length}
          doneCount={doneCount}
        />
      </TimelineHeader>
      <TimelineBanners />
      <View style={styles.panes}>
        <SegmentPane isActive={segment === 'open'}>
          <OpenSegment
            tasks={openTasks}
            allTasks={allOpenTasks}
            seriesList={seriesList}
            hasDoneTasks={allDoneTasks.length > 0}
            query={query}
            revealedTaskId={revealedTaskId}
            displayContext={displayContext}
          />
        </SegmentPane>
        <SegmentPane isActive={segment === 'done'}>
          <DoneSegment
            tasks={doneTasks}
            archivePeriodDays={archivePeriodDays}
            query={query}
            revealedTaskId={revealedTaskId}
            displayContext={displayContext}
          />
        </SegmentPane>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ panes: { flex: 1 } });
