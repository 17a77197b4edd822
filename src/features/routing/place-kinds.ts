/**
 * `label` names a place that has no name; without one, such a place is not listed. `words` are what
 * drivers call the kind, in the form that `wordsOf` gives.
 */
type Kind = { tags: string[]; words: string[]; label?: string };

const kind = (tags: string, words: string, label?: string): Kind => ({
  tags: tags.split(' '),
  words: words.split(', '),
  label,
});

/** The kinds of place that can be asked for by what they are. */
export const PLACE_KINDS = {
  fuel: kind(
    'amenity=fuel',
    'petrol, petrol station, gas, gas station, fuel, fuel station, filling station, service station, diesel, gasoline, tankstelle, station service, gasolinera',
    'Fuel station',
  ),
  charger: kind(
    'amenity=charging_station',
    'charger, charging, charging station, charging point, ev charger, ev charging, ladestation',
    'Charging station',
  ),
  parking: kind(
    'amenity=parking',
    'parking, car park, parking lot, parking garage, parkplatz',
    'Parking',
  ),
  services: kind(
    'highway=services highway=rest_area',
    'services, service area, rest area, rest stop, motorway services, raststatte',
    'Rest area',
  ),
  garage: kind(
    'shop=car_repair shop=tyres',
    'garage, mechanic, car repair, auto repair, tyres, tires',
    'Car repair',
  ),
  carWash: kind('amenity=car_wash', 'car wash', 'Car wash'),
  hospital: kind(
    'amenity=hospital healthcare=hospital building=hospital',
    'hospital, emergency, emergency room, krankenhaus, hopital, ospedale',
    'Hospital',
  ),
  doctor: kind('amenity=doctors amenity=clinic', 'doctor, clinic'),
  pharmacy: kind(
    'amenity=pharmacy',
    'pharmacy, pharmacies, chemist, drugstore, apotheke, pharmacie, farmacia',
    'Pharmacy',
  ),
  police: kind('amenity=police', 'police, police station, polizei', 'Police'),
  station: kind(
    'railway=station railway=halt building=train_station',
    'station, train, train station, railway station, rail station, bahnhof, gare',
  ),
  airport: kind('aeroway=aerodrome aeroway=terminal', 'airport, flughafen, aeroport'),
  ferry: kind('amenity=ferry_terminal', 'ferry, ferry terminal'),
  hotel: kind(
    'tourism=hotel tourism=motel tourism=guest_house tourism=hostel',
    'hotel, motel, hostel, guest house, accommodation, lodging',
  ),
  campsite: kind('tourism=camp_site tourism=caravan_site', 'campsite, camping, campground'),
  restaurant: kind('amenity=restaurant amenity=fast_food', 'restaurant, food, fast food'),
  cafe: kind('amenity=cafe', 'cafe, coffee, coffee shop'),
  pub: kind('amenity=pub amenity=bar', 'pub, bar'),
  supermarket: kind(
    'shop=supermarket shop=convenience',
    'supermarket, grocery, groceries, grocery store, supermarkt, supermarche',
  ),
  bakery: kind('shop=bakery', 'bakery, bakeries'),
  cash: kind('amenity=atm', 'atm, cash, cash machine, cashpoint', 'Cash machine'),
  bank: kind('amenity=bank', 'bank'),
  post: kind('amenity=post_office', 'post office', 'Post office'),
  toilets: kind('amenity=toilets', 'toilet, restroom, wc', 'Toilets'),
  school: kind('amenity=school amenity=college amenity=university', 'school'),
  library: kind('amenity=library', 'library, libraries'),
  museum: kind('tourism=museum tourism=gallery', 'museum'),
  worship: kind('amenity=place_of_worship building=church', 'church, churches, place of worship'),
};

export type PlaceKind = keyof typeof PLACE_KINDS;

const kinds = Object.entries(PLACE_KINDS) as [PlaceKind, Kind][];
const BY_TAG = new Map(kinds.flatMap(([name, { tags }]) => tags.map((tag) => [tag, name])));
const BY_LETTERS = new Map(
  kinds.flatMap(([name, { words }]) => words.map((text) => [text.replaceAll(' ', ''), name])),
);

export function kindOfTag(key: string, value: string): PlaceKind | undefined {
  return BY_TAG.get(`${key}=${value}`);
}

/** `letters` are one or more words without their spaces, singular or plural. */
export function kindCalled(letters: string): PlaceKind | undefined {
  return BY_LETTERS.get(letters) ?? BY_LETTERS.get(letters.replace(/s$/, ''));
}
