const fs = require('node:fs');
const path = require('node:path');

const { default: plist } = require('@expo/plist');
const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const TARGET_NAME = 'ExpoWidgetsTarget';
const FILE_NAME = 'PrivacyInfo.xcprivacy';

/**
 * Adds `ios.privacyManifests` to the widget extension. It reads UserDefaults, and Apple requires a
 * manifest in each bundle that does. Mods run in reverse order of `plugins`, so list this plugin
 * before expo-widgets, which creates the target.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withWidgetPrivacyManifest = (config) =>
  withXcodeProject(config, (modConfig) => {
    const { ios, modRequest, modResults: project } = modConfig;
    const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME);

    const manifestPath = path.join(modRequest.platformProjectRoot, TARGET_NAME, FILE_NAME);
    fs.writeFileSync(manifestPath, plist.build(ios.privacyManifests));

    if (!target.buildPhases.some((phase) => phase.comment === 'Resources')) {
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    }
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project,
      targetUuid,
      groupName: TARGET_NAME,
      filepath: FILE_NAME,
      isBuildFile: true,
    });
    return modConfig;
  });

module.exports = withWidgetPrivacyManifest;
