import {
  context,
  createRange,
  drawAt,
  drawBar,
  drawCircle,
  drawCodeWindow,
  drawIconTile,
  drawPath,
  drawText,
  drawTile,
  drawWithOpacity,
  getColumnX,
  getPointOnCircle,
  interpolate,
  interpolatePoint,
  palette,
  type Point,
  type Shot,
  type VideoScene,
} from '../kit';

/** Writes `text` from the left, up to `characterCount`. Characters from `errorIndex` are red. */
function drawDigits(
  text: string,
  [x, y]: Point,
  size: number,
  characterCount: number,
  errorIndex = Infinity
) {
  [...text.slice(0, characterCount)].forEach((character, index) =>
    drawText(character, [x + index * size * 0.6, y], {
      size,
      mono: true,
      color: index >= errorIndex ? palette.redText : palette.text,
    })
  );
}

const puzzle: Shot = {
  captions: ['Print 0.1 + 0.2 to 17 decimal places, and you get a surprise. Why?'],
  draw({ getProgress, countSteps }) {
    drawTile('0.1', [interpolate(200, 450, getProgress(0.3, 1)), 170], {
      size: 84,
      fill: palette.blue,
    });
    drawTile('0.2', [interpolate(1080, 830, getProgress(0.3, 1)), 170], {
      size: 84,
      fill: palette.purple,
    });
    drawText('+', [640, 170], { size: 100, mono: true });
    drawDigits(String(0.1 + 0.2), [165, 390], 88, countSteps(1.6, 0.13, 19), 18);
  },
};

const thirds: Shot = {
  captions: [
    'Think about one third. As a decimal, its 3s go on for ever.',
    'You have to stop somewhere. Now three of them no longer add up to 1.',
  ],
  draw({ getProgress, countSteps }) {
    [palette.blue, palette.purple, palette.teal].forEach((fill, index) => {
      const center = getPointOnCircle([260, 280], 16 * getProgress(0.6, 1), (index + 0.5) / 3);
      drawAt(center, 1, () => {
        context.fillStyle = fill;
        context.beginPath();
        context.moveTo(0, 0);
        context.arc(
          0,
          0,
          185,
          (index / 3 - 0.25) * 2 * Math.PI,
          ((index + 1) / 3 - 0.25) * 2 * Math.PI
        );
        context.fill();
        drawText('1/3', getPointOnCircle([0, 0], 105, (index + 0.5) / 3), { size: 50 });
      });
    });
    const digitCount = countSteps(1.5, 0.18, 20) - countSteps(6.3, 0.06, 14);
    drawDigits(`0.${'3'.repeat(18)}`, [680, 110], 72, digitCount);
    [1, 2].forEach(index => {
      const progress = getProgress(7 + index * 0.6);
      drawText('+ 0.3333', [572, 110 + index * 100 * progress], {
        size: 72,
        mono: true,
        align: 'left',
        reveal: progress,
      });
    });
    drawPath(
      [
        [570, 375],
        [930, 375],
      ],
      { progress: getProgress(9) }
    );
    drawText('0.9999', [658, 445], {
      size: 72,
      mono: true,
      align: 'left',
      color: palette.amberText,
      reveal: getProgress(9.5),
    });
  },
};

const binaryFractions: Shot = {
  captions: [
    'Computers build fractions from halves, quarters, eighths and so on.',
    'Some numbers fit perfectly. A half and a quarter make exactly 0.75.',
  ],
  draw({ getProgress }) {
    [palette.blue, palette.purple, palette.teal, palette.green, palette.red].forEach(
      (fill, index) => {
        const denominator = 2 ** (index + 1);
        const width = (1000 / denominator) * interpolate(2, 1, getProgress(0.5 + index * 0.8, 0.7));
        const move = index < 2 ? getProgress(6.6 + index * 1.2, 1) : 0;
        const y = 60 + index * 68;
        drawWithOpacity(getProgress(0.3 + index * 0.8), () => {
          drawBar(interpolatePoint([190, y], [190 + index * 500, 425], move), width, 56, fill);
          drawText(`1/${denominator}`, [165, y], {
            align: 'right',
            mono: true,
            color: palette.muted,
          });
        });
      }
    );
    drawPath(
      [
        [190, 468],
        [1190, 468],
      ],
      { color: palette.muted }
    );
    [0, 0.5, 0.75, 1].forEach(value => {
      const x = 190 + value * 1000;
      drawPath(
        [
          [x, 460],
          [x, 482],
        ],
        { color: palette.muted }
      );
      drawText(value, [x, 518], { mono: true });
    });
    drawTile('Exact!', [940, 330], { mono: false, fill: palette.green, reveal: getProgress(9.2) });
  },
};

