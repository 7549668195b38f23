import { act } from 'expo-router/testing-library';

import { getTranscript, getVideos } from '@/catalog';
import { saveVideoDownload } from '@/database/videoDownloads';

import { advanceTimers, installApp, launchApp, screen, tap } from '../support/app';
import { enterFullscreen, players } from './fakeExpoVideo';

const [video, otherVideo] = getVideos().filter(({ premium }) => !premium);
const premiumVideo = getVideos().find(({ premium }) => premium);
const downloadedPath = `videos/${video.id}.mp4`;
const playerRoute = `/videos/${video.id}`;

const getPlayer = () => players.at(-1);

async function applyChange(change) {
  await act(async () => change());
  await advanceTimers();
}

const emitStatus = status => applyChange(() => getPlayer().emit('statusChange', { status }));
const emitTime = currentTime => applyChange(() => getPlayer().emit('timeUpdate', { currentTime }));

async function launchWithDownload(route) {
  const app = await installApp();
  app.services.videoStorage.fileSizes.set(downloadedPath, video.sizeBytes);
  await app.database.write(sql => saveVideoDownload(sql, video.id, downloadedPath));
  await app.launch(route);
  return app;
}

async function launchPlayingVideo() {
  const app = await launchApp(playerRoute);
  await emitStatus('readyToPlay');
  return app;
}

describe('the list', () => {
  test('shows only downloaded videos while offline, and all of them after reconnecting', async () => {
    const { services } = await launchWithDownload('/videos');
    await applyChange(() => services.connectivity.setIsConnected(false));
    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(screen.getByText(video.title)).toBeOnTheScreen();
    expect(screen.queryByText(otherVideo.title)).toBeNull();

    await applyChange(() => services.connectivity.setIsConnected(true));
    expect(screen.getByText(otherVideo.title)).toBeOnTheScreen();
  });

  test('shows the empty state while the host is unreachable, and recovers by itself', async () => {
    const app = await installApp();
    app.services.videoHost.isReachable = false;
    await app.launch('/videos');
    expect(screen.getByText('No downloaded videos')).toBeOnTheScreen();

    app.services.videoHost.isReachable = true;
    await advanceTimers(6000);
    expect(screen.getByText(video.title)).toBeOnTheScreen();
  });

  test('continues a download after the learner leaves', async () => {
    const { services } = await launchApp('/videos');
    await tap(`Download ${video.title}`);
    await tap('Back');
    await applyChange(() =>
      services.videoStorage.pendingDownloads[0].complete(200, video.sizeBytes)
    );
    expect(screen.getByLabelText('Videos, 1 downloaded')).toBeOnTheScreen();
  });

  test('shows progress until the download is cancelled', async () => {
    const { services } = await launchApp('/videos');
    await tap(`Download ${video.title}`);
    await applyChange(() =>
      services.videoStorage.pendingDownloads[0].reportProgress(video.sizeBytes / 2)
    );
    expect(screen.getByText(/^50% of /)).toBeOnTheScreen();

    await tap(`Cancel downloading ${video.title}`);
    expect(screen.getByLabelText(`Download ${video.title}`)).toBeOnTheScreen();
  });

  test('offers Retry after a failed download', async () => {
    const { services } = await launchApp('/videos');
    await tap(`Download ${video.title}`);
    await applyChange(() => services.videoStorage.pendingDownloads[0].complete(404, 9));
    await tap(`Retry downloading ${video.title}`);
    await applyChange(() =>
      services.videoStorage.pendingDownloads[1].complete(200, video.sizeBytes)
    );
    expect(screen.getByText(/^Downloaded/)).toBeOnTheScreen();
  });

  test('removes a download after confirmation', async () => {
    const { services } = await launchWithDownload('/videos');
    await tap(`Remove download of ${video.title}`);
    expect(services.videoStorage.fileSizes.size).toBe(1);
    await tap('Remove');
    expect(services.videoStorage.fileSizes.size).toBe(0);
  });

  test('opens the Paywall instead of downloading a premium video', async () => {
    const app = await launchApp('/videos');
    await tap(`Download ${premiumVideo.title}`);
    expect(app.getPathname()).toBe('/paywall');
    expect(app.services.videoStorage.pendingDownloads).toEqual([]);
  });
});

test('launching deletes an orphaned temporary file', async () => {
  const app = await installApp();
  app.services.videoStorage.fileSizes.set(`videos/${video.id}.1.part`, 10);
  await app.launch();
  expect(app.services.videoStorage.fileSizes.size).toBe(0);
});

describe('the player', () => {
  test('streams a video that is not downloaded', async () => {
    await launchPlayingVideo();
    expect(getPlayer()).toMatchObject({
      source: `https://videos.invalid/${video.url}`,
      playing: true,
    });
  });

  test('prefers the downloaded file', async () => {
    await launchWithDownload(playerRoute);
    expect(getPlayer().source).toBe(`file:///documents/${downloadedPath}`);
  });

  test('streams on Retry when the downloaded file has disappeared', async () => {
    const { services } = await launchWithDownload(playerRoute);
    services.videoStorage.fileSizes.clear();
    await emitStatus('error');
    await tap('Retry');
    expect(getPlayer().source).toBe(`https://videos.invalid/${video.url}`);
  });

  test('shows a spinner while buffering, and Retry after 30 seconds of it', async () => {
    await launchPlayingVideo();
    expect(screen.queryByLabelText('Buffering')).toBeNull();
    await emitStatus('loading');
    expect(screen.getByLabelText('Buffering')).toBeOnTheScreen();
    await advanceTimers(30_000);
    expect(screen.getByLabelText('Retry')).toBeOnTheScreen();
  });

  test('resumes at the same position when the connection returns', async () => {
    const { services } = await launchPlayingVideo();
    await emitTime(20);
    await applyChange(() => services.connectivity.setIsConnected(false));
    await emitStatus('error');
    await applyChange(() => services.connectivity.setIsConnected(true));
    await emitStatus('readyToPlay');
    expect(getPlayer()).toMatchObject({ currentTime: 20, playing: true });
  });

  test('seeks to a transcript line', async () => {
    await launchPlayingVideo();
    const { startSec, text } = getTranscript(video.id)[2];
    await tap(`0:${startSec}, ${text}`);
    expect(getPlayer().currentTime).toBe(startSec);
  });

  test('enters fullscreen', async () => {
    await launchPlayingVideo();
    await tap('Full screen');
    expect(enterFullscreen).toHaveBeenCalledTimes(1);
  });

  test('pauses when the related lesson opens', async () => {
    const app = await launchPlayingVideo();
    await tap(/^Related lesson/);
    expect(app.getPathname()).toBe(`/lessons/${video.relatedLessonId}`);
    expect(getPlayer().playing).toBe(false);
  });

  test('redirects a link to a premium video to the Paywall', async () => {
    const app = await launchApp(`/videos/${premiumVideo.id}`);
    expect(app.getPathname()).toBe('/paywall');
  });
});
