import { spawn } from 'node:child_process';
import { setTimeout as delay } from 'node:timers/promises';

const PORT = 8190;
const STARTUP_TIMEOUT_MS = 600_000;

export type PreviewServer = { url: string; stop(): void };

/** Resolves once the server has built the page's bundle, so that no page load waits for it. */
async function waitUntilBundled(url: string): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadline) {
    try {
      const html = await (await fetch(url)).text();
      const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1] ?? '';
      const response = await fetch(new URL(bundlePath, url));
      if (response.ok) return;
      throw new Error(`The preview bundle failed: ${(await response.text()).slice(0, 1000)}`);
    } catch (error) {
      // fetch reports a server that is not listening yet, or is still bundling, as a TypeError.
      if (!(error instanceof TypeError)) throw error;
      await delay(1000);
    }
  }
  throw new Error(`${url} did not answer within ${STARTUP_TIMEOUT_MS} ms`);
}

/** Starts `npm run dev`, or uses the running preview that the PREVIEW_URL variable names. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) {
    await waitUntilBundled(process.env.PREVIEW_URL);
    return { url: process.env.PREVIEW_URL, stop() {} };
  }

  const child = spawn('npm', ['run', 'dev', '--', '--port', String(PORT)], {
    detached: true,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, CI: '1' },
  });
  const server = {
    url: `http://localhost:${PORT}`,
    // The negative id addresses the process group: npm and everything that it started.
    stop: () => child.pid !== undefined && process.kill(-child.pid),
  };
  await waitUntilBundled(server.url).catch(error => {
    server.stop();
    throw error;
  });
  return server;
}
