import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export type Site = { url: string; close(): Promise<void> };

/** Serves a browser build on loopback. Port 0 takes a free one. */
export async function serveFolder(folder: string, port = 0): Promise<Site> {
  // `dev` reads the disk on each request; `dotfiles` because the folder lies under `.cache`.
  const server = createServer(sirv(folder, { single: true, dev: true, dotfiles: true })).listen(
    port,
    '127.0.0.1',
  );
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
