// Prints the accuracy figures of docs/development/navigation.md. Takes some minutes, and needs ../shared/data.
import { readdirSync, readFileSync } from 'node:fs';

import { departure, faultsOnDrive, promptFaults, RECEIVERS } from './drive-score';
import { launchMap, MAPS, randomRoutes } from './engine-routes';
import { routeOf } from './guided-drive';
import { runCommand } from '../scripts/lib/command';
import { sharedData } from '../scripts/lib/paths';

const ROUTES_A_MAP = 300;

runCommand('guidance-accuracy', async ([firstSeed = '2027']) => {
  const folder = sharedData('routing/routes');
  const files = readdirSync(folder).filter((name) => /^\d/.test(name));
  const routes = files.map((name) =>
    routeOf(JSON.parse(readFileSync(`${folder}/${name}`, 'utf8'))),
  );
  for (const map of Object.keys(MAPS)) {
    const server = await launchMap(map);
    routes.push(
      ...(await randomRoutes(server.url, map, ROUTES_A_MAP, Number(firstSeed)).finally(
        server.stop,
      )),
    );
  }
  const onEach = (measure, options = {}) =>
    routes.map((route, i) => measure(route, { ...options, seed: 1000 * Number(firstSeed) + i }));

  for (const speedMps of [undefined, 'varying']) {
    for (const [receiver, without] of Object.entries(RECEIVERS)) {
      const failed = onEach(faultsOnDrive, { speedMps, without }).filter((faults) => faults.length);
      console.log(
        `${speedMps ?? 'steady'}, ${receiver}: ${failed.length} of ${routes.length}`,
        failed,
      );
    }
  }
  const departures = onEach(departure).filter(Boolean);
  for (const clock of ['byFixesSec', 'byTruthSec']) {
    const delays = departures.map((entry) => entry[clock]);
    const inTime = delays.filter((sec) => sec >= 5 && sec <= 7).length;
    console.log(
      `${clock}: ${inTime} of ${delays.length} in time`,
      Math.min(...delays),
      Math.max(...delays),
    );
  }
  const maneuvers = routes.reduce((sum, route) => sum + route.instructions.length - 2, 0);
  console.log(`prompt faults over ${maneuvers} maneuvers:`, onEach(promptFaults).flat());
});
