import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useRuntime } from '@/hooks/use-runtime';

export function StorageErrorScreen(): ReactElement {
  const runtime = useRuntime();
  return (
    <Screen>
      <EmptyState
        icon="storage"
        tone="overdue"
        title="Couldn’t open your deadlines"
        message="Nothing has been erased. Try again, or close Dueline and open it again."
      >
        <Button label="Retry" icon="retry" onPress={runtime.start} />
      </EmptyState>
    </Screen>
  );
}

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="warning"
        tone="overdue"
        title="Something went wrong"
        message="This screen couldn’t be shown. Your saved deadlines are safe."
      >
        <Button label="Retry" icon="retry" onPress={retry} />
      </EmptyState>
    </Screen>
  );
}

export function UnknownLinkScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="brokenLink"
        title="That link doesn’t work"
        message="It doesn’t lead to anything in Dueline."
      >
        <Button label="Go to Timeline" icon="timeline" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
