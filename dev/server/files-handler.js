const { text: readBodyText } = require('node:stream/consumers');

const { createDiskFiles } = require('./disk-files');

/**
 * Returns middleware that serves the files under `rootDirectory` to `HttpFiles`, because a browser
 * cannot write files itself. It answers in JSON, and passes other requests to `next`.
 *
 * @param {string} rootDirectory
 * @returns {(request: import('node:http').IncomingMessage, response: import('node:http').ServerResponse, next: () => void) => Promise<void>}
 */
function createFilesHandler(rootDirectory) {
  const files = createDiskFiles(rootDirectory);

  return async (request, response, next) => {
    const [pathname, query] = (request.url ?? '').split('?');
    const filePath = new URLSearchParams(query).get('path') ?? '';
    const handleRoute = {
      'GET /dev-files/file': () => files.readFile(filePath),
      'PUT /dev-files/file': async () => files.writeFile(filePath, await readBodyText(request)),
      'DELETE /dev-files/file': () => files.deleteFile(filePath),
      'GET /dev-files/directory': () => files.listFiles(filePath),
    }[`${request.method} ${pathname}`];
    if (!handleRoute) return next();

    try {
      const body = JSON.stringify((await handleRoute()) ?? null);
      response
        .writeHead(200, { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' })
        .end(body);
    } catch (error) {
      response.writeHead(400, { 'Content-Type': 'text/plain' }).end(String(error));
    }
  };
}

module.exports = { createFilesHandler };
