import {
  createRange,
  drawBox,
  drawCircle,
  drawIconTile,
  drawMovingTile,
  drawPath,
  drawText,
  drawTile,
  getPointOnPath,
  interpolate,
  interpolatePoint,
  mixColors,
  palette,
  translatePoint,
  type Point,
  type Shot,
  type VideoScene,
} from '../kit';

const parts: Shot = {
  captions: [
    'Every computer, even your phone, is built from a few main parts.',
    'Input devices bring data in. Output devices show the results.',
    'Storage keeps your apps. To run one, the computer copies it into memory.',
  ],
  draw({ getProgress, getLinearProgress }) {
    const input: Point = [140, 160];
    const processor: Point = [480, 160];
    const memory: Point = [480, 400];
    const storage: Point = [820, 400];
    const output: Point = [1140, 160];
    drawBox([650, 285], 660, 490, { fill: palette.panel, stroke: palette.green, radius: 36 });
    const progress = getProgress(3, 2);
    drawPath([input, processor, output], { progress, width: 10 });
    drawPath(
      [
        [520, 190],
        [620, 190],
        [620, 370],
        [520, 370],
      ],
      { progress, width: 10 }
    );
    drawPath([memory, storage], { progress, width: 10 });
    createRange(4).forEach(index => {
      const move = (path: Point[], startSec: number, fill: string) =>
        drawCircle(getPointOnPath(path, getLinearProgress(startSec + index * 0.4, 1.5)), 16, {
          fill,
          reveal: progress,
        });
      move([input, processor], 6.3, palette.amber);
      move([processor, output], 9, palette.greenText);
      move([storage, memory], 13, palette.blueText);
      move(
        [
          [500, 370],
          [620, 370],
          [620, 190],
          [500, 190],
        ],
        15,
        palette.blueText
      );
    });
    drawIconTile('cpu', processor, { label: 'Processor', reveal: getProgress(0.5) });
    drawIconTile('grid', memory, { label: 'Memory', fill: palette.purple, reveal: getProgress(1) });
    drawIconTile('hard-drive', storage, {
      label: 'Storage',
      fill: palette.teal,
      reveal: getProgress(1.5),
    });
    drawIconTile('mouse-pointer', input, {
      label: 'Input',
      fill: palette.red,
      reveal: getProgress(2),
    });
    drawIconTile('monitor', output, {
      label: 'Output',
      fill: palette.green,
      reveal: getProgress(2.5),
    });
  },
};

const INSTRUCTIONS = ['LOAD a', 'ADD b', 'STORE c'];
const getSlotCenter = (address: number): Point => [270, 130 + address * 72];

const instructionCycle: Shot = {
  captions: [
    'Memory holds the program’s instructions and its data, in numbered slots.',
    'The processor, or CPU, fetches one instruction, decodes it and executes it.',
    'The next instruction adds b to the number that the CPU is holding.',
    'The last one stores the answer in memory. That was c = a + b.',
  ],
  draw({ getProgress, countSteps, hasReached }) {
    const decoder: Point = [900, 290];
    const register: Point = [900, 440];
    const phaseIndex = countSteps(6, 2, 9) - 1;
    const instructionIndex = Math.floor(phaseIndex / 3);
    drawText('Memory', [270, 56], { color: palette.purpleText });
    [...INSTRUCTIONS, 'a = 3', 'b = 4', hasReached(23) ? 'c = 7' : 'c = ?'].forEach(
      (text, address) => {
        const reveal = getProgress(0.5 + address * 0.4);
        const center = getSlotCenter(address);
        const fill = address < 3 ? palette.purple : palette.tile;
        const stroke = address === instructionIndex ? palette.amber : undefined;
        drawText(address, translatePoint(center, -175, 0), {
          mono: true,
          color: palette.muted,
          reveal,
        });
        drawTile(text, center, { width: 280, height: 62, fill, stroke, reveal });
      }
    );
    drawText('CPU', [900, 56], { color: palette.blueText });
    drawBox([900, 310], 600, 420, { fill: palette.panel, stroke: palette.blue, radius: 32 });
    ['Fetch', 'Decode', 'Execute'].forEach((name, index) => {
      const fill = phaseIndex % 3 === index ? palette.amber : palette.tile;
      drawTile(name, [712 + index * 188, 165], { width: 176, size: 34, mono: false, fill });
    });
    drawBox(decoder, 280, 72);
    const value = hasReached(17) ? '3 + 4 = 7' : hasReached(11) ? '3' : '';
    drawTile(value, register, { width: 340, size: 52, fill: palette.blue });
    if (instructionIndex >= 0) {
      const progress = getProgress(6 + instructionIndex * 6, 1.6);
      const center = interpolatePoint(getSlotCenter(instructionIndex), decoder, progress);
      drawTile(INSTRUCTIONS[instructionIndex], center, { width: 280, fill: palette.purple });
    }
    const style = { fill: palette.amber };
    drawMovingTile('3', [getSlotCenter(3), register], getProgress(10, 1.2), style);
    drawMovingTile('4', [getSlotCenter(4), register], getProgress(16, 1.2), style);
    drawMovingTile('7', [register, getSlotCenter(5)], getProgress(22, 1.2), style);
  },
};

