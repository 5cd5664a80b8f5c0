const { withAndroidManifest } = require('expo/config-plugins');

const FEATURE_NAMES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

/**
 * The CAMERA permission implies `FEATURE_NAMES`, and Google Play would hide the app from a tablet that lacks them.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withOptionalCamera(config) {
    return withAndroidManifest(config, (manifestConfig) => {
        const { manifest } = manifestConfig.modResults;
        manifest['uses-feature'] = [
            ...(manifest['uses-feature'] ?? []).filter((feature) => !FEATURE_NAMES.includes(feature.$['android:name'])),
            ...FEATURE_NAMES.map((name) => ({ $: { 'android:name': name, 'android:required': 'false' } })),
        ];
        return manifestConfig;
    });
};
