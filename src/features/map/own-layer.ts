import { Platform } from 'react-native';

/** For a view that moves with each frame: a browser then does not repaint what lies under it. */
export const OWN_LAYER = Platform.select({ web: { willChange: 'transform' } });
