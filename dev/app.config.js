const path = require('node:path');

const { getConfig } = require('expo/config');

const { exp: productionConfig } = getConfig(path.resolve(__dirname, '..'), {
  isPublicConfig: true,
});

module.exports = {
  ...productionConfig,
  platforms: [...productionConfig.platforms, 'web'],
  // Native builds are made from the repository root, where these paths and plugins resolve.
  icon: undefined,
  android: { package: productionConfig.android.package },
  plugins: [],
};
