import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PermissionBanner } from '@/components/reminder/permission-banner';
import { UnsavedChangesNotice } from '@/components/storage/unsaved-changes-notice';
import { KeyboardSpacer } from '@/components/ui/keyboard-spacer';
import { Screen, ScreenHeader } from '@/components/ui/screen';
import { SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { DataSection } from './data-section';
import { RemindersSection } from './reminders-section';
import { SyncSection } from './sync-section';
import { TimelineSection } from './timeline-section';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollView contentContainerStyle={styles.content}>
        <UnsavedChangesNotice style={styles.notice} />
        <PermissionBanner />
        <SyncSection />
        <RemindersSection />
        <TimelineSection />
        <DataSection />
        <KeyboardSpacer minHeight={SCREEN_GUTTER} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER },
  notice: { marginBottom: SPACING.sm },
});
