import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createDiskFiles } from '../../dev/server/disk-files';

const directories: string[] = [];

afterAll(() => directories.forEach((directory) => fs.rmSync(directory, { recursive: true })));

/** Returns files in a new directory, which is removed after the test file. */
export function createTemporaryFiles() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'dueline-test-'));
  directories.push(directory);
  return createDiskFiles(directory);
}
