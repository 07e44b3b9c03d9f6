import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { useAppState, useRuntime } from '@/hooks/use-runtime';
import { selectOpenTasks } from '@/store/selectors';

import { Notice } from '../ui/notice';

/** Shown while notification permission is denied, or is needed and has not been requested. */
export function PermissionBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { reminders, device } = useRuntime();
  const permission = useStore(reminders.statusStore, (status) => status.permission);
  // Reminders that arrive by sync or restore were never saved here, so nothing has prompted.
  const needsPrompt = useAppState(
    (state) =>
      permission === 'undetermined' &&
      selectOpenTasks(state).some((task) => task.reminders.length > 0),
  );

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
  if (!needsPrompt) return null;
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
