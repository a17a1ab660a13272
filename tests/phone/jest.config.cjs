const path = require("node:path");

const resolveSupportFile = (name) => path.join(__dirname, "support", name);

function createProject(platform) {
  const transformer = [resolveSupportFile("transformer.cjs"), { platform }];
  return {
    preset: `jest-expo/${platform}`,
    rootDir: path.join(__dirname, "../.."),
    roots: [__dirname],
    testMatch: ["**/*.spec.tsx"],
    testEnvironment: resolveSupportFile("hermes-environment.cjs"),
    resolver: resolveSupportFile("resolver.cjs"),
    setupFilesAfterEnv: [resolveSupportFile("native-modules.tsx")],
    // A bundled tile pack is an asset, like an image.
    moduleNameMapper: { "\\.pmtiles$": "<rootDir>/assets/images/icon.png" },
    transform: {
      "\\.[jt]sx?$": transformer,
      "\\.mjs$": transformer,
    },
    transformIgnorePatterns: [],
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  globalSetup: resolveSupportFile("start-server.cjs"),
  globalTeardown: resolveSupportFile("stop-server.cjs"),
  maxWorkers: 2,
  testTimeout: 180_000,
};
