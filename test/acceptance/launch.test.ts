import { screen } from '@testing-library/react-native';

import { TASK_KEY_PREFIX } from '@/store/storage-format';

import { createFakeServices } from '../support/fake-services';
import { createTaskFixture } from '../support/fixtures';
import { advanceClock, renderApp, emitExternalEvent } from '../support/render-app';
import {
  addTask,
  enterText,
  listRowTitles,
  pressButton,
  tapCircles,
} from '../support/user-actions';

const tasks = [createTaskFixture()];

describe('storage', () => {
  it('opens the data on Retry after a failed read', async () => {
    const services = createFakeServices({ tasks });
    services.storage.shouldFailReads = true;
    await renderApp({ services });
    expect(screen.getByText('Couldn’t open your deadlines')).toBeOnTheScreen();

    services.storage.shouldFailReads = false;
    await pressButton('Retry');

    expect(listRowTitles()).toEqual(['Report']);
  });

  it('reports an invalid record and opens the others', async () => {
    const services = createFakeServices({ tasks });
    services.storage.values.set(`${TASK_KEY_PREFIX}damaged`, '{"schemaVersion":1,"ti');

    await renderApp({ services });

    expect(screen.getByText('Couldn’t read 1 saved item')).toBeOnTheScreen();
    expect(listRowTitles()).toEqual(['Report']);
  });

  it('shows a toast after a failed write and keeps the task on screen', async () => {
    const { storage } = await renderApp();
    storage.shouldFailWrites = true;

    await addTask({ title: 'Essay' });

    expect(screen.getByText('Couldn’t save to this device')).toBeOnTheScreen();
    expect(listRowTitles()).toEqual(['Essay']);
  });

  it('reports a failed write only after Undo has been offered', async () => {
    const { storage } = await renderApp({ tasks, cloudMode: null });
    storage.shouldFailWrites = true;

    await tapCircles('Report');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();

    await advanceClock(5000);
    expect(screen.getByText('Couldn’t save to this device')).toBeOnTheScreen();
  });

  it('saves a failed write on the next foreground', async () => {
    const { storage, device, restartApp } = await renderApp({ cloudMode: null });
    storage.shouldFailWrites = true;
    await addTask({ title: 'Essay' });

    storage.shouldFailWrites = false;
    await emitExternalEvent(() => device.enterForeground());
    await restartApp();

    expect(listRowTitles()).toEqual(['Essay']);
  });
});

it('recovers from a render error with Retry', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  const groupingSpy = jest
    .spyOn(require('@/domain/tasks/task-groups'), 'groupOpenTasks')
    .mockImplementation(() => {
      throw new Error('Simulated render error');
    });
  await renderApp({ tasks });
  groupingSpy.mockRestore();
  consoleSpy.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(listRowTitles()).toEqual(['Report']);
});

it('leads from an unknown link to the Timeline', async () => {
  await renderApp({ tasks, launchUrl: 'dueline://no-such-screen' });

  await pressButton('Go to Timeline');

  expect(listRowTitles()).toEqual(['Report']);
});

it('returns to the Timeline from an editor opened by the empty widget', async () => {
  await renderApp({ launchUrl: 'dueline://editor' });

  enterText('Title', 'Essay');
  await pressButton('Save');

  expect(listRowTitles()).toEqual(['Essay']);
});
