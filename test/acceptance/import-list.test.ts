import { screen } from '@testing-library/react-native';

import { selectOpenTasks } from '@/store/selectors';

import { advanceClock, renderApp } from '../support/render-app';
import { describeRow, getRowCheckbox, pasteList, toggleRow } from '../support/review-actions';
import {
  enterText,
  pressButton,
  pressControl,
  selectTimeZone,
  selectWheelItem,
  submitDateSheet,
} from '../support/user-actions';

const SYLLABUS = [
  'Reading response 1: Jan 19',
  'Problem set 1: Jan 22',
  'Quiz 1: Jan 26 at 10am',
  'Problem set 2: Feb 5',
  'Essay outline: Feb 12',
  'Problem set 3: Feb 19',
  'Midterm: Mar 2 at 9am',
  'Essay draft: Mar 12',
  'Problem set 4: Mar 26',
  'Project proposal: Apr 2',
  'Quiz 2: Apr 13 at 10am',
  'Final essay: Apr 23',
  'Project report: Apr 30',
  'Final exam: May 11 at 2pm',
];
const SHORT_LIST = ['Essay: Feb 1', 'Exam: Feb 8 at 9am Berlin'];

function listDeadlines({ store }) {
  return selectOpenTasks(store.getState()).map(({ title, deadlineUtc }) => [title, deadlineUtc]);
}

async function reviewList(lines = SHORT_LIST, options = {}) {
  const app = await renderApp(options);
  await pasteList(...lines);
  return app;
}

describe('adding', () => {
  it('takes two taps and the paste for a 14-line syllabus', async () => {
    const app = await renderApp();

    await pasteList(...SYLLABUS);
    await pressButton('Add 14 deadlines');

    expect(listDeadlines(app).map(([title]) => title)).toEqual(
      SYLLABUS.map((line) => line.split(':')[0]),
    );
    expect(screen.getByRole('tab', { name: 'Timeline' })).toBeSelected();
    expect(screen.queryByLabelText('Title', { includeHiddenElements: true })).toBeNull();
  });

  it('is reversed by one Undo', async () => {
    const app = await reviewList(SYLLABUS);
    await pressButton('Add 14 deadlines');

    await pressButton('Undo');

    expect(listDeadlines(app)).toEqual([]);
  });

  it('schedules the default reminders, after asking for permission', async () => {
    const { notifier } = await reviewList(SHORT_LIST, {
      permission: 'undetermined',
      settings: { headsUpTime: null },
    });

    await pressButton('Add 2 deadlines');
    await advanceClock();

    expect(await notifier.listPendingReminders()).toHaveLength(6);
  });

  it('leaves out an unticked row', async () => {
    const app = await reviewList();

    await toggleRow('Essay');
    await pressButton('Add 1 deadline');

    expect(listDeadlines(app)).toEqual([['Exam', '2027-02-08T08:00:00.000Z']]);
  });

  it('is disabled with no row ticked', async () => {
    await reviewList();

    await pressButton('Select none');

    expect(screen.getByRole('button', { name: 'Add deadlines' })).toBeDisabled();
  });

  it('asks before it discards what was typed in the editor', async () => {
    await renderApp();
    await pressButton('Add deadline');
    enterText('Notes', 'Ask about the format');
    enterText('Title', SHORT_LIST.join('\n'));
    await advanceClock();
    await advanceClock();

    await pressButton('Add 2 deadlines');
    await advanceClock();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Ask about the format');
  });
});

