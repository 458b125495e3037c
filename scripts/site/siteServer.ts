import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

export interface SiteServer {
  origin: string;
  stop(): Promise<void>;
}

/** Serves `siteDirectory` on loopback. With `rewritesRoutes`, index.html answers every route. */
export async function startSiteServer(
  siteDirectory: string,
  { port = 0, rewritesRoutes = true } = {},
): Promise<SiteServer> {
  // `dev` reads the directory on each request, so a rebuild needs no restart.
  const server = createServer(
    sirv(siteDirectory, { single: rewritesRoutes, dev: true, etag: true }),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
