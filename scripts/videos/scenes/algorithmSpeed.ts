import {
  createRange,
  drawBar,
  drawCircle,
  drawIconTile,
  drawPath,
  drawText,
  drawTile,
  drawWithOpacity,
  getColumnX,
  getPointOnPath,
  palette,
  translatePoint,
  type Point,
  type Shot,
  type VideoScene,
} from '../kit';

const TARGET = 27;
/** The guesses of a binary search for `TARGET` from 1 to 32, and the range left after each. */
const GUESSES = [
  { value: 16, low: 17, high: 32 },
  { value: 24, low: 25, high: 32 },
  { value: 28, low: 25, high: 27 },
  { value: 26, low: 27, high: 27 },
  { value: 27, low: 27, high: 27 },
];

function drawCandidate(value: number, top: number, isCurrent: boolean, elimination: number) {
  const center: Point = [
    getColumnX((value - 1) % 16, 16, 74),
    top + Math.floor((value - 1) / 16) * 76,
  ];
  const activeFill = value === TARGET ? palette.green : palette.amber;
  drawTile(value, center, {
    size: 36,
    width: 66,
    height: 66,
    fill: isCurrent ? activeFill : palette.blue,
    reveal: isCurrent ? 1 : 1 - 0.8 * elimination,
  });
}

function drawRaceHeading(title: string, guessCount: number, y: number) {
  drawText(title, [54, y], { align: 'left', size: 42 });
  drawText(`Guesses: ${guessCount}`, [1226, y], {
    align: 'right',
    size: 42,
    color: palette.amberText,
  });
}

const guessingRace: Shot = {
  captions: [
    'I am thinking of a number from 1 to 32. You could try each one in turn.',
    'That took 27 guesses. To measure an algorithm, we count its steps like this.',
    'Now guess the middle, and ask: higher or lower? Half the numbers go each time.',
    'Just 5 guesses! The same answer, with much less work.',
  ],
  draw({ getProgress, countSteps }) {
    const linearCount = countSteps(1.5, 0.18, TARGET);
    const binaryCount = countSteps(13, 1.25, GUESSES.length);
    const offsetY = 140 * (1 - getProgress(9, 1));
    drawRaceHeading('One by one', linearCount, 60 + offsetY);
    createRange(32).forEach(index =>
      drawCandidate(
        index + 1,
        135 + offsetY,
        index + 1 === linearCount,
        index + 1 < linearCount ? getProgress(1.68 + index * 0.18, 0.3) : 0
      )
    );
    drawWithOpacity(getProgress(10), () => {
      drawRaceHeading('Halving', binaryCount, 335);
      createRange(32).forEach(index => {
        const value = index + 1;
        const guessIndex = GUESSES.findIndex(({ low, high }) => value < low || value > high);
        const elimination = guessIndex < 0 ? 0 : getProgress(13.5 + guessIndex * 1.25);
        drawCandidate(value, 410, GUESSES[binaryCount - 1]?.value === value, elimination);
      });
    });
    drawIconTile('award', [290, 335], { size: 66, fill: palette.green, reveal: getProgress(19) });
  },
};

const CURVES = [
  {
    label: 'O(n)',
    color: palette.blueText,
    startSec: 0.8,
    maxSize: 30,
    countSteps: (n: number) => n,
  },
  {
    label: 'O(log n)',
    color: palette.greenText,
    startSec: 6.5,
    maxSize: 30,
    countSteps: (n: number) => Math.log2(n + 1),
  },
  {
    label: 'O(n²)',
    color: palette.redText,
    startSec: 12.5,
    maxSize: 7,
    countSteps: (n: number) => n * n,
  },
];

const growth: Shot = {
  captions: [
    'What if the list grows? One by one, twice the items means twice the steps.',
    'With halving, twice the items needs only one extra step.',
    'Comparing every pair is far worse: twice the items, about four times the steps.',
    'Big O notation gives these shapes names. The letter n is the number of items.',
  ],
  draw({ getProgress }) {
    drawPath(
      [
        [170, 480],
        [170, 40],
      ],
      { arrow: true, color: palette.muted }
    );
    drawPath(
      [
        [170, 480],
        [1020, 480],
      ],
      { arrow: true, color: palette.muted }
    );
    drawText('Steps', [90, 70], { size: 34, color: palette.muted });
    drawText('Items', [600, 525], { size: 34, color: palette.muted });
    CURVES.forEach(({ label, color, startSec, maxSize, countSteps }, index) => {
      const points = createRange(61).map((step): Point => {
        const size = (step / 60) * maxSize;
        return [170 + size * 26, 480 - countSteps(size) * 8.4];
      });
      const progress = getProgress(startSec, 3.2);
      const tip = getPointOnPath(points, progress);
      drawPath(points, { color, width: 12, progress });
      drawCircle(tip, 17, { fill: color, reveal: getProgress(startSec) });
      const rename = getProgress(18.8 + index);
      const position = translatePoint(tip, 34, -8);
      const name = ['One by one', 'Halving', 'Every pair'][index];
      drawText(name, position, {
        align: 'left',
        size: 44,
        color,
        reveal: getProgress(startSec) * (1 - rename),
      });
      drawText(label, position, { align: 'left', size: 56, mono: true, color, reveal: rename });
    });
  },
};

const millionItems: Shot = {
  captions: [
    'Take a million items, on a computer that does 100 million steps a second.',
    'The first two finish in a blink. The last needs hours. A good algorithm matters!',
  ],
  draw({ getProgress, getLinearProgress }) {
    [
      {
        label: 'O(log n)',
        steps: '20 steps',
        time: 'Instant',
        fill: palette.green,
        progress: getProgress(6.3, 0.1),
      },
      {
        label: 'O(n)',
        steps: '1,000,000 steps',
        time: '0.01 seconds',
        fill: palette.blue,
        progress: getProgress(6.3, 0.6),
      },
      {
        label: 'O(n²)',
        steps: '1,000,000,000,000 steps',
        time: 'Nearly 3 hours',
        fill: palette.red,
        progress: 0.06 * getLinearProgress(6.3, 5.5),
      },
    ].forEach(({ label, steps, time, fill, progress }, index) => {
      const y = 110 + index * 165;
      drawWithOpacity(getProgress(0.8 + index * 1.2), () => {
        drawTile(label, [180, y + 10], { width: 250, size: 42, fill });
        drawText(steps, [340, y - 28], { align: 'left', size: 40 });
        drawBar([340, y + 34], 880, 40, palette.tile);
        drawBar([340, y + 34], 880 * progress, 40, fill);
        drawText(time, [1220, y - 28], {
          align: 'right',
          color: palette.amberText,
          reveal: getProgress(6.6 + index),
        });
      });
    });
  },
};

export const algorithmSpeed: VideoScene = {
  id: 'algorithm-speed',
  title: 'How fast is an algorithm?',
  summary: 'Race two searches, and learn what Big O means.',
  premium: true,
  relatedLessonId: 'binary-search-basics',
  gradient: 'green',
  poster: { shotIndex: 1, timeSec: 23 },
  shots: [guessingRace, growth, millionItems],
};
