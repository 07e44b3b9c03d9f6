const assert = require('node:assert/strict');
const { it } = require('node:test');

const { IOSConfig } = require('expo/config-plugins');

const appConfig = require('../../app.config');

const APP_ID = appConfig.ios.bundleIdentifier;
const APP_TARGET = 'Dueline';
const WIDGET_TARGET = 'ExpoWidgetsTarget';
const APP_ENTITLEMENTS_PATH = `ios/${APP_TARGET}/${APP_TARGET}.entitlements`;
const APP_INFO_PATH = `ios/${APP_TARGET}/Info.plist`;

/**
 * @param {import('../native-project').NativeProject} project
 * @returns {void}
 */
function checkIosProject(project) {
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

  it("declares Expo's scene delegate", () => {
    const { UISceneConfigurations } = project.readPlist(APP_INFO_PATH).UIApplicationSceneManifest;
    const [configuration] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;

    assert.equal(configuration.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
  });

  it('leaves the start of React Native to the scene delegate', () => {
    const source = project.readText(`ios/${APP_TARGET}/AppDelegate.swift`);

    assert.match(source, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
    assert.doesNotMatch(source, /startReactNative/);
  });

  it('sets SOURCEMAP_FILE for releases, which strips the debug data from the bytecode', () => {
    const { SOURCEMAP_FILE } = project.readReleaseSettings(APP_TARGET);

    assert.equal(SOURCEMAP_FILE, '"$(DERIVED_FILE_DIR)/main.jsbundle.map"');
  });
}

module.exports = { checkIosProject };
