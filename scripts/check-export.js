const assert = require('node:assert/strict');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { after, before, describe, it } = require('node:test');

const { runExpo } = require('./run-expo');

const REPOSITORY_ROOT = path.join(__dirname, '..');
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e)\//;
const MAX_IOS_BYTECODE_BYTES = 6_000_000;

/** React Native's Linux build of hermesc runs only on x64. */
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'dueline-export-'));

/** @returns {void} */
function exportBundles() {
  const cliArguments = ['export', '--source-maps', '--output-dir', outputDirectory];
  for (const platform of PLATFORMS) cliArguments.push('--platform', platform);
  if (!hasHermesCompiler) cliArguments.push('--no-bytecode');
  runExpo(cliArguments, REPOSITORY_ROOT);
}

/**
 * @param {string} platform
 * @returns {{ sizeBytes: number, sources: string[] }} In `sources`, "/" is the repository root.
 */
function readBundle(platform) {
  const metadata = JSON.parse(fs.readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  return { sizeBytes: fs.statSync(bundlePath).size, sources };
}

/** @returns {void} */
function printBundleSizes() {
  const format = hasHermesCompiler ? 'Hermes bytecode' : 'JavaScript';
  for (const platform of PLATFORMS) {
    const sizeMegabytes = readBundle(platform).sizeBytes / 1_000_000;
    console.log(`${platform} bundle: ${sizeMegabytes.toFixed(2)} MB of ${format}`);
  }
}

before(() => {
  exportBundles();
  printBundleSizes();
});
after(() => fs.rmSync(outputDirectory, { recursive: true, force: true }));

describe('production export', () => {
  for (const platform of PLATFORMS) {
    // This also confirms the path format that DEVELOPMENT_SOURCE_PATTERN relies on.
    it(`includes index.ts and the root layout on ${platform}`, () => {
      const { sources } = readBundle(platform);

      assert.ok(sources.includes('/index.ts'));
      assert.ok(sources.includes('/src/app/_layout.tsx'));
    });

    it(`includes no file of dev/, test/ or e2e/ on ${platform}`, () => {
      const { sources } = readBundle(platform);
      const unexpectedSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));

      assert.deepEqual(unexpectedSources, []);
    });
  }

  it('keeps the iOS bytecode within its size limit', { skip: !hasHermesCompiler }, () => {
    const { sizeBytes } = readBundle('ios');

    assert.ok(
      sizeBytes <= MAX_IOS_BYTECODE_BYTES,
      `The iOS bundle must be at most ${MAX_IOS_BYTECODE_BYTES} bytes, got ${sizeBytes}`,
    );
  });
});
