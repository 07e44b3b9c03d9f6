import { STARTER_PRESETS } from '../defaults';
import {
  getDefaultReminders,
  resolvePresetIds,
  validateDefaultCapacity,
  validatePresetCapacity,
  validatePresetOffset,
  validateUniqueLabel,
} from './presets';
import { createPresetFixture } from '../../../test/support/fixtures';

function createDefaultPresets(offsets: number[]) {
  return offsets.map((offsetMinutes) => createPresetFixture({ offsetMinutes, isDefault: true }));
}

it.each([
  ['a first launch', STARTER_PRESETS, [1440, 120, 0]],
  ['a merge', createDefaultPresets([5, 5, 4, 3, 2, 1, 0]), [5, 4, 3, 2, 1]],
])('a new task takes up to five distinct default offsets after %s', (_event, presets, expected) => {
  expect(getDefaultReminders(presets).map(({ offsetMinutes }) => offsetMinutes)).toEqual(expected);
});

it('resolvePresetIds keeps the reminder of a deleted preset, with a null presetId', () => {
  const linkedReminder = { offsetMinutes: 1440, presetId: 'starter-1-day' };
  const reminders = [linkedReminder, { offsetMinutes: 30, presetId: 'deleted-preset' }];

  expect(resolvePresetIds(reminders, STARTER_PRESETS)).toEqual([
    linkedReminder,
    { offsetMinutes: 30, presetId: null },
  ]);
});

it('validatePresetOffset names the preset that already has the offset', () => {
  expect(validatePresetOffset(120, STARTER_PRESETS)).toContain('“2 hours before”');
});

it('validatePresetOffset accepts an offset that no preset has', () => {
  expect(validatePresetOffset(121, STARTER_PRESETS)).toBeNull();
});

it.each([
  [' AT DEADLINE ', 'You already have a preset named “At deadline”.'],
  ['At the deadline', null],
])('validateUniqueLabel checks "%s" without regard to case', (label, expectedError) => {
  expect(validateUniqueLabel(label, STARTER_PRESETS)).toBe(expectedError);
});

it.each([
  [20, 'presets', validatePresetCapacity],
  [5, 'default reminders', validateDefaultCapacity],
])('there can be at most %d %s', (maxCount, noun, validateCapacity) => {
  const presets = createDefaultPresets([...Array(maxCount).keys()]);

  expect(validateCapacity(presets.slice(1))).toBeNull();
  expect(validateCapacity(presets)).toContain(`${maxCount} ${noun}`);
});
