/** Serves the exported preview, with fake-backing files that last as long as the process. */
const fs = require('node:fs');
const http = require('node:http');
const os = require('node:os');
const path = require('node:path');

const serveStatic = require('serve-static');

const { createFilesHandler } = require('./files-handler');

const [previewDirectory, port] = process.argv.slice(2);
const filesDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'dueline-preview-'));
const handleFileRequest = createFilesHandler(filesDirectory);
const handleAssetRequest = serveStatic(previewDirectory);

http
  .createServer((request, response) => {
    // Any path that is not a file is a route of the app.
    const sendAppPage = () =>
      response
        .writeHead(200, { 'Content-Type': 'text/html' })
        .end(fs.readFileSync(path.join(previewDirectory, 'index.html')));
    handleFileRequest(request, response, () => handleAssetRequest(request, response, sendAppPage));
  })
  .listen(Number(port), '127.0.0.1');

process.on('SIGTERM', () => {
  fs.rmSync(filesDirectory, { recursive: true });
  process.exit();
});
