const createAppConfig = require("../../app.config");

// This project serves only JavaScript. The native side is Expo Go or a debug build of the root.
module.exports = function createPhoneConfig(context) {
  return { ...createAppConfig(context), plugins: [] };
};
