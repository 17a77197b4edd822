import { inTown, TOWN_REGION } from '#test/regions';

import { journeyText, nameOf, placeText } from './place-names';
import { openRegionFile } from '../../../scripts/lib/node-regions';

let map;
beforeAll(async () => (map = (await openRegionFile(TOWN_REGION)).streets.get()));

// Market Street, running east, ends on Church Street at 640, 230.
test.each([
  ['on a street', inTown(500, 226), 'Market Street, Larkmoor'],
  ['a lane’s width beside it', inTown(500, 233), 'Market Street, Larkmoor'],
  ['in a garden', inTown(500, 290), 'Larkmoor'],
  ['in a junction', inTown(640, 230), 'Larkmoor'],
  [
    'in a junction, heading east',
    { ...inTown(640, 230), headingDeg: 95 },
    'Market Street, Larkmoor',
  ],
  [
    'in a junction, heading south',
    { ...inTown(640, 230), headingDeg: 180 },
    'Church Street, Larkmoor',
  ],
  ['crossing a street', { ...inTown(500, 226), headingDeg: 0 }, 'Larkmoor'],
  ['near a junction', inTown(622, 231), 'Market Street, Larkmoor'],
  ['near a junction, with a loose fix', { ...inTown(622, 231), accuracyM: 25 }, 'Larkmoor'],
  ['with a poor fix', { ...inTown(500, 226), accuracyM: 45 }, 'Larkmoor'],
  ['far out of town', inTown(3000, 240), null],
  ['outside every region', { lat: -33.9, lon: 151.2 }, null],
])('%s', async (_, position, text) => {
  expect(placeText(await nameOf(map, position))).toBe(text);
});

const named = (street, town) => ({ street, town });

test.each([
  [named('Städtle', 'Vaduz'), named('Im Loch', 'Schaan'), 'Vaduz to Schaan'],
  [named('Städtle', 'Vaduz'), named('Auring', 'Vaduz'), 'Städtle to Auring, Vaduz'],
  [named(null, 'Vaduz'), named('Auring', 'Vaduz'), 'Vaduz to Vaduz'],
  [named('A13', null), named(null, 'Vaduz'), 'A13 to Vaduz'],
  [named('Städtle', 'Vaduz'), null, 'From Vaduz'],
  [named(null, null), named(null, 'Vaduz'), 'To Vaduz'],
  [null, named(null, null), null],
])('a trip from %j to %j is %s', (from, to, text) => {
  expect(journeyText(from, to)).toBe(text);
});
