const {BUILD_SETTINGS} = require('./scripts/buildSettings.cjs');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-inline-environment-variables', {include: BUILD_SETTINGS}],
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    // This one must stay last.
    'react-native-worklets/plugin',
  ],
};
