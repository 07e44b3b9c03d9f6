import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/use-runtime';

import { Notice } from '../ui/notice';

/** Shown while notification permission is denied. */
export function PermissionBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { reminders, device } = useRuntime();
  const isDenied = useStore(reminders.statusStore, (status) => status.permission === 'denied');
  if (!isDenied) return null;
  return (
    <Notice
      icon="reminderOff"
      message="Notifications are off, so reminders can’t reach you."
      action={{ label: 'Open Settings', onPress: () => device.openSystemSettings() }}
      style={style}
    />
  );
}
