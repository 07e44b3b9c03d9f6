const fs = require('node:fs');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

const LIBRARY_PROVIDER = 'com.reactnativeandroidwidget.RNWidgetImageProvider';
const APP_PROVIDER = 'com.dueline.widget.PrivateWidgetImageProvider';
/** The library builds each picture's URI with this authority. */
const AUTHORITY = '${applicationId}.rnwidget.imageprovider';
const SOURCE_PATH = path.join(__dirname, 'android', 'PrivateWidgetImageProvider.java');

const HOME_CATEGORY = 'android.intent.category.HOME';
/** Without this query, Android 11 and later would hide launchers from the provider's lookup. */
const LAUNCHER_QUERY = {
  action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
  category: [{ $: { 'android:name': HOME_CATEGORY } }],
};

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withProviderSource = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const sourceRoot = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/java');
      fs.cpSync(SOURCE_PATH, `${path.join(sourceRoot, ...APP_PROVIDER.split('.'))}.java`);
      return modConfig;
    },
  ]);

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withProviderDeclaration = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifestFile = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestFile);
    const providers = application.provider ?? [];
    // A prebuild without --clean starts from the previous output.
    if (providers.some((provider) => provider.$['android:name'] === APP_PROVIDER)) return modConfig;

    const attributes = { 'android:authorities': AUTHORITY };
    application.provider = [
      ...providers,
      { $: { 'android:name': LIBRARY_PROVIDER, ...attributes, 'tools:node': 'remove' } },
      { $: { 'android:name': APP_PROVIDER, ...attributes, 'android:exported': 'true' } },
    ];
    const { manifest } = manifestFile;
    manifest.queries = [...(manifest.queries ?? []), { intent: [LAUNCHER_QUERY] }];
    return modConfig;
  });

/**
 * Replaces react-native-android-widget's image provider, from which any app can read the widget's
 * picture, with `android/PrivateWidgetImageProvider.java`.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withPrivateWidgetImages = (config) =>
  withPlugins(config, [withProviderSource, withProviderDeclaration]);

module.exports = withPrivateWidgetImages;
