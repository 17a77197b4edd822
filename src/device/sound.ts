import type { Sound } from './sound.types';

export function createSound(): Sound {
  return { async prepare() {}, async play() {} };
}
