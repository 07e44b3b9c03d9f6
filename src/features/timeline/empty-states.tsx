import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useImportCalendar } from '@/components/import/use-pick-calendar';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { openEditor, openRoute } from '@/hooks/navigation';
import { useRuntime } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';
import { SPACING } from '@/theme/metrics';

import type { Segment } from './segmented-control';

/** A new device does not claim to have no deadlines before it has looked in iCloud. */
export function NoTasksState(): ReactElement {
  const { colors } = useTheme();
  const isCheckingCloud = useStore(useRuntime().sync.statusStore, (state) => state.isCheckingCloud);
  const importCalendar = useImportCalendar();

  if (isCheckingCloud) {
    return (
      <EmptyState
        icon="cloud"
        title="Checking iCloud"
        message="Deadlines from your other devices will appear here in a moment."
      >
        <ActivityIndicator aria-label="Checking iCloud" color={colors.accent.solid} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      title="No deadlines yet"
      message="Add what’s due and see at a glance how long you have."
    >
      <View style={styles.buttons}>
        <Button label="Add a deadline" icon="add" onPress={() => openEditor()} />
        <Button
          label="Import calendar"
          icon="calendarImport"
          variant="secondary"
          onPress={importCalendar}
        />
      </View>
    </EmptyState>
  );
}

export function AllDoneState(): ReactElement {
  return (
    <EmptyState
      icon="allDone"
      tone="calm"
      title="All done"
      message="Nothing is due. Enjoy it, or tap + to add what’s next."
    />
  );
}

export function NoDoneTasksState(): ReactElement {
  return (
    <EmptyState
      icon="done"
      title="Nothing done yet"
      message="Tap the circle beside a task when you finish it, and it moves here."
    >
      <Button
        label="Recently deleted"
        icon="delete"
        variant="secondary"
        onPress={() => openRoute('deleted')}
      />
    </EmptyState>
  );
}

export function NoMatchesState({ segment }: { segment: Segment }): ReactElement {
  const isOpen = segment === 'open';
  return (
    <EmptyState
      icon="searchEmpty"
      title={isOpen ? 'No open tasks match' : 'No done tasks match'}
      message={
        isOpen ? 'Try other words, or look under Done.' : 'Try other words, or look under Open.'
      }
    />
  );
}

const styles = StyleSheet.create({ buttons: { minWidth: 220, gap: SPACING.sm } });
