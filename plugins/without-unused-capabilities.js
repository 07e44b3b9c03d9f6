const { withEntitlementsPlist, withInfoPlist, withPlugins } = require('expo/config-plugins');

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withoutLiveActivities = (config) =>
  withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSSupportsLiveActivities;
    delete modConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return modConfig;
  });

/**
 * Removes the iOS capabilities that expo-notifications and expo-widgets add unconditionally.
 * Mods run in reverse order of `plugins`, so list this plugin before both.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withoutUnusedCapabilities = (config) =>
  withPlugins(config, [withoutPushEntitlement, withoutLiveActivities]);

module.exports = withoutUnusedCapabilities;
