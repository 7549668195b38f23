import type { Page, Route } from 'playwright-core';

import type { Scenario } from '../scenario';
import { setIsConnected } from '../subscriptionActions';

const TITLE = 'Inside a computer';
const VIDEO_URL_PATTERN = '**/*.mp4';

/** Answers video requests with `handleRoute`. The list's HEAD probe still reaches the server. */
function interceptVideos(page: Page, handleRoute: (route: Route) => unknown) {
  return page.route(VIDEO_URL_PATTERN, route =>
    route.request().method() === 'HEAD' ? route.continue() : handleRoute(route)
  );
}

const sendInvalidVideo = (route: Route) =>
  route.fulfill({ body: 'not a video', headers: { 'Access-Control-Allow-Origin': '*' } });

/** Resolves once a 720p video from `protocol` is playing beyond `positionSec`. */
function waitForPlayback(page: Page, protocol: 'http:' | 'blob:', positionSec: number) {
  return page.waitForFunction(
    expected => {
      const video = document.querySelector('video');
      return (
        video?.videoHeight === 720 &&
        !video.paused &&
        video.currentSrc.startsWith(expected.protocol) &&
        video.currentTime > expected.positionSec
      );
    },
    { protocol, positionSec }
  );
}

export const scenarios: Scenario[] = [
  {
    name: 'videos-stream',
    path: '/videos',
    isMain: true,
    async run(app) {
      await app.waitForText(TITLE);
      await app.capture('videos', 'list');
      await app.tap(new RegExp(`^${TITLE}, `));
      await waitForPlayback(app.page, 'http:', 0.5);
      await app.tap(/^0:31, /);
      await waitForPlayback(app.page, 'http:', 31);
      await app.tap('Pause');
      await app.capture('video', 'transcript');
      await app.tap('Full screen');
      await app.page.waitForFunction(() => document.fullscreenElement?.tagName === 'VIDEO');
      await app.page.evaluate(() => document.exitFullscreen());
      await app.tap('Back');
      await app.page.locator('video').waitFor({ state: 'detached' });
    },
  },
  {
    name: 'videos-download',
    path: '/videos',
    async run(app) {
      await setIsConnected(app, false);
      await app.waitForText('No downloaded videos');
      await app.capture('videos', 'offline-empty');
      await setIsConnected(app, true);

      await app.tap(`Download ${TITLE}`);
      await app.waitForText('Downloaded');
      await interceptVideos(app.page, sendInvalidVideo);
      await app.tap('Download From code to running program');
      await app.waitForLabel(/^Retry downloading/);
      await interceptVideos(app.page, () => {});
      await app.tap('Download Counting in binary');
      await app.capture('videos', 'downloads');

      await setIsConnected(app, false);
      await app.capture('videos', 'offline');
      await app.tap(new RegExp(`^${TITLE}, `));
      await waitForPlayback(app.page, 'blob:', 0.5);
      await app.capture('video', 'downloaded');
      await app.tap(`Remove download of ${TITLE}`);
      await app.capture('video', 'remove');
    },
  },
  {
    name: 'videos-playback-error',
    path: '/videos',
    async run(app) {
      // expo-video's web player does not handle the rejection of HTMLVideoElement.play().
      await app.page.evaluate(() =>
        addEventListener('unhandledrejection', event => {
          if (event.reason?.name === 'NotSupportedError') event.preventDefault();
        })
      );
      const pendingRoute = new Promise<Route>(resolve => interceptVideos(app.page, resolve));
      await app.tap(new RegExp(`^${TITLE}, `));
      await app.waitForLabel('Buffering');
      await app.capture('video', 'buffering');

      await sendInvalidVideo(await pendingRoute);
      await app.waitForLabel('Retry');
      await app.capture('video', 'error');

      await app.page.unroute(VIDEO_URL_PATTERN);
      await app.tap('Retry');
      await waitForPlayback(app.page, 'http:', 0.5);
    },
  },
];
