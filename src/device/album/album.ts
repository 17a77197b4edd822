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
  share: (uri, fileName) =>
    shareAsync(uri, {
      mimeType: 'application/zip',
      UTI: 'public.zip-archive',
      dialogTitle: fileName,
    }),
};
