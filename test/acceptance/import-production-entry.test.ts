/** Imports and shares through index.ts with its real adapters. Only native sides are replaced. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { parseDeadline } from '@/domain/deadline-parser/parse-deadline';

import { createCalendar, createEvent } from '../support/calendar-fixtures';
import { NEW_YORK_REGION, NOW_MS } from '../support/fixtures';
import { mockPickedFile } from '../support/picked-file';
import { renderProductionEntry } from '../support/production-entry';
import { pickCalendar } from '../support/review-actions';
import { longPressRow, pressButton } from '../support/user-actions';

const mockLoadedLibraries: string[] = [];

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('ical.js', () => {
  mockLoadedLibraries.push('ical.js');
  return jest.requireActual('ical.js');
});

const DEADLINE_UTC = '2027-05-16T11:59:00.000Z';
const CALENDAR_TEXT = createCalendar(
  createEvent('UID:paper', 'SUMMARY:Paper', 'DTSTART;TZID=Etc/GMT+12:20270515T235900'),
);

const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
let librariesAtLaunch: string[];

beforeAll(async () => {
  mockPickedFile('file:///documents/term.ics', CALENDAR_TEXT);

  await renderProductionEntry();
  librariesAtLaunch = [...mockLoadedLibraries];

  await pickCalendar('Import calendar');
  await pressButton('Add 1 deadline');
  await longPressRow('Paper');
  await pressButton('Share');
  screen.unmount();
});

it('loads ical.js for the import and not at launch', () => {
  expect({ librariesAtLaunch, librariesAfterImport: mockLoadedLibraries }).toEqual({
    librariesAtLaunch: [],
    librariesAfterImport: ['ical.js'],
  });
});

it('stores the deadline of the picked file in AsyncStorage', async () => {
  const taskKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes('/task/'));

  expect(JSON.parse(await AsyncStorage.getItem(taskKeys[0]))).toMatchObject({
    title: 'Paper',
    deadlineUtc: DEADLINE_UTC,
  });
});

it('sends one line to the share sheet', () => {
  expect(shareSpy.mock.calls).toEqual([[{ message: 'Paper due Sat 15 May 2027, 23:59 AoE' }]]);
});

it('shares a line that another device reads back to the same instant', () => {
  const [{ message }] = shareSpy.mock.lastCall;

  expect(parseDeadline(message, { ...NEW_YORK_REGION, nowMs: NOW_MS })).toMatchObject({
    title: 'Paper',
    deadlineUtc: DEADLINE_UTC,
    isCertain: true,
  });
});
