import { screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/instant';

import { createTaskFixture, createTombstoneFixture, getInstantFromNow } from '../support/fixtures';
import { advanceClock, renderApp, emitExternalEvent } from '../support/render-app';
import { openUrl, pressButton, pressControl, pressTab } from '../support/user-actions';

const essay = createTaskFixture({ id: 'essay', title: 'Essay' });
const slides = createTaskFixture({
  id: 'slides',
  title: 'Slides',
  deadlineUtc: getInstantFromNow(5 * DAY_MS),
});
const doneTask = createTaskFixture({ id: 'claim', title: 'Claim', status: 'done' });

/** Launches from the link of `essay`, as a tap on a widget does. */
function renderFocus(essayChanges = {}) {
  return renderApp({
    tasks: [{ ...essay, ...essayChanges }, slides, doneTask],
    launchUrl: 'dueline://focus?taskId=essay',
  });
}

function expectShownTask(heading: 'In focus' | 'Nearest deadline', title: string) {
  expect(screen.getByText(heading)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: new RegExp(`^Edit ${title}`) })).toBeOnTheScreen();
}

describe('choosing a task', () => {
  it('offers the next deadline ahead of a task more than 24 hours overdue', async () => {
    await renderApp({ tasks: [{ ...essay, deadlineUtc: getInstantFromNow(-2 * DAY_MS) }, slides] });

    await pressTab('Focus');

    expectShownTask('Nearest deadline', 'Slides');
  });

  it('focuses the offered task', async () => {
    await renderApp({ tasks: [essay] });
    await pressTab('Focus');

    await pressButton('Focus on this');

    expectShownTask('In focus', 'Essay');
  });

  it('switches task from the picker', async () => {
    await renderFocus();

    await pressButton('Switch task');
    await pressControl('radio', 'Slides');

    expectShownTask('In focus', 'Slides');
  });

  it('survives a restart', async () => {
    const { restartApp } = await renderFocus();

    await restartApp();
    await pressTab('Focus');

    expectShownTask('In focus', 'Essay');
  });

  it('clears when a merge deletes the task', async () => {
    const { store } = await renderFocus();
    const tombstone = createTombstoneFixture(essay.id);

    await emitExternalEvent(() =>
      store.actions.mergeRecordSet({ tasks: [tombstone], presets: [] }),
    );

    expectShownTask('Nearest deadline', 'Slides');
  });
});

describe('links', () => {
  it('focuses the task of a launch link', async () => {
    await renderFocus();

    expectShownTask('In focus', 'Essay');
  });

  it('follows the same link again', async () => {
    await renderFocus();
    await openUrl('dueline://focus?taskId=slides');
    await pressButton('Switch task');
    await pressControl('radio', 'Essay');

    await openUrl('dueline://focus?taskId=slides');

    expectShownTask('In focus', 'Slides');
  });

  it.each([
    ['another tab', () => pressTab('Timeline'), () => pressTab('Focus')],
    ['the editor', () => pressButton(/^Edit /), () => pressButton('Cancel')],
  ])(
    'does not follow the link again on return from %s',
    async (_screenName, leaveFocus, returnToFocus) => {
      await renderFocus();
      await pressButton('Switch task');
      await pressControl('radio', 'Slides');

      await leaveFocus();
      await returnToFocus();

      expectShownTask('In focus', 'Slides');
    },
  );

  it('does not pass the id of a link on to a new task', async () => {
    await renderFocus();
    await openUrl('dueline://focus?taskId=slides');
    await pressTab('Timeline');

    await pressButton('Add deadline');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });

  it('closes an editor that has no changes', async () => {
    await renderApp({ tasks: [essay, slides] });
    await pressButton('Essay');

    await openUrl('dueline://focus?taskId=slides');

    expectShownTask('In focus', 'Slides');
  });

  it.each([
    ['claim', 'That task is already done'],
    ['missing', 'That task is no longer here'],
  ])('gives a notice and keeps the focus for id "%s"', async (taskId, expectedNotice) => {
    await renderFocus();

    await openUrl(`dueline://focus?taskId=${taskId}`);

    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
    expectShownTask('In focus', 'Essay');
  });
});

describe('countdown', () => {
  it('shows the share of time used since creation', async () => {
    await renderFocus();

    expect(screen.getByRole('timer')).toHaveAccessibleName('2 days left, 33% of time used');
  });

  it('starts counting seconds in the final hour', async () => {
    await renderFocus({ deadlineUtc: getInstantFromNow(61 * MINUTE_MS) });
    expect(screen.getByText('1h 1m')).toBeOnTheScreen();

    await advanceClock(MINUTE_MS);
    await advanceClock(8 * SECOND_MS);

    expect(screen.getByText('59:52')).toBeOnTheScreen();
  });

  it('shows a full ring for a task created after its deadline', async () => {
    await renderFocus({
      deadlineUtc: getInstantFromNow(-3 * HOUR_MS),
      createdAt: getInstantFromNow(-HOUR_MS),
    });

    expect(screen.getByRole('timer')).toHaveAccessibleName('overdue by 3 hours, 100% of time used');
  });

  it('does not tick while the tab is hidden', async () => {
    await renderFocus({ deadlineUtc: getInstantFromNow(30 * MINUTE_MS) });
    await pressTab('Settings');

    await advanceClock(2 * MINUTE_MS);

    expect(screen.getByText('30:00', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('opens the editor from the title', async () => {
    await renderFocus();

    await pressButton(/^Edit Essay/);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Essay');
  });

  it('updates the countdown after Postpone', async () => {
    await renderFocus();

    await pressButton('Postpone');
    await pressButton('+1d');

    expect(screen.getByText('3d')).toBeOnTheScreen();
  });

  it('completes the offered task in one tap', async () => {
    await renderApp({ tasks: [essay, slides] });
    await pressTab('Focus');

    await pressButton('Done');

    expectShownTask('Nearest deadline', 'Slides');
  });
});

it('closes the task picker when the last open task is completed elsewhere', async () => {
  const { store } = await renderFocus();
  await pressButton('Switch task');

  await emitExternalEvent(() =>
    ['essay', 'slides'].forEach((id) => store.actions.completeTask(id)),
  );

  expect(screen.getByRole('button', { name: 'Add a deadline' })).toBeOnTheScreen();
});
