const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The web build's QR reader.
config.resolver.assetExts.push("wasm");

module.exports = config;
