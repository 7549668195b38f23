import type { TranscriptLine } from '../../src/catalog/types';
import { gradients } from '../../src/theme/colors';
import {
  context,
  drawBox,
  drawText,
  drawWithOpacity,
  palette,
  setFont,
  type VideoScene,
} from './kit';
import { createTimeline } from './kit/timeline';

const TITLE_SEC = 3;
const CLOSING_SEC = 2;
/** A caption has at most two lines, which a child reads in this time. */
const CAPTION_SEC = 7;
/** A shot's timeline advances 6 s per caption, so `CAPTION_SEC` alone sets the pace. */
const PLAYBACK_RATE = 6 / CAPTION_SEC;
/** About 15 pt when the video spans a phone in portrait. */
const CAPTION_FONT_SIZE = 48;
const CAPTION_MAX_WIDTH = 1200;

export const getTranscript = (scene: VideoScene): TranscriptLine[] =>
  scene.shots
    .flatMap(shot => shot.captions)
    .map((text, index) => ({ startSec: TITLE_SEC + index * CAPTION_SEC, text }));

export const getDurationSec = (scene: VideoScene) =>
  TITLE_SEC + getTranscript(scene).length * CAPTION_SEC + CLOSING_SEC;

/** Returns `text` as one line if it fits, or else as two, broken at punctuation if possible. */
function wrapCaption(text: string): string[] {
  setFont(CAPTION_FONT_SIZE);
  const measureLines = (lines: string[]) =>
    Math.max(...lines.map(line => context.measureText(line).width));
  if (measureLines([text]) <= CAPTION_MAX_WIDTH) return [text];
  const candidates = [...text.matchAll(/ /g)]
    .map(({ index }) => [text.slice(0, index), text.slice(index + 1)])
    .filter(lines => measureLines(lines) <= CAPTION_MAX_WIDTH)
    .sort((first, second) => measureLines(first) - measureLines(second));
  if (candidates.length === 0) {
    throw new Error(`text "${text}" exceeds two lines of ${CAPTION_MAX_WIDTH} px`);
  }
  return candidates.find(([firstLine]) => /[.?!:,]$/.test(firstLine)) ?? candidates[0];
}

function drawCaption(text: string) {
  wrapCaption(text).forEach((line, index, lines) =>
    drawText(line, [640, 643 + (index - (lines.length - 1) / 2) * 60], { size: CAPTION_FONT_SIZE })
  );
}

function drawBorderedStage(scene: VideoScene) {
  const gradient = context.createLinearGradient(0, 0, 1280, 720);
  gradients[scene.gradient].forEach((color, index) => gradient.addColorStop(index, color));
  context.fillStyle = gradient;
  context.fillRect(0, 0, 1280, 720);
  drawBox([640, 360], 1160, 600, { fill: palette.stage, radius: 56 });
}

function drawTitleCard(scene: VideoScene, title: string, reveal: number) {
  drawBorderedStage(scene);
  drawText('{  }', [640, 280], { size: 130, mono: true, reveal });
  drawText('++', [640, 274], { size: 130, mono: true, color: palette.blueText, reveal });
  drawText(title, [640, 470 - 30 * reveal], { size: title.length > 28 ? 60 : 74, reveal });
}

/** Draws the frame at `timeSec`, and returns a key that is equal for identical frames. */
export function drawFrame(scene: VideoScene, timeSec: number): string {
  const samples: number[] = [];
  const timeline = createTimeline(timeSec, samples);
  context.reset();
  drawBox([640, 360], 1280, 720, { fill: palette.stage, radius: 0 });

  let startSec = TITLE_SEC;
  for (const shot of scene.shots) {
    const endSec = startSec + shot.captions.length * CAPTION_SEC;
    const opacity = timeline.getPulse(startSec, endSec);
    const shotTimeline = createTimeline((timeSec - startSec) * PLAYBACK_RATE, samples);
    if (opacity > 0) drawWithOpacity(opacity, () => shot.draw(shotTimeline));
    startSec = endSec;
  }

  drawBox([640, 645], 1280, 150, { fill: palette.tile, radius: 0 });
  const transcript = getTranscript(scene);
  const captionCount = timeline.countSteps(TITLE_SEC, CAPTION_SEC, transcript.length);
  if (captionCount > 0) drawCaption(transcript[captionCount - 1].text);

  const titleOffset = timeline.getProgress(TITLE_SEC - 0.5);
  const closingOffset = 1 - timeline.getProgress(startSec);
  if (titleOffset < 1) {
    context.translate(-1280 * titleOffset, 0);
    drawTitleCard(scene, scene.title, timeline.getProgress(0));
  } else if (closingOffset < 1) {
    context.translate(1280 * closingOffset, 0);
    drawTitleCard(scene, 'Loopling', 1);
  }
  return samples.join();
}

export function drawPoster(scene: VideoScene) {
  context.reset();
  drawBorderedStage(scene);
  context.setTransform(0.88, 0, 0, 0.88, 77, 110);
  scene.shots[scene.poster.shotIndex].draw(createTimeline(scene.poster.timeSec, []));
}
