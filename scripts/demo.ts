import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { ROUTING_META_NAME, TOWN_REGION_FILE } from '@/dev/routing-meta';

import { exitOnSignals, parsePort } from '../routing-server/terminal';
import { EngineUnavailable } from '../routing-server/valhalla';
import { packTown, serveTown } from './demo/town-server';
import { runCommand } from './lib/command';
import { serveFolder } from './lib/serve';
import { buildWeb } from './lib/web-build';

/** Always the same, as the browser keeps recordings by address. */
const DEFAULT_PORT = '8090';

/** The demo serves its own copy of the build, which no later build can change under it. */
function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'dashcam-demo-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

runCommand('demo', async (args) => {
  const { values } = parseArgs({
    args,
    options: { port: { type: 'string', default: DEFAULT_PORT } },
  });
  const port = parsePort(values.port);
  exitOnSignals();
  const folder = scratchFolder();
  // The port first, so that a taken one is reported before the slow build.
  const site = await serveFolder(folder, port).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port} is taken. If the demo is running already, open http://127.0.0.1:${port}. ` +
        `Otherwise run "npm run demo -- --port ${port + 1}"; each port keeps its own recordings.`,
    );
  });

  cpSync(buildWeb('demo'), folder, { recursive: true });
  const routingUrl = await serveTown().catch((error) => {
    if (!(error instanceof EngineUnavailable)) throw error;
    console.warn(
      `Navigation is off and the maps have no streets; everything else works. ${error.message}`,
    );
    return '';
  });
  if (routingUrl) await packTown(join(folder, TOWN_REGION_FILE));
  const page = join(folder, 'index.html');
  const meta = `<meta name="${ROUTING_META_NAME}" content="${routingUrl}">`;
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${meta}</head>`));

  console.log(`\nThe demo is running at ${site.url}`);
  console.log('Open it in Chrome or Edge and press Record. Ctrl+C stops it.');
  if (routingUrl) console.log(`Its routing server is at ${routingUrl}`);
});
