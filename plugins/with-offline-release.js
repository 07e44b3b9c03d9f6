const path = require('node:path');

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': [
      { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
    ],
  },
};

/**
 * Removes Android's INTERNET permission from release builds. `blockedPermissions` would remove it
 * from debug builds too, and those load their bundle from Metro.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withOfflineRelease = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const manifestPath = path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml');
      await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, RELEASE_MANIFEST);
      return modConfig;
    },
  ]);

module.exports = withOfflineRelease;
