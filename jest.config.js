const { readdirSync } = require('node:fs');
const { parse } = require('node:path');

// A file in test/fakes stands in for the package of its name; "__" is the slash of a longer name.
const fakes = Object.fromEntries(
  readdirSync(`${__dirname}/test/fakes`).map((file) => [
    `^${parse(file).name.replaceAll('__', '/')}$`,
    `<rootDir>/test/fakes/${file}`,
  ]),
);

const ES_MODULE_PACKAGES =
  '(@?react-native|@?expo|standard-navigation|kdbush|@shopify|flatbush|flatqueue|pbf|quick-lru|lineclip|@mapbox/(vector-tile|point-geometry)|@maplibre|@gorhom|@noble|@rapideditor|osm-pbf-parser-node|@litertjs)';

const shared = {
  // Looking a global up through Jest's sandbox is slow, and Drizzle and numeric code do little else.
  sandboxInjectedGlobals: ['Math', 'Number', 'Object', 'Array', 'Infinity'],
  modulePathIgnorePatterns: ['<rootDir>/(\\.cache|dist|ios|android|e2e)/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGES})`,
    '/@react-native/babel-preset/',
  ],
};

const paths = {
  '^@/assets/(.*)$': '<rootDir>/assets/$1',
  '^@/(.*)$': '<rootDir>/src/$1',
  '^#test/(.*)$': '<rootDir>/test/$1',
};

const compiledFor = (caller) => {
  const transform = ['<rootDir>/test/transform.js', { caller: { name: 'metro', ...caller } }];
  return { '\\.[jt]sx?$': transform, '\\.mjs$': transform };
};

const phone = (platform, testMatch) => ({
  ...shared,
  id: `dashcam-${platform}`,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/phone-setup.ts'],
  transform: {
    // A patched library's own source, as Metro takes it.
    '/@gorhom/.+\\.ts$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform } }],
    ...compiledFor({ bundler: 'jest', platform }),
    '\\.tflite$': 'jest-expo/src/preset/assetFileTransformer.js',
  },
  moduleNameMapper: {
    ...fakes,
    ...paths,
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

module.exports = {
  // The first screen test compiles the whole app when the cache is cold.
  testTimeout: 300_000,
  testSequencer: '<rootDir>/test/sequencer.js',
  projects: [
    {
      ...shared,
      id: 'dashcam-rules',
      displayName: 'rules',
      testMatch: ['**/*.test.ts', '!**/*.phone.test.ts'],
      // Compiled for Node rather than Hermes, which keeps native async functions and runs far faster.
      transform: compiledFor({ platform: 'web', isServer: true }),
      moduleNameMapper: paths,
    },
    phone('ios', ['**/*.test.tsx', '**/*.phone.test.ts']),
    phone('android', ['**/*.phone.test.ts?(x)']),
  ],
};
