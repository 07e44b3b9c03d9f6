const { withAndroidManifest } = require('expo/config-plugins');

/** USE_EXACT_ALARM exists from API 33, and takes over from SCHEDULE_EXACT_ALARM there. */
const PERMISSIONS = [
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
];

/**
 * Requests exact alarms, without which expo-notifications falls back to ones that Android may delay.
 * `android.permissions` cannot set `maxSdkVersion`.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withExactAlarms = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const names = PERMISSIONS.map((attributes) => attributes['android:name']);
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => !names.includes(permission.$['android:name']),
    );
    manifest['uses-permission'] = [...otherPermissions, ...PERMISSIONS.map(($) => ({ $ }))];
    return modConfig;
  });

module.exports = withExactAlarms;
