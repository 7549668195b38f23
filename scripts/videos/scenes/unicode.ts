import {
  createRange,
  drawAt,
  drawBox,
  drawCodeWindow,
  drawIconTile,
  drawPath,
  drawText,
  drawTile,
  drawWithOpacity,
  getColumnX,
  getPointOnCircle,
  interpolate,
  mixColors,
  palette,
  translatePoint,
  type Point,
  type Shot,
  type VideoScene,
} from '../kit';

const getCodePoint = (character: string) => character.codePointAt(0) ?? 0;

const alphabet: Shot = {
  captions: [
    'Computers only store numbers. So how do they store letters?',
    'We give each character a number. In the ASCII code, A is 65, B is 66, and so on.',
    'Small letters start at 97. Each one is exactly 32 more than its capital.',
  ],
  draw({ getProgress, getPulse }) {
    const scroll = getProgress(8.5, 3) * 6 + getProgress(12, 2) * 26;
    drawWithOpacity(1 - getProgress(14.5), () => {
      createRange(44).forEach(index => {
        const x = 340 + (index - scroll) * 150;
        const character = String.fromCharCode(65 + index);
        const fill = /[A-Z]/.test(character)
          ? palette.blue
          : /[a-z]/.test(character)
            ? palette.purple
            : palette.tile;
        drawTile(character, [x, 220], {
          size: 76,
          width: 130,
          fill,
          reveal: getProgress(0.4 + Math.min(index, 7) * 0.25),
        });
        drawText('?', [x, 360], { size: 60, color: palette.muted, reveal: getPulse(3, 6.4) });
        drawText(65 + index, [x, 360], {
          size: 60,
          mono: true,
          color: palette.amberText,
          reveal: getProgress(6.4 + Math.min(index, 7) * 0.2),
        });
      });
    });
    drawAt([640, 220], getProgress(15), () => {
      ['A', 'a'].forEach((character, index) => {
        const x = index * 600 - 300;
        drawTile(character, [x, 0], { size: 100, fill: index ? palette.purple : palette.blue });
        drawText(getCodePoint(character), [x, 160], {
          size: 72,
          mono: true,
          color: palette.amberText,
        });
      });
      drawPath(
        [
          [-170, 20],
          [170, 20],
        ],
        { arrow: true, color: palette.greenText, progress: getProgress(15.3, 0.8) }
      );
      drawText('+ 32', [0, -40], { size: 60, mono: true, color: palette.greenText });
    });
  },
};

const message: Shot = {
  captions: [
    'A message is just a list of these numbers. Even the space has one: 32.',
    'But ASCII has only 128 codes. That is enough for English, and little else.',
  ],
  draw({ getProgress }) {
    [...'Hi Mum!'].forEach((character, index) => {
      const x = getColumnX(index, 7, 160);
      const progress = getProgress(1 + index * 0.4, 0.8);
      drawTile(getCodePoint(character), [x, interpolate(110, 250, progress)], {
        size: 48,
        width: 130,
        fill: palette.amber,
        reveal: progress,
      });
      drawTile(character, [x, 110], { size: 68, width: 130, fill: palette.blue });
    });
    [...'éΩЖ中€'].forEach((character, index) => {
      const center: Point = [getColumnX(index, 5, 180), 440];
      drawTile(character, center, { size: 68, width: 130, reveal: getProgress(7 + index * 0.25) });
      drawIconTile('x', translatePoint(center, 58, -54), {
        size: 52,
        fill: palette.red,
        reveal: getProgress(9 + index * 0.25),
      });
    });
  },
};

const world: Shot = {
  captions: [
    'Unicode fixes that. It numbers the characters of the world’s languages.',
    'It has room for over a million codes, and its first 128 are the same as ASCII.',
  ],
  draw({ getProgress }) {
    const center: Point = [640, 280];
    const rotation = getProgress(0.5, 7) * 0.25;
    drawIconTile('globe', center, { size: 170, fill: palette.teal });
    [...'AéΩЖ中あ€한'].forEach((character, index) => {
      const progress = getProgress(0.6 + index * 0.3, 1);
      const [x, y] = getPointOnCircle([0, 0], 200 * progress, index / 8 + rotation);
      const fill =
        index === 0 ? mixColors(palette.purple, palette.blue, getProgress(8.5)) : palette.purple;
      drawAt(translatePoint(center, x * 2.3, y), progress, () => {
        drawBox([0, 0], 150, 136, { fill });
        drawText(character, [0, -22], { size: 60 });
        drawText(getCodePoint(character), [0, 42], { size: 34, mono: true });
      });
    });
    drawTile('Still 65', [900, 280], {
      mono: false,
      fill: palette.amber,
      reveal: getProgress(8.5),
    });
  },
};

const encoding: Shot = {
  captions: [
    'Big codes do not fit in one byte. UTF-8 uses from one to four bytes for each.',
    'English letters take one byte. Most Chinese characters take three.',
    'A C++ string counts bytes. So in UTF-8, these two characters have size 6!',
  ],
  draw({ getProgress, getPulse }) {
    drawWithOpacity(1 - getProgress(11.8), () => {
      [...'Aé中😀'].forEach((character, rowIndex) => {
        const y = 95 + rowIndex * 125;
        const highlight = { 0: getPulse(6.3, 9), 2: getPulse(8.8, 12) }[rowIndex] ?? 0;
        drawBox([640, y], 940, 116, {
          fill: palette.panel,
          stroke: palette.amber,
          reveal: highlight,
        });
        drawTile(character, [270, y], { size: 56, width: 110, height: 96, fill: palette.purple });
        new TextEncoder().encode(character).forEach((byte, index) => {
          const progress = getProgress(1 + rowIndex * 0.8 + index * 0.15, 0.8);
          drawTile(byte, [interpolate(300, 480 + index * 170, progress), y], {
            size: 46,
            width: 150,
            fill: palette.teal,
            reveal: progress,
          });
        });
      });
    });
    drawCodeWindow(['string s = "你好";', 'cout << s.size();'], [640, 170], {
      width: 720,
      size: 56,
      reveal: getProgress(12.3),
    });
    new TextEncoder().encode('你好').forEach((byte, index) => {
      const x = getColumnX(index, 6, 170);
      const reveal = getProgress(13.2 + index * 0.4);
      drawTile(byte, [x, 390], {
        size: 46,
        width: 150,
        fill: index < 3 ? palette.teal : palette.blue,
        reveal,
      });
      drawText(index + 1, [x, 485], { size: 52, color: palette.amberText, reveal });
    });
  },
};

export const unicode: VideoScene = {
  id: 'ascii-and-unicode',
  title: 'How letters become numbers',
  summary: 'ASCII, Unicode and the bytes behind every message.',
  premium: true,
  relatedLessonId: 'variables-char-bool',
  gradient: 'purple',
  poster: { shotIndex: 2, timeSec: 8 },
  shots: [alphabet, message, world, encoding],
};
