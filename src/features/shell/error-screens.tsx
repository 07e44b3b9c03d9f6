import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { OverlayHost } from '@/components/overlay/overlay-host';
import { UnsavedChangesNotice } from '@/components/storage/unsaved-changes-notice';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { openRoute } from '@/hooks/navigation';
import { useAppState, useRuntime } from '@/hooks/use-runtime';
import { selectHasUnsavedChanges } from '@/store/selectors';
import { SCREEN_GUTTER } from '@/theme/metrics';

/** It replaces the root layout, so it hosts its own overlays for an export. */
export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { logger } = useRuntime();
  const hasUnsavedChanges = useAppState(selectHasUnsavedChanges);

  useEffect(() => {
    logger.logError('Failed to render a screen', error);
  }, [logger, error]);

  return (
    <OverlayHost>
      <Screen>
        <UnsavedChangesNotice style={styles.notice} />
        <EmptyState
          icon="warning"
          tone="overdue"
          title="Something went wrong"
          message={
            hasUnsavedChanges
              ? 'This screen couldn’t be shown.'
              : 'This screen couldn’t be shown. Your deadlines are safe.'
          }
        >
          <Button label="Retry" icon="retry" onPress={retry} />
        </EmptyState>
      </Screen>
    </OverlayHost>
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
        <Button label="Go to Timeline" icon="timeline" onPress={() => openRoute('timeline')} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { margin: SCREEN_GUTTER } });
