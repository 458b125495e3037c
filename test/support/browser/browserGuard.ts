/** Records uncaught page errors, and requests to any origin but `appOrigin` and tile servers. */
export function createBrowserGuard(appOrigin) {
  const allowedOrigins = new Set([appOrigin]);
  const allowedErrorPatterns = [];
  const requestedUrls = new Set();
  const pageErrors = [];

  function isAllowedUrl(url) {
    const { protocol, origin } = new URL(url);
    return protocol === 'data:' || protocol === 'blob:' || allowedOrigins.has(origin);
  }

  function watchPage(page) {
    page.on('websocket', (socket) => requestedUrls.add(socket.url()));
  }

  return {
    /** Needed only for a context that the test creates itself. */
    watchContext(context) {
      context.on('request', (request) => requestedUrls.add(request.url()));
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      context.on('page', watchPage);
      context.pages().forEach(watchPage);
    },
    allowTileServer(url) {
      const { hostname, origin } = new URL(url);
      if (hostname !== '127.0.0.1' && hostname !== 'localhost') {
        throw new Error(`Tile server ${origin} is not on loopback`);
      }
      allowedOrigins.add(origin);
    },
    allowPageError(messagePattern) {
      allowedErrorPatterns.push(messagePattern);
    },
    listViolations: () => [
      ...[...requestedUrls].filter((url) => !isAllowedUrl(url)).map((url) => `Request to ${url}`),
      ...pageErrors
        .filter((error) => !allowedErrorPatterns.some((pattern) => pattern.test(error.message)))
        .map((error) => `Page error: ${error.stack || error.message}`),
    ],
  };
}
