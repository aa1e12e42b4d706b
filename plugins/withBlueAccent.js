// Android's calendar takes the theme's accent. The date picker's own plugin would keep it light in dark mode.
const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

module.exports = (appConfig) =>
  withAndroidStyles(appConfig, (config) => {
    config.modResults = assignStylesValue(config.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return config;
  });
