const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const nativeWindOptions = require("./nativewind.config");

// Without the address the build would succeed, and the app would crash at launch.
if (!process.env.EXPO_PUBLIC_SERVER_URL?.startsWith("https://")) {
  throw new Error("Set EXPO_PUBLIC_SERVER_URL in .env to an https:// URL, or use `npm run dev`.");
}

module.exports = withNativeWind(getDefaultConfig(__dirname), nativeWindOptions);
