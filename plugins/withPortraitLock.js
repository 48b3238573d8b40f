const { AndroidConfig, withAndroidManifest, withInfoPlist } = require("expo/config-plugins");

const RESTRICTED_RESIZABILITY = "android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY";

/** An iPad would also turn upside down, where expo-camera crops each still as if in landscape. */
function withIosPortraitLock(config) {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UISupportedInterfaceOrientations = ["UIInterfaceOrientationPortrait"];
    return modConfig;
  });
}

/** Android 16 ignores `screenOrientation` on a tablet without this. Target SDK 37 drops it. */
function withAndroidPortraitLock(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherProperties = (application.property ?? []).filter(
      (property) => property.$["android:name"] !== RESTRICTED_RESIZABILITY,
    );
    application.property = [
      ...otherProperties,
      { $: { "android:name": RESTRICTED_RESIZABILITY, "android:value": "true" } },
    ];
    return modConfig;
  });
}

/** The camera assumes an upright preview, which `orientation: "portrait"` ensures only on phones. */
module.exports = function withPortraitLock(config) {
  return withAndroidPortraitLock(withIosPortraitLock(config));
};
