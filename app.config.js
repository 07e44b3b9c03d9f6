/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Dueline',
  slug: 'dueline',
  scheme: 'dueline',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  plugins: ['expo-router'],
};
