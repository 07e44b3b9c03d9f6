import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { expoBackupFiles } from './expo-backup-files';

// jest-expo runs expo-file-system over the in-memory native module that the package ships.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function getLastSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

/** Makes the picker copy a file into its cache directory and report no size. Returns the copy. */
function mockPickedFile(name: string, text: string) {
  const copy = new File(new Directory(Paths.cache, 'DocumentPicker'), `copy-of-${name}`);
  jest.mocked(getDocumentAsync).mockImplementationOnce(async () => {
    copy.create();
    copy.write(text);
    return { canceled: false, assets: [{ name, uri: copy.uri, lastModified: 0 }] };
  });
  return copy;
}

describe('shareFile', () => {
  it('shares a file with the given name and text', async () => {
    await expoBackupFiles.shareFile('backup.json', '{"title":"Café"}');

    expect(getLastSharedFile().name).toBe('backup.json');
    expect(await getLastSharedFile().text()).toBe('{"title":"Café"}');
  });

  it('deletes the previous export', async () => {
    await expoBackupFiles.shareFile('first.json', '{}');
    const firstFile = getLastSharedFile();

    await expoBackupFiles.shareFile('second.json', '{}');

    expect(firstFile.exists).toBe(false);
  });

  it('replaces an export of the same name', async () => {
    await expoBackupFiles.shareFile('backup.json', 'first');
    await expoBackupFiles.shareFile('backup.json', 'second');

    expect(await getLastSharedFile().text()).toBe('second');
  });

  it('rejects when the share sheet fails', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No activity'));

    await expect(expoBackupFiles.shareFile('backup.json', '{}')).rejects.toThrow('No activity');
  });
});

describe('pickFile', () => {
  it("returns the original name with the copy's size and text", async () => {
    mockPickedFile('backup.json', '{"a":1}');

    const pickedFile = await expoBackupFiles.pickFile();

    expect(pickedFile).toMatchObject({ name: 'backup.json', sizeBytes: 7 });
    expect(await pickedFile!.readText()).toBe('{"a":1}');
  });

  it('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });

    expect(await expoBackupFiles.pickFile()).toBeNull();
  });

  it('deletes the previous copy', async () => {
    const firstCopy = mockPickedFile('first.json', '{}');
    await expoBackupFiles.pickFile();
    mockPickedFile('second.json', '{}');

    await expoBackupFiles.pickFile();

    expect(firstCopy.exists).toBe(false);
  });
});
