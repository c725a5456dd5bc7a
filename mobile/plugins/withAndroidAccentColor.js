const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/** Gives Android's date and time dialogs `primaryColor` in place of AppCompat's teal. */
module.exports = function withAndroidAccentColor(config) {
  return withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return stylesConfig;
  });
};
