// Jest turns every bundled file into the same number, so the models are given names.
jest.mock('@/assets/models/sign-landscape-finder.tflite', () => 'sign-landscape-finder.tflite');
jest.mock('@/assets/models/sign-portrait-finder.tflite', () => 'sign-portrait-finder.tflite');
jest.mock('@/assets/models/sign-reader.tflite', () => 'sign-reader.tflite');

export const Asset = {
  fromModule: (file) => ({ uri: `asset:/${file}`, localUri: null }),
  loadAsync: async (file) => [{ uri: `asset:/${file}`, localUri: `file:///cache/${file}` }],
};
