import { readFileSync } from 'node:fs';

import { getVideos } from '@/catalog';
import { createVideoHost } from '@/services/videoHost';

import { handleVideoRequest } from '../../dev/videoServer';
import { startServer, stopServers } from './loopbackServer';

afterEach(stopServers);

test.each(['https://videos.invalid/v1', 'https://videos.invalid/v1/'])(
  'resolveUrl keeps the path of %s',
  baseUrl => {
    expect(createVideoHost(baseUrl).resolveUrl('a.mp4')).toBe('https://videos.invalid/v1/a.mp4');
  }
);

test.each([
  [403, true],
  [404, true],
  [503, false],
])('checkReachability maps status %i to %s', async (status, expected) => {
  const baseUrl = await startServer((_request, response) => response.writeHead(status).end());
  expect(await createVideoHost(baseUrl).checkReachability('a.mp4')).toBe(expected);
});

test('checkReachability is false when the connection is refused', async () => {
  const baseUrl = await startServer(handleVideoRequest);
  await stopServers();
  expect(await createVideoHost(baseUrl).checkReachability('a.mp4')).toBe(false);
});

test('checkReachability is false when the host does not answer before the timeout', async () => {
  const baseUrl = await startServer(() => {});
  expect(await createVideoHost(baseUrl, 50).checkReachability('a.mp4')).toBe(false);
});

test('the dev server answers a Range request with those bytes', async () => {
  const [{ url }] = getVideos();
  const baseUrl = await startServer(handleVideoRequest);
  const response = await fetch(`${baseUrl}/${url}`, { headers: { Range: 'bytes=4-7' } });
  expect([response.status, await response.text()]).toEqual([206, 'ftyp']);
});

test.each(getVideos())('$id is an H.264 file of at most 2 MB with its index first', ({ url }) => {
  const file = readFileSync(`content/videos/${url}`);
  const header = file.subarray(0, file.indexOf('mdat'));
  expect(file.length).toBeLessThanOrEqual(2_000_000);
  expect([header.includes('moov'), header.includes('avcC')]).toEqual([true, true]);
});
