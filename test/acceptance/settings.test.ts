import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/time/instant';

import { createTaskFixture, getInstantFromNow } from '../support/fixtures';
import { renderApp } from '../support/render-app';
import { fillNewTask, pressButton, pressControl, pressTab } from '../support/user-actions';

const task = createTaskFixture({
  deadlineUtc: '2027-01-14T22:00:00.000Z',
  timeZone: 'Europe/Berlin',
  reminderOffsetsMinutes: [0],
});

function renderSettings(tasks = []) {
  return renderApp({ tasks, launchUrl: 'dueline://settings' });
}

it('shows the task’s zone first when chosen', async () => {
  await renderSettings([task]);

  await pressButton('Show first');
  await pressControl('radio', 'Task’s time zone');
  await pressTab('Timeline');

  expect(screen.getByText('Thu 23:00 Berlin · 17:00 local')).toBeOnTheScreen();
});

it('archives done tasks after the chosen period', async () => {
  await renderSettings([{ ...task, status: 'done', completedAt: getInstantFromNow(-2 * DAY_MS) }]);

  await pressButton('Archive done tasks');
  await pressControl('radio', 'After 1 day');
  await pressTab('Timeline');
  await pressTab('Done');

  expect(screen.getByRole('button', { name: 'Show 1 archived' })).toBeOnTheScreen();
});

it('gives new tasks the chosen default reminders', async () => {
  await renderSettings();

  await pressButton('Default reminders');
  await pressControl('checkbox', '2 hours before');
  await pressButton('Done');
  await pressTab('Timeline');
  await fillNewTask({ title: 'Essay' });

  expect(screen.getByRole('checkbox', { name: '2 hours before' })).not.toBeChecked();
});
