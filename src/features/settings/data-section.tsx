import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useImportCalendar } from '@/components/import/use-pick-calendar';
import { useBackupExport } from '@/components/storage/use-backup-export';
import { useBusyState } from '@/components/storage/use-busy-state';
import { Card, Divider } from '@/components/ui/card';
import { HelpText } from '@/components/ui/field-message';
import { NavigationRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { formatCount, formatInteger } from '@/domain/text/number-format';
import { useAppState, useRuntime } from '@/hooks/use-runtime';
import { SPACING } from '@/theme/metrics';

import { RECOVERY_TITLE } from './recovery-sheet';
import { useBackupRestore } from './use-backup-restore';
import { useRecoverySheet } from './use-recovery-sheet';

export function DataSection(): ReactElement {
  const importCalendar = useImportCalendar();
  const { isBusy: isImporting, runCommand: runImport } = useBusyState();
  const { isExporting, startExport } = useBackupExport();
  const { isRestoring, startRestore } = useBackupRestore();
  const openRecoverySheet = useRecoverySheet();
  const { sync } = useRuntime();
  const hasICloud = useStore(sync.statusStore, ({ status }) => status !== 'unsupported');
  const skippedEntryCount = useAppState((state) => state.skippedEntries.length);
  const recoveryCopyCount = useAppState((state) => state.recoveryCopyCount);

  /** The system shows one picker or share sheet at a time. */
  function runUnlessBusy(command: () => void): void {
    if (!isImporting && !isExporting && !isRestoring) command();
  }

  return (
    <>
      <SectionHeader title="Your data" />
      <Card>
        <NavigationRow
          icon="calendarImport"
          title="Import calendar"
          value={isImporting ? 'Opening…' : undefined}
          onPress={() => runUnlessBusy(() => runImport(importCalendar))}
        />
        <Divider />
        <NavigationRow
          icon="export"
          title="Export backup"
          value={isExporting ? 'Preparing…' : undefined}
          onPress={() => runUnlessBusy(startExport)}
        />
        <Divider />
        <NavigationRow
          icon="restore"
          title="Restore from backup"
          value={isRestoring ? 'Opening…' : undefined}
          onPress={() => runUnlessBusy(startRestore)}
        />
        {recoveryCopyCount > 0 && (
          <>
            <Divider />
            <NavigationRow
              icon="storage"
              title={RECOVERY_TITLE}
              value={formatInteger(recoveryCopyCount)}
              onPress={() => runUnlessBusy(openRecoverySheet)}
            />
          </>
        )}
      </Card>
      {skippedEntryCount > 0 && (
        <Notice
          icon="warning"
          message={`${formatCount(skippedEntryCount, 'saved item')} couldn’t be read. Update Dueline, or restore from a backup.`}
          action={{ label: 'Review', onPress: () => runUnlessBusy(openRecoverySheet) }}
          style={styles.notice}
        />
      )}
      <HelpText>
        {hasICloud
          ? 'Dueline collects nothing. Your tasks stay on your devices and in your own iCloud.'
          : 'Dueline collects nothing. Your tasks stay on this device and in its own backups.'}
      </HelpText>
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: SPACING.sm } });
