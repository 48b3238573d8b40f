const rootConfig = require("../../tailwind.config");

// NativeWind runs Tailwind's CLI, which reads its config from the working directory.
module.exports = {
  ...rootConfig,
  content: { relative: true, files: rootConfig.content.files.map((glob) => `../../${glob}`) },
};
