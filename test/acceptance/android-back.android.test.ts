import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createTaskFixture } from '../support/fixtures';
import { emitExternalEvent, renderApp } from '../support/render-app';
import { enterText, getTaskRow, longPressRow, pressButton } from '../support/user-actions';

const tasks = [createTaskFixture()];

const pressBack = () => emitExternalEvent(() => DeviceEventEmitter.emit('hardwareBackPress'));

it('closes a sheet on the Timeline', async () => {
  await renderApp({ tasks });
  await longPressRow('Report');

  await pressBack();

  expect(getTaskRow('Report')).toBeOnTheScreen();
});

it('closes a sheet in the editor, and not the editor', async () => {
  await renderApp({ tasks });
  await pressButton('Report');
  await pressButton(/^Date, /);

  await pressBack();

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

it('dismisses a dialog without confirming it', async () => {
  const { store } = await renderApp({ tasks });
  await pressButton('Report');
  await pressButton('Delete');

  await pressBack();

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  expect(store.getState().taskRecords).toMatchObject([{ deleted: false }]);
});

it('closes the editor once its sheet has closed', async () => {
  await renderApp({ tasks });
  await pressButton('Report');
  await pressButton(/^Date, /);
  await pressBack();

  await pressBack();

  expect(getTaskRow('Report')).toBeOnTheScreen();
});

describe('in an edited form', () => {
  beforeEach(async () => {
    await renderApp({ tasks });
    await pressButton('Report');
    enterText('Title', 'Final report');
    await pressBack();
  });

  it('keeps the edit when pressed again on the question', async () => {
    await pressBack();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Final report');
  });

  it('closes the form after Discard', async () => {
    await pressButton('Discard');

    expect(getTaskRow('Report')).toBeOnTheScreen();
  });
});
