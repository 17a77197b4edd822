import type { Display } from './display.types';

export function createDisplay(): Display {
  return { async setAwake() {}, async setDimmed() {} };
}
