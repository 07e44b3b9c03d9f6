import { getDocumentAsync } from 'expo-document-picker';

import { pickFile } from './expo-picked-file';
import { mockPickedFile } from '../../test/support/picked-file';

// jest-expo runs expo-file-system over the in-memory native module that the package ships.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const IOS_COPY_URI = 'file:///app/tmp/com.dueline.app-Inbox/term.ics';
const ANDROID_ORIGINAL_URI = 'content://documents/document/term.ics';

it('returns the name and text of a file at the size limit', async () => {
  mockPickedFile(IOS_COPY_URI, 'Café');

  expect(await pickFile({ maxSizeBytes: 5 })).toEqual({
    status: 'read',
    name: 'term.ics',
    text: 'Café',
  });
});

it('refuses a file over the size limit', async () => {
  mockPickedFile(IOS_COPY_URI, 'Café');

  expect(await pickFile({ maxSizeBytes: 4 })).toEqual({ status: 'too-large', name: 'term.ics' });
});

it('reads a larger file whose first kilobyte exempts it', async () => {
  const text = 'x'.repeat(2000);
  mockPickedFile(IOS_COPY_URI, text);
  const isExemptFromLimit = (headText: string) => headText === text.slice(0, 1024);

  expect(await pickFile({ maxSizeBytes: 4, isExemptFromLimit })).toMatchObject({ text });
});

it('reports that the user canceled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await pickFile({ maxSizeBytes: 4 })).toEqual({ status: 'canceled' });
});

it.each([
  ['read', 100],
  ['refused', 1],
])("deletes iOS's copy of a file that it %s", async (_outcome, maxSizeBytes) => {
  const copy = mockPickedFile(IOS_COPY_URI, 'Café');

  await pickFile({ maxSizeBytes });

  expect(copy.exists).toBe(false);
});

it("keeps the user's original on Android", async () => {
  const original = mockPickedFile(ANDROID_ORIGINAL_URI, 'Café');

  await pickFile({ maxSizeBytes: 100 });

  expect(original.exists).toBe(true);
});
