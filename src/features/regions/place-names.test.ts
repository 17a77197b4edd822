import { inTown, TOWN_REGION } from '#test/regions';

import { nameOf, placeText } from './place-names';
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
