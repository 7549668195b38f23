/** `npm run dev`: starts the video server and Expo's dev server, which receives the arguments. */
import { spawn } from 'node:child_process';
import { createServer } from 'node:http';

import { VIDEO_SERVER_PORT } from './videoAddress';
import { handleVideoRequest } from './videoServer';

createServer(handleVideoRequest)
  .listen(VIDEO_SERVER_PORT, () => console.log(`Serving videos on port ${VIDEO_SERVER_PORT}`))
  // Usually another `npm run dev` holds the port and serves the same files.
  .on('error', error => console.warn(`The video server did not start: ${error.message}`));

const expoArguments = ['start', 'dev', '--offline', ...process.argv.slice(2)];
const expo = spawn('expo', expoArguments, {
  stdio: 'inherit',
  shell: process.platform === 'win32',
});
expo.on('exit', exitCode => process.exit(exitCode ?? 1));
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
