const path = require("node:path");

// Paths are absolute because other Expo project roots share these options.
module.exports = {
  input: path.join(__dirname, "global.css"),
  configPath: path.join(__dirname, "tailwind.config.js"),
  // The native default is 14, which would shrink a 48 dp touch target to 42.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
};
