import { screen } from '@testing-library/react-native';

import { selectOpenTasks } from '@/store/selectors';

import {
  createCalendar,
  createCourseCalendar,
  createEvent,
  createLargeCalendar,
} from '../support/calendar-fixtures';
import { emitExternalEvent, renderApp } from '../support/render-app';
import {
  describeRow,
  getRowCheckbox,
  importFromSettings,
  pickCalendar,
  toggleRow,
} from '../support/review-actions';
import { listRowTitles, pressButton } from '../support/user-actions';

const TERM = createCourseCalendar({ Essay: '20270201T220000Z', Exam: '20270208T140000Z' });
const MOVED_TERM = createCourseCalendar({ Essay: '20270203T220000Z', Exam: '20270208T140000Z' });

async function reviewCalendar(text: string) {
  const app = await renderApp();
  await importFromSettings(app, text);
  return { ...app, listTasks: () => selectOpenTasks(app.store.getState()) };
}

async function startWithTerm() {
  const app = await reviewCalendar(TERM);
  await pressButton('Add 2 deadlines');
  return { ...app, essayId: app.listTasks()[0].id, actions: app.store.actions };
}

describe('a first import', () => {
  it('starts from the empty Timeline', async () => {
    const { fileTransfer } = await renderApp();
    fileTransfer.setPickedFile({ name: 'term.ics', text: TERM });

    await pickCalendar('Import calendar');
    await pressButton('Add 2 deadlines');

    expect(listRowTitles()).toEqual(['Essay', 'Exam']);
  });

  it('starts from Settings and ends on the Timeline', async () => {
    await startWithTerm();

    expect(screen.getByRole('tab', { name: 'Timeline' })).toBeSelected();
  });

  it('saves the description, the link and the zone', async () => {
    const event = createEvent(
      'SUMMARY:Paper',
      'DTSTART;TZID=Europe/Berlin:20270201T120000',
      'DESCRIPTION:Eight pages',
      'URL:https://example.edu/submit',
    );
    const app = await reviewCalendar(createCalendar(event));

    await pressButton('Add 1 deadline');

    expect(app.listTasks()).toMatchObject([
      {
        timeZone: 'Europe/Berlin',
        notes: 'Eight pages',
        details: [{ label: 'Link', value: 'https://example.edu/submit' }],
      },
    ]);
  });

  it('says when text had to be shortened', async () => {
    const description = `DESCRIPTION:${'n'.repeat(5001)}`;
    await reviewCalendar(
      createCalendar(createEvent('SUMMARY:Paper', 'DTSTART:20270201', description)),
    );

    expect(describeRow('Paper')).toBe('Mon 1 Feb 17:00, Text shortened');
  });

  it('leaves a row in an unknown zone unticked, and says why', async () => {
    const event = createEvent('SUMMARY:Paper', 'DTSTART;TZID=Campus:20270201T120000');
    await reviewCalendar(createCalendar(event));

    expect(getRowCheckbox('Paper')).not.toBeChecked();
    expect(describeRow('Paper')).toMatch(/The time zone is unclear/);
  });

  it('mounts only the visible rows of 2,000', async () => {
    await reviewCalendar(createLargeCalendar(2000));

    expect(screen.getAllByRole('checkbox').length).toBeLessThan(40);
  });

  it('adds all of 2,000 rows', async () => {
    const app = await reviewCalendar(createLargeCalendar(2000));

    await pressButton('Add 2,000 deadlines');

    expect(app.listTasks()).toHaveLength(2000);
  });
});

