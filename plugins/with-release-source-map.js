const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

/** react-native-xcode.sh deletes a map of this name from CONFIGURATION_BUILD_DIR when it is done. */
const SOURCE_MAP_PATH = '"$(DERIVED_FILE_DIR)/main.jsbundle.map"';

/**
 * Sets SOURCEMAP_FILE for iOS release builds. Only then does react-native-xcode.sh make Hermes move
 * its debug data out of the shipped bytecode and into a source map. Gradle does so by default.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withReleaseSourceMap = (config) =>
  withXcodeProject(config, (modConfig) => {
    const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(
      modConfig.modResults,
      { targetName: modConfig.modRequest.projectName, buildConfiguration: 'Release' },
    );
    buildSettings.SOURCEMAP_FILE = SOURCE_MAP_PATH;
    return modConfig;
  });

module.exports = withReleaseSourceMap;
