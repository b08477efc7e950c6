const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * llama.rn's prebuilt Android libraries write every prompt to logcat. The patch in patches/ limits
 * that to debug builds, and takes effect only when the library is compiled from source.
 */
module.exports = function withLlamaSourceBuild(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'rnllamaBuildFromSource',
      'true',
    );
    return modConfig;
  });
};
