import {
  context,
  createRange,
  drawAt,
  drawBox,
  drawCircle,
  drawCodeWindow,
  drawPath,
  drawText,
  drawTile,
  getColumnX,
  getPointOnCircle,
  interpolate,
  palette,
  translatePoint,
  type Point,
  type Shot,
  type VideoScene,
} from '../kit';

/** A counter wheel that has rolled `progress` of the way from `from` to `to`. */
function drawWheel(center: Point, from: number, to: number, progress: number, width: number) {
  drawAt(center, 1, () => {
    drawBox([0, 0], width, width * 1.4, { stroke: palette.line });
    context.clip(new Path2D(`M${-width / 2} ${-width * 0.68}h${width}v${width * 1.36}h${-width}z`));
    const style = { size: width, mono: true };
    drawText(from, [0, -progress * width * 1.3], style);
    drawText(to, [0, (1 - progress) * width * 1.3], style);
  });
}

const odometer: Shot = {
  captions: [
    'This counter has room for just three digits. What comes after 999?',
    'The 1 of 1000 has nowhere to go, so we are back at zero. This is overflow.',
  ],
  draw({ getProgress }) {
    const value =
      994 +
      [0.8, 1.6, 2.4, 3.2, 4].reduce((sum, startSec) => sum + getProgress(startSec), 0) +
      getProgress(6.5, 1.2);
    const whole = Math.floor(value);
    [100, 10, 1].forEach((weight, index) => {
      const from = Math.floor(whole / weight) % 10;
      const to = Math.floor((whole + 1) / weight) % 10;
      drawWheel([getColumnX(index, 3, 210), 270], from, to, from === to ? 0 : value - whole, 190);
    });
    const fall = getProgress(9, 1.2);
    drawText(1, [220 - fall * 60, 270 + fall * 220], {
      size: 190,
      mono: true,
      color: palette.redText,
      reveal: getProgress(7.2) - fall,
    });
  },
};

const byteCarry: Shot = {
  captions: [
    'Variables have a fixed size too. Eight bits can count up to 255.',
    'Add one more. The carry ripples along, falls off the end, and leaves 0.',
  ],
  draw({ getProgress, getLinearProgress, hasReached }) {
    createRange(8).forEach(bitIndex => {
      const center: Point = [getColumnX(7 - bitIndex, 8, 130), 270];
      drawText(2 ** bitIndex, translatePoint(center, 0, 115), {
        size: 36,
        mono: true,
        color: palette.muted,
      });
      if (hasReached(6)) drawWheel(center, 1, 0, getProgress(7 + bitIndex * 0.36, 0.35), 112);
      else drawWheel(center, 0, 1, getProgress(0.8 + bitIndex * 0.4, 0.35), 112);
    });
    const total = createRange(8).reduce(
      (sum, bitIndex) => sum + (hasReached(1 + bitIndex * 0.4) ? 2 ** bitIndex : 0),
      0
    );
    drawText(hasReached(10) ? '255 + 1 gives 0' : total, [640, 485], {
      size: 72,
      mono: true,
      color: palette.amberText,
    });
    const fall = getProgress(10, 1);
    const carryX = interpolate(1095, 60, getLinearProgress(7, 3));
    drawTile('+1', [carryX, 120 + fall * 340], {
      fill: palette.red,
      reveal: getProgress(6.2) - fall,
    });
  },
};

const numberCircle: Shot = {
  captions: [
    'An int usually has 32 bits. Half of its patterns stand for negative numbers.',
    'The biggest int is 2,147,483,647: a little over two billion.',
    'Go past it, and you often get a huge negative number. C++ makes no promises!',
  ],
  draw({ getProgress, hasReached }) {
    const center: Point = [330, 290];
    const createArc = (startTurns: number, lengthTurns: number) =>
      createRange(61).map(index =>
        getPointOnCircle(center, 200, startTurns + (lengthTurns * index) / 60)
      );
    drawPath(createArc(0.012, 0.476), {
      width: 26,
      color: palette.blue,
      progress: getProgress(0.6, 1.5),
    });
    drawPath(createArc(-0.012, -0.476), {
      width: 26,
      color: palette.red,
      progress: getProgress(2.6, 1.5),
    });
    drawText('0', [330, 45], { mono: true });
    drawText('+', [435, 290], { size: 80, color: palette.blueText, reveal: getProgress(1.5) });
    drawText('−', [225, 290], { size: 80, color: palette.redText, reveal: getProgress(3.5) });
    const climb = getProgress(6.3, 3);
    const pointer = getPointOnCircle(center, 200, climb * 0.48 + getProgress(13, 1) * 0.04);
    drawPath([center, pointer], { color: palette.text, width: 8 });
    drawCircle(pointer, 24, { fill: palette.amber });
    const value = (Math.round(climb * (2 ** 31 - 1)) + Number(hasReached(13.5))) | 0;
    drawText('int x', [920, 170], { size: 48, mono: true, color: palette.muted });
    drawTile(value.toLocaleString('en-GB'), [920, 290], {
      size: 62,
      width: 600,
      fill: value < 0 ? palette.red : palette.blue,
    });
    drawTile('x = x + 1;', [920, 430], { size: 48, reveal: getProgress(12.3) });
  },
};

const widerType: Shot = {
  captions: [
    'It happens easily. 100,000 times 100,000 is ten billion: too big for an int.',
    'A long long has 64 bits. Its biggest value has 19 digits, so ten billion fits.',
    'Start with 1LL to calculate in long long. Always ask: how big could it get?',
  ],
  draw({ getProgress }) {
    const left = 290;
    const pitch = 48;
    [
      { name: 'int', limit: '2147483647', y: 110, startSec: 0.3, fill: palette.blue },
      { name: 'we need', limit: '10000000000', y: 220, startSec: 2, fill: palette.amber },
      {
        name: 'long long',
        limit: '9223372036854775807',
        y: 330,
        startSec: 6.5,
        fill: palette.green,
      },
    ].forEach(({ name, limit, y, startSec, fill }) => {
      drawText(name, [left - 45, y], { align: 'right', reveal: getProgress(startSec) });
      [...limit].forEach((digit, index) =>
        drawTile(digit, [left + 10 + index * pitch, y], {
          width: 44,
          height: 80,
          size: 42,
          fill,
          reveal: getProgress(startSec + index * 0.13, 0.3),
        })
      );
    });
    const limitX = left + 10 + 9.5 * pitch;
    drawPath(
      [
        [limitX, 50],
        [limitX, 275],
      ],
      { color: palette.redText, progress: getProgress(4) }
    );
    drawText('Too big for int', [1020, 220], { color: palette.redText, reveal: getProgress(4.2) });
    drawCodeWindow(['long long area = 1LL * side * side;'], [640, 475], {
      width: 1000,
      size: 44,
      reveal: getProgress(12.4),
    });
  },
};

export const integerOverflow: VideoScene = {
  id: 'integer-overflow',
  title: 'Why integers overflow',
  summary: 'What happens when a number outgrows its variable.',
  premium: true,
  relatedLessonId: 'variables-number-types',
  gradient: 'red',
  poster: { shotIndex: 0, timeSec: 8.5 },
  shots: [odometer, byteCarry, numberCircle, widerType],
};
