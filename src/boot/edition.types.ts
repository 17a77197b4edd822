import type { ComponentType } from 'react';

import type { Devices } from './devices';
import type { Services } from './services';

/** What the demo changes. Metro swaps `edition.ts` for the demo's own (`metro.config.js`). */
export type Edition = {
  replaceDevices?(devices: Devices): Promise<Devices>;
  onStarted?(services: Services): Promise<void>;
  /** Laid out above every screen, inside all providers. */
  Banner?: ComponentType;
};
