const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// Folding changes these. Android restarts an activity that does not declare them.
const FOLD_CONFIG_CHANGES = ['density', 'screenLayout', 'screenSize', 'smallestScreenSize'];

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withFoldableActivity(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const configChanges = new Set([
      ...attributes['android:configChanges'].split('|'),
      ...FOLD_CONFIG_CHANGES,
    ]);
    attributes['android:configChanges'] = [...configChanges].join('|');
    attributes['android:resizeableActivity'] = 'true';
    return manifestConfig;
  });
};
