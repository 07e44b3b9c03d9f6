import { screen } from '@testing-library/react-native';

import { serializeBackup } from '@/domain/records/backup';
import { TASK_KEY_PREFIX } from '@/store/storage-format';

import { shareExport } from '../support/export-actions';
import { createFakeServices } from '../support/fake-services';
import { createTaskFixture, NOW_MS } from '../support/fixtures';
import { renderApp } from '../support/render-app';
import { listRowTitles, pressButton, pressTab } from '../support/user-actions';

const essay = createTaskFixture({ id: 'essay', title: 'Essay' });
const ESSAY_KEY = TASK_KEY_PREFIX + essay.id;

function createServices() {
  return createFakeServices({ tasks: [createTaskFixture(), essay], cloudMode: null });
}

describe('storage that cannot be read', () => {
  function launchApp() {
    const services = createServices();
    services.storage.shouldFailReads = true;
    return renderApp({ services });
  }

  it('opens on Retry once it can', async () => {
    const { storage } = await launchApp();

    storage.shouldFailReads = false;
    await pressButton('Retry');

    expect(listRowTitles()).toHaveLength(2);
  });

  it('says when Retry did not help', async () => {
    await launchApp();

    await pressButton('Retry');

    expect(screen.getByText(/Retrying didn’t help/)).toBeOnTheScreen();
  });

  it('offers no way to open without it', async () => {
    await launchApp();

    expect(screen.queryByRole('button', { name: 'Open the rest' })).toBeNull();
  });

  it('is logged with its cause', async () => {
    const { logger } = await launchApp();

    expect(logger.errors).toMatchObject([{ cause: { message: expect.stringMatching(/read/) } }]);
  });
});

describe('one value that cannot be read', () => {
  async function launchAndSkip(dialogButtonName: 'Erase' | 'Cancel') {
    const services = createServices();
    services.storage.unreadableKeys.add(ESSAY_KEY);
    const app = await renderApp({ services });
    await pressButton('Open the rest');
    await pressButton(dialogButtonName);
    return app;
  }

  it('lets the other tasks open once the user agrees to erase it', async () => {
    await launchAndSkip('Erase');

    expect(listRowTitles()).toEqual(['Report']);
  });

  it('does not block the launch after that', async () => {
    const { restartApp } = await launchAndSkip('Erase');

    await restartApp();

    expect(listRowTitles()).toEqual(['Report']);
  });

  it('is untouched when the user cancels', async () => {
    const { storage, restartApp } = await launchAndSkip('Cancel');

    await restartApp(() => storage.unreadableKeys.clear());

    expect(listRowTitles()).toContain('Essay');
  });
});

describe('a damaged task', () => {
  const DAMAGED_TEXT = '{"schemaVersion":2,"title":"Ess';
  const NOTICE_PATTERN = /^1 saved item couldn’t be read/;

  function launchApp() {
    const services = createServices();
    services.storage.values.set(ESSAY_KEY, DAMAGED_TEXT);
    return renderApp({ services });
  }

  async function openRecoverySheet() {
    const app = await launchApp();
    await pressTab('Settings');
    await pressButton('Review');
    return app;
  }

  it('is reported while the others open', async () => {
    await launchApp();

    expect(screen.getByText('Couldn’t read 1 saved item')).toBeOnTheScreen();
    expect(listRowTitles()).toEqual(['Report']);
  });

  it('can be exported from Settings', async () => {
    const { fileTransfer } = await openRecoverySheet();

    await shareExport(/^Export copies/);

    expect(JSON.parse(fileTransfer.sharedFiles[0].text).copies).toEqual([
      { source: ESSAY_KEY, text: DAMAGED_TEXT },
    ]);
  });

  it('is gone from Settings after its removal and a restart', async () => {
    const { restartApp } = await openRecoverySheet();

    await pressButton(/^Remove copies/);
    await pressButton('Remove');
    await restartApp();
    await pressTab('Settings');

    expect(screen.queryByText(NOTICE_PATTERN)).toBeNull();
    expect(screen.queryByText('Recovery copies')).toBeNull();
  });

  it('reports a removal that fails', async () => {
    const { storage } = await openRecoverySheet();
    storage.shouldFailWrites = true;

    await pressButton(/^Remove copies/);
    await pressButton('Remove');

    expect(screen.getByText('Couldn’t remove the copies')).toBeOnTheScreen();
  });

  it('loses its notice when a restore replaces it', async () => {
    const { fileTransfer } = await launchApp();
    const text = serializeBackup({ tasks: [essay], presets: [] }, NOW_MS);
    fileTransfer.setPickedFile({ name: 'backup.json', text });
    await pressTab('Settings');
    expect(screen.getByText(NOTICE_PATTERN)).toBeOnTheScreen();

    await pressButton('Restore from backup');
    await pressButton('Restore');

    expect(screen.queryByText(NOTICE_PATTERN)).toBeNull();
  });
});
