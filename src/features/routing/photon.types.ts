/** What search knows of one object on the map. The fields are Photon's. */
export type PlaceProperties = {
  type: 'city' | 'locality' | 'street' | 'house';
  osm_key: string;
  osm_value: string;
  name?: string;
  housenumber?: string;
  street?: string;
  postcode?: string;
  city?: string;
};

/**
 * Our addition to Photon's fields. `partial`: a typed word had to be left out to find the place.
 * `kind`: it was found for what it is, and is listed by distance.
 */
export type PlaceMatch = 'partial' | 'kind';

export type PlaceFeature = {
  type: 'Feature';
  geometry: { type: 'Point'; coordinates: [lon: number, lat: number] };
  properties: PlaceProperties & { match?: PlaceMatch };
};

export type PlaceAnswer = { type: 'FeatureCollection'; features: PlaceFeature[] };
