import { Linking, Platform } from 'react-native';

import type { LatLon } from '@/utils/geo';

/** Shows a pin in the phone's own maps app, or in a new tab. Rejects when a phone has no such app. */
export async function openInMaps(place: LatLon): Promise<void> {
  const [lat, lon] = [place.lat.toFixed(6), place.lon.toFixed(6)];
  await Linking.openURL(
    Platform.select({
      ios: `maps://?ll=${lat},${lon}&q=${lat},${lon}`,
      android: `geo:${lat},${lon}?q=${lat},${lon}`,
      default: `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=17/${lat}/${lon}`,
    }),
  );
}
