import {
  createRange,
  drawAt,
  drawBox,
  drawCircle,
  drawIconTile,
  drawText,
  drawTile,
  getColumnX,
  interpolate,
  mixColors,
  palette,
  type Point,
  type Shot,
  type VideoScene,
} from '../kit';

/** A lamp above its switch. `level` is 0 for off, 1 for on, and fractional in between. */
function drawBit(center: Point, level: number, reveal = 1) {
  drawAt(center, reveal, () => {
    drawCircle([0, 0], 88, { fill: mixColors(palette.stage, palette.amber, 0.2 * level) });
    drawCircle([0, 0], 68, { fill: mixColors(palette.tile, palette.amber, level) });
    const isOn = level > 0.5;
    drawText(Number(isOn), [0, 0], {
      size: 80,
      mono: true,
      color: isOn ? palette.dark : palette.muted,
    });
    drawBox([0, 130], 110, 56, { radius: 28, fill: mixColors(palette.line, palette.green, level) });
    drawCircle([interpolate(-27, 27, level), 130], 22, { fill: palette.text });
  });
}

const switches: Shot = {
  captions: [
    'A computer is made of billions of tiny switches. Each one is either off or on.',
    'We write off as 0 and on as 1. One of these digits is called a bit.',
  ],
  draw({ getProgress, getPulse }) {
    const split = getProgress(6.2, 1);
    drawBit([640 - 200 * split, 220], getPulse(1, 2.6) + getPulse(3.6, 5.4));
    drawBit([640 + 200 * split, 220], getProgress(7.4), split);
    drawText('Off', [440, 450], { size: 52, reveal: getProgress(7) });
    drawText('On', [840, 450], { size: 52, color: palette.amberText, reveal: getProgress(7.6) });
  },
};

/** The value that the four bits show from each time onwards. */
const KEYFRAMES = [
  { startSec: 6.8, value: 4 },
  { startSec: 8, value: 5 },
  { startSec: 12.5, value: 0 },
  { startSec: 13.5, value: 8 },
  { startSec: 14.7, value: 12 },
  { startSec: 15.9, value: 13 },
  ...createRange(16).map(value => ({ startSec: 18.3 + value * 0.65, value })),
];

const placeValues: Shot = {
  captions: [
    'Put bits in a row. Each one is worth twice as much as the one on its right.',
    'Add up the ones that are on. Here, 4 and 1 make 5. So 0101 means five.',
    'Can you make 13? Switch on 8, then 4, then 1. That is 1101.',
    'Now watch it count. When a 1 turns back to 0, it carries to the left.',
    'Four bits make 16 different patterns: all the numbers from 0 to 15.',
  ],
  draw({ getProgress }) {
    const weights = [8, 4, 2, 1];
    const activeWeights = weights.filter((weight, index) => {
      const level = KEYFRAMES.reduce(
        (previous, { startSec, value }) =>
          interpolate(previous, value & weight ? 1 : 0, getProgress(startSec, 0.25)),
        0
      );
      const x = getColumnX(index, 4, 240);
      const reveal = getProgress(0.5 + (3 - index) * 0.9);
      drawBit([x, 220], level, reveal);
      drawTile(weight, [x, 75], { fill: palette.blue, size: 46, reveal });
      if (index < 3) drawText('×2', [x + 120, 75], { color: palette.muted, reveal });
      return level > 0.5;
    });
    const total = activeWeights.reduce((sum, weight) => sum + weight, 0);
    const equation = activeWeights.length > 1 ? `${activeWeights.join(' + ')} = ${total}` : total;
    drawText(equation, [640, 480], {
      size: 80,
      mono: true,
      color: palette.amberText,
      reveal: getProgress(6),
    });
  },
};

const doubling: Shot = {
  captions: ['Each extra bit doubles the patterns. Eight bits, called a byte, make 256.'],
  draw({ getProgress, countSteps }) {
    const bitCount = Math.max(1, countSteps(0.5, 0.55, 8));
    createRange(256).forEach(index => {
      const requiredBits = index.toString(2).length;
      const fill = requiredBits === bitCount ? palette.amber : palette.blue;
      const center: Point = [getColumnX(index % 32, 32, 36), 220 + Math.floor(index / 32) * 40];
      drawBox(center, 30, 34, {
        fill,
        radius: 7,
        reveal: getProgress(requiredBits * 0.55 - 0.05, 0.3),
      });
    });
    drawText(
      `${bitCount} ${bitCount === 1 ? 'bit' : 'bits'}: ${2 ** bitCount} patterns`,
      [640, 105],
      { size: 68 }
    );
  },
};

const HEART_ROWS = [0x00, 0x66, 0xff, 0xff, 0xff, 0x7e, 0x3c, 0x18];

const bitmap: Shot = {
  captions: [
    'Bits can stand for more than numbers. Colour in every 1 in these eight bytes…',
    'It is a picture! Your photos, songs and games are all made of bits.',
  ],
  draw({ getProgress }) {
    HEART_ROWS.forEach((byte, rowIndex) => {
      const y = 66 + rowIndex * 62;
      const digitOpacity = 1 - getProgress(7, 1);
      [...byte.toString(2).padStart(8, '0')].forEach((bit, columnIndex) => {
        const center: Point = [getColumnX(columnIndex, 8, 62), y];
        const level = Number(bit) * getProgress(2.5 + (rowIndex + columnIndex) * 0.22);
        drawBox(center, 57, 57, { fill: mixColors(palette.panel, palette.red, level), radius: 10 });
        drawText(bit, center, { mono: true, reveal: digitOpacity });
      });
      drawText(byte, [1010, y], {
        mono: true,
        align: 'right',
        color: palette.muted,
        reveal: digitOpacity,
      });
    });
    drawIconTile('music', [200, 280], { fill: palette.purple, reveal: getProgress(8.5) });
    drawIconTile('image', [1080, 280], { fill: palette.teal, reveal: getProgress(9) });
  },
};

export const binary: VideoScene = {
  id: 'binary',
  title: 'Counting in binary',
  summary: 'Make any number, and even a picture, from 0 and 1.',
  premium: false,
  relatedLessonId: 'variables-number-types',
  gradient: 'orange',
  poster: { shotIndex: 1, timeSec: 17 },
  shots: [switches, placeValues, doubling, bitmap],
};
