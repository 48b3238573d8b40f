// NativeWind bundles no native styles unless the working directory is the project root.
process.chdir(__dirname);

module.exports = require("../createMetroConfig")(__dirname);
