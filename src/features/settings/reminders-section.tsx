import type { ReactElement } from 'react';

import { useOverlays } from '@/components/overlay/overlay-context';
import { useReminderStatus } from '@/components/reminder/use-reminder-status';
import { Card, Divider } from '@/components/ui/card';
import { ActionRow, NavigationRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { getDefaultReminders } from '@/domain/reminders/presets';
import { formatTime } from '@/domain/time/date-format';
import { openRoute } from '@/hooks/navigation';
import { useAppState, useRuntime } from '@/hooks/use-runtime';
import { selectPresets } from '@/store/selectors';

import { createDefaultRemindersSheet } from './default-reminders-sheet';
import { createHeadsUpSheet, HEADS_UP_TITLE } from './heads-up-sheet';

const PERMISSION_LABELS = {
  undetermined: 'Not asked yet',
  granted: 'Allowed',
  denied: 'Not allowed',
} as const;

export function RemindersSection(): ReactElement {
  const { reminders, device } = useRuntime();
  const { openSheet } = useOverlays();
  const { permission } = useReminderStatus();
  const headsUpTime = useAppState((state) => state.settings.headsUpTime);
  const region = useAppState((state) => state.region);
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
          onPress={() => openRoute('presets')}
        />
        <Divider />
        <NavigationRow
          icon="reminderAdd"
          title="Default reminders"
          value={String(getDefaultReminders(presets).length || 'None')}
          onPress={() => openSheet(createDefaultRemindersSheet())}
        />
        <Divider />
        <NavigationRow
          icon="headsUp"
          title={HEADS_UP_TITLE}
          value={headsUpTime === null ? 'Off' : formatTime(headsUpTime, region)}
          onPress={() => openSheet(createHeadsUpSheet())}
        />
      </Card>
    </>
  );
}
