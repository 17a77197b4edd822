import { readFileSync } from 'node:fs';

import { beforeEachTest } from '#test/reset';

/** Stands in for modules/route-engine. `answer(request, config)` gives the engine's JSON. */
export const fakeEngine = {};

beforeEachTest(() =>
  Object.assign(fakeEngine, { requests: [], answer: async () => '{"trip":{"status":0}}' }),
);

export const RouteEngine = {
  async route(configPath, request) {
    // Both libraries read the settings from a bare path, and the graph from the one in them.
    const config = JSON.parse(readFileSync(configPath, 'utf8'));
    readFileSync(config.mjolnir.tile_extract);
    fakeEngine.requests.push(JSON.parse(request));
    return fakeEngine.answer(request, config);
  },
  async close() {},
};
