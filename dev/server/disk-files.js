const fs = require('node:fs');
const path = require('node:path');

/**
 * Calls are synchronous inside, so a reader never sees a partly written file.
 *
 * @param {string} rootDirectory
 * @returns {import('../fakes/dev-files').DevFiles}
 */
function createDiskFiles(rootDirectory) {
  /** @param {string} relativePath */
  function resolvePath(relativePath) {
    const absolutePath = path.resolve(rootDirectory, relativePath);
    if (!absolutePath.startsWith(path.resolve(rootDirectory) + path.sep)) {
      throw new RangeError(`relativePath must be inside rootDirectory, got "${relativePath}"`);
    }
    return absolutePath;
  }

  return {
    async readFile(relativePath) {
      const filePath = resolvePath(relativePath);
      return fs.existsSync(filePath) ? fs.readFileSync(filePath, 'utf8') : null;
    },

    async writeFile(relativePath, text) {
      const filePath = resolvePath(relativePath);
      fs.mkdirSync(path.dirname(filePath), { recursive: true });
      fs.writeFileSync(filePath, text);
    },

    async deleteFile(relativePath) {
      fs.rmSync(resolvePath(relativePath), { force: true });
    },

    async listFiles(relativePath) {
      const directory = resolvePath(relativePath);
      if (!fs.existsSync(directory)) return [];
      return fs
        .readdirSync(directory, { withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => entry.name);
    },
  };
}

module.exports = { createDiskFiles };
