import { once } from 'node:events';
import { createServer } from 'node:http';

const servers = [];

/** Starts a server on a free loopback port, and returns its address. */
export async function startServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  servers.push(server);
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

export async function stopServers() {
  for (const server of servers.splice(0)) {
    server.closeAllConnections();
    await new Promise(resolve => server.close(resolve));
  }
}
