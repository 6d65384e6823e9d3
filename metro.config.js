const { getDefaultConfig } = require("expo/metro-config");

// The app has no native tabs, whose Material Symbols font would add 1 MB to the Android app.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = "1";

module.exports = getDefaultConfig(__dirname);
