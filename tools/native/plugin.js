// A config plugin for the Android settings that Expo's configuration has no key for.
const {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withLeftToRightLayout = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$;
    application['android:supportsRtl'] = 'false';
    // Without it, a library whose manifest says "true" fails the merge.
    application['tools:replace'] = 'android:supportsRtl';
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    return mod;
  });

/**
 * AsyncStorage refuses writes past 6 MB unless told otherwise.
 * @type {import('expo/config-plugins').ConfigPlugin<{ storageMegabytes: number }>}
 */
const withStorageLimit = (config, { storageMegabytes }) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(storageMegabytes),
    );
    return mod;
  });

module.exports = (config, props) => withPlugins(config, [withLeftToRightLayout, [withStorageLimit, props]]);
