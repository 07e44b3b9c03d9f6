const assert = require('node:assert/strict');
const { it } = require('node:test');

const { AndroidConfig } = require('expo/config-plugins');

const appConfig = require('../../app.config');
const packageJson = require('../../package.json');

const PACKAGE_PATH = appConfig.android.package.replaceAll('.', '/');
const MAIN_ACTIVITY_PATH = `android/app/src/main/java/${PACKAGE_PATH}/MainActivity.kt`;

/**
 * @param {import('../native-project').NativeProject} project
 * @returns {void}
 */
function checkAndroidProject(project) {
  it('requests exact alarms, vibration and the network only', async () => {
    const { requested } = await project.readPermissions('main');

    assert.deepEqual(requested, [
      'android.permission.INTERNET',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  it('blocks the storage, overlay, push and install referrer permissions', async () => {
    const { blocked } = await project.readPermissions('main');

    assert.deepEqual(blocked, [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ]);
  });

  it('blocks the network in release builds', async () => {
    const { blocked } = await project.readPermissions('release');

    assert.deepEqual(blocked, ['android.permission.INTERNET']);
  });

  it('registers the dueline scheme', async () => {
    const schemes = AndroidConfig.Scheme.getSchemesFromManifest(await project.readManifest('main'));

    assert.ok(schemes.includes('dueline'));
  });

  it('raises the AsyncStorage size limit', () => {
    const properties = project.readText('android/gradle.properties');

    assert.match(properties, /^AsyncStorage_db_size_in_MB=256$/m);
  });

  // Its work-runtime-ktx 2.7.1 and react-native-android-widget's work-runtime 2.8.1 define the
  // same classes, which fails the Gradle build.
  it('excludes expo-widgets from autolinking', () => {
    assert.ok(packageJson.expo?.autolinking?.android?.exclude?.includes('expo-widgets'));
  });

  it('requests SCHEDULE_EXACT_ALARM only up to API 32', async () => {
    const { manifest } = await project.readManifest('main');
    const permission = manifest['uses-permission'].find(
      ({ $: attributes }) =>
        attributes['android:name'] === 'android.permission.SCHEDULE_EXACT_ALARM',
    );

    assert.equal(permission.$['android:maxSdkVersion'], '32');
  });

  it('keeps a new intent in MainActivity', () => {
    const source = project.readText(MAIN_ACTIVITY_PATH);

    assert.match(source, /^import android\.content\.Intent$/m);
    assert.match(source, /fun onNewIntent\(intent: Intent\) \{\s+setIntent\(intent\)\s+super\./);
  });

  it('clears an old link before MainActivity is created', () => {
    const [, statements] = /fun onCreate\((.*?)super\.onCreate/s.exec(
      project.readText(MAIN_ACTIVITY_PATH),
    );

    assert.match(statements, /isFromHistory = .*FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY/);
    assert.match(
      statements,
      /if \(savedInstanceState != null \|\| isFromHistory\) intent\.data = null/,
    );
  });
}

module.exports = { checkAndroidProject };
