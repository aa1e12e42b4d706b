// Gives the diary room on Android, and lets it move from phone to phone but not to the phone's cloud.
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');
const { cp } = require('node:fs/promises');
const { join } = require('node:path');

// A second restore holds three diaries for a moment, each of 25 million characters of up to three bytes.
const DATABASE_MB = 256;
const RULES = 'data_extraction_rules';

function raiseCap(config) {
  const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
  updateAndroidBuildProperty(config.modResults, 'AsyncStorage_db_size_in_MB', String(DATABASE_MB));
  return config;
}

function nameRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RULES}`;
  return config;
}

async function copyRules(config) {
  const { projectRoot, platformProjectRoot } = config.modRequest;
  const file = `${RULES}.xml`;
  await cp(join(projectRoot, 'plugins', file), join(platformProjectRoot, 'app/src/main/res/xml', file));
  return config;
}

module.exports = (config) =>
  withPlugins(config, [
    [withGradleProperties, raiseCap],
    [withAndroidManifest, nameRules],
    [withDangerousMod, ['android', copyRules]],
  ]);