describe('Cancel', () => {
  it('saves nothing and returns to the editor', async () => {
    const app = await reviewList();

    await pressButton('Cancel');

    expect(listDeadlines(app)).toEqual([]);
    expect(screen.getByRole('heading', { name: 'New deadline' })).toBeOnTheScreen();
  });

  it('asks first once a row has been edited', async () => {
    await reviewList();
    await pressButton(/^Essay, /);
    enterText('Title', 'Long essay');
    await pressButton('Done');

    await pressButton('Cancel');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('pasting the same list again', () => {
  it('ticks nothing, and says why', async () => {
    await reviewList();
    await pressButton('Add 2 deadlines');

    await pasteList(...SHORT_LIST);

    expect(describeRow('Essay')).toBe('Mon 1 Feb 17:00, Already added');
    expect(screen.getByRole('button', { name: 'Add deadlines' })).toBeDisabled();
  });

  it('lets "Select all" tick only what is missing', async () => {
    await reviewList();
    await pressButton('Add 2 deadlines');
    await pasteList(...SHORT_LIST, 'Form: Jan 4');

    await pressButton('Select all');

    expect(screen.getByRole('button', { name: 'Add 1 deadline' })).toBeOnTheScreen();
  });
});

describe('a row', () => {
  it('starts unticked when it is past', async () => {
    await reviewList(['Form: Jan 4', ...SHORT_LIST]);

    expect(getRowCheckbox('Form')).not.toBeChecked();
    expect(describeRow('Form')).toBe('Mon 4 Jan 17:00, Past');
  });

  it('says that it took the last day of a range', async () => {
    await reviewList(['Reviews: March 24–30 AoE', ...SHORT_LIST]);

    expect(describeRow('Reviews')).toBe('Tue 30 Mar 23:59 AoE, Last day of 24–30');
  });

  it('waits for a choice between two readings', async () => {
    const app = await reviewList(['Quiz: Jan 18 at 11:59', 'Essay: Feb 1'], {
      region: { uses24HourClock: false },
    });
    expect(getRowCheckbox('Quiz')).not.toBeChecked();

    await pressControl('radio', /11:59\sAM/);
    await pressButton('Add 2 deadlines');

    expect(listDeadlines(app)[0]).toEqual(['Quiz', '2027-01-18T16:59:00.000Z']);
  });

  it('takes an edited title, date and zone', async () => {
    const app = await reviewList();

    await pressButton(/^Essay, /);
    enterText('Title', 'Long essay');
    await pressButton(/^Date, /);
    await submitDateSheet({ day: /Wednesday 3 February/, time: '12:00' });
    await selectTimeZone('Tokyo');
    await pressButton('Done');
    await pressButton('Add 2 deadlines');

    expect(listDeadlines(app)[0]).toEqual(['Long essay', '2027-02-03T03:00:00.000Z']);
  });

  it('refuses a blank title', async () => {
    await reviewList();
    await pressButton(/^Essay, /);

    enterText('Title', ' ');
    await pressButton('Done');

    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
  });
});

describe('the defaults', () => {
  it('give a time only to rows that named none', async () => {
    const app = await reviewList();

    await pressButton(/^If no time is given/);
    selectWheelItem('Hour', '20');
    await pressButton('Set time');
    await pressButton('Add 2 deadlines');

    expect(listDeadlines(app)).toEqual([
      ['Essay', '2027-02-02T01:00:00.000Z'],
      ['Exam', '2027-02-08T08:00:00.000Z'],
    ]);
  });

  it('give a zone only to rows that named none', async () => {
    const app = await reviewList();

    await selectTimeZone('Tokyo');
    await pressButton('Add 2 deadlines');

    expect(listDeadlines(app)).toEqual([
      ['Essay', '2027-02-01T08:00:00.000Z'],
      ['Exam', '2027-02-08T08:00:00.000Z'],
    ]);
  });

  it('start from the heading of the list', async () => {
    await reviewList(['All times 12:00 AoE', 'Abstract: Feb 3', 'Paper: Feb 10']);

    expect(screen.getByRole('button', { name: 'If no time is given, 12:00' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Time zone, AoE' })).toBeOnTheScreen();
  });
});

it('adds an undated line once it has a date, at the time of its list', async () => {
  const app = await reviewList(['Work is due at 11:59 PM.', ...SHORT_LIST, 'Field trip: TBA']);

  await pressButton('Field trip: TBA, Set date');
  await submitDateSheet({ day: /Wednesday 20 January/ });
  await pressButton('Add 3 deadlines');

  expect(listDeadlines(app)[0]).toEqual(['Field trip: TBA', '2027-01-21T04:59:00.000Z']);
});

it('names the limit for text over 1 MB', async () => {
  await reviewList([...SHORT_LIST, 'x'.repeat(1024 * 1024)]);

  expect(screen.getByText(/up to 1 MB of text/)).toBeOnTheScreen();
});
