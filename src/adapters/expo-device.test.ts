import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import { expoDevice } from './expo-device';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

function setSystemSettings(overrides: object) {
  const calendar = { timeZone: 'Europe/Berlin', uses24hourClock: true, firstWeekday: 2 };
  const locale = { languageTag: 'en-US', languageCode: 'en', regionCode: 'US' };
  (getCalendars as jest.Mock).mockReturnValue([{ ...calendar, ...overrides }]);
  (getLocales as jest.Mock).mockReturnValue([{ ...locale, ...overrides }]);
}

it.each([
  [{}, { timeZone: 'Europe/Berlin', locale: 'en-US', uses24HourClock: true, firstWeekday: 1 }],
  [{ timeZone: 'Asia/Calcutta' }, { timeZone: 'Asia/Kolkata' }],
  [{ timeZone: 'Mars/Olympus_Mons' }, { timeZone: 'UTC' }],
  [{ timeZone: null }, { timeZone: 'UTC' }],
  [{ regionCode: 'GB' }, { locale: 'en-GB' }],
  [{ regionCode: null }, { locale: 'en-US' }],
  [{ uses24hourClock: false }, { uses24HourClock: false }],
  [{ firstWeekday: 1 }, { firstWeekday: 0 }],
])('getRegion maps the system settings %j to %j', (settings, expectedRegion) => {
  setSystemSettings(settings);

  expect(expoDevice.getRegion()).toMatchObject(expectedRegion);
});

describe.each([
  ['subscribeToForeground', 'active'],
  ['subscribeToBackground', 'background'],
] as const)('%s', (methodName, expectedState) => {
  const subscription = { remove: jest.fn() };

  beforeEach(() => {
    subscription.remove.mockClear();
    jest.spyOn(AppState, 'addEventListener').mockReturnValue(subscription);
  });

  it.each(['active', 'inactive', 'background'] as const)(
    `calls the listener on a change to %s only if that is ${expectedState}`,
    (appState) => {
      const listener = jest.fn();
      expoDevice[methodName](listener);

      jest.mocked(AppState.addEventListener).mock.lastCall?.[1](appState);

      expect(listener).toHaveBeenCalledTimes(appState === expectedState ? 1 : 0);
    },
  );

  it('returns a function that removes the subscription', () => {
    const unsubscribe = expoDevice[methodName](jest.fn());

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
