module.exports = {
    presets: ['babel-preset-expo'],
    // Without Paper's plugin, start-up evaluates every component of the library.
    env: { production: { plugins: ['react-native-paper/babel'] } },
};
