const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const BACKEND_DISCOVERY_SERVICE =
  "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery";

/**
 * expo-camera scans with ML Kit, which sends usage metrics through the datatransport library.
 * That library finds its sender through this manifest service, and has no sender without it.
 */
module.exports = function withoutMlKitMetrics(config) {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$["android:name"] !== BACKEND_DISCOVERY_SERVICE,
    );
    application.service = [
      ...otherServices,
      { $: { "android:name": BACKEND_DISCOVERY_SERVICE, "tools:node": "remove" } },
    ];
    return modConfig;
  });
};
