const appConfig = require('../app.config');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  ...appConfig,
  icon: '../assets/icon.png',
  platforms: [...appConfig.platforms, 'web'],
  plugins: [],
  web: { output: 'single' },
};
