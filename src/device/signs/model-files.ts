import finder from '@/assets/models/sign-finder.tflite';
import reader from '@/assets/models/sign-reader.tflite';

/** For expo-asset. */
export const MODEL_FILES = { finder, reader };
