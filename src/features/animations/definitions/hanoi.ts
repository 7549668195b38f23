import { formatCount } from '@/domain/formatting';
import { createRange } from '@/domain/range';

import { defineAnimation, type Step } from '../defineAnimation';
import { createIntegerField } from '../input/fields';
import { createHeader } from '../listings';
import { createRect } from '../scene/layout';
import { drawLabel, drawLine, drawMovingBox, type Shape } from '../scene/shapes';

const listing = `${createHeader()}
void hanoi(int n, char from, char to,
           char via) {
  if (n == 0) return;
  hanoi(n - 1, from, via, to); @clear
  cout << from << ">" << to << " "; @move
  hanoi(n - 1, via, to, from);
}

int main() {
  int n;
  cin >> n; @read
  hanoi(n, 'A', 'C', 'B');
  return 0; @end
}`;

const PEG_XS = { A: 56, B: 160, C: 264 };
const BASE_Y = 176;
const PEG_TOP = 54;
const DISC_HEIGHT = 21;

type Peg = keyof typeof PEG_XS;

const STAND: Shape[] = [
  drawLine('base', { x: 4, y: BASE_Y }, { x: 316, y: BASE_Y }, 'wall', { thickness: 5 }),
  ...Object.entries(PEG_XS).flatMap(([name, x]) => [
    drawLine(`peg-${name}`, { x, y: BASE_Y }, { x, y: PEG_TOP }, 'wall', { thickness: 5 }),
    drawLabel(`name-${name}`, { x, y: BASE_Y + 16 }, name, { tone: 'plain', fontSize: 14 }),
  ]),
];

function* generateSteps({ discCount }: { discCount: number }): Generator<Step> {
  const discs = createRange(discCount).map(index => discCount - index);
  const pegs: Record<Peg, number[]> = { A: [...discs], B: [], C: [] };
  const moves: string[] = [];

  function drawDisc(disc: number, peg: Peg, label: string, n = 0): Shape {
    const y = BASE_Y - 3 - DISC_HEIGHT * (pegs[peg].indexOf(disc) + 0.5);
    const width = 26 + (72 * disc) / Math.max(3, discCount);
    const rect = createRect({ x: PEG_XS[peg], y }, width, DISC_HEIGHT - 2);
    const isInTheWay = label === 'clear' && disc < n;
    const tone =
      label === 'end' ? 'done' : disc === n ? 'active' : isInTheWay ? 'source' : 'primary';
    return drawMovingBox(`disc-${disc}`, rect, disc, tone, {
      isRound: true,
      arcHeight: y - PEG_TOP + 20,
    });
  }

  function createStep(label: string, caption: string, n?: number, from?: Peg, to?: Peg): Step {
    const boxes = (['A', 'B', 'C'] as const).flatMap(peg =>
      pegs[peg].map(disc => drawDisc(disc, peg, label, n))
    );
    return {
      label,
      caption,
      variables: { n, from, to, moves: moves.length },
      shapes: [...STAND, ...boxes],
    };
  }

  function* moveTower(n: number, from: Peg, to: Peg, via: Peg): Generator<Step> {
    if (n === 0) return;
    if (n > 1) {
      const smallerDiscs = n === 2 ? 'disc' : `${n - 1} discs`;
      const caption = `To take disc ${n} to ${to}, first move the ${smallerDiscs} above it to ${via}.`;
      yield createStep('clear', caption, n, from, to);
    }
    yield* moveTower(n - 1, from, via, to);
    pegs[from].pop();
    pegs[to].push(n);
    moves.push(`${from}>${to}`);
    yield createStep(
      'move',
      `Nothing is on top of disc ${n}, so it moves from ${from} to ${to}.`,
      n,
      from,
      to
    );
    yield* moveTower(n - 1, via, to, from);
  }

  yield createStep('read', 'Move the tower from A to C, never putting a disc on a smaller one.');
  yield* moveTower(discCount, 'A', 'C', 'B');
  const caption = `That took ${formatCount(moves.length, 'move')}, and one more disc would take ${2 * moves.length + 1}.`;
  yield { ...createStep('end', caption), output: moves.join(' ') };
}

export const hanoi = defineAnimation({
  id: 'hanoi',
  summary: 'Move a tower by moving a smaller one',
  listing,
  fields: { discCount: createIntegerField('Discs', 4, { minimum: 1, maximum: 5 }) },
  previewIndex: 23,
  generateSteps,
});
