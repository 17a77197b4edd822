import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';

import { SERVED_PATH } from '@/features/regions/region-link';

import { listenFailure } from '../../routing-server/terminal';

/** Serves one file and nothing else, until the process ends. Returns the port. */
export async function serveFile(file: string, host: string, port: number): Promise<number> {
  const { size } = statSync(file);
  const server = createServer((request, response) => {
    if (request.url !== SERVED_PATH) return void response.writeHead(404).end();
    response.writeHead(200, {
      'Content-Type': 'application/zip',
      'Content-Length': size,
      // Open map data, which the browser build may fetch too.
      'Access-Control-Allow-Origin': '*',
    });
    if (request.method === 'HEAD') return void response.end();
    pipeline(createReadStream(file), response, (error) =>
      console.error(
        error ? `A download broke off (${error.message}).` : 'The file was downloaded.',
      ),
    );
  }).listen(port, host);
  await once(server, 'listening').catch((error) => {
    throw listenFailure(error, host, port);
  });
  return (server.address() as AddressInfo).port;
}
