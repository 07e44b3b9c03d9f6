import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { ANDROID_RETENTION_MS, createExpoFileTransfer } from './expo-file-transfer';
import { FakeLogger } from '../../dev/fakes/fake-logger';

// jest-expo runs expo-file-system over the in-memory native module that the package ships.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BACKUP_FILE = { name: 'backup.json', text: '{"title":"Café"}' };

function createFileTransfer(platform: 'ios' | 'android', logger = new FakeLogger()) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createExpoFileTransfer(logger);
}

function getLastSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

function createCachedFile(directoryName: string) {
  const file = new File(Paths.cache, directoryName, 'backup.json');
  file.create({ intermediates: true, overwrite: true });
  return file;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('shareFile', () => {
  it('shares a file with the given name and text', async () => {
    await createFileTransfer('android').shareFile(BACKUP_FILE);

    const file = getLastSharedFile();
    expect({ name: file.name, text: await file.text() }).toEqual(BACKUP_FILE);
  });

  it('deletes the file when the sheet closes on iOS', async () => {
    await createFileTransfer('ios').shareFile(BACKUP_FILE);

    expect(getLastSharedFile().exists).toBe(false);
  });

  it('deletes the file when the sheet fails on iOS', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No view controller'));

    await expect(createFileTransfer('ios').shareFile(BACKUP_FILE)).rejects.toThrow('No view');

    expect(getLastSharedFile().exists).toBe(false);
  });

  it('deletes the file after the retention period on Android', async () => {
    await createFileTransfer('android').shareFile(BACKUP_FILE);

    jest.advanceTimersByTime(ANDROID_RETENTION_MS);

    expect(getLastSharedFile().exists).toBe(false);
  });

  it('gives a second export its own retention period on Android', async () => {
    const fileTransfer = createFileTransfer('android');
    await fileTransfer.shareFile(BACKUP_FILE);
    jest.advanceTimersByTime(ANDROID_RETENTION_MS - 1);

    await fileTransfer.shareFile({ ...BACKUP_FILE, text: 'second' });
    jest.advanceTimersByTime(ANDROID_RETENTION_MS - 1);

    expect(await getLastSharedFile().text()).toBe('second');
  });
});

describe('saveFile', () => {
  function mockPickedDirectory() {
    const directory = new Directory(Paths.document, 'Backups');
    directory.create({ overwrite: true });
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
    return directory;
  }

  it('is null on iOS', () => {
    expect(createFileTransfer('ios').saveFile).toBeNull();
  });

  it('writes the file to the chosen directory', async () => {
    const directory = mockPickedDirectory();

    await createFileTransfer('android').saveFile(BACKUP_FILE);

    expect(await new File(directory, 'backup.json').text()).toBe(BACKUP_FILE.text);
  });

  it('reports that the user canceled', async () => {
    const error = Object.assign(new Error('Canceled'), { code: 'ERR_PICKER_CANCELLED' });
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(error);

    expect(await createFileTransfer('android').saveFile(BACKUP_FILE)).toBe('canceled');
  });

  it('leaves no partial file after a failed write', async () => {
    const directory = mockPickedDirectory();
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('Disk full');
    });

    await expect(createFileTransfer('android').saveFile(BACKUP_FILE)).rejects.toThrow('Disk full');

    expect(directory.list()).toEqual([]);
  });
});

describe('removeCachedFiles', () => {
  it.each(['backup-export', 'DocumentPicker'])('deletes an old file in %s', (directoryName) => {
    const file = createCachedFile(directoryName);

    createFileTransfer('android').removeCachedFiles();

    expect(file.exists).toBe(false);
  });

  it('keeps a recent export until its retention period ends on Android', () => {
    const file = createCachedFile('backup-export');
    jest.setSystemTime(file.lastModified + ANDROID_RETENTION_MS - 1);

    createFileTransfer('android').removeCachedFiles();
    expect(file.exists).toBe(true);

    jest.advanceTimersByTime(1);
    expect(file.exists).toBe(false);
  });

  it('logs a failure instead of throwing', () => {
    const logger = new FakeLogger();
    const cause = new Error('I/O error');
    createCachedFile('DocumentPicker');
    jest.spyOn(Directory.prototype, 'delete').mockImplementation(() => {
      throw cause;
    });

    createFileTransfer('ios', logger).removeCachedFiles();

    expect(logger.errors).toMatchObject([{ cause }]);
  });
});
