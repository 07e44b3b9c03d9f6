import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAppState, useRuntime } from '@/hooks/use-runtime';
import { selectOpenTasks } from '@/store/selectors';

import { useReminderStatus } from './use-reminder-status';
import { showToast } from '../overlay/show-toast';
import { Notice } from '../ui/notice';

/** Says why reminders cannot arrive: permission is denied or not yet requested, or scheduling fails. */
export function PermissionBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { reminders, device } = useRuntime();
  const { permission, hasSchedulingFailed } = useReminderStatus();
  const hasReminders = useAppState((state) =>
    selectOpenTasks(state).some((task) => task.reminders.length > 0),
  );

  async function retryScheduling(): Promise<void> {
    await reminders.retryScheduling();
    if (!reminders.statusStore.getState().hasSchedulingFailed) return;
    showToast({
      title: 'Still can’t schedule reminders',
      message: 'Restarting your device may help.',
      isError: true,
    });
  }

  if (permission === 'denied') {
    return (
      <Notice
        icon="reminderOff"
        message="Notifications are off, so reminders can’t reach you."
        action={{ label: 'Open Settings', onPress: () => device.openSystemSettings() }}
        style={style}
      />
    );
  }
  if (!hasReminders) return null;
  if (hasSchedulingFailed) {
    return (
      <Notice
        icon="reminderOff"
        tone="overdue"
        message="Some reminders couldn’t be scheduled."
        action={{ label: 'Try again', onPress: retryScheduling }}
        style={style}
      />
    );
  }
  if (permission === 'granted') return null;
  // Reminders that arrive by sync or restore were never saved here, so nothing has prompted.
  return (
    <Notice
      icon="reminder"
      tone="accent"
      message="Get your reminders on this device."
      action={{ label: 'Turn on', onPress: reminders.requestPermission }}
      style={style}
    />
  );
}
