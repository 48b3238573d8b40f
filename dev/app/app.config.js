const createAppConfig = require("../../app.config");

module.exports = function createBrowserConfig(context) {
  return {
    ...createAppConfig(context),
    platforms: ["web"],
    plugins: [],
    web: { bundler: "metro", output: "single", favicon: "../../assets/images/favicon.png" },
  };
};
