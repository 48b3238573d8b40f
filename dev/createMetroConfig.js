const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const nativeWindOptions = require("../nativewind.config");

const REPOSITORY_ROOT = path.dirname(__dirname);

/** Metro's config for an Expo project under dev/, which imports the app from the repository. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [REPOSITORY_ROOT];
  config.resolver.nodeModulesPaths = [path.join(REPOSITORY_ROOT, "node_modules")];
  config.resolver.assetExts.push("wasm");
  return withNativeWind(config, nativeWindOptions);
};
