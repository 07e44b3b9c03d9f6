const { version } = require('./package.json');

const APP_ID = 'com.dueline.app';
const APP_GROUP_ID = `group.${APP_ID}`;
const ICLOUD_CONTAINER_ID = `iCloud.${APP_ID}`;

/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 2;

const ICON_BACKGROUND_COLOR = '#12131A';
// This file cannot import TypeScript, so app.config.test.js compares these three with src/theme.
const LIGHT_BACKGROUND_COLOR = '#F7F7F8';
const DARK_BACKGROUND_COLOR = '#09090B';
const ACCENT_COLOR = '#1F4FEB';

/** The shortest period that Android allows. */
const WIDGET_UPDATE_PERIOD_MS = 30 * 60 * 1000;

const splashOptions = {
  image: './assets/splash-light.png',
  imageWidth: 160,
  backgroundColor: LIGHT_BACKGROUND_COLOR,
  dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND_COLOR },
};

const iosWidgetOptions = {
  bundleIdentifier: `${APP_ID}.widgets`,
  groupIdentifier: APP_GROUP_ID,
  widgets: [
    {
      name: 'DeadlinesWidget',
      displayName: 'Deadlines',
      description: 'See the time left on your nearest deadlines.',
      ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
    },
  ],
};

/** @type {import('react-native-android-widget').WithAndroidWidgetsParams} */
const androidWidgetOptions = {
  widgets: [
    {
      name: 'NextDeadline',
      label: 'Next deadline',
      description: 'See the time left on your nearest deadline.',
      previewImage: './assets/widget-preview-small.png',
      targetCellWidth: 2,
      targetCellHeight: 2,
      minWidth: '110dp',
      minHeight: '110dp',
      resizeMode: 'horizontal|vertical',
      updatePeriodMillis: WIDGET_UPDATE_PERIOD_MS,
    },
    {
      name: 'UpcomingDeadlines',
      label: 'Upcoming deadlines',
      description: 'Compare your next three deadlines.',
      previewImage: './assets/widget-preview-medium.png',
      targetCellWidth: 4,
      targetCellHeight: 2,
      minWidth: '250dp',
      minHeight: '110dp',
      resizeMode: 'horizontal|vertical',
      updatePeriodMillis: WIDGET_UPDATE_PERIOD_MS,
    },
  ],
};

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Dueline',
  slug: 'dueline',
  scheme: 'dueline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: ACCENT_COLOR,
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    entitlements: {
      'com.apple.security.application-groups': [APP_GROUP_ID],
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      'com.apple.developer.icloud-container-identifiers': [ICLOUD_CONTAINER_ID],
      'com.apple.developer.ubiquity-container-identifiers': [ICLOUD_CONTAINER_ID],
      'com.apple.developer.ubiquity-kvstore-identifier': `$(TeamIdentifierPrefix)${APP_ID}`,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          // The app's own defaults, and those that it shares with the widget.
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
        {
          // Metadata of files in the app's containers, and of a backup that the user picks.
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
          NSPrivacyAccessedAPITypeReasons: ['C617.1', '3B52.1'],
        },
        {
          // React Native measures elapsed time.
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
          NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
        },
        {
          // expo-file-system, which writes the backup, links the free-space API.
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
          NSPrivacyAccessedAPITypeReasons: ['E174.1'],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      backgroundColor: ICON_BACKGROUND_COLOR,
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    // Expo's template and the dependencies of expo-notifications declare these.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    // The first two must precede expo-notifications and expo-widgets, whose output they change.
    './plugins/without-unused-capabilities',
    './plugins/with-widget-privacy-manifest',
    './plugins/with-offline-release',
    './plugins/with-exact-alarms',
    './plugins/with-current-intent',
    './plugins/with-private-widget-images',
    './plugins/with-release-source-map',
    ['./plugins/with-async-storage-size', { sizeMegabytes: 256 }],
    // An app built with Xcode 27 crashes at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', splashOptions],
    ['expo-localization', { supportsRTL: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    ['expo-widgets', iosWidgetOptions],
    ['react-native-android-widget', androidWidgetOptions],
  ],
};
