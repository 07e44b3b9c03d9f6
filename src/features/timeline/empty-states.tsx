import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

import type { Segment } from './segmented-control';

export function NoTasksState({ onAdd }: { onAdd: () => void }): ReactElement {
  return (
    <EmptyState
      title="No deadlines yet"
      message="Add what’s due and see at a glance how long you have."
    >
      <Button label="Add a deadline" icon="add" onPress={onAdd} />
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
    />
  );
}

export function NoMatchesState({ segment }: { segment: Segment }): ReactElement {
  const otherSegmentName = segment === 'open' ? 'Done' : 'Open';
  return (
    <EmptyState
      icon="searchEmpty"
      title={`No ${segment} tasks match`}
      message={`Try other words, or look under ${otherSegmentName}.`}
    />
  );
}
