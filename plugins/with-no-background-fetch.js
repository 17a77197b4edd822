const { withInfoPlist } = require('expo/config-plugins');

/** Expo applies expo-task-manager's plugin unasked, and it adds background fetch, which is unused. */
module.exports = function withNoBackgroundFetch(config) {
  return withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes ?? [];
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return mod;
  });
};
