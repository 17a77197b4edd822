import type { Album } from './album.types';

export const album: Album = {
  name: 'Downloads',
  requestAccess: async () => true,
  async save(uri, fileName) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
};
