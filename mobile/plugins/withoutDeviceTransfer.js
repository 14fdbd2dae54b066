const { cp } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RULES_RESOURCE_NAME = 'data_extraction_rules';

function referenceRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
  return config;
}

async function copyRules(config) {
  const { projectRoot } = config.modRequest;
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
  const fileName = `${RULES_RESOURCE_NAME}.xml`;
  await cp(path.join(__dirname, fileName), path.join(resourceDirectory, 'xml', fileName));
  return config;
}

/**
 * Since Android 12, `allowBackup: false` no longer stops device-to-device transfer, which would
 * copy the boxes without the Keystore key that decrypts their tokens.
 */
module.exports = function withoutDeviceTransfer(config) {
  return withDangerousMod(withAndroidManifest(config, referenceRules), ['android', copyRules]);
};
