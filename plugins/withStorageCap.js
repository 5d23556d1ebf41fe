const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// AsyncStorage defaults to 6 MB on Android. 10,000 words with 100,000 logs take about 30 MB.
const DATABASE_SIZE_MB = 512;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withStorageCap(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
};
