import { createServer } from 'node:http';
import serveStatic from 'serve-static';
import { PREVIEW_DIRECTORY, PREVIEW_HOST, PREVIEW_PORT, PREVIEW_URL } from './previewConfig.mjs';

const serveFile = serveStatic(PREVIEW_DIRECTORY);

createServer((request, response) => {
  serveFile(request, response, (error) => response.writeHead(error ? 500 : 404).end());
}).listen(PREVIEW_PORT, PREVIEW_HOST, () => {
  console.log(`Serving ${PREVIEW_DIRECTORY} at ${PREVIEW_URL}`);
});
