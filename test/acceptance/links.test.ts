import { screen } from '@testing-library/react-native';

import { ROUTE_TABLE } from '@/domain/links';

import { createTaskFixture } from '../support/fixtures';
import { advanceClock, renderApp } from '../support/render-app';
import { enterText, openUrl, pressButton, pressTab } from '../support/user-actions';

const tasks = [
  createTaskFixture({ id: 'essay', title: 'Essay' }),
  createTaskFixture({ id: 'invoice', title: 'Invoice', status: 'done' }),
];

it.each(Object.values(ROUTE_TABLE))(
  'a link to $pathname with repeated parameters opens a screen',
  async ({ pathname, paramNames }) => {
    const query = paramNames.map((name) => `${name}=essay&${name}=invoice`).join('&');

    await renderApp({ tasks, launchUrl: `dueline:/${pathname}?${query}` });

    expect(screen.queryByText(/Something went wrong|That link doesn’t work/)).toBeNull();
    expect(screen.getAllByRole('button')).not.toEqual([]);
  },
);

it('a link with two task ids edits the first', async () => {
  await renderApp({ tasks, launchUrl: 'dueline://editor?taskId=essay&taskId=invoice' });

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Essay');
});

it('a link with two task ids focuses the first', async () => {
  const { store } = await renderApp({
    tasks,
    launchUrl: 'dueline://focus?taskId=essay&taskId=invoice',
  });

  expect(store.getState().focus.taskId).toBe('essay');
});

it.each(['invoice', 'unknown'])('a link to task "%s" keeps the current focus', async (taskId) => {
  const { store } = await renderApp({ tasks, launchUrl: 'dueline://focus?taskId=essay' });

  await openUrl(`dueline://focus?taskId=${taskId}`);

  expect(store.getState().focus.taskId).toBe('essay');
});

describe('a link over a review that covers an edited task', () => {
  beforeEach(async () => {
    await renderApp({ tasks });
    await pressButton('Add deadline');
    enterText('Notes', 'Ask about the format');
    enterText('Title', 'Quiz: Feb 1\nExam: Feb 8');
    await advanceClock();
    await advanceClock();
    await openUrl('dueline://focus?taskId=essay');
  });

  it('is followed after Discard', async () => {
    await pressButton('Discard');

    expect(screen.getByText('In focus')).toBeOnTheScreen();
  });

  it('leaves the review open after "Keep editing"', async () => {
    await pressButton('Keep editing');

    expect(screen.getByRole('button', { name: 'Add 2 deadlines' })).toBeOnTheScreen();
  });
});

it('saving a task that a link started over an edited preset form returns to that form', async () => {
  await renderApp({ launchUrl: 'dueline://presets' });
  await pressButton('Add preset');
  enterText('Name', 'Start drafting');
  await openUrl('dueline://editor');
  enterText('Title', 'Quiz tomorrow');

  await pressButton('Save');
  await advanceClock();
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Start drafting');
});

it('Discard follows a link that arrived over an edited preset form', async () => {
  await renderApp({ tasks });
  await pressTab('Settings');
  await pressButton(/presets/i);
  await pressButton('Add preset');
  enterText('Name', 'Start drafting');
  await openUrl('dueline://focus?taskId=essay');

  await pressButton('Discard');

  expect(screen.getByRole('button', { name: /^Edit Essay/ })).toBeOnTheScreen();
});

it.each(['Timeline', 'Focus', 'Settings'])(
  'the add button opens the editor from %s',
  async (tab) => {
    await renderApp({ tasks });
    await pressTab(tab);

    await pressButton('Add deadline');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  },
);