describe('importing again', () => {
  it('offers nothing when the calendar is unchanged', async () => {
    const app = await startWithTerm();

    await importFromSettings(app, TERM);

    expect(screen.getByText('You already have all of these.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add deadlines' })).toBeDisabled();
  });

  it('shows where a moved deadline was', async () => {
    const app = await startWithTerm();

    await importFromSettings(app, MOVED_TERM);

    expect(describeRow('Essay')).toBe('Wed 3 Feb 17:00, Was Mon 1 Feb 17:00, Moved');
  });

  it('moves the task and keeps the notes of the user', async () => {
    const app = await startWithTerm();
    await emitExternalEvent(() => app.actions.updateTask(app.essayId, { notes: 'Mine' }));

    await importFromSettings(app, MOVED_TERM);
    await pressButton('Update 1 deadline');

    expect(app.listTasks()).toMatchObject([
      { id: app.essayId, notes: 'Mine', deadlineUtc: '2027-02-03T22:00:00.000Z' },
      { title: 'Exam' },
    ]);
  });

  it('does not report a deadline that the user shifted as moved', async () => {
    const app = await startWithTerm();
    await emitExternalEvent(() =>
      app.actions.moveDeadline(app.essayId, '2027-01-30T22:00:00.000Z'),
    );

    await importFromSettings(app, TERM);

    expect(describeRow('Essay')).toMatch(/Already added$/);
  });

  it('offers a task that the user deleted, unticked', async () => {
    const app = await startWithTerm();
    await emitExternalEvent(() => app.actions.deleteTask(app.essayId));

    await importFromSettings(app, TERM);

    expect(getRowCheckbox('Essay')).not.toBeChecked();
    expect(describeRow('Essay')).toMatch(/You deleted it$/);
  });

  it('restores a deleted task that is ticked', async () => {
    const app = await startWithTerm();
    await emitExternalEvent(() => app.actions.deleteTask(app.essayId));
    await importFromSettings(app, TERM);

    await toggleRow('Essay');
    await pressButton('Add 1 deadline');

    expect(app.listTasks()[0].id).toBe(app.essayId);
  });

  it('offers everything as new after an Undo', async () => {
    const app = await startWithTerm();
    await pressButton('Undo');

    await importFromSettings(app, TERM);

    expect(screen.getByRole('button', { name: 'Add 2 deadlines' })).toBeEnabled();
  });

  it('follows a task that changes during the review', async () => {
    const app = await startWithTerm();
    await importFromSettings(app, TERM);

    await emitExternalEvent(() => app.actions.deleteTask(app.essayId));

    expect(describeRow('Essay')).toMatch(/You deleted it$/);
  });
});

describe('a file without rows', () => {
  it.each([
    ['This isn’t a calendar file', 'Dear students,'],
    ['Too many deadlines', createLargeCalendar(2001)],
    ['No deadlines found', createCalendar()],
  ])('gets the message "%s"', async (title, text) => {
    await reviewCalendar(text);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it('names the limit when it is over 10 MB', async () => {
    const { fileTransfer } = await renderApp();
    fileTransfer.setPickedFile({ name: 'all.ics', text: TERM, sizeBytes: 10 * 1024 * 1024 + 1 });

    await pickCalendar('Import calendar');

    expect(screen.getByText(/up to 10 MB/)).toBeOnTheScreen();
  });

  it('can be replaced by another', async () => {
    const { fileTransfer } = await reviewCalendar('Dear students,');
    fileTransfer.setPickedFile({ name: 'term.ics', text: TERM });

    await pickCalendar('Choose another file');

    expect(getRowCheckbox('Essay')).toBeChecked();
  });
});

describe('the file picker', () => {
  it('opens nothing when it is canceled', async () => {
    await renderApp();

    await pickCalendar('Import calendar');

    expect(screen.queryByRole('heading', { name: 'Add deadlines' })).toBeNull();
  });

  it('shows and logs its failure', async () => {
    const { fileTransfer, logger } = await renderApp();
    fileTransfer.shouldFail = true;

    await pickCalendar('Import calendar');

    expect(screen.getByText('Couldn’t open the file')).toBeOnTheScreen();
    expect(logger.errors).toHaveLength(1);
  });
});

it.each(['import', 'import/row', 'import/row-time-zone'])(
  'offers to choose a file when a link opens %s',
  async (path) => {
    await renderApp({ launchUrl: `dueline://${path}` });

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  },
);
