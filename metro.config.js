const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push('sql');
config.resolver.assetExts.push('tflite', 'wasm');
// Only the browser build is minified, and compressing would be a fifth of its time.
config.transformer.minifierConfig.compress = false;

// The demo swaps one module, so nothing under src/dev can reach any other bundle.
if (process.env.DASHCAM_EDITION === 'demo') {
  config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(
      context,
      name === '@/boot/edition' ? `${__dirname}/src/dev/demo-edition` : name,
      platform,
    );
}

module.exports = config;
