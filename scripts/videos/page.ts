// The entry point that runs in Chromium. render.ts calls it through `window.videoRenderer`.
import { drawFrame, drawPoster, getDurationSec, getTranscript } from './frames';
import { canvas, loadIcons } from './kit';
import { topics } from './scenes';

const videos = topics.flatMap(({ title, scenes }) =>
  scenes.map(scene => ({ topic: title, scene }))
);
let previousFrameKey = '';

const encodeCanvas = () => canvas.toDataURL('image/jpeg', 0.95).split(',')[1];

const videoRenderer = {
  /** `fonts` maps a family name to its base64 TTF data. */
  async loadAssets(fonts: Record<string, string>) {
    for (const [family, data] of Object.entries(fonts)) {
      document.fonts.add(await new FontFace(family, `url(data:font/ttf;base64,${data})`).load());
    }
    await loadIcons();
  },

  listVideos: () =>
    videos.map(({ topic, scene }, index) => ({
      id: scene.id,
      topic,
      order: index + 1,
      title: scene.title,
      summary: scene.summary,
      durationSec: getDurationSec(scene),
      premium: scene.premium,
      relatedLessonId: scene.relatedLessonId,
      transcript: getTranscript(scene),
    })),

  /** Returns a base64 JPEG per time, or null where the frame equals the one before it. */
  renderFrames: (videoIndex: number, timesSec: number[]) =>
    timesSec.map(timeSec => {
      const frameKey = `${videoIndex}:${drawFrame(videos[videoIndex].scene, timeSec)}`;
      if (frameKey === previousFrameKey) return null;
      previousFrameKey = frameKey;
      return encodeCanvas();
    }),

  renderPoster(videoIndex: number) {
    drawPoster(videos[videoIndex].scene);
    return encodeCanvas();
  },
};

declare global {
  interface Window {
    videoRenderer: typeof videoRenderer;
  }
}

window.videoRenderer = videoRenderer;
