const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION_NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';

/**
 * Limits WRITE_EXTERNAL_STORAGE to Android 9 and older, where expo-image-picker cannot open the camera without it.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withLegacyStoragePermission(config) {
    return withAndroidManifest(config, (manifestConfig) => {
        const { manifest } = manifestConfig.modResults;
        manifest['uses-permission'] = [
            ...manifest['uses-permission'].filter((permission) => permission.$['android:name'] !== PERMISSION_NAME),
            {
                $: {
                    'android:name': PERMISSION_NAME,
                    'android:maxSdkVersion': ANDROID_9_API_LEVEL,
                    'tools:replace': 'android:maxSdkVersion',
                },
            },
        ];
        return manifestConfig;
    });
};
