import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission } from '@/services/notifier';

import { CHANNEL_ID } from './expo-notification-request';

const HAS_PROMPTED_KEY = 'dueline/notifications/has-prompted';

async function getIosPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function isChannelBlocked(): Promise<boolean> {
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getAndroidPermission(): Promise<NotificationPermission> {
  const { granted, status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) {
    // `granted` ignores the app's and the channel's switches in the system settings.
    return status === 'denied' || (await isChannelBlocked()) ? 'denied' : 'granted';
  }
  // Android 13 and later report the same values before the first prompt and after one refusal.
  const hasPrompted = (await AsyncStorage.getItem(HAS_PROMPTED_KEY)) !== null;
  return canAskAgain && !hasPrompted ? 'undetermined' : 'denied';
}

export function getPermission(): Promise<NotificationPermission> {
  return Platform.OS === 'android' ? getAndroidPermission() : getIosPermission();
}

/** On Android the channel must already exist. */
export async function promptForPermission(): Promise<NotificationPermission> {
  await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
    android: {},
  });
  if (Platform.OS === 'android') await AsyncStorage.setItem(HAS_PROMPTED_KEY, 'true');
  return getPermission();
}
