const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {BUILD_SETTINGS, checkReleaseSettings} = require('./scripts/buildSettings.cjs');

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  // Metro would otherwise reuse files that hold an earlier build's settings.
  cacheVersion: BUILD_SETTINGS.map(name => process.env[name]).join(),
  transformer: {
    // Runs once for each bundle, whether Gradle, Xcode or `npm run bundle` asked for it.
    getTransformOptions(entryPoints, options, getDependencies) {
      if (!options.dev) {
        checkReleaseSettings(process.env);
      }
      return defaults.transformer.getTransformOptions(entryPoints, options, getDependencies);
    },
  },
});
