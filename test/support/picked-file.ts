import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Writes `text` at `uri` and has the next pick return it. The test must mock expo-document-picker. */
export function mockPickedFile(uri: string, text: string) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  const assets = [{ name: file.name, uri, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
  return file;
}
