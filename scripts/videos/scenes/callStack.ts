import {
  createRange,
  drawCodeWindow,
  drawIconTile,
  drawMovingTile,
  drawPath,
  drawText,
  drawTile,
  mixColors,
  palette,
  type Point,
  type Shot,
  type VideoScene,
} from '../kit';

const FRAME_COLORS = [palette.blue, palette.purple, palette.teal, palette.green];

function drawStackOutline() {
  drawPath(
    [
      [770, 70],
      [770, 500],
      [1210, 500],
      [1210, 70],
    ],
    { width: 8 }
  );
  drawText('Call stack', [990, 536], { size: 34, color: palette.muted });
}

/** `presence` lowers the frame onto the stack from 0 to 1. */
function drawStackFrame(text: string, depth: number, presence: number) {
  const y = 440 - depth * 102 - (1 - presence) * 130;
  drawTile(text, [990, y], {
    width: 400,
    height: 92,
    size: 36,
    fill: FRAME_COLORS[depth],
    reveal: presence,
  });
}

const nestedCalls: Shot = {
  captions: [
    'When a function finishes, how does the computer know where to go back to?',
    'It keeps a pile of notes: the call stack. Each call puts a new frame on top.',
    'A frame holds the function’s own variables, and the place to return to.',
    'Returning takes the top frame off. The last one in is the first one out.',
  ],
  draw({ getProgress, getPulse, hasReached }) {
    const lines = [
      'int twice(int n) {',
      '  return n * 2;',
      '}',
      'int score(int stars) {',
      '  return twice(stars) + 1;',
      '}',
      'int main() {',
      '  cout << score(3);',
      '}',
    ];
    const activeLineIndex =
      6 +
      getProgress(7) -
      3 * (getProgress(8.5) + getProgress(10.3) - getProgress(19) - getProgress(21));
    drawCodeWindow(lines, [385, 285], { width: 670, size: 34, activeLineIndex });
    drawStackOutline();
    drawStackFrame('main', 0, getProgress(2, 0.8));
    drawStackFrame(
      hasReached(19.8) ? 'score: 6 + 1' : 'score: stars = 3',
      1,
      getProgress(8.5, 0.8) - getProgress(21, 0.8)
    );
    drawStackFrame('twice: n = 3', 2, getProgress(10.3, 0.8) - getProgress(18.6, 0.8));
    const reveal = getPulse(13.5, 18.5);
    drawTile('Go back to score', [990, 120], {
      mono: false,
      size: 36,
      fill: palette.amber,
      reveal,
    });
    drawPath(
      [
        [790, 236],
        [740, 236],
        [740, 302],
        [660, 302],
      ],
      { arrow: true, color: palette.amber, reveal }
    );
    drawMovingTile(
      '6',
      [
        [1130, 200],
        [1130, 338],
      ],
      getProgress(18.8, 1.2),
      { fill: palette.amber }
    );
    drawMovingTile(
      '7',
      [
        [1130, 300],
        [1130, 440],
      ],
      getProgress(21, 1.2),
      { fill: palette.amber }
    );
    drawTile('Output: 7', [990, 250], { fill: palette.green, reveal: getProgress(22.2) });
  },
};

const recursion: Shot = {
  captions: [
    'A function can even call itself. Every call gets a fresh frame with its own n.',
    'At n = 1 it stops calling. This is the base case, and it simply returns 1.',
    'Now the answers travel back down the stack: 1, then 3, then 6, then 10.',
  ],
  draw({ getProgress, getPulse, hasReached }) {
    const lines = [
      'int sum(int n) {',
      '  if (n == 1)',
      '    return 1;',
      '  return n + sum(n - 1);',
      '}',
    ];
    const activeLineIndex = 3 - getPulse(6.5, 12.5);
    drawCodeWindow(lines, [385, 230], { width: 670, size: 40, activeLineIndex });
    drawStackOutline();
    [4, 3, 2, 1].forEach((n, depth) => {
      const returnSec = 11.2 + n * 1.2;
      const result = (n * (n + 1)) / 2;
      const pending = n === 1 ? '?' : `${n} + ?`;
      const text = `sum(${n}) = ${hasReached(n === 1 ? 9 : returnSec - 0.4) ? result : pending}`;
      drawStackFrame(
        text,
        depth,
        getProgress(0.8 + depth * 1.3, 0.8) - getProgress(returnSec, 0.7)
      );
      const y = 440 - depth * 102;
      const target: Point = depth === 0 ? [385, 490] : [1130, y + 102];
      drawMovingTile(String(result), [[1130, y], target], getProgress(returnSec, 0.9), {
        fill: palette.amber,
      });
    });
    drawTile('4 + 3 + 2 + 1 = 10', [385, 490], { fill: palette.green, reveal: getProgress(16.6) });
  },
};

const overflow: Shot = {
  captions: [
    'Forget the base case, and the calls never stop. The frames keep piling up.',
    'But the stack has limited room. When it runs out, the program crashes.',
    'That is a stack overflow. Always give a recursive function a way to stop!',
  ],
  draw({ getProgress, getPulse, getLinearProgress }) {
    const repair = getProgress(13);
    const guard = repair > 0.5 ? '  if (n == 1) return 1;' : '';
    drawCodeWindow(['int sum(int n) {', guard, '  return n + sum(n - 1);', '}'], [385, 210], {
      width: 670,
      size: 40,
      activeLineIndex: 2 - repair,
    });
    drawStackOutline();
    const shake = Math.sin(getLinearProgress(9, 0.8) * Math.PI * 8) * 14;
    createRange(11).forEach(depth => {
      const reveal =
        getProgress(0.8 + depth * 0.76, 0.4) - (depth > 3 ? getProgress(16 - depth * 0.22) : 0);
      const fill = mixColors(palette.blue, palette.red, depth / 10);
      drawTile(`sum(${4 - depth})`, [990 + shake, 468 - depth * 43 - (1 - reveal) * 40], {
        width: 400,
        height: 39,
        size: 30,
        fill,
        reveal,
      });
    });
    drawPath(
      [
        [730, 60],
        [1250, 60],
      ],
      { dashed: true, color: palette.amber, reveal: getProgress(6.3) }
    );
    drawTile('Stack overflow!', [385, 460], {
      size: 56,
      mono: false,
      fill: palette.red,
      reveal: getPulse(9, 14.5),
    });
    drawIconTile('check', [385, 460], {
      size: 110,
      fill: palette.green,
      reveal: getProgress(15.5),
    });
  },
};

export const callStack: VideoScene = {
  id: 'call-stack',
  title: 'The call stack',
  summary: 'How functions find their way back, and why stacks overflow.',
  premium: true,
  relatedLessonId: 'recursion-basics',
  gradient: 'teal',
  poster: { shotIndex: 1, timeSec: 10 },
  shots: [nestedCalls, recursion, overflow],
};
