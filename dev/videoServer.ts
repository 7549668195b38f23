import type { RequestListener } from 'node:http';
import serveStatic from 'serve-static';

const serveFile = serveStatic('content/videos', { index: false });

/** Serves content/videos with Range support, which iOS needs to stream. */
export const handleVideoRequest: RequestListener = (request, response) => {
  // The browser preview downloads from another port.
  response.setHeader('Access-Control-Allow-Origin', '*');
  serveFile(request, response, error => response.writeHead(error?.statusCode ?? 404).end());
};
