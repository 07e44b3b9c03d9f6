/** Copies and opens a task's text through index.ts. Only the native sides are replaced. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { encodeStoredData } from '../../dev/sample-data/stored-data';
import { createTaskFixture } from '../support/fixtures';
import { installNativeModules } from '../support/native-modules';
import { renderProductionEntry } from '../support/production-entry';
import { pressButton, pressControl } from '../support/user-actions';

const task = createTaskFixture({
  id: 'lab',
  notes: 'Upload to example.org/labs',
  details: [
    { label: 'Code', value: 'B-2041' },
    { label: 'Office', value: '+1 212 555 0142' },
  ],
});
const setStringAsync = jest.fn(async () => true);
let isCopyConfirmed: boolean;

beforeAll(async () => {
  installNativeModules({ ExpoClipboard: { setStringAsync } });
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await AsyncStorage.multiSet(encodeStoredData({ tasks: [task] }));

  await renderProductionEntry({ launchUrl: 'dueline://focus?taskId=lab' });
  await pressButton('Code B-2041');
  isCopyConfirmed = screen.queryByText('Copied') !== null;
  await pressControl('link', /^Office/);
  await pressControl('link', 'example.org/labs');
  screen.unmount();
});

it('writes a detail to the native clipboard', () => {
  expect(setStringAsync.mock.calls).toEqual([['B-2041', {}]]);
});

it('confirms the copy', () => {
  expect(isCopyConfirmed).toBe(true);
});

it('hands a phone number in a detail to the system', () => {
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+12125550142');
});

it('hands a web address in the notes to the system', () => {
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/labs');
});
