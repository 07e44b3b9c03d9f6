const { execFileSync } = require('node:child_process');

/**
 * Runs the Expo CLI without network access or prompts. Throws if it exits with an error.
 * @param {string[]} cliArguments
 * @param {string} projectDirectory
 * @returns {void}
 */
function runExpo(cliArguments, projectDirectory) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

module.exports = { runExpo };
