const { AndroidConfig, withAndroidColors, withAndroidColorsNight, withAndroidStyles, withPlugins } = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function assignAccentColor(value) {
    return (colorsConfig) => {
        colorsConfig.modResults = AndroidConfig.Colors.assignColorValue(colorsConfig.modResults, { name: COLOR_NAME, value });
        return colorsConfig;
    };
}

function assignAccentStyle(stylesConfig) {
    stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
        add: true,
        parent: AndroidConfig.Styles.getAppThemeGroup(),
        name: COLOR_NAME,
        value: `@color/${COLOR_NAME}`,
    });
    return stylesConfig;
}

/**
 * Colors Android's date dialog, text cursor and selection handles, which are otherwise AppCompat's teal.
 * The date picker's own plugin would give the dialog a light theme in dark mode.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ light: string, dark: string }>}
 */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
    return withPlugins(config, [
        [withAndroidColors, assignAccentColor(light)],
        [withAndroidColorsNight, assignAccentColor(dark)],
        [withAndroidStyles, assignAccentStyle],
    ]);
};
