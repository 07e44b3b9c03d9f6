import { fireEvent, screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/time/instant';

import {
  getFirstTask,
  getShownDeadline,
  renderNewTask,
  typeCharacters,
} from '../support/editor-actions';
import { NOW_MS } from '../support/fixtures';
import { enterText, pressButton, pressControl } from '../support/user-actions';

const TYPED_TITLE = 'Grant report fri 5pm Berlin';
const US_DEVICE = { region: { locale: 'en-US', uses24HourClock: false } };

describe('a certain deadline', () => {
  it('in another zone is saved with two taps', async () => {
    const { store } = await renderNewTask(TYPED_TITLE);

    await pressButton('Save');

    expect(getFirstTask(store)).toMatchObject({
      title: 'Grant report',
      deadlineUtc: '2027-01-15T16:00:00.000Z',
      timeZone: 'Europe/Berlin',
    });
  });

  it('is applied to the form as it is typed', async () => {
    await renderNewTask(TYPED_TITLE);

    expect(getShownDeadline()).toBe('Fri 15 Jan 17:00');
    expect(screen.getByText('Fri 11:00 your time')).toBeOnTheScreen();
  });

  it('has its words named in a strip', async () => {
    await renderNewTask(TYPED_TITLE);

    expect(screen.getByText('Due date from fri 5pm Berlin')).toBeOnTheScreen();
  });

  it('gives the same result when typed one character at a time', async () => {
    const { store } = await renderNewTask('');

    typeCharacters('Study for SAT tomorrow 10am');
    await pressButton('Save');

    expect(getFirstTask(store)).toMatchObject({
      title: 'Study for SAT',
      deadlineUtc: '2027-01-13T15:00:00.000Z',
    });
  });

  it('leaves the form when its words are deleted', async () => {
    await renderNewTask(TYPED_TITLE);

    enterText('Title', 'Grant report');

    expect(getShownDeadline()).toBeNull();
    expect(screen.getByRole('button', { name: /^Time zone, New York/ })).toBeOnTheScreen();
  });

  it('loses its words on Return', async () => {
    await renderNewTask(TYPED_TITLE);

    fireEvent(screen.getByLabelText('Title'), 'submitEditing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Grant report');
  });

  it('stays in the form when the title is edited after Return', async () => {
    await renderNewTask(TYPED_TITLE);
    fireEvent(screen.getByLabelText('Title'), 'submitEditing');

    enterText('Title', 'Final grant report');

    expect(getShownDeadline()).toBe('Fri 15 Jan 17:00');
  });

  it('keeps its words when no title would remain', async () => {
    const { store } = await renderNewTask('Friday 5pm');

    await pressButton('Save');

    expect(getFirstTask(store).title).toBe('Friday 5pm');
  });

  it('does not count towards the length of the title', async () => {
    const { store } = await renderNewTask(`${'a'.repeat(120)} friday 5pm`);

    await pressButton('Save');

    expect(getFirstTask(store).title).toBe('a'.repeat(120));
  });

  it.each([
    ['Essay friday', NOW_MS, 'Fri 15 Jan 17:00'],
    ['Paper March 30 AoE', NOW_MS, 'Tue 30 Mar 23:59'],
    ['Essay today', NOW_MS + 4 * HOUR_MS, 'Tue 12 Jan 23:59'],
  ])('without a time, "%s", shows the default one', async (title, nowMs, expectedDeadline) => {
    await renderNewTask(title, { nowMs });

    expect(getShownDeadline()).toBe(expectedDeadline);
  });

  it('in a DST gap shows the clock-change notice', async () => {
    await renderNewTask('Migration mar 14 2:30am');

    expect(screen.getByText(/^Clocks skip 02:30/)).toBeOnTheScreen();
  });

  it('keeps the later occurrence of a repeated time', async () => {
    const nowMs = Date.parse('2027-11-07T04:30:00Z');
    const { store } = await renderNewTask('Deploy in 2 hours', { nowMs });

    await pressButton('Save');

    expect(getFirstTask(store).deadlineUtc).toBe('2027-11-07T06:30:00.000Z');
  });

  it('in the past gives the warning', async () => {
    await renderNewTask('Report Jan 10');

    await pressButton('Save');

    expect(screen.getByText('Sun 10 Jan 17:00 is in the past.')).toBeOnTheScreen();
  });
});

describe('an ignored deadline', () => {
  it('leaves the form, even as the title grows', async () => {
    await renderNewTask('Slides for friday');

    await pressButton(/^Ignore/);
    typeCharacters(' on monetary policy');

    expect(getShownDeadline()).toBeNull();
  });

  it('keeps its words in the saved title', async () => {
    const { store } = await renderNewTask('Slides for friday');
    await pressButton(/^Ignore/);

    await pressControl('radio', 'Tomorrow');
    await pressButton('Save');

    expect(getFirstTask(store).title).toBe('Slides for friday');
  });

  it('gives way to a different phrase', async () => {
    await renderNewTask('Slides friday');
    await pressButton(/^Ignore/);

    enterText('Title', 'Slides monday');

    expect(getShownDeadline()).toBe('Mon 18 Jan 17:00');
  });
});

describe('an uncertain deadline', () => {
  it('is not applied until a chip is tapped', async () => {
    await renderNewTask('Quiz monday at 11:59', US_DEVICE);

    expect(screen.getAllByRole('radio', { name: /^Mon 11:59/ })).toHaveLength(2);
    expect(getShownDeadline()).toBeNull();
  });

  it.each([
    [/11:59.AM/, '2027-01-18T16:59:00.000Z'],
    [/11:59.PM/, '2027-01-19T04:59:00.000Z'],
  ])('is saved as the chip %s', async (chipName, deadlineUtc) => {
    const { store } = await renderNewTask('Quiz monday at 11:59', US_DEVICE);

    await pressControl('radio', chipName);
    await pressButton('Save');

    expect(getFirstTask(store)).toMatchObject({ title: 'Quiz', deadlineUtc });
  });

  it('keeps the tapped reading when the rest of the title changes', async () => {
    const { store } = await renderNewTask('Quiz monday at 11:59', US_DEVICE);
    await pressControl('radio', /11:59.AM/);

    enterText('Title', 'Math quiz monday at 11:59');
    await pressButton('Save');

    expect(getFirstTask(store)).toMatchObject({
      title: 'Math quiz',
      deadlineUtc: '2027-01-18T16:59:00.000Z',
    });
  });

  it('resolves each reading in its own zone', async () => {
    await renderNewTask('Bid fri 5pm CST');

    await pressControl('radio', 'Fri 17:00 Shanghai');

    expect(screen.getByText('Fri 04:00 your time')).toBeOnTheScreen();
  });

  it('has a date on every chip when the readings are on different days', async () => {
    await renderNewTask('Call next Saturday');

    expect(screen.getByRole('radio', { name: 'Sat 16 Jan 17:00' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Sat 23 Jan 17:00' })).toBeOnTheScreen();
  });

  it('makes Save ask for a date', async () => {
    await renderNewTask('Call next Saturday');

    await pressButton('Save');

    expect(screen.getByText('Choose a day')).toBeOnTheScreen();
  });
});
