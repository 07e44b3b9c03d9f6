import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PermissionBanner } from '@/components/reminder/permission-banner';
import { Screen, ScreenHeader } from '@/components/ui/screen';
import { SCREEN_GUTTER } from '@/theme/metrics';

import { DataSection } from './data-section';
import { RemindersSection } from './reminders-section';
import { SyncSection } from './sync-section';
import { TimelineSection } from './timeline-section';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader overline="Dueline" title="Settings" />
      <ScrollView contentContainerStyle={styles.content}>
        <PermissionBanner />
        <SyncSection />
        <RemindersSection />
        <TimelineSection />
        <DataSection />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { padding: SCREEN_GUTTER, paddingTop: 0 } });
