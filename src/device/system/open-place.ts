import { Linking, Platform } from 'react-native';

import type { LatLon } from '@/utils/geo';

/** A page is not told whether any app took its link. */
export const mapsMayBeMissing = Platform.OS === 'web';

/** Shows a pin in the phone's own maps app. Rejects when there is none. */
export async function openInMaps({ lat, lon }: LatLon): Promise<void> {
  const place = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  await Linking.openURL(
    Platform.OS === 'ios' ? `maps://?ll=${place}&q=${place}` : `geo:${place}?q=${place}`,
  );
}
