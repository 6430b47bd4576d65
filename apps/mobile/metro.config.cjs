/* global require, __dirname */
// eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro loads this file as CommonJS.
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The web build's QR reader.
config.resolver.assetExts.push("wasm");

module.exports = config;
