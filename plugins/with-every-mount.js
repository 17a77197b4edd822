const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Android's default never turns upside down, which is how a phone sits in a mount that needs the
 * charging port on top. `fullUser` allows all four ways, and keeps to the system's rotation lock.
 */
module.exports = function withEveryMount(config) {
  return withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    activity.$['android:screenOrientation'] = 'fullUser';
    return mod;
  });
};
