// Undoes what libraries add for remote notifications. List it first: the first plugin has the last word.
const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

// expo-notifications links Firebase, which the app never configures.
const FIREBASE_SWITCHES = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
];

function switchOffFirebase(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const name of FIREBASE_SWITCHES) {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
  }
  return config;
}

function dropPushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

// The automatic backup is a processing task; expo-task-manager also asks for background fetch.
function keepOnlyProcessing(config) {
  config.modResults.UIBackgroundModes = ['processing'];
  return config;
}

module.exports = (config) =>
  withPlugins(config, [
    [withAndroidManifest, switchOffFirebase],
    [withEntitlementsPlist, dropPushEntitlement],
    [withInfoPlist, keepOnlyProcessing],
  ]);
