import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useOverlays } from '@/components/overlay/overlay-context';
import { Card, Divider } from '@/components/ui/card';
import { ActionRow, NavigationRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { getDefaultReminders } from '@/domain/reminders/presets';
import { useAppState, useRuntime } from '@/hooks/use-runtime';
import { selectPresets } from '@/store/selectors';

import { createDefaultRemindersSheet } from './default-reminders-sheet';

const PERMISSION_LABELS = {
  undetermined: 'Not asked yet',
  granted: 'Allowed',
  denied: 'Not allowed',
} as const;

export function RemindersSection(): ReactElement {
  const { reminders, device } = useRuntime();
  const { openSheet } = useOverlays();
  const permission = useStore(reminders.statusStore, (status) => status.permission);
  const presets = useAppState(selectPresets);
  // The system settings have no notification switch until the app has asked once.
  const canPrompt = permission === 'undetermined';

  return (
    <>
      <SectionHeader title="Reminders" />
      <Card>
        <ActionRow
          icon="reminder"
          title="Notifications"
          subtitle={PERMISSION_LABELS[permission]}
          value={canPrompt ? 'Allow' : 'Open Settings'}
          valueColor="accent"
          onPress={() => (canPrompt ? reminders.requestPermission() : device.openSystemSettings())}
        />
        <Divider />
        <NavigationRow
          icon="list"
          title="Reminder presets"
          value={String(presets.length || 'None')}
          onPress={() => router.navigate('/presets')}
        />
        <Divider />
        <NavigationRow
          icon="reminderAdd"
          title="Default reminders"
          value={String(getDefaultReminders(presets).length || 'None')}
          onPress={() => openSheet(createDefaultRemindersSheet())}
        />
      </Card>
    </>
  );
}
