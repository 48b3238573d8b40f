const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const globals = require("globals");

const UI_DIRECTORIES = ["app", "components", "contexts", "utils"];
const PHONE_DIRECTORIES = [...UI_DIRECTORIES, "capture", "device", "offline", "vision"];
const UI_PACKAGES = ["react", "react-*", "expo", "expo-*", "@expo/*", "@react-*/*"];

/** Forbids imports from `directories` and `packages`. Shipped code never imports dev/ or test/. */
function restrictImports(sources, directories, packages) {
  const group = [...directories, "dev", "test"].flatMap((name) => [
    `@/${name}/*`,
    `../**/${name}/*`,
  ]);
  return {
    files: sources.map((source) => (source.includes(".") ? source : `${source}/**`)),
    rules: {
      "no-restricted-imports": ["error", { patterns: [{ group: [...group, ...packages] }] }],
    },
  };
}

module.exports = defineConfig([
  { ignores: ["**/dist/", "out/", ".data/", "**/.expo/"] },
  expoConfig,
  {
    files: ["*.js", "*.mts", "dev/**", "plugins/**", "server/**", "test/**"],
    languageOptions: { globals: globals.node },
  },
  restrictImports(
    ["rules", "contract"],
    [...PHONE_DIRECTORIES, "server"],
    [...UI_PACKAGES, "node:*"],
  ),
  restrictImports(
    ["vision"],
    [...UI_DIRECTORIES, "capture", "device", "offline", "server"],
    [...UI_PACKAGES, "!@shopify/react-native-skia", "node:*"],
  ),
  restrictImports(
    ["offline", "capture"],
    [...UI_DIRECTORIES, "device", "server"],
    [...UI_PACKAGES, "node:*"],
  ),
  restrictImports(UI_DIRECTORIES, ["device", "server"], ["node:*"]),
  restrictImports(["device", "index.ts"], ["server"], ["node:*"]),
  restrictImports(["server"], PHONE_DIRECTORIES, UI_PACKAGES),
]);
