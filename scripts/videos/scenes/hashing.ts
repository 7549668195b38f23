import {
  createRange,
  drawBox,
  drawCircle,
  drawIconTile,
  drawMovingTile,
  drawPath,
  drawText,
  drawTile,
  drawWithOpacity,
  getColumnX,
  getPointOnPath,
  interpolate,
  mixColors,
  palette,
  type Shot,
  type VideoScene,
} from '../kit';

const BUCKET_COUNT = 7;

const getLetterValues = (name: string) => [...name].map(letter => letter.charCodeAt(0) - 64);
const sumLetters = (name: string) => getLetterValues(name).reduce((sum, value) => sum + value, 0);
const hashName = (name: string) => sumLetters(name) % BUCKET_COUNT;

const slowSearch: Shot = {
  captions: ['Finding a name in a long list is slow. What if the name told you where to look?'],
  draw({ getProgress }) {
    const names = 'ZOE RAJ KIM TOM EVA JUN SAM LIN MAX IDA LEO AMY BEN JOY ALI MIA'.split(' ');
    const scroll = getProgress(0.6, 4.4) * 12;
    names.forEach((name, index) => {
      const fill = Math.round(scroll) === index ? palette.amber : palette.tile;
      drawTile(name, [640 + (index - scroll) * 200, 340], { size: 60, width: 180, fill });
    });
    drawIconTile('search', [540, 160], { size: 110 });
    drawText('BEN?', [720, 160], { size: 72, mono: true });
  },
};

const hashFunction: Shot = {
  captions: [
    'A hash function turns data into a number. Ours counts A as 1, B as 2, and so on.',
    'Add the letters, divide by 7 and keep the remainder. The hash of MIA is 2.',
  ],
  draw({ getProgress }) {
    getLetterValues('MIA').forEach((value, index) => {
      const x = 200 + index * 220;
      const progress = getProgress(2 + index * 0.9, 0.8);
      drawTile(value, [x, 120 + 170 * progress], {
        size: 60,
        width: 130,
        fill: palette.purple,
        reveal: progress,
      });
      drawTile('MIA'[index], [x, 120], { size: 72, fill: palette.blue });
      drawText(index < 2 ? '+' : '=', [x + 110, 290], {
        size: 60,
        mono: true,
        reveal: getProgress(6.2),
      });
    });
    const total = sumLetters('MIA');
    drawTile(total, [860, 290], { size: 60, width: 130, reveal: getProgress(6.6) });
    const grouping = getProgress(7.6, 1.2);
    createRange(total).forEach(index => {
      const isRemainder = index >= total - hashName('MIA');
      const x = 150 + index * 32 + Math.floor(index / BUCKET_COUNT) * 40 * grouping;
      const fill = isRemainder ? mixColors(palette.muted, palette.amber, grouping) : palette.muted;
      drawCircle([x, 460], 13, { fill, reveal: getProgress(6.6 + index * 0.03) });
    });
    drawTile(hashName('MIA'), [1110, 460], {
      size: 72,
      fill: palette.amber,
      reveal: getProgress(9.2),
    });
  },
};

const INSERTIONS = [
  { name: 'MIA', startSec: 0.8, depth: 0 },
  { name: 'BEN', startSec: 3.2, depth: 0 },
  { name: 'LEO', startSec: 6.2, depth: 0 },
  { name: 'TOM', startSec: 8.8, depth: 0 },
  { name: 'AMY', startSec: 19, depth: 1 },
];

