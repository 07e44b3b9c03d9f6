import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/time/instant';
import { RowHighlight } from '@/features/timeline/row-highlight';
import { HIGHLIGHT_DURATION_MS } from '@/features/timeline/use-revealed-task';
import { revealTask } from '@/hooks/reveal-task';

import { createTaskFixture, getInstantFromNow } from '../support/fixtures';
import { advanceClock, emitExternalEvent, renderApp } from '../support/render-app';
import { enterText, listRowTitles, pressButton, pressTab } from '../support/user-actions';

const task = createTaskFixture();

it('leaves Done to reveal an open task', async () => {
  await renderApp({ tasks: [task] });
  await pressTab('Done');

  await emitExternalEvent(() => revealTask(task.id));

  expect(listRowTitles()).toEqual(['Report']);
});

it('closes a search that hides the task', async () => {
  await renderApp({ tasks: [task] });
  await pressButton('Search');
  enterText('Search tasks', 'dentist');

  await emitExternalEvent(() => revealTask(task.id));

  expect(listRowTitles()).toEqual(['Report']);
});

it('unfolds the overdue tasks to reveal an older one', async () => {
  const tasks = [4, 3, 2, 1].map((days) =>
    createTaskFixture({ title: `Late ${days}`, deadlineUtc: getInstantFromNow(-days * DAY_MS) }),
  );
  await renderApp({ tasks });

  await emitExternalEvent(() => revealTask(tasks[0].id));

  expect(listRowTitles()).toContain('Late 4');
});

it('shows the archive to reveal an archived task', async () => {
  const archivedTask = createTaskFixture({
    status: 'done',
    completedAt: getInstantFromNow(-90 * DAY_MS),
  });
  await renderApp({ tasks: [archivedTask] });

  await emitExternalEvent(() => revealTask(archivedTask.id));

  expect(listRowTitles()).toEqual(['Report']);
});

it('highlights the row briefly', async () => {
  await renderApp({ tasks: [task] });

  await emitExternalEvent(() => revealTask(task.id));
  expect(screen.UNSAFE_queryAllByType(RowHighlight)).toHaveLength(1);

  await advanceClock(HIGHLIGHT_DURATION_MS);
  expect(screen.UNSAFE_queryAllByType(RowHighlight)).toHaveLength(0);
});
