import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAppState } from '@/hooks/use-runtime';
import { selectHasUnsavedChanges } from '@/store/selectors';

import { useBackupExport } from './use-backup-export';
import { Notice } from '../ui/notice';

/** Shows while a change that the user made is not in storage. */
export function UnsavedChangesNotice({
  style,
}: {
  readonly style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const hasUnsavedChanges = useAppState(selectHasUnsavedChanges);
  const { isExporting, startExport } = useBackupExport();
  if (!hasUnsavedChanges) return null;
  return (
    <Notice
      icon="storage"
      tone="overdue"
      message="Your latest changes aren’t saved on this device. Free up space before you close Dueline."
      action={{ label: isExporting ? 'Preparing…' : 'Export', onPress: startExport }}
      style={style}
    />
  );
}
