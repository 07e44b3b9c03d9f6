const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { runExpo } = require('./run-expo');

const REPOSITORY_ROOT = path.join(__dirname, '..');
/** React Native's Linux build of hermesc runs only on x64. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';
const COMPILER_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/**
 * @param {string} bundlePath
 * @returns {string} The path of the bytecode.
 */
function compileBytecode(bundlePath) {
  const packagePath = require.resolve('hermes-compiler/package.json', {
    paths: [require.resolve('react-native/package.json')],
  });
  const compilerPath = path.join(packagePath, '../hermesc', COMPILER_PATHS[process.platform]);
  const bytecodePath = `${bundlePath}.hbc`;
  const flags = ['-w', '-emit-binary', '-O', '-output-source-map'];
  execFileSync(compilerPath, [...flags, '-out', bytecodePath, bundlePath], { stdio: 'inherit' });
  return bytecodePath;
}

/**
 * Bundles and compiles the app with the commands and flags that Xcode and Gradle use for a release.
 * `expo export` minifies first, so its size differs from what ships.
 * @param {'ios' | 'android'} platform
 * @param {string} outputDirectory
 * @returns {{ sizeBytes: number, sources: string[] }} `sizeBytes` is that of the JavaScript when
 *   there is no Hermes compiler. In `sources`, "/" is the repository root.
 */
function buildReleaseBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const options = {
    '--platform': platform,
    '--entry-file': path.join(REPOSITORY_ROOT, 'index.ts'),
    '--dev': 'false',
    '--minify': 'false',
    '--bundle-output': bundlePath,
    '--sourcemap-output': sourceMapPath,
    '--assets-dest': path.join(outputDirectory, platform),
  };
  runExpo(['export:embed', ...Object.entries(options).flat()], REPOSITORY_ROOT);

  const shippedPath = HAS_HERMES_COMPILER ? compileBytecode(bundlePath) : bundlePath;
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  return { sizeBytes: fs.statSync(shippedPath).size, sources };
}

module.exports = { buildReleaseBundle, HAS_HERMES_COMPILER };
