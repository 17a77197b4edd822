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

export type PlaceFeature = {
  type: 'Feature';
  geometry: { type: 'Point'; coordinates: [lon: number, lat: number] };
  properties: PlaceProperties;
};

export type PlaceAnswer = { type: 'FeatureCollection'; features: PlaceFeature[] };
