import { roadSpeedUnit } from '@rapideditor/country-coder';

import type { Telemetry } from '@/features/telemetry/telemetry.types';
import { regionUnits, type Units } from '@/utils/units';

/**
 * The unit of the signs in the country that the car was last seen in. The phone's region serves
 * until then. Null when neither is known.
 */
export function followPostedUnits(
  { fixes }: Pick<Telemetry, 'fixes'>,
  region: string | null,
): () => Units | null {
  let units = regionUnits(region);
  fixes.subscribe(({ trusted, lat, lon }) => {
    const posted = trusted && roadSpeedUnit([lon, lat]);
    if (posted) units = posted === 'mph' ? 'mph' : 'kmh';
  });
  return () => units;
}
