// A config plugin for the settings that Expo's configuration has no key for.
const {
  AndroidConfig,
  CodeGenerator,
  withAppDelegate,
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

/**
 * Downloads and the catalog live in Documents, which iOS would otherwise copy to iCloud.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withDocumentsOutOfBackup = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      tag: 'documents-out-of-backup',
      comment: '//',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      newSrc: [
        '    var documents = URL.documentsDirectory',
        '    var backup = URLResourceValues()',
        '    backup.isExcludedFromBackup = true',
        '    try? documents.setResourceValues(backup)',
      ].join('\n'),
    }).contents;
    return mod;
  });

module.exports = (config, props) =>
  withPlugins(config, [withLeftToRightLayout, withDocumentsOutOfBackup, [withStorageLimit, props]]);
