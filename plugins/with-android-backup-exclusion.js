const { copyFile, mkdir } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

/** From Android 12, `allowBackup: false` stops cloud backups but not device-to-device transfer. */
module.exports = function withAndroidBackupExclusion(config) {
  return withRulesAttribute(withRulesResource(config));
};

function withRulesAttribute(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
}

function withRulesResource(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const fileName = `${RESOURCE_NAME}.xml`;
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await copyFile(path.join(__dirname, fileName), path.join(directory, fileName));
      return modConfig;
    },
  ]);
}
