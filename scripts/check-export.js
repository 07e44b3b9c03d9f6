const assert = require('node:assert/strict');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { after, before, describe, it } = require('node:test');

const { buildReleaseBundle, HAS_HERMES_COMPILER } = require('./release-bundle');

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e)\//;
const MAX_IOS_BYTECODE_BYTES = 5_600_000;

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'dueline-export-'));
const bundlesByPlatform = {};

before(() => {
  const format = HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript';
  for (const platform of PLATFORMS) {
    const bundle = buildReleaseBundle(platform, outputDirectory);
    bundlesByPlatform[platform] = bundle;
    console.log(`${platform} bundle: ${(bundle.sizeBytes / 1_000_000).toFixed(2)} MB of ${format}`);
  }
});
after(() => fs.rmSync(outputDirectory, { recursive: true, force: true }));

describe('production export', () => {
  for (const platform of PLATFORMS) {
    // This also confirms the path format that DEVELOPMENT_SOURCE_PATTERN relies on.
    it(`includes index.ts and the root layout on ${platform}`, () => {
      const { sources } = bundlesByPlatform[platform];

      assert.ok(sources.includes('/index.ts'));
      assert.ok(sources.includes('/src/app/_layout.tsx'));
    });

    it(`includes no file of dev/, test/ or e2e/ on ${platform}`, () => {
      const { sources } = bundlesByPlatform[platform];
      const unexpectedSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));

      assert.deepEqual(unexpectedSources, []);
    });
  }

  it('keeps the iOS bytecode within its size limit', { skip: !HAS_HERMES_COMPILER }, () => {
    const { sizeBytes } = bundlesByPlatform.ios;

    assert.ok(
      sizeBytes <= MAX_IOS_BYTECODE_BYTES,
      `The iOS bundle must be at most ${MAX_IOS_BYTECODE_BYTES} bytes, got ${sizeBytes}`,
    );
  });
});
