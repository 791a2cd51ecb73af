const { AndroidConfig, withAndroidColorsNight, withAndroidStyles } = require('expo/config-plugins');

const { Colors, Styles } = AndroidConfig;

const withPrimaryAsAccent = (config) =>
  withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return stylesConfig;
  });

/** Tints Android's picker dialogs and text handles with `primaryColor` instead of teal. */
module.exports = (config, { darkColor }) =>
  withAndroidColorsNight(withPrimaryAsAccent(config), (colorsConfig) => {
    colorsConfig.modResults = Colors.assignColorValue(colorsConfig.modResults, {
      name: 'colorPrimary',
      value: darkColor,
    });
    return colorsConfig;
  });