const hashTable: Shot = {
  captions: [
    'A hash table is a row of buckets. The hash says which bucket a name goes in.',
    'The same name always gives the same hash, so it always has the same bucket.',
    'To find BEN, hash the name and jump straight to bucket 0. No searching!',
    'Two names can get the same hash. That is a collision, and they share a bucket.',
  ],
  draw({ getProgress, getPulse }) {
    const getBucketX = (bucketIndex: number) => getColumnX(bucketIndex, BUCKET_COUNT, 168);
    const drawFormula = (name: string, reveal: number) =>
      drawText(`${sumLetters(name)} % 7 = ${hashName(name)}`, [740, 95], {
        size: 56,
        mono: true,
        align: 'left',
        color: palette.amberText,
        reveal,
      });
    createRange(BUCKET_COUNT).forEach(bucketIndex => {
      const x = getBucketX(bucketIndex);
      const lookup = bucketIndex === hashName('BEN') ? getPulse(15, 18) : 0;
      const collision = bucketIndex === hashName('AMY') ? getProgress(21.2) : 0;
      const color = mixColors(
        mixColors(palette.line, palette.greenText, lookup),
        palette.redText,
        collision
      );
      drawPath(
        [
          [x - 74, 290],
          [x - 70, 470],
          [x + 70, 470],
          [x + 74, 290],
        ],
        { width: 8, color }
      );
      drawText(bucketIndex, [x, 518], { size: 44, mono: true });
    });
    INSERTIONS.forEach(({ name, startSec, depth }, index) => {
      const x = getBucketX(hashName(name));
      const center = getPointOnPath(
        [
          [300, 95],
          [640, 95],
          [x, 240],
          [x, 420 - depth * 82],
        ],
        getProgress(startSec, 2.3)
      );
      const fill = [palette.blue, palette.green, palette.teal, palette.red, palette.blue][index];
      drawTile(name, center, { width: 120, fill, reveal: getProgress(startSec - 0.4) });
      drawFormula(name, getPulse(startSec + 0.6, startSec + 3));
    });
    drawTile('BEN?', [interpolate(250, 470, getProgress(12.5, 1)), 95], {
      fill: palette.amber,
      reveal: getPulse(12.2, 18),
    });
    drawFormula('BEN', getPulse(13.5, 18));
    drawPath(
      [
        [640, 165],
        [640, 215],
        [getBucketX(0), 215],
        [getBucketX(0), 360],
      ],
      {
        arrow: true,
        color: palette.greenText,
        progress: getProgress(14, 1.2),
        reveal: 1 - getProgress(17.5),
      }
    );
    drawIconTile('hash', [640, 95], { fill: palette.purple });
  },
};

/** The first 16 hexadecimal digits of each text's SHA-256 hash. */
const FINGERPRINTS = [
  { text: 'cat', digest: '77af778b51abd4a3' },
  { text: 'car', digest: '2b2961a431b23c90' },
];

const fingerprints: Shot = {
  captions: [
    'Stronger hashes work like fingerprints. Change one letter, and it all changes.',
    'So a computer can compare hashes to check that a download was not damaged.',
    'And good websites keep a hash of your password, never the password itself.',
  ],
  draw({ getProgress, getPulse }) {
    FINGERPRINTS.forEach(({ text, digest }, index) => {
      const y = 120 + index * 170;
      const startSec = 0.4 + index * 2.4;
      const isChanged = index === 1;
      drawWithOpacity(getProgress(startSec), () => {
        drawPath(
          [
            [200, y],
            [490, y],
          ],
          { arrow: true, progress: getProgress(startSec, 1) }
        );
        drawTile(text, [140, y], { size: 56, fill: palette.blue });
        drawIconTile('hash', [355, y], { size: 100, fill: palette.purple });
      });
      [...digest].forEach((digit, digitIndex) => {
        const progress = getProgress(startSec + 0.8 + digitIndex * 0.07);
        const height = (12 + parseInt(digit, 16) * 5) * progress;
        const x = 550 + digitIndex * 44;
        drawBox([x, y + 20 - height / 2], 32, height, {
          radius: 6,
          fill: isChanged ? palette.amber : palette.teal,
        });
        drawText(digit, [x, y + 50], { mono: true, reveal: progress });
      });
    });
    const download = getPulse(6.5, 12);
    drawIconTile('download', [220, 475], { size: 96, fill: palette.red, reveal: download });
    drawText('Different hash? The file has changed.', [300, 475], {
      align: 'left',
      size: 46,
      reveal: download,
    });
    const password = getProgress(12.4);
    drawTile('••••••••', [270, 475], { size: 46, reveal: password });
    drawPath(
      [
        [430, 475],
        [930, 475],
      ],
      { arrow: true, progress: getProgress(13, 1.5) }
    );
    drawMovingTile(
      '9f2c…',
      [
        [700, 475],
        [1010, 475],
      ],
      getProgress(14.5, 2),
      { fill: palette.teal }
    );
    drawIconTile('hash', [640, 475], { size: 96, fill: palette.purple, reveal: password });
    drawIconTile('database', [1010, 475], { size: 96, fill: palette.green, reveal: password });
  },
};

export const hashing: VideoScene = {
  id: 'hashing',
  title: 'Hashing: find it in one jump',
  summary: 'Turn a name into a number, and skip the search.',
  premium: true,
  relatedLessonId: 'arrays-counting',
  gradient: 'orange',
  poster: { shotIndex: 2, timeSec: 20.3 },
  shots: [slowSearch, hashFunction, hashTable, fingerprints],
};
