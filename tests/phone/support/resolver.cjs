const { resolver } = require("jest-expo/jest-preset");
const resolveWorklets = require("react-native-worklets/jest/resolver");

const resolveReactNative = require(resolver);

/** Selects a package's entry as Metro does, so that its Node.js variant is not loaded. */
function selectEntry(manifest) {
  const main = [manifest["react-native"], manifest.browser, manifest.main].find(
    (entry) => typeof entry === "string",
  );
  return { ...manifest, main };
}

module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    packageFilter: selectEntry,
    defaultResolver: (name, workletOptions) =>
      resolveReactNative(name, {
        ...workletOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
