import { Platform } from 'react-native';

import { pressButton } from './user-actions';

/** Presses an export button and takes the share sheet, which Android first offers beside Save. */
export async function shareExport(buttonName: string | RegExp) {
  await pressButton(buttonName);
  if (Platform.OS === 'android') await pressButton(/^Share,/);
}
