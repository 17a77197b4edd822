const { withInfoPlist } = require('expo/config-plugins');

/** Expo applies expo-task-manager's plugin unasked, and it adds background fetch, which is unused. */
module.exports = function withLocationModeOnly(config) {
  return withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = ['location'];
    return mod;
  });
};
