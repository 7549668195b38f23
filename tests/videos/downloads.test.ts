import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { getVideos } from '@/catalog';
import { openDatabase } from '@/database/database';
import { listVideoDownloads } from '@/database/videoDownloads';
import { createDownloadManager } from '@/features/videos/downloadManager';
import { expoVideoStorage } from '@/services/expoVideoStorage';
import { createVideoHost } from '@/services/videoHost';

import { handleVideoRequest } from '../../dev/videoServer';
import { openNodeSqlConnection } from '../support/nodeSqlConnection';
import { startServer, stopServers } from './loopbackServer';
import {
  createDisk,
  deleteDisk,
  getDocumentPath,
  moveDocumentDirectory,
  setCapacityBytes,
} from './nodeFileSystem';

jest.mock('expo-file-system/legacy', () => jest.requireActual('./nodeFileSystem'));

const [video, otherVideo] = getVideos();
const videoBytes = readFileSync(`content/videos/${video.url}`);
const firstHalf = videoBytes.subarray(0, Math.floor(videoBytes.length / 2));

const listFileNames = () => readdirSync(getDocumentPath('videos'));

function sendFirstHalf(_request, response) {
  response.writeHead(200, { 'Content-Length': videoBytes.length }).write(firstHalf);
}

/** Answers the first request with `handleFirstRequest`, and later ones with the real file. */
function createRecoveringHandler(handleFirstRequest) {
  const handlers = [handleFirstRequest];
  return (request, response) => (handlers.pop() ?? handleVideoRequest)(request, response);
}

async function setUpManager(handleRequest) {
  const database = await openDatabase(openNodeSqlConnection());
  const onDownloadsChange = jest.fn(async () => {});
  const host = createVideoHost(await startServer(handleRequest));
  const manager = createDownloadManager({
    database,
    storage: expoVideoStorage,
    host,
    onDownloadsChange,
  });
  const getTransfer = () => manager.transfers.getState()[video.id];
  return {
    ...manager,
    database,
    onDownloadsChange,
    getTransfer,
    listDownloads: () => database.read(sql => listVideoDownloads(sql, expoVideoStorage)),
    waitForBytes: byteCount =>
      new Promise(resolve =>
        manager.transfers.subscribe(() => {
          if (getTransfer()?.fraction >= byteCount / video.sizeBytes) resolve();
        })
      ),
  };
}

/** Replaces only the interval timers, so that sockets and files keep working. */
function installFakeIntervals() {
  jest.useFakeTimers({
    doNotFake: [
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
      'setTimeout',
      'clearTimeout',
    ],
  });
}

beforeEach(createDisk);

afterEach(async () => {
  jest.useRealTimers();
  await stopServers();
  deleteDisk();
});

describe('a successful download', () => {
  test('stores the exact bytes', async () => {
    const manager = await setUpManager(handleVideoRequest);
    await manager.startDownload(video);
    const [{ uri }] = await manager.listDownloads();
    expect(readFileSync(fileURLToPath(uri)).equals(videoBytes)).toBe(true);
  });

  test('ends the transfer and reports the change', async () => {
    const manager = await setUpManager(handleVideoRequest);
    await manager.startDownload(video);
    expect(manager.getTransfer()).toBeUndefined();
    expect(manager.onDownloadsChange).toHaveBeenCalledTimes(1);
  });

  test('is found after the documents directory moves', async () => {
    const manager = await setUpManager(handleVideoRequest);
    await manager.startDownload(video);
    await moveDocumentDirectory();
    expect(await manager.listDownloads()).toMatchObject([
      { downloadedPath: `videos/${video.id}.mp4` },
    ]);
  });

  test('counts as not downloaded once its file is missing', async () => {
    const manager = await setUpManager(handleVideoRequest);
    await manager.startDownload(video);
    rmSync(getDocumentPath(`videos/${video.id}.mp4`));
    expect(await manager.listDownloads()).toEqual([]);
  });

  test('is removed without affecting another download', async () => {
    const manager = await setUpManager(handleVideoRequest);
    await Promise.all([manager.startDownload(video), manager.startDownload(otherVideo)]);
    await manager.removeDownload(
      (await manager.listDownloads()).find(({ videoId }) => videoId === video.id)
    );
    expect(listFileNames()).toEqual([`${otherVideo.id}.mp4`]);
    expect(await manager.listDownloads()).toMatchObject([{ videoId: otherVideo.id }]);
  });

  test('sends one request when it is started twice', async () => {
    const handleRequest = jest.fn(handleVideoRequest);
    const manager = await setUpManager(handleRequest);
    await Promise.all([manager.startDownload(video), manager.startDownload(video)]);
    expect(handleRequest).toHaveBeenCalledTimes(1);
  });
});

