import { screen } from '@testing-library/react-native';

import { ROUTE_TABLE } from '@/domain/links';

import { createTaskFixture } from '../support/fixtures';
import { renderApp } from '../support/render-app';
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
