const assert = require('node:assert/strict');
const { after, before, describe, it } = require('node:test');

const { AndroidConfig, IOSConfig } = require('expo/config-plugins');

const appConfig = require('../app.config');
const packageJson = require('../package.json');
const { NativeProject } = require('./native-project');

const APP_ID = appConfig.ios.bundleIdentifier;
const APP_TARGET = 'Dueline';
const WIDGET_TARGET = 'ExpoWidgetsTarget';
const APP_ENTITLEMENTS_PATH = `ios/${APP_TARGET}/${APP_TARGET}.entitlements`;
const APP_INFO_PATH = `ios/${APP_TARGET}/Info.plist`;
const ANDROID_WIDGETS = [
  { name: 'NextDeadline', columnCount: 2 },
  { name: 'UpcomingDeadlines', columnCount: 4 },
];

const project = new NativeProject();
before(() => project.generateFiles());
after(() => project.removeFiles());

describe('iOS project', () => {
  it('embeds the widget extension and no other', () => {
    assert.deepEqual(project.listBuildFiles(APP_TARGET, 'PBXCopyFilesBuildPhase'), [
      `${WIDGET_TARGET}.appex in Embed Foundation Extensions`,
    ]);
  });

  it('offers DeadlinesWidget in the small and medium families', () => {
    const source = project.readText(`ios/${WIDGET_TARGET}/DeadlinesWidget.swift`);

    assert.match(source, /supportedFamilies\(\[\.systemSmall, \.systemMedium\]\)/);
  });

  for (const target of [APP_TARGET, WIDGET_TARGET]) {
    it(`adds ${target} to the app group`, () => {
      const entitlements = project.readPlist(`ios/${target}/${target}.entitlements`);
      const info = project.readPlist(`ios/${target}/Info.plist`);

      assert.deepEqual(entitlements['com.apple.security.application-groups'], [`group.${APP_ID}`]);
      assert.equal(info.ExpoWidgetsAppGroupIdentifier, `group.${APP_ID}`);
    });

    it(`bundles a privacy manifest in ${target} that declares no data collection`, () => {
      const resources = project.listBuildFiles(target, 'PBXResourcesBuildPhase');
      const manifest = project.readPlist(`ios/${target}/PrivacyInfo.xcprivacy`);

      assert.ok(resources.includes('PrivacyInfo.xcprivacy in Resources'));
      assert.equal(manifest.NSPrivacyTracking, false);
      assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
    });
  }

  it('has the entitlements for iCloud documents and key-value storage', () => {
    const entitlements = project.readPlist(APP_ENTITLEMENTS_PATH);
    const expectedEntitlements = {
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      'com.apple.developer.icloud-container-identifiers': [`iCloud.${APP_ID}`],
      'com.apple.developer.ubiquity-container-identifiers': [`iCloud.${APP_ID}`],
      'com.apple.developer.ubiquity-kvstore-identifier': `$(TeamIdentifierPrefix)${APP_ID}`,
    };

    for (const [key, expectedValue] of Object.entries(expectedEntitlements)) {
      assert.deepEqual(entitlements[key], expectedValue);
    }
  });

  it('has no push entitlement', () => {
    assert.equal(project.readPlist(APP_ENTITLEMENTS_PATH)['aps-environment'], undefined);
  });

  it('does not declare Live Activities', () => {
    assert.equal(project.readPlist(APP_INFO_PATH).NSSupportsLiveActivities, undefined);
  });

  it('registers the dueline scheme', () => {
    const schemes = IOSConfig.Scheme.getSchemesFromPlist(project.readPlist(APP_INFO_PATH));

    assert.ok(schemes.includes('dueline'));
  });

  it('includes AsyncStorage in device backups', () => {
    assert.equal(project.readPlist(APP_INFO_PATH).RCTAsyncStorageExcludeFromBackup, false);
  });
});

describe('Android project', () => {
  for (const { name, columnCount } of ANDROID_WIDGETS) {
    const providerPath = `android/app/src/main/res/xml/widgetprovider_${name.toLowerCase()}.xml`;

    it(`registers the ${name} widget receiver`, async () => {
      const manifest = await project.readManifest('main');
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
      const receiverNames = application.receiver.map((receiver) => receiver.$['android:name']);

      assert.ok(receiverNames.includes(`.widget.${name}`));
    });

    it(`sizes ${name} at ${columnCount}×2 cells`, async () => {
      const { 'appwidget-provider': provider } = await project.readXml(providerPath);

      assert.equal(provider.$['android:targetCellWidth'], String(columnCount));
      assert.equal(provider.$['android:targetCellHeight'], '2');
    });

    it(`updates ${name} every 30 minutes`, async () => {
      const { 'appwidget-provider': provider } = await project.readXml(providerPath);

      assert.equal(provider.$['android:updatePeriodMillis'], '1800000');
    });
  }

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
});
