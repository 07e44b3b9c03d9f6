import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time/instant';

import { shareExport } from '../support/export-actions';
import { createFakeServices } from '../support/fake-services';
import { createTaskFixture } from '../support/fixtures';
import { advanceClock, emitExternalEvent, renderApp } from '../support/render-app';
import { addTask, listRowTitles, pressTab } from '../support/user-actions';

const TOAST_TITLE = 'Couldn’t save to this device';
const NOTICE_PATTERN = /^Your latest changes aren’t saved on this device/;

async function addTaskWithFullStorage() {
  const app = await renderApp({ cloudMode: null });
  app.storage.shouldFailWrites = true;
  await addTask({ title: 'Essay' });
  return app;
}

describe('a change that fails to save', () => {
  it('shows a toast', async () => {
    await addTaskWithFullStorage();

    expect(screen.getByText(TOAST_TITLE)).toBeOnTheScreen();
  });

  it('stays on screen', async () => {
    await addTaskWithFullStorage();

    expect(listRowTitles()).toEqual(['Essay']);
  });

  it.each(['Timeline', 'Settings'])('can be exported from the notice in %s', async (tabName) => {
    const { fileTransfer } = await addTaskWithFullStorage();
    await pressTab(tabName);

    await shareExport('Export');

    expect(fileTransfer.sharedFiles[0].text).toContain('Essay');
  });

  it('shows no second toast when a retry fails', async () => {
    const { device } = await addTaskWithFullStorage();
    await advanceClock(MINUTE_MS);

    await emitExternalEvent(() => device.enterForeground());

    expect(screen.queryByText(TOAST_TITLE)).toBeNull();
  });

  it('is saved on the next foreground', async () => {
    const { storage, device, restartApp } = await addTaskWithFullStorage();

    storage.shouldFailWrites = false;
    await emitExternalEvent(() => device.enterForeground());
    await restartApp();

    expect(listRowTitles()).toEqual(['Essay']);
  });

  it('loses its notice once it is saved', async () => {
    const { storage, device } = await addTaskWithFullStorage();
    expect(screen.getByText(NOTICE_PATTERN)).toBeOnTheScreen();

    storage.shouldFailWrites = false;
    await emitExternalEvent(() => device.enterForeground());

    expect(screen.queryByText(NOTICE_PATTERN)).toBeNull();
  });
});

it('raises no alarm when only the time of a sync fails to save', async () => {
  const services = createFakeServices({ tasks: [createTaskFixture()], cloudMode: 'available' });
  services.storage.shouldFailWrites = true;

  const { store } = await renderApp({ services });
  await advanceClock(2000);

  expect(store.getState().syncMetadata.lastSyncAt).not.toBeNull();
  expect(screen.queryByText(TOAST_TITLE)).toBeNull();
  expect(screen.queryByText(NOTICE_PATTERN)).toBeNull();
});
