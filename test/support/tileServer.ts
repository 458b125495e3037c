import { createServer } from 'node:http';

/** A Mapbox Vector Tile with one layer, `water`, that has no features. */
export const MINIMAL_VECTOR_TILE = Buffer.from([
  0x1a,
  9,
  0x78,
  2,
  0x0a,
  5,
  ...Buffer.from('water'),
]);

const REPLIES = {
  tile: (response, tile) => response.writeHead(200, { 'Content-Length': tile.length }).end(tile),
  truncated(response, tile) {
    response.writeHead(200, { 'Content-Length': tile.length });
    response.write(tile.subarray(0, tile.length >> 1), () => response.destroy());
  },
  /** Truncated before a proxy, which then sends it as a complete response. */
  incomplete: (response, tile) => response.end(tile.subarray(0, tile.length - 2)),
  stalledHeaders() {},
  stalledBody(response, tile) {
    response.writeHead(200, { 'Content-Length': tile.length }).write(tile.subarray(0, 2));
  },
  signInPage: (response) => response.end('<!doctype html><title>Sign in to Wi-Fi</title>'),
};

/**
 * Serves `tile` at every path on loopback. Set `chooseReply` to a function of the request's
 * index and path that returns a key of `REPLIES`, an HTTP status, or `{ status, headers }`.
 */
export async function startTileServer(tile = MINIMAL_VECTOR_TILE) {
  let openCount = 0;
  const httpServer = createServer((request, response) => {
    server.maxOpenCount = Math.max(server.maxOpenCount, ++openCount);
    response.on('close', () => openCount--);
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Cache-Control', 'no-store');
    const reply = server.chooseReply(server.requestedPaths.length, request.url);
    server.requestedPaths.push(request.url);
    if (typeof reply === 'string') REPLIES[reply](response, server.tile);
    else response.writeHead(reply.status ?? reply, reply.headers).end();
  });
  await new Promise((resolve) => httpServer.listen(0, '127.0.0.1', resolve));
  const server = {
    url: `http://127.0.0.1:${httpServer.address().port}/{z}/{x}/{y}`,
    tile,
    requestedPaths: [],
    maxOpenCount: 0,
    chooseReply: (_requestIndex, _path) => 'tile',
    stop() {
      httpServer.closeAllConnections();
      return new Promise((resolve) => httpServer.close(resolve));
    },
  };
  return server;
}
