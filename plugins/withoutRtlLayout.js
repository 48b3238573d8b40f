const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/**
 * Android mirrors an English app if the system language is right-to-left. React Native then swaps
 * `left` and `right`, which moves the corner handles off the page's corners.
 */
module.exports = function withoutRtlLayout(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:supportsRtl"] = "false";
    return modConfig;
  });
};
