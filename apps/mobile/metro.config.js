const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("wasm");

// NativeWind's default of 14 would make every size on a phone smaller than in a browser.
module.exports = withNativeWind(config, { input: "./global.css", inlineRem: 16 });
