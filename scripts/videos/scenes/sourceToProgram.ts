import {
  drawAt,
  drawBox,
  drawCircle,
  drawCodeWindow,
  drawIconTile,
  drawPath,
  drawText,
  drawTile,
  getColumnX,
  interpolate,
  interpolatePoint,
  palette,
  type Point,
  type Shot,
  type VideoScene,
} from '../kit';

const languages: Shot = {
  captions: [
    'You write source code: text that people can read. A processor cannot run it.',
    'It only understands machine code. A program called a compiler translates.',
  ],
  draw({ getProgress, countSteps }) {
    const line = '  cout << 2 + 3;'.slice(0, countSteps(0.6, 0.12, 16));
    drawCodeWindow(['int main() {', line, '}'], [260, 270], { width: 420 });
    const progress = getProgress(8, 1.5);
    drawPath(
      [
        [485, 270],
        [815, 270],
      ],
      { progress, arrow: true, color: palette.amber }
    );
    drawIconTile('settings', [640, 270], {
      fill: palette.purple,
      label: 'Compiler',
      size: 150,
      reveal: getProgress(7.5),
    });
    drawIconTile('cpu', [1030, 270], {
      size: 200,
      label: 'Processor',
      reveal: getProgress(3) - getProgress(6),
    });
    drawTile('?', [1130, 170], { fill: palette.amber, reveal: getProgress(3.6) - getProgress(6) });
    [
      '01010101 01001000',
      '10001001 11100101',
      '10111110 00000101',
      '00000000 00000000',
      '11101000 01011101',
    ].forEach((bits, index) =>
      drawText(bits, [1040, 150 + index * 60], {
        mono: true,
        color: palette.greenText,
        reveal: getProgress(6.4 + index * 0.25),
      })
    );
  },
};

/** Each token of the statement, with its position and parent in the syntax tree. */
const TOKENS: { text: string; node: Point; parentIndex: number; fill: string }[] = [
  { text: 'x', node: [230, 220], parentIndex: 1, fill: palette.blue },
  { text: '=', node: [350, 90], parentIndex: 1, fill: palette.purple },
  { text: 'a', node: [350, 350], parentIndex: 3, fill: palette.blue },
  { text: '+', node: [470, 220], parentIndex: 1, fill: palette.purple },
  { text: 'b', node: [480, 480], parentIndex: 5, fill: palette.blue },
  { text: '*', node: [590, 350], parentIndex: 3, fill: palette.purple },
  { text: '2', node: [700, 480], parentIndex: 5, fill: palette.green },
];

const syntaxTree: Shot = {
  captions: [
    'First the compiler chops your code into tokens: names, numbers and symbols.',
    'Then it builds a tree. The tree shows that multiplying comes before adding.',
    'Working up from the bottom, it writes one small instruction for each step.',
  ],
  draw({ getProgress, getPulse }) {
    const spread = getProgress(1.5, 1.5);
    TOKENS.forEach(({ node, parentIndex }) =>
      drawPath([TOKENS[parentIndex].node, node], { progress: getProgress(8.8, 1) })
    );
    const steps = [
      { text: 'LOAD b', tokenIndex: 4 },
      { text: 'MULTIPLY 2', tokenIndex: 5 },
      { text: 'ADD a', tokenIndex: 3 },
      { text: 'STORE x', tokenIndex: 1 },
    ];
    steps.forEach(({ text, tokenIndex }, index) => {
      const startSec = 12.3 + index * 1.2;
      const { node } = TOKENS[tokenIndex];
      const progress = getProgress(startSec, 0.9);
      drawBox(node, 112, 112, {
        fill: palette.amber,
        radius: 28,
        reveal: getPulse(startSec, startSec + 1.4),
      });
      drawTile(text, interpolatePoint(node, [1020, 130 + index * 100], progress), {
        width: 320,
        reveal: progress,
      });
    });
    TOKENS.forEach(({ text, node, fill }, index) => {
      const start: Point = [getColumnX(index, 7, interpolate(70, 140, spread)), 280];
      const center = interpolatePoint(start, node, getProgress(6.4 + index * 0.15, 1.4));
      drawBox(center, 92, 92, { fill, reveal: spread });
      drawText(text, center, { size: 64, mono: true });
    });
  },
};

const compileError: Shot = {
  captions: [
    'If the code breaks a rule of C++, the compiler stops and tells you where.',
    'Fix the mistake, and compile again. Every programmer does this all day long.',
  ],
  draw({ getProgress, getPulse, hasReached }) {
    const lines = ['int a = 4;', 'int b = 5;', `cout << a + b${hasReached(7) ? ';' : ''}`];
    const activeLineIndex = 2 * (getProgress(0.6, 2) - getProgress(7.5, 0.3) + getProgress(8, 1.5));
    drawCodeWindow(lines, [640, 205], { width: 700, size: 56, activeLineIndex });
    drawTile('Line 3: expected ;', [640, 460], {
      size: 48,
      fill: palette.red,
      reveal: getPulse(2.8, 7.5),
    });
    drawTile('Compiled!', [640, 460], { size: 48, fill: palette.green, reveal: getProgress(9.5) });
  },
};

const linking: Shot = {
  captions: [
    'Your code uses parts that other people wrote, such as cout. They live in libraries.',
    'The linker joins your machine code to the libraries, making one program.',
    'The computer loads that program into memory and runs it, as often as you like.',
  ],
  draw({ getProgress, countSteps }) {
    const x = interpolate(640, 250, getProgress(12, 1));
    const gap = interpolate(130, 0, getProgress(7, 1.5));
    drawBox([x, 280], 400, 330, {
      fill: palette.panel,
      stroke: palette.amber,
      reveal: getProgress(8.6),
    });
    drawText('Program', [x, 495], { color: palette.amberText, reveal: getProgress(8.6) });
    drawAt([x + gap * 2, 350 + gap / 2], getProgress(2), () => {
      drawTile('Library', [0, 10], { width: 340, height: 140, fill: palette.teal, mono: false });
      drawCircle([0, -62], 32, { fill: palette.stage });
    });
    drawAt([x - gap * 2, 210 - gap / 2], 1, () => {
      drawCircle([0, 78], 28, { fill: palette.blue });
      drawTile('Your code', [0, 0], { width: 340, height: 140, fill: palette.blue, mono: false });
    });
    drawPath(
      [
        [470, 280],
        [810, 280],
      ],
      { arrow: true, color: palette.amber, progress: getProgress(13, 1.5) }
    );
    drawIconTile('cpu', [630, 280], { reveal: getProgress(13.3) });
    drawCodeWindow(
      ['9', '9', '9'].map((text, index) =>
        index < countSteps(15, 0.8, 3) ? `> run   ${text}` : ''
      ),
      [1020, 280],
      { width: 360, size: 48, reveal: getProgress(14.3) }
    );
  },
};

export const sourceToProgram: VideoScene = {
  id: 'source-to-program',
  title: 'From code to running program',
  summary: 'See what a compiler does with the C++ that you write.',
  premium: false,
  relatedLessonId: 'output-comments-errors',
  gradient: 'purple',
  poster: { shotIndex: 1, timeSec: 17.6 },
  shots: [languages, syntaxTree, compileError, linking],
};
