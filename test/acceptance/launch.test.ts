import { screen } from '@testing-library/react-native';

import { createTaskFixture } from '../support/fixtures';
import { renderApp, emitExternalEvent } from '../support/render-app';
import { enterText, listRowTitles, pressButton } from '../support/user-actions';

const tasks = [createTaskFixture()];

describe('a render error', () => {
  const renderError = new Error('Simulated render error');

  /** Fails every render of the tabs' layout until `launchApp` has finished. */
  async function failRender<T>(launchApp: () => Promise<T>) {
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
    const hookSpy = jest
      .spyOn(require('@/features/shell/use-storage-toasts'), 'useStorageToasts')
      .mockImplementation(() => {
        throw renderError;
      });
    const result = await launchApp();
    hookSpy.mockRestore();
    consoleSpy.mockRestore();
    return result;
  }

  it('clears with Retry', async () => {
    await failRender(() => renderApp({ tasks }));

    await pressButton('Retry');

    expect(listRowTitles()).toEqual(['Report']);
  });

  it('is logged', async () => {
    const { logger } = await failRender(() => renderApp({ tasks }));

    expect(logger.errors).toContainEqual(expect.objectContaining({ cause: renderError }));
  });

  it('does not call the deadlines safe while a change is unsaved', async () => {
    const { store, storage } = await failRender(() => renderApp({ tasks }));
    storage.shouldFailWrites = true;

    await emitExternalEvent(() => store.actions.completeTask(tasks[0].id));

    expect(screen.getByText('This screen couldn’t be shown.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export' })).toBeOnTheScreen();
  });
});

it('leads from an unknown link to the Timeline', async () => {
  await renderApp({ tasks, launchUrl: 'dueline://no-such-screen' });

  await pressButton('Go to Timeline');

  expect(listRowTitles()).toEqual(['Report']);
});

it('returns to the Timeline from an editor opened by the empty widget', async () => {
  await renderApp({ launchUrl: 'dueline://editor' });

  enterText('Title', 'Essay tomorrow');
  await pressButton('Save');

  expect(listRowTitles()).toEqual(['Essay']);
});
