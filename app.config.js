const path = require("node:path");

const { version } = require("./package.json");

const APPLICATION_ID = process.env.SHEAF_APPLICATION_ID ?? "app.sheaf.capture";
const BUILD_NUMBER = 1;
const DARK_PAGE_COLOR = "#111113";
const LIGHT_PAGE_COLOR = "#fbfbfb";

/** @param {import("expo/config").ConfigContext} context */
module.exports = function createAppConfig({ projectRoot }) {
  const resolvePath = (file) => `./${path.relative(projectRoot, path.join(__dirname, file))}`;
  return {
    name: "Sheaf",
    slug: "sheaf",
    scheme: "sheaf",
    version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: resolvePath("assets/images/icon.png"),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      supportsTablet: true,
      // iPadOS suspends the camera in Split View.
      requireFullScreen: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: resolvePath("assets/images/adaptive-icon.png"),
        monochromeImage: resolvePath("assets/images/monochrome-icon.png"),
        backgroundColor: DARK_PAGE_COLOR,
      },
      blockedPermissions: [
        "android.permission.ACCESS_WIFI_STATE",
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.RECORD_AUDIO",
        "android.permission.SYSTEM_ALERT_WINDOW",
        "android.permission.USE_BIOMETRIC",
        "android.permission.USE_FINGERPRINT",
        "android.permission.WRITE_EXTERNAL_STORAGE",
      ],
    },
    plugins: [
      [
        "expo-camera",
        {
          cameraPermission: "Sheaf uses the camera to photograph answer sheets.",
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      // Its Android backup rules also keep files and databases out of device-to-device transfers,
      // which ignore `allowBackup` on Android 12 and later.
      ["expo-secure-store", { faceIDPermission: false }],
      ["expo-build-properties", { android: { usesCleartextTraffic: false } }],
      [
        "expo-splash-screen",
        {
          image: resolvePath("assets/images/splash-icon.png"),
          imageWidth: 160,
          backgroundColor: LIGHT_PAGE_COLOR,
          dark: { backgroundColor: DARK_PAGE_COLOR },
        },
      ],
      "expo-background-task",
      "expo-font",
      "expo-sqlite",
      "expo-web-browser",
      resolvePath("plugins/withBackupExclusion.js"),
      resolvePath("plugins/withoutMlKitMetrics.js"),
      resolvePath("plugins/withoutRtlLayout.js"),
      resolvePath("plugins/withPortraitLock.js"),
    ],
  };
};
