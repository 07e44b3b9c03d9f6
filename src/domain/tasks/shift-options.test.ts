import { listFromNowOptions, listStepOptions, type ShiftOption } from './shift-options';
import { NEW_YORK_REGION, NOW_MS } from '../../../test/support/fixtures';

const FORMAT_CONTEXT = { nowMs: NOW_MS, region: NEW_YORK_REGION };

/** Returns a deadline at `wallClock` in New York's standard time. */
function createDeadline(wallClock: string, timeZone = NEW_YORK_REGION.timeZone) {
  return { deadlineUtc: new Date(`2027-${wallClock}-05:00`).toISOString(), timeZone };
}

const listResults = (options: ShiftOption[]) => options.map(({ resultText }) => resultText);

it.each([
  ['01-14T17:00', 'postpone', ['17:15', '18:00', '15 Jan', '21 Jan']],
  ['01-14T23:59', 'postpone', ['15 Jan 00:14', '15 Jan 00:59', '15 Jan', '21 Jan']],
  ['01-12T14:30', 'advance', ['14:15', '13:30', '11 Jan', '5 Jan']],
  ['01-10T12:00', 'postpone', ['10 Jan 12:15', '10 Jan 13:00', '11 Jan', '17 Jan']],
  ['01-10T12:00', 'advance', ['10 Jan 11:45', '10 Jan 11:00', '9 Jan', '3 Jan']],
] as const)('listStepOptions from %s, to %s, gives %j', (wallClock, direction, expectedTexts) => {
  const options = listStepOptions(createDeadline(wallClock), direction, FORMAT_CONTEXT);

  expect(listResults(options)).toEqual(expectedTexts);
});

it("listStepOptions adds the task's date only where it differs from the device's", () => {
  const deadline = createDeadline('01-22T06:30', 'Etc/GMT+12');

  const options = listStepOptions(deadline, 'postpone', FORMAT_CONTEXT);

  expect(options.map(({ taskZoneText }) => taskZoneText)).toEqual([
    '21 Jan AoE',
    null,
    '22 Jan AoE',
    '28 Jan AoE',
  ]);
});

it('listFromNowOptions counts from now and keeps the usual time for whole days', () => {
  const options = listFromNowOptions(createDeadline('01-10T12:00'), FORMAT_CONTEXT);

  expect(options.map(({ resultText, deadlineUtc }) => [resultText, deadlineUtc])).toEqual([
    ['15:20', '2027-01-12T20:20:00.000Z'],
    ['23:59', '2027-01-13T04:59:00.000Z'],
    ['Wed 12:00', '2027-01-13T17:00:00.000Z'],
    ['19 Jan', '2027-01-19T17:00:00.000Z'],
  ]);
});

it('listFromNowOptions omits Tonight in the last minute of the day', () => {
  const formatContext = { ...FORMAT_CONTEXT, nowMs: Date.parse('2027-01-13T04:59:10Z') };

  const options = listFromNowOptions(createDeadline('01-10T12:00'), formatContext);

  expect(options.map(({ label }) => label)).toEqual(['1 hour', 'Tomorrow', '1 week']);
});
