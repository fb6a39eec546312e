const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/**
 * Turns off the Google services that come with two libraries and that Evenbill does not use.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => {
  // expo-notifications links Firebase Messaging, which would request a push token at launch.
  const configWithoutPush = withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(mod.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    return mod;
  });
  // expo-camera reads this only when it is built from source, which package.json asks for.
  return withGradleProperties(configWithoutPush, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'expo.camera.document-scanner-enabled',
      'false',
    );
    return mod;
  });
};
