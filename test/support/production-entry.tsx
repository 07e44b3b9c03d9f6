/** Starts index.ts with its real adapters. It can start only once in a test file. */
import { render } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';

import { NOW_MS } from './fixtures';
import { setLaunchUrl } from './linking';
import { installNativeNotifications } from './native-notifications';
import { advanceClock } from './render-app';
import type { ICloudSyncModule } from '../../modules/icloud-sync';

/** What expo-localization reports. A test may change it. */
export const mockCalendar = {
  timeZone: 'America/New_York',
  uses24hourClock: true,
  firstWeekday: 1,
};

/** Receives each timeline on iOS, and each drawing on Android. */
export const mockDrawWidget = jest.fn();

jest.mock('@/route-context', () => require('./route-context'));
jest.mock('expo-widgets', () => ({ createWidget: () => ({ updateTimeline: mockDrawWidget }) }));
// jest-expo reports Expo Go, in which importing expo-notifications logs a warning.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-localization', () => ({
  getCalendars: () => [mockCalendar],
  getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }],
}));

interface EntryOptions {
  iCloudSyncModule?: ICloudSyncModule | null;
  launchUrl?: string;
}

/** Renders the component that index.ts registers, on a fake clock, and waits for the launch. */
export async function renderProductionEntry({
  iCloudSyncModule = null,
  launchUrl = 'dueline://',
}: EntryOptions = {}) {
  jest.doMock('../../modules/icloud-sync', () => ({ iCloudSyncModule }));
  installNativeNotifications();
  NativeModules.AndroidWidget = {
    getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1, width: 338, height: 190 }],
    drawWidgetById: mockDrawWidget,
  };
  const registerSpy = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();
  jest.useFakeTimers({ now: NOW_MS });
  setLaunchUrl(launchUrl);

  require('../../index');
  const [, getRootComponent] = registerSpy.mock.lastCall;
  const App = getRootComponent();
  render(<App />);
  await advanceClock(0);
  await advanceClock();
}
