const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

/** Removes push notifications and background fetch, which expo-notifications and expo-task-manager always declare. */
module.exports = function withoutUnusedIosCapabilities(config) {
  const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
  return withInfoPlist(configWithoutPush, (modConfig) => {
    modConfig.modResults.UIBackgroundModes =
      modConfig.modResults.UIBackgroundModes.filter((mode) => mode !== "fetch");
    return modConfig;
  });
};
