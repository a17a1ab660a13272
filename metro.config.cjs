const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// expo-sqlite runs as WebAssembly in browsers.
config.resolver.assetExts.push("wasm");
// Phone builds contain the tile packs that `npm run region:bundle` added.
config.resolver.assetExts.push("pmtiles");

module.exports = config;
