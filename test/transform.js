// Jest's transformer. babel-jest alone would compile every library again after any change of Jest's
// settings, a new fake included, and is slow on large modules that only need CommonJS exports.
const babelJest = require('babel-jest');
const { transformSync } = require('esbuild');
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');

const PLAIN_MODULE = /\/node_modules\/(?!@?react-native|@?expo)/;
const COMPILER = readFileSync(__filename, 'utf8') + readFileSync('babel.config.js', 'utf8');

exports.createTransformer = (options) => {
  const babel = babelJest.createTransformer(options);
  const settings = JSON.stringify([options, require('babel-preset-expo/package.json').version]);
  return {
    getCacheKey(source, path, ...rest) {
      const inLibrary = path.split('/node_modules/')[1];
      if (!inLibrary) return babel.getCacheKey(source, path, ...rest);
      return createHash('sha1')
        .update([COMPILER, settings, inLibrary, source].join())
        .digest('hex');
    },
    process: (source, path, ...rest) =>
      PLAIN_MODULE.test(path)
        ? transformSync(source, { format: 'cjs', supported: { 'dynamic-import': false } })
        : babel.process(source, path, ...rest),
  };
};
