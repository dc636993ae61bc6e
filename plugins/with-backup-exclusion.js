/** Keeps cached mail out of Android's cloud backups and its transfers to a new phone. */
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { withAndroidResource } = require('./android-resource');

function withBackupAttributes(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    // From Android 12, `allowBackup` no longer covers a transfer between phones.
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifestConfig;
  });
}

module.exports = (config) =>
  withAndroidResource(withBackupAttributes(config), 'xml', 'data_extraction_rules.xml');
