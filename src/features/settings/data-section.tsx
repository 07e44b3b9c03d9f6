import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Card, Divider } from '@/components/ui/card';
import { HelpText } from '@/components/ui/field-message';
import { NavigationRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { formatCount } from '@/domain/text/number-format';
import { useAppState, useRuntime } from '@/hooks/use-runtime';
import { SPACING } from '@/theme/metrics';

import { useBackup } from './use-backup';

export function DataSection(): ReactElement {
  const { runningCommand, exportBackup, restoreBackup } = useBackup();
  const hasICloud = useStore(
    useRuntime().sync.statusStore,
    ({ status }) => status !== 'unsupported',
  );
  const skippedRecordCount = useAppState((state) => state.skippedRecordCount);
  const dataLocation = hasICloud
    ? 'on your devices and in your own iCloud'
    : 'on this device and in its own backups';

  return (
    <>
      <SectionHeader title="Your data" />
      <Card>
        <NavigationRow
          icon="export"
          title="Export backup"
          value={runningCommand === 'export' ? 'Preparing…' : undefined}
          onPress={exportBackup}
        />
        <Divider />
        <NavigationRow
          icon="restore"
          title="Restore from backup"
          value={runningCommand === 'restore' ? 'Opening…' : undefined}
          onPress={restoreBackup}
        />
      </Card>
      {skippedRecordCount > 0 && (
        <Notice
          icon="warning"
          message={`${formatCount(skippedRecordCount, 'saved item')} couldn’t be read. A copy has been kept. Update Dueline, or restore from a backup.`}
          style={styles.notice}
        />
      )}
      <HelpText>{`Dueline collects nothing. Your tasks stay ${dataLocation}.`}</HelpText>
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: SPACING.sm } });
