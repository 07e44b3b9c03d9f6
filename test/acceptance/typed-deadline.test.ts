import { fireEvent, screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/time/instant';

import {
  getFirstTask,
  getShownDeadline,
  renderEditor,
  renderNewTask,
} from '../support/editor-actions';
import { createTaskFixture, NOW_MS } from '../support/fixtures';
import { advanceClock } from '../support/render-app';
import {
  enterText,
  pressButton,
  pressControl,
  selectTimeZone,
  submitDateSheet,
} from '../support/user-actions';

const TYPED_TITLE = 'Grant report fri 5pm Berlin';
const US_DEVICE = { region: { locale: 'en-US', uses24HourClock: false } };

/** Appends `text` to the title one character at a time. */
function typeCharacters(text: string) {
  for (const character of text)
    enterText('Title', screen.getByLabelText('Title').props.value + character);
}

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

describe('typing and picking', () => {
  it('a typed time keeps a picked day', async () => {
    await renderNewTask('Essay');
    await pressControl('radio', 'Friday');

    enterText('Title', 'Essay at 9am');

    expect(getShownDeadline()).toBe('Fri 15 Jan 09:00');
  });

  it('a typed day keeps a picked time', async () => {
    await renderNewTask('Essay');
    await pressButton('Choose a date');
    await submitDateSheet({ day: /20 January/, time: '09:30' });

    enterText('Title', 'Essay due Jan 29');

    expect(getShownDeadline()).toBe('Fri 29 Jan 09:30');
  });

  it('a picked time keeps a typed day', async () => {
    const { store } = await renderNewTask('Essay due Jan 29');

    await pressButton(/^Time, /);
    await submitDateSheet({ time: '09:00' });
    await pressButton('Save');

    expect(getFirstTask(store)).toMatchObject({
      title: 'Essay',
      deadlineUtc: '2027-01-29T14:00:00.000Z',
    });
  });

  it('a picked day replaces a typed one, whose words stay in the title', async () => {
    const { store } = await renderNewTask('Slides friday');

    await pressButton(/^Date, /);
    await submitDateSheet({ day: /14 January/ });
    enterText('Title', 'New slides friday');
    await pressButton('Save');

    expect(getFirstTask(store)).toMatchObject({
      title: 'New slides friday',
      deadlineUtc: '2027-01-14T22:00:00.000Z',
    });
  });

  it.each([' for history', ' lab'])(
    'a picked day outlasts typing "%s" after the phrase',
    async (text) => {
      await renderNewTask('Essay friday 9am');
      await pressButton(/^Date, /);
      await submitDateSheet({ day: /20 January/ });

      typeCharacters(text);

      expect(getShownDeadline()).toBe('Wed 20 Jan 09:00');
    },
  );

  it('a phrase that is typed again replaces the picked day', async () => {
    await renderNewTask('Essay friday 9am');
    await pressButton(/^Date, /);
    await submitDateSheet({ day: /20 January/ });
    enterText('Title', 'Essay');

    enterText('Title', 'Essay friday 9am');

    expect(getShownDeadline()).toBe('Fri 15 Jan 09:00');
  });

  it('a picked zone replaces a typed one', async () => {
    const { store } = await renderNewTask(TYPED_TITLE);

    await selectTimeZone('Tokyo');
    await pressButton('Save');

    expect(getFirstTask(store).deadlineUtc).toBe('2027-01-15T08:00:00.000Z');
  });

  it('deleting a typed day brings back the picked one', async () => {
    await renderNewTask('Essay');
    await pressControl('radio', 'Tomorrow');
    enterText('Title', 'Essay friday');

    enterText('Title', 'Essay');

    expect(getShownDeadline()).toBe('Wed 13 Jan 17:00');
  });
});

describe('on a saved task', () => {
  const task = createTaskFixture();

  it('a typed deadline is not applied by Save', async () => {
    const { store } = await renderEditor(task);

    enterText('Title', TYPED_TITLE);
    await pressButton('Save');

    expect(getFirstTask(store)).toMatchObject({
      title: TYPED_TITLE,
      deadlineUtc: task.deadlineUtc,
    });
  });

  it('a typed day is offered at the time of the task', async () => {
    const { store } = await renderEditor(task);
    enterText('Title', 'Report monday');

    await pressControl('radio', 'Mon 14:20');
    await pressButton('Save');

    expect(getFirstTask(store)).toMatchObject({
      title: 'Report',
      deadlineUtc: '2027-01-18T19:20:00.000Z',
    });
  });

  it('a chosen reading outlasts typing after its phrase', async () => {
    const { store } = await renderEditor(task);
    enterText('Title', 'Report monday');
    await pressControl('radio', 'Mon 14:20');

    typeCharacters(' for Kim');
    await pressButton('Save');

    expect(getFirstTask(store)).toMatchObject({
      title: 'Report for Kim',
      deadlineUtc: '2027-01-18T19:20:00.000Z',
    });
  });

  it('a phrase that was already in the title is not offered', async () => {
    await renderEditor(createTaskFixture({ title: TYPED_TITLE }));

    enterText('Title', `Final ${TYPED_TITLE}`);

    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('a paste', () => {
  const LIST = 'Abstract: Feb 3\nPaper: Feb 10';
  const EMAIL =
    'Hello everyone, thank you for the lively discussion in the seminar. Please send me your revised essay, with the bibliography attached, by Friday 5pm.';

  it('with two deadlines opens the review screen', async () => {
    await renderNewTask(LIST);
    await advanceClock();

    expect(screen.getByRole('button', { name: 'Add 2 deadlines' })).toBeOnTheScreen();
  });

  it('with two deadlines stays in the title of a saved task', async () => {
    await renderEditor(createTaskFixture());

    enterText('Title', LIST);

    expect(screen.getByLabelText('Title')).toHaveProp('value', LIST);
  });

  it('with one deadline that is too long for a title goes into the notes', async () => {
    const { store } = await renderNewTask(EMAIL);

    typeCharacters('Essay on monetary policy');
    await pressButton('Save');

    expect(getFirstTask(store)).toMatchObject({
      title: 'Essay on monetary policy',
      notes: EMAIL,
      deadlineUtc: '2027-01-15T22:00:00.000Z',
    });
  });
});
