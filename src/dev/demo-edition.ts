import type { Edition } from '@/boot/edition.types';

export const edition: Edition = {
  async onStarted(services) {
    Object.assign(globalThis, { dashcam: services });
  },
};