const clock: Shot = {
  captions: ['A clock keeps the steps in time. It ticks billions of times every second.'],
  draw({ getProgress }) {
    const speed = getProgress(1, 3);
    const period = interpolate(360, 36, speed);
    const wave = createRange(Math.ceil(1280 / period)).flatMap((index): Point[] => {
      const x = index * period;
      return [
        [x, 460],
        [x, 320],
        [x + period / 2, 320],
        [x + period / 2, 460],
        [x + period, 460],
      ];
    });
    drawPath(wave, { color: palette.greenText });
    drawText(Math.round(3e9 ** speed).toLocaleString('en-GB'), [640, 130], {
      size: 100,
      mono: true,
    });
    drawText('ticks per second', [640, 225], { color: palette.muted });
  },
};

const powerLoss: Shot = {
  captions: [
    'Switch off the power, and memory forgets everything it was holding.',
    'Storage remembers, even without power. That is why you save your work!',
  ],
  draw({ getProgress }) {
    drawIconTile('power', [640, 280], {
      fill: mixColors(palette.green, palette.red, getProgress(1.5)),
    });
    drawText('Memory', [290, 70], { color: palette.purpleText });
    drawText('Storage', [990, 70], { color: palette.greenText });
    [290, 990].forEach(x => drawBox([x, 300], 420, 370, { fill: palette.panel }));
    (
      ['image', 'music', 'file-text', 'code', 'video', 'map', 'mail', 'star', 'book'] as const
    ).forEach((icon, index) => {
      const offset: Point = [((index % 3) - 1) * 125, (Math.floor(index / 3) - 1) * 112];
      const loss = getProgress(2.2 + index * 0.2, 0.8);
      drawIconTile(icon, translatePoint(offset, 290, 300 + loss * 70), {
        size: 96,
        fill: palette.purple,
        reveal: 1 - loss,
      });
      const fill = mixColors(palette.teal, palette.green, getProgress(6.5 + index * 0.2));
      drawIconTile(icon, translatePoint(offset, 990, 300), { size: 96, fill });
    });
    drawTile('Empty', [290, 300], { mono: false, reveal: getProgress(4.6) });
    drawTile('Saved', [990, 500], { mono: false, fill: palette.amber, reveal: getProgress(8.6) });
  },
};

export const insideAComputer: VideoScene = {
  id: 'inside-a-computer',
  title: 'Inside a computer',
  summary: 'Follow one sum through memory and the processor.',
  premium: false,
  relatedLessonId: 'variables-assignment',
  gradient: 'blue',
  poster: { shotIndex: 0, timeSec: 10.4 },
  shots: [parts, instructionCycle, clock, powerLoss],
};
