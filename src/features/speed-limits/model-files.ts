import type { SignModelName } from './sign-tensors';

/** For expo-asset. */
export const MODEL_FILES: Record<SignModelName, number | string> = {
  finder: require('@/assets/models/sign-finder.tflite'),
  reader: require('@/assets/models/sign-reader.tflite'),
};
