const { withPodfile, withSettingsGradle } = require('expo/config-plugins');

const MODULE = 'route-engine';

function replaceCall(mod, call, replacement) {
  const { contents, path } = mod.modResults;
  if (contents.includes(replacement)) return mod;
  if (!contents.includes(call))
    throw new Error(`${path} has no ${call} to leave ${MODULE} out of.`);
  mod.modResults.contents = contents.replace(call, replacement);
  return mod;
}

/** Keeps Valhalla out of both native projects. The app then asks a server for every route. */
module.exports = function withoutRouteEngine(config) {
  const link = 'expoAutolinking.useExpoModules()';
  const withIos = withPodfile(config, (mod) =>
    replaceCall(mod, 'use_expo_modules!', `use_expo_modules!(exclude: ['${MODULE}'])`),
  );
  return withSettingsGradle(withIos, (mod) =>
    replaceCall(mod, link, `expoAutolinking.exclude = ['${MODULE}']\n${link}`),
  );
};
