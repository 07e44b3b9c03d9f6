import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useOverlays } from '@/components/overlay/overlay-context';
import { OverlayHost } from '@/components/overlay/overlay-host';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { formatCount } from '@/domain/text/number-format';
import { useAppState, useRuntime } from '@/hooks/use-runtime';
import { SPACING } from '@/theme/metrics';

function getMessage(unreadableCount: number, hasRetryFailed: boolean): string {
  const cause =
    unreadableCount > 0
      ? `${formatCount(unreadableCount, 'saved item')} couldn’t be read.`
      : 'This device’s storage couldn’t be read.';
  const advice = hasRetryFailed
    ? 'Retrying didn’t help, so close Dueline and open it again, or restart this device.'
    : 'Try again, or close Dueline and open it again.';
  return `${cause} Nothing has been erased. ${advice}`;
}

function SkipButton({ unreadableCount }: { readonly unreadableCount: number }): ReactElement {
  const runtime = useRuntime();
  const { showDialog } = useOverlays();

  async function confirmSkip(): Promise<void> {
    const result = await showDialog({
      icon: 'delete',
      tone: 'overdue',
      title: `Erase ${formatCount(unreadableCount, 'unreadable item')}?`,
      message:
        'Dueline will open with everything else. An erased task comes back only from a backup or from sync.',
      cancelLabel: 'Cancel',
      confirmLabel: 'Erase',
    });
    if (result === 'confirm') await runtime.startWithoutUnreadableValues();
  }

  return (
    <Button label="Open the rest" variant="secondary" onPress={confirmSkip} style={styles.skip} />
  );
}

/** Replaces the whole app while storage cannot be loaded, so nothing can overwrite it. */
export function StorageErrorScreen(): ReactElement {
  const runtime = useRuntime();
  const unreadableCount = useAppState((state) => state.unreadableKeys.length);
  const [hasRetryFailed, setHasRetryFailed] = useState(false);

  async function retryLoad(): Promise<void> {
    await runtime.start();
    setHasRetryFailed(runtime.store.getState().loadStatus === 'failed');
  }

  return (
    <OverlayHost>
      <Screen>
        <EmptyState
          icon="storage"
          tone="overdue"
          title="Couldn’t open your deadlines"
          message={getMessage(unreadableCount, hasRetryFailed)}
        >
          <Button label="Retry" icon="retry" onPress={retryLoad} />
          {unreadableCount > 0 && <SkipButton unreadableCount={unreadableCount} />}
        </EmptyState>
      </Screen>
    </OverlayHost>
  );
}

const styles = StyleSheet.create({ skip: { marginTop: SPACING.sm } });
