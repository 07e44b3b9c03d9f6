import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/time/instant';

import { createTaskFixture, getInstantFromNow } from '../support/fixtures';
import { emitExternalEvent, renderApp } from '../support/render-app';
import { listRowTitles, pressButton, pressTab } from '../support/user-actions';

function createDeletedTask(title: string, ageDays: number) {
  const updatedAt = getInstantFromNow(-ageDays * DAY_MS);
  return createTaskFixture({
    title,
    notes: 'Private notes',
    deleted: true,
    createdAt: updatedAt,
    updatedAt,
  });
}

const deletedTask = createDeletedTask('Essay', 2);

async function openRecentlyDeleted(tasks) {
  const app = await renderApp({ tasks });
  await pressTab('Done');
  await pressButton(/^Recently deleted/);
  return app;
}

it('is reachable on a fresh install, and says that it is empty', async () => {
  await openRecentlyDeleted([]);

  expect(screen.getByText('Nothing deleted')).toBeOnTheScreen();
});

it('is counted at the end of Done', async () => {
  await renderApp({ tasks: [createTaskFixture({ status: 'done' }), deletedTask] });

  await pressTab('Done');

  expect(screen.getByRole('button', { name: 'Recently deleted, 1' })).toBeOnTheScreen();
});

it('says how long a task is kept', async () => {
  await openRecentlyDeleted([deletedTask]);

  expect(screen.getByText('Kept for 28 more days')).toBeOnTheScreen();
});

it('omits a task that was deleted over 30 days ago', async () => {
  await openRecentlyDeleted([createDeletedTask('Lease', 31)]);

  expect(screen.queryByText('Lease')).toBeNull();
});

it('restores a task to the Timeline', async () => {
  await openRecentlyDeleted([deletedTask]);

  await pressButton('Restore Essay');
  await pressButton('Done');
  await pressTab('Open');

  expect(listRowTitles()).toEqual(['Essay']);
});

it.each([
  ['Remove', false],
  ['Keep', true],
])('after "%s" in the removal dialog, keeping the text is %p', async (answer, isTextKept) => {
  const { store } = await openRecentlyDeleted([deletedTask]);

  await pressButton('Remove Essay for good');
  await pressButton(answer);

  expect(JSON.stringify(store.getState().taskRecords).includes('Private notes')).toBe(isTextKept);
});

it('says why Remove does nothing to a task that was restored elsewhere', async () => {
  const { store } = await openRecentlyDeleted([deletedTask]);
  await pressButton('Remove Essay for good');
  await emitExternalEvent(() => store.actions.undeleteTask(deletedTask.id));

  await pressButton('Remove');

  expect(screen.getByText('That task is already open')).toBeOnTheScreen();
});
