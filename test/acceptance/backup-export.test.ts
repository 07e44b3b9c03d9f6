import { fireEvent, screen } from '@testing-library/react-native';

import { parseBackup } from '@/domain/records/backup';

import { FakeFileTransfer } from '../../dev/fakes/fake-file-transfer';
import { shareExport } from '../support/export-actions';
import { createFakeServices } from '../support/fake-services';
import { createTaskFixture } from '../support/fixtures';
import { advanceClock, renderApp } from '../support/render-app';
import { pressButton } from '../support/user-actions';

const tasks = [createTaskFixture()];

function renderSettings(fileTransfer?: FakeFileTransfer) {
  const services = { ...createFakeServices({ tasks }), ...(fileTransfer && { fileTransfer }) };
  return renderApp({ services, launchUrl: 'dueline://settings' });
}

describe('sharing a backup', () => {
  it('sends a dated file with every task', async () => {
    const { fileTransfer } = await renderSettings();

    await shareExport('Export backup');

    const [{ name, text }] = fileTransfer.sharedFiles;
    expect(name).toBe('dueline-backup-2027-01-12.json');
    expect(parseBackup(text)).toMatchObject({ recordSet: { tasks } });
  });

  it('reports a failure', async () => {
    const { fileTransfer } = await renderSettings();
    fileTransfer.shouldFail = true;

    await shareExport('Export backup');

    expect(screen.getByText('Couldn’t export the backup')).toBeOnTheScreen();
  });

  it('logs the cause of a failure', async () => {
    const { fileTransfer, logger } = await renderSettings();
    fileTransfer.shouldFail = true;

    await shareExport('Export backup');

    expect(logger.errors).toMatchObject([{ cause: new Error('Simulated file transfer failure') }]);
  });

  it('works on a second try after a failure', async () => {
    const { fileTransfer } = await renderSettings();
    fileTransfer.shouldFail = true;
    await shareExport('Export backup');

    fileTransfer.shouldFail = false;
    await shareExport('Export backup');

    expect(fileTransfer.sharedFiles).toHaveLength(1);
  });

  it('opens no picker while the share sheet is open', async () => {
    const { fileTransfer } = await renderSettings();
    jest.spyOn(fileTransfer, 'shareFile').mockReturnValue(new Promise(() => {}));
    const pickSpy = jest.spyOn(fileTransfer, 'pickFile');
    await shareExport('Export backup');

    fireEvent.press(screen.getByRole('button', { name: 'Restore from backup' }));
    await advanceClock();

    expect(pickSpy).not.toHaveBeenCalled();
  });
});

describe('saving a backup to the device', () => {
  async function saveBackup(options: Partial<FakeFileTransfer> = {}) {
    const fileTransfer = Object.assign(new FakeFileTransfer({ canSave: true }), options);
    await renderSettings(fileTransfer);
    await pressButton('Export backup');
    await pressButton(/^Save to this device/);
    return fileTransfer;
  }

  it('writes every task', async () => {
    const { savedFiles } = await saveBackup();

    expect(parseBackup(savedFiles[0].text)).toMatchObject({ recordSet: { tasks } });
  });

  it('confirms the save', async () => {
    await saveBackup();

    expect(screen.getByText('Backup saved')).toBeOnTheScreen();
  });

  it('says nothing when the user cancels', async () => {
    await saveBackup({ shouldCancelSave: true });

    expect(screen.queryByText(/Backup saved|Couldn’t export/)).toBeNull();
  });

  it('reports a failure', async () => {
    await saveBackup({ shouldFail: true });

    expect(screen.getByText('Couldn’t export the backup')).toBeOnTheScreen();
  });
});
