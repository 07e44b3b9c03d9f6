import { formatOffset, getOffsetInput, parseOffset, validateNewReminder } from './reminder-offset';

it.each([
  ['0', 'minutes', 0],
  [' 2 ', 'hours', 120],
  ['1,5', 'hours', 90],
  ['.5', 'days', 720],
  ['0.7', 'days', 1008],
  ['１５', 'minutes', 15],
  ['١٫٥', 'hours', 90],
  ['๑๕', 'minutes', 15],
  ['१.५', 'hours', 90],
  ['365', 'days', 525_600],
] as const)('parseOffset reads "%s" %s as %d minutes', (amountText, unit, offsetMinutes) => {
  expect(parseOffset({ amountText, unit })).toEqual({ offsetMinutes, error: null });
});

it.each([
  ['', 'Enter a number'],
  ['-5', 'Enter a number'],
  ['1e3', 'Enter a number'],
  ['1:30', 'Enter a number'],
  ['1,000', 'thousands separator'],
  ['1.5', 'whole number of minutes'],
  ['525601', 'up to one year'],
])('parseOffset rejects "%s" minutes', (amountText, expectedMessage) => {
  expect(parseOffset({ amountText, unit: 'minutes' }).error).toContain(expectedMessage);
});

it.each([
  [0, 'At deadline'],
  [90, '1 hour 30 minutes before'],
  [2880, '2 days before'],
  [10_080, '1 week before'],
])('formatOffset writes %d as "%s"', (offsetMinutes, expectedText) => {
  expect(formatOffset(offsetMinutes)).toBe(expectedText);
});

it.each([
  [0, '0', 'minutes'],
  [90, '90', 'minutes'],
  [2160, '36', 'hours'],
  [10_080, '7', 'days'],
])('getOffsetInput shows %d as %s %s', (offsetMinutes, amountText, unit) => {
  expect(getOffsetInput(offsetMinutes)).toEqual({ amountText, unit });
});

it.each([
  ['accepts a fifth reminder', [1, 2, 3, 4], null],
  ['rejects a sixth reminder', [1, 2, 3, 4, 5], expect.stringContaining('can have 5')],
  ['rejects a duplicate offset', [60], expect.stringContaining('already has')],
])('validateNewReminder %s', (_title, offsets, expectedError) => {
  const reminders = offsets.map((offsetMinutes) => ({ offsetMinutes, presetId: null }));

  expect(validateNewReminder(reminders, 60)).toEqual(expectedError);
});
