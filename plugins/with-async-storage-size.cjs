const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Raises AsyncStorage's 6 MB total on Android, which a few hundred saved routes would fill. */
module.exports = function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(sizeMb),
    );
    return gradleConfig;
  });
};
