import { Platform } from 'react-native';

/** The system and, where it tells, the make. Never the name that the owner gave the phone. */
export const DEVICE_NAME =
  Platform.OS === 'android'
    ? `Android ${Platform.constants.Release}, ${Platform.constants.Manufacturer} ${Platform.constants.Model}`
    : `iOS ${Platform.Version}`;