describe('a running download', () => {
  async function startIncompleteDownload(handleRequest = sendFirstHalf) {
    const manager = await setUpManager(handleRequest);
    const completion = manager.startDownload(video);
    await manager.waitForBytes(firstHalf.length);
    return { ...manager, completion };
  }

  test('publishes its progress', async () => {
    const manager = await startIncompleteDownload();
    expect(manager.getTransfer()).toEqual({ state: 'running', fraction: expect.closeTo(0.5) });
    manager.cancelDownload(video.id);
    await manager.completion;
  });

  test('writes under a temporary name', async () => {
    const manager = await startIncompleteDownload();
    expect(listFileNames()).toEqual([expect.stringMatching(/\.part$/)]);
    manager.cancelDownload(video.id);
    await manager.completion;
  });

  test('leaves no file and no failure when it is cancelled', async () => {
    const manager = await startIncompleteDownload();
    manager.cancelDownload(video.id);
    await manager.completion;
    expect(manager.getTransfer()).toBeUndefined();
    expect(listFileNames()).toEqual([]);
  });

  test('can be restarted immediately after it is cancelled', async () => {
    const manager = await startIncompleteDownload(createRecoveringHandler(sendFirstHalf));
    manager.cancelDownload(video.id);
    await Promise.all([manager.startDownload(video), manager.completion]);
    expect(listFileNames()).toEqual([`${video.id}.mp4`]);
  });

  test('fails and deletes the partial file after 30 seconds without progress', async () => {
    installFakeIntervals();
    const manager = await startIncompleteDownload();
    jest.advanceTimersByTime(30_000);
    await manager.completion;
    expect(manager.getTransfer()).toEqual({ state: 'failed', reason: 'stalled' });
    expect(listFileNames()).toEqual([]);
  });

  test('restarts the timeout whenever bytes arrive', async () => {
    installFakeIntervals();
    const handleRequest = jest.fn(sendFirstHalf);
    const manager = await startIncompleteDownload(handleRequest);
    const [[, response]] = handleRequest.mock.calls;
    jest.advanceTimersByTime(29_000);
    response.write(videoBytes.subarray(firstHalf.length, -1));
    await manager.waitForBytes(videoBytes.length - 1);
    jest.advanceTimersByTime(29_000);
    response.end(videoBytes.subarray(-1));
    await manager.completion;
    expect(await manager.listDownloads()).toHaveLength(1);
  });
});

describe('a failed download', () => {
  test.each([
    ['a 404', 'unavailable', (_request, response) => response.writeHead(404).end('Not found')],
    [
      'a 500 whose body has the expected size',
      'unavailable',
      (_request, response) => response.writeHead(500).end(videoBytes),
    ],
    ['a short body', 'wrongSize', (_request, response) => response.end(firstHalf)],
    ['an empty body', 'wrongSize', (_request, response) => response.end()],
    [
      'an oversized body that never ends',
      'wrongSize',
      (_request, response) => response.write(Buffer.concat([videoBytes, firstHalf])),
    ],
    [
      'a connection that closes early',
      'connection',
      (_request, response) => response.write(firstHalf, () => response.destroy()),
    ],
  ])('leaves no file after %s', async (_description, expectedReason, handleRequest) => {
    const manager = await setUpManager(handleRequest);
    await manager.startDownload(video);
    expect(manager.getTransfer()).toEqual({ state: 'failed', reason: expectedReason });
    expect(listFileNames()).toEqual([]);
  });

  test('reports a refused connection', async () => {
    const manager = await setUpManager(handleVideoRequest);
    await stopServers();
    await manager.startDownload(video);
    expect(manager.getTransfer()).toEqual({ state: 'failed', reason: 'connection' });
  });

  test('leaves no file after the disk fills', async () => {
    setCapacityBytes(firstHalf.length);
    const manager = await setUpManager(handleVideoRequest);
    await manager.startDownload(video);
    expect(manager.getTransfer()).toEqual({ state: 'failed', reason: 'diskFull' });
    expect(listFileNames()).toEqual([]);
  });

  test('leaves no file after the database rejects the row', async () => {
    const manager = await setUpManager(handleVideoRequest);
    await manager.database.read(sql => sql.execute('PRAGMA query_only = ON'));
    await manager.startDownload(video);
    expect(manager.getTransfer()).toEqual({ state: 'failed', reason: 'notSaved' });
    expect(listFileNames()).toEqual([]);
  });

  test('succeeds on retry', async () => {
    const manager = await setUpManager(
      createRecoveringHandler((_request, response) => response.writeHead(503).end())
    );
    await manager.startDownload(video);
    await manager.startDownload(video);
    expect(manager.getTransfer()).toBeUndefined();
    expect(await manager.listDownloads()).toHaveLength(1);
  });
});

describe('deleteOrphans', () => {
  test('deletes temporary files and keeps completed downloads', async () => {
    const manager = await setUpManager(handleVideoRequest);
    await manager.startDownload(video);
    writeFileSync(getDocumentPath(`videos/${otherVideo.id}.1.part`), firstHalf);
    await manager.deleteOrphans();
    expect(listFileNames()).toEqual([`${video.id}.mp4`]);
  });

  test('deletes the file of a video that has left the catalogue', async () => {
    const manager = await setUpManager(handleVideoRequest);
    mkdirSync(getDocumentPath('videos'));
    writeFileSync(getDocumentPath('videos/retired.mp4'), firstHalf);
    await manager.database.write(sql =>
      sql.run(`INSERT INTO video_downloads VALUES ('retired', 'videos/retired.mp4')`)
    );
    await manager.deleteOrphans();
    expect(listFileNames()).toEqual([]);
  });

  test('deletes only the row whose file is missing', async () => {
    const manager = await setUpManager(handleVideoRequest);
    await Promise.all([manager.startDownload(video), manager.startDownload(otherVideo)]);
    rmSync(getDocumentPath(`videos/${video.id}.mp4`));
    await manager.deleteOrphans();
    const rows = await manager.database.read(sql => sql.getAll('SELECT * FROM video_downloads'));
    expect(rows).toMatchObject([{ video_id: otherVideo.id }]);
  });

  test('does not affect a download that starts meanwhile', async () => {
    const manager = await setUpManager(handleVideoRequest);
    await Promise.all([manager.deleteOrphans(), manager.startDownload(video)]);
    expect(await manager.listDownloads()).toHaveLength(1);
  });
});
