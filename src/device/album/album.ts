import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import type { Album } from './album.types';

export const album: Album = {
  name: 'album',
  requestAccess: async () => (await requestPermissionsAsync(true)).granted,
  async save(uri) {
    // Naming an album, or reading the asset back, would need full access on iOS.
    await Asset.create(uri);
  },
  async share(uri, fileName) {
    const options = { mimeType: 'application/zip', UTI: 'public.zip-archive' };
    await shareAsync(uri, { ...options, dialogTitle: fileName }).catch((error) => {
      // Android refuses a second tap, while the first one's sheet is opening.
      if (error.code !== 'ERR_SHARING_IN_PROGRESS') throw error;
    });
  },
};
