import type { RegionDevice, RouteEngine } from '@/device/regions/region-device.types';
import { osrmCode, routeRefusal } from '@/features/routing/route-refusal';
import { createSerialQueue } from '@/utils/serial-queue';

import { phoneEngineConfig } from './engine-config';
import type { Region, RegionFiles } from './region';
import { GRAPH_FILE } from './region-format';

/** In a region's folder during each call. A launch that finds it knows that the call ended the app. */
export const CALL_MARK = 'routing';
const CONFIG_FILE = 'engine.json';
const REFUSAL = /^\s*\{\s*"code"\s*:\s*(-?\d+)/;

export type RegionEngine = {
  /** A request's JSON in, its answer's out. Where no road leads, it rejects with a `RoutingError`. */
  ask(region: Region, request: string): Promise<string>;
  /** Lets go of the open graph, after any call that is under way. */
  close(): Promise<void>;
};

export function createRegionEngine(
  engine: RouteEngine,
  files: RegionFiles,
  { nativePath }: Pick<RegionDevice, 'nativePath'>,
): RegionEngine {
  const inTurn = createSerialQueue();
  const configured = new Set<string>();

  async function ask({ folder }: Region, request: string): Promise<string> {
    const [config, mark] = [`${folder}/${CONFIG_FILE}`, `${folder}/${CALL_MARK}`];
    // Once a launch, as the app's folder can move between launches.
    if (!configured.has(folder)) {
      await files.write(config, phoneEngineConfig(nativePath(`${folder}/${GRAPH_FILE}`)));
      configured.add(folder);
    }
    await files.write(mark, '');
    const answer = await engine
      .route(nativePath(config), request)
      .finally(() => files.remove(mark));
    const refused = REFUSAL.exec(answer);
    if (refused) throw routeRefusal({ code: osrmCode(Number(refused[1])) }) ?? new Error(answer);
    return answer;
  }

  return {
    ask: (region, request) => inTurn(() => ask(region, request)),
    close: () => inTurn(() => engine.close()),
  };
}
