import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { mapPoint } from '#test/guided-drive';
import { createHttpRouting } from '@/features/routing/http-routing';
import { systemClock } from '@/utils/clock';
import { haversineM } from '@/utils/geo';

import { launchRouting } from './launch';
import { encodeMap } from './write-map';

const nodes = new Map();
const ways = [];
function road(tags, ...points) {
  const refs = points.map((point) => {
    if (!nodes.has(`${point}`))
      nodes.set(`${point}`, { type: 'node', id: nodes.size + 1, ...mapPoint(...point) });
    return nodes.get(`${point}`).id;
  });
  ways.push({ type: 'way', id: ways.length + 1, refs, tags });
}

// A motorway runs north from the town, with a lay-by. A tunnel runs east, and a ferry west.
const lane = (name) => ({ highway: 'residential', name });
road(
  {
    highway: 'primary',
    name: 'High Street',
    lanes: '2',
    oneway: 'yes',
    'turn:lanes': 'left|through;right',
  },
  [0, -600],
  [0, 0],
);
road({ highway: 'primary', name: 'High Street' }, [0, 0], [0, 300]);
road({ highway: 'motorway', oneway: 'yes', ref: 'A 1' }, [0, 300], [0, 2000], [0, 2600], [0, 4000]);
road({ highway: 'motorway_link', oneway: 'yes' }, [0, 2000], [40, 2200], [40, 2400], [0, 2600]);
road(
  { highway: 'primary', name: 'Ring Road' },
  [0, 4000],
  [2000, 4000],
  [2000, 0],
  [2000, -600],
  [0, -600],
);
road(lane('Fence Lane'), [0, 300], [90, 400], [90, 1000], [150, 2300]);
road({ highway: 'primary', name: 'East Road' }, [0, 0], [300, 0]);
road({ highway: 'primary', name: 'Hill Tunnel', tunnel: 'yes', layer: '-1' }, [300, 0], [2000, 0]);
road(lane('Hill Lane'), [300, 0], [400, 60], [1200, 60]);
road(lane('Quay Road'), [0, 0], [-500, 0]);
road(
  { route: 'ferry', name: 'Island Ferry', motor_vehicle: 'yes', duration: '00:45' },
  [-500, 0],
  [-9000, 0],
);
road(lane('Island Road'), [-9000, 0], [-9000, 900]);

const folder = mkdtempSync(join(tmpdir(), 'route-ends-'));
let server, routing;
beforeAll(async () => {
  const map = join(folder, 'map.osm.pbf');
  writeFileSync(map, encodeMap([...nodes.values(), ...ways]));
  server = await launchRouting(map, '--country', 'DE', '--cache', folder);
  routing = createHttpRouting({ clock: systemClock, newId: () => 'id' }, () => ({
    routingUrl: server.url,
    searchUrl: '',
  }));
});
afterAll(async () => {
  await server?.stop();
  rmSync(folder, { recursive: true });
});

const routeTo = (...at) =>
  routing.route(mapPoint(0, -400), { name: '', address: '', ...mapPoint(...at) });

test.each([
  ['a house above a tunnel', [800, 10], [800, 60]],
  ['a house beside a motorway', [25, 800], [90, 800]],
  ['a lay-by on the motorway', [45, 2300], [40, 2300]],
])('the route to %s ends on its own lane', async (_, place, end) => {
  const { points } = await routeTo(...place);
  expect(haversineM(points.at(-1), mapPoint(...end))).toBeLessThan(5);
});

test('the engine’s lanes, ferry and side of the road reach the instructions', async () => {
  const { instructions } = await routeTo(-9020, 500);
  expect(instructions[1].lanes).toEqual([{ bendsDeg: [-90], takeDeg: -90 }, { bendsDeg: [0, 90] }]);
  expect(instructions.filter(({ ferry }) => ferry)).toMatchObject([{ road: 'Island Ferry' }]);
  expect(instructions.at(-1)).toMatchObject({
    text: 'Your destination is on the left.',
    bendDeg: -90,
  });
});
