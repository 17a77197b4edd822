import landscapeFinder from '@/assets/models/sign-landscape-finder.tflite';
import portraitFinder from '@/assets/models/sign-portrait-finder.tflite';
import reader from '@/assets/models/sign-reader.tflite';

/** For expo-asset. */
export const MODEL_FILES = {
  'landscape-finder': landscapeFinder,
  'portrait-finder': portraitFinder,
  reader,
};
