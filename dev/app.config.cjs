const { expo } = require('../app/app.json');

/** The app's own configuration, with its asset paths as seen from this folder. */
const fromApp = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../app/assets/'));

module.exports = {
  ...fromApp,
  platforms: [...fromApp.platforms, 'web'],
  plugins: [...fromApp.plugins, 'expo-notifications'],
  web: { output: 'single', favicon: '../app/assets/favicon.png' },
};
