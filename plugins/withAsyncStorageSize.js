const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Raises the size cap of AsyncStorage's Android database. The default, 6 MB, holds about 15 full change histories.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ sizeInMegabytes: number }>}
 */
module.exports = function withAsyncStorageSize(config, { sizeInMegabytes }) {
    return withGradleProperties(config, (gradleConfig) => {
        gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            gradleConfig.modResults,
            'AsyncStorage_db_size_in_MB',
            String(sizeInMegabytes)
        );
        return gradleConfig;
    });
};