const oneTenth: Shot = {
  captions: [
    'Now try 0.1. Add every piece that fits, and a tiny gap is still left over.',
    'Zoom in, add smaller pieces, and there is still a gap. It never closes!',
  ],
  draw({ getProgress, countSteps }) {
    const scale = 10_500 * 16 ** (getProgress(6.2, 1.6) + getProgress(9, 1.4));
    const getX = (value: number) => 1130 - (0.1 - value) * scale;
    const pieces = [
      [4, 0.8],
      [5, 1.8],
      [8, 2.8],
      [9, 3.8],
      [12, 7.8],
      [13, 8.3],
      [16, 10.3],
      [17, 10.7],
    ];
    let total = 0;
    pieces.forEach(([exponent, startSec], index) => {
      const left = Math.max(-20, getX(total));
      total += 2 ** -exponent;
      const width = getX(total) - left - 3;
      const reveal = getProgress(startSec);
      if (width <= 0) return;
      const label = width > 200 ? `1/${2 ** exponent}` : '';
      const fill = [palette.blue, palette.purple, palette.teal, palette.green][index % 4];
      drawTile(label, [left + width / 2, 190 + 80 * reveal], {
        width,
        height: 150,
        size: 46,
        fill,
        reveal,
      });
    });
    drawPath(
      [
        [1132, 130],
        [1132, 380],
      ],
      { color: palette.amber, width: 4 }
    );
    drawTile('0.1', [1132, 90], { fill: palette.amber });
    drawText(`Zoom ×${Math.round(scale / 10_500)}`, [80, 90], {
      align: 'left',
      color: palette.muted,
      reveal: getProgress(6),
    });
    drawText('0.1 in binary', [80, 415], { align: 'left', size: 34, color: palette.muted });
    drawDigits((0.1).toString(2), [100, 485], 64, countSteps(0.3, 0.36, 32));
  },
};

const rounding: Shot = {
  captions: [
    'So a double keeps the nearest number it can. Its 0.1 and 0.2 are a little too big.',
    'Their sum lands one tiny step away from the double that stands for 0.3.',
    'So do not test doubles with ==. Check that they are very close instead.',
  ],
  draw({ getProgress, getPulse, countSteps }) {
    drawWithOpacity(1 - getProgress(11.7), () => {
      [0.1, 0.2].forEach((value, index) => {
        const y = 80 + index * 100;
        drawTile(value, [190, y], { size: 46, fill: index ? palette.purple : palette.blue });
        drawDigits(
          value.toFixed(20),
          [330, y],
          62,
          countSteps(0.6 + index * 2, 0.08, 22),
          19 - index
        );
      });
      drawPath(
        [
          [80, 420],
          [1200, 420],
        ],
        { progress: getProgress(6, 1) }
      );
      createRange(4).forEach(index =>
        drawCircle([getColumnX(index, 4, 320), 420], 16, {
          fill: palette.muted,
          reveal: getProgress(6.2 + index * 0.2),
        })
      );
      drawTile('0.3', [480, 280 + 65 * getProgress(7.3)], {
        fill: palette.green,
        reveal: getProgress(7.3),
      });
      drawTile('0.1 + 0.2', [800, 280 + 65 * getProgress(8.3)], {
        fill: palette.red,
        reveal: getProgress(8.3),
      });
      drawText('Neighbours, but not equal', [640, 495], {
        color: palette.amberText,
        reveal: getPulse(9.2, 13),
      });
    });
    ['a == b', 'fabs(a - b) < 0.000001'].forEach((code, index) => {
      const reveal = getProgress(12.3 + index * 2);
      const y = 165 + index * 230;
      drawCodeWindow([code], [720, y], { width: 860, size: 58, reveal });
      drawIconTile(index ? 'check' : 'x', [190, y], {
        fill: index ? palette.green : palette.red,
        reveal,
      });
    });
  },
};

export const floatingPoint: VideoScene = {
  id: 'floating-point',
  title: 'Why 0.1 + 0.2 is not 0.3',
  summary: 'The tiny rounding errors that hide inside a double.',
  premium: true,
  relatedLessonId: 'input-decimals',
  gradient: 'green',
  poster: { shotIndex: 0, timeSec: 5 },
  shots: [puzzle, thirds, binaryFractions, oneTenth, rounding],
};
