import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { PermissionBanner } from '@/components/reminder/permission-banner';
import { UnsavedChangesNotice } from '@/components/storage/unsaved-changes-notice';
import { Notice } from '@/components/ui/notice';
import { openRoute } from '@/hooks/navigation';
import { useRuntime } from '@/hooks/use-runtime';
import { SCREEN_GUTTER, SPACING } from '@/theme/metrics';

/** Problems that last until the user acts. */
export function TimelineBanners(): ReactElement {
  const { sync } = useRuntime();
  const isSyncPaused = useStore(sync.statusStore, ({ status }) => status === 'account-changed');

  return (
    <>
      <PermissionBanner style={styles.banner} />
      {isSyncPaused && (
        <Notice
          icon="cloudOff"
          message="iCloud sync is paused."
          action={{ label: 'Review', onPress: () => openRoute('settings') }}
          style={styles.banner}
        />
      )}
      <UnsavedChangesNotice style={styles.banner} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_GUTTER, marginVertical: SPACING.xs },
});
