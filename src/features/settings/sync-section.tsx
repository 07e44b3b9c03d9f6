import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button, ButtonPair } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow, SwitchRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { useCurrentMinute } from '@/hooks/use-current-time';
import { useActions, useAppState, useRuntime } from '@/hooks/use-runtime';
import { selectHasUnsavedChanges } from '@/store/selectors';
import { SPACING } from '@/theme/metrics';

import { DOCUMENT_PROBLEM_MESSAGES, formatLastSync, getStatusText } from './sync-messages';

export function SyncSection(): ReactElement {
  const { sync } = useRuntime();
  const actions = useActions();
  const nowMs = useCurrentMinute();
  const { status, documentProblem } = useStore(sync.statusStore);
  const isSyncEnabled = useAppState((state) => state.settings.syncEnabled);
  const lastSyncAt = useAppState((state) => state.syncMetadata.lastSyncAt);
  const hasUnsavedChanges = useAppState(selectHasUnsavedChanges);
  const { label, retryMessage } = getStatusText(status, hasUnsavedChanges);
  const subtitle =
    status === 'synced' && lastSyncAt !== null ? formatLastSync(lastSyncAt, nowMs) : label;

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
            icon={status === 'internal-error' ? 'warning' : 'cloudOff'}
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
