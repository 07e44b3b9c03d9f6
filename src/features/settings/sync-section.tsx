import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button, ButtonPair } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow, SwitchRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { describeLargestUnit, getRemainingMs } from '@/domain/time/countdown';
import { useCurrentMinute } from '@/hooks/use-current-time';
import { useActions, useAppState, useRuntime } from '@/hooks/use-runtime';
import type { SyncStatus } from '@/sync/sync-engine';
import { SPACING } from '@/theme/metrics';

const STATUS_LABELS: Readonly<Record<SyncStatus, string>> = {
  unsupported: 'iCloud is for iPhone and iPad. To keep your tasks safe, use Export backup below.',
  off: 'Off. Tasks stay on this device.',
  syncing: 'Syncing…',
  synced: 'Up to date',
  'signed-out': 'Not signed in to iCloud',
  full: 'iCloud storage is full',
  unreachable: 'Can’t reach iCloud',
  'account-changed': 'Paused',
};

const RETRYABLE_STATUS_MESSAGES: Readonly<Partial<Record<SyncStatus, string>>> = {
  'signed-out':
    'Sign in to iCloud and turn on iCloud Drive in the Settings app. Your tasks are safe on this device.',
  full: 'Free up iCloud storage so your changes can reach your other devices. They are safe on this one.',
  unreachable: 'Your changes are safe on this device, and will sync when iCloud is back.',
};

const DOCUMENT_PROBLEM_MESSAGES = {
  invalid: 'Some data in iCloud couldn’t be read and was skipped. Nothing here was lost.',
  'newer-version':
    'Another device has a newer version of Dueline. Update this one to get its changes.',
} as const;

function formatLastSync(lastSyncAt: string, nowMs: number): string {
  const elapsedMs = -getRemainingMs(lastSyncAt, nowMs);
  return elapsedMs > 0
    ? `Last synced ${describeLargestUnit(elapsedMs)} ago`
    : 'Last synced just now';
}

export function SyncSection(): ReactElement {
  const { sync } = useRuntime();
  const actions = useActions();
  const nowMs = useCurrentMinute();
  const { status, documentProblem } = useStore(sync.statusStore);
  const isSyncEnabled = useAppState((state) => state.settings.syncEnabled);
  const lastSyncAt = useAppState((state) => state.syncMetadata.lastSyncAt);
  const subtitle =
    status === 'synced' && lastSyncAt !== null
      ? formatLastSync(lastSyncAt, nowMs)
      : STATUS_LABELS[status];
  const retryMessage = RETRYABLE_STATUS_MESSAGES[status];

  return (
    <>
      <SectionHeader title="Sync" style={styles.header} />
      <View style={styles.content}>
        <Card>
          {status === 'unsupported' ? (
            <ListRow icon="cloudOff" title="iCloud sync" subtitle={subtitle} />
          ) : (
            <SwitchRow
              icon="cloud"
              title="iCloud sync"
              subtitle={subtitle}
              isOn={isSyncEnabled}
              onChange={(syncEnabled) => actions.updateSettings({ syncEnabled })}
            />
          )}
        </Card>
        {retryMessage !== undefined && (
          <Notice
            icon="cloudOff"
            message={retryMessage}
            action={{ label: 'Retry', onPress: sync.syncNow }}
          />
        )}
        {documentProblem !== null && (
          <Notice icon="warning" message={DOCUMENT_PROBLEM_MESSAGES[documentProblem]} />
        )}
        {status === 'account-changed' && (
          <>
            <Notice
              icon="warning"
              message="The iCloud account may have changed. Merge the tasks on this device with those in the account that is signed in now?"
            />
            <ButtonPair>
              <Button
                label="Turn off sync"
                variant="secondary"
                onPress={() => actions.updateSettings({ syncEnabled: false })}
              />
              <Button label="Merge" onPress={sync.acceptAccountChange} />
            </ButtonPair>
          </>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm },
  content: { gap: SPACING.sm },
});
