import { defineAnimation, type Step } from '../defineAnimation';
import { createListField } from '../input/fields';
import { createHeader } from '../listings';
import { createItems, drawCells, drawSlots, formatItems, type Item } from '../scene/arrays';
import { layOutRow, type RowLayout } from '../scene/layout';
import { drawLabel, drawLine, drawMovingBox, type Shape } from '../scene/shapes';

const listing = `${createHeader('queue', 'stack')}
int main() {
  stack<int> s;
  queue<int> q;
  int n, x;
  cin >> n; @read
  for (int i = 0; i < n; i++) {
    cin >> x;
    s.push(x); q.push(x); @push
  }
  while (!s.empty()) {
    cout << s.top() << " ";
    s.pop(); @top
  }
  cout << "| ";
  while (!q.empty()) {
    cout << q.front() << " ";
    q.pop(); @front
  }
  return 0; @end
}`;

const ROW_LEFT = 72;
const ROW_TOPS = { input: 14, queue: 66, 'out of the stack': 122, 'out of the queue': 172 };
const STACK = { left: 4, right: 58, top: 16, bottom: 198 };

/** The stack is open at its top, and the queue at both ends. */
const OUTLINES: Shape[] = [
  [STACK.left, STACK.top, STACK.left, STACK.bottom],
  [STACK.left, STACK.bottom, STACK.right, STACK.bottom],
  [STACK.right, STACK.top, STACK.right, STACK.bottom],
  [ROW_LEFT, ROW_TOPS.queue - 4, 320, ROW_TOPS.queue - 4],
  [ROW_LEFT, ROW_TOPS.queue + 30, 320, ROW_TOPS.queue + 30],
].map(([x1, y1, x2, y2], index) =>
  drawLine(`outline-${index}`, { x: x1, y: y1 }, { x: x2, y: y2 }, 'wall')
);

const LABELS = [
  drawLabel('stack-name', { x: (STACK.left + STACK.right) / 2, y: 6 }, 'stack'),
  ...Object.entries(ROW_TOPS).map(([name, top]) =>
    drawLabel(name, { x: ROW_LEFT, y: top - (name === 'queue' ? 12 : 8) }, name, {
      anchor: 'start',
    })
  ),
];

function* generateSteps({ values }: { values: number[] }): Generator<Step> {
  const items = createItems(values);
  const n = items.length;
  const pitch = Math.min(30, (STACK.bottom - STACK.top - 4) / n);
  const rowOptions = { left: ROW_LEFT, right: ROW_LEFT + Math.min(248, 48 * n), height: 26 };
  const [inputRow, queueRow, stackOutputRow, queueOutputRow] = Object.values(ROW_TOPS).map(top =>
    layOutRow(n, top, rowOptions)
  );
  const stackColumn: RowLayout = index => ({
    x: STACK.left + 4,
    y: STACK.bottom - 2 - pitch * (index + 1),
    width: STACK.right - STACK.left - 8,
    height: pitch - 2,
  });
  const stack: Item[] = [];
  const queue: Item[] = [];
  const stackOutput: Item[] = [];
  const queueOutput: Item[] = [];
  let readCount = 0;

  function drawCopies(owner: 'stack' | 'queue', layout: RowLayout, copies: Item[]): Shape[] {
    const tone = owner === 'stack' ? 'primary' : 'done';
    return copies.map((item, index) =>
      drawMovingBox(`${owner}-${item.id}`, layout(index), item.value, tone, {
        origin: inputRow(items.indexOf(item)),
      })
    );
  }

  function createStep(label: string, caption: string): Step {
    const activeIndex = label === 'push' ? readCount - 1 : undefined;
    const shapes = [
      ...OUTLINES,
      ...LABELS,
      ...drawCells('input', inputRow, values, index =>
        index === activeIndex ? 'active' : index < readCount ? 'muted' : 'pending'
      ),
      ...drawSlots('stack-output', stackOutputRow, n),
      ...drawSlots('queue-output', queueOutputRow, n),
      ...drawCopies('stack', stackColumn, stack),
      ...drawCopies('stack', stackOutputRow, stackOutput),
      ...drawCopies('queue', queueRow, queue),
      ...drawCopies('queue', queueOutputRow, queueOutput),
    ];
    const variables = {
      x: values[readCount - 1],
      's.top()': stack[stack.length - 1]?.value,
      'q.front()': queue[0]?.value,
    };
    return { label, caption, variables, shapes };
  }

  yield createStep('read', 'The same numbers will go into a stack and into a queue.');
  for (const item of items) {
    stack.push(item);
    queue.push(item);
    readCount++;
    yield createStep(
      'push',
      `${item.value} goes on top of the stack and to the back of the queue.`
    );
  }
  for (let item = stack.pop(); item; item = stack.pop()) {
    stackOutput.push(item);
    yield createStep('top', `${item.value} is the newest in the stack, so it leaves now.`);
  }
  for (let item = queue.shift(); item; item = queue.shift()) {
    queueOutput.push(item);
    yield createStep('front', `${item.value} has waited longest in the queue, so it leaves now.`);
  }
  yield {
    ...createStep('end', 'The stack reversed the order, and the queue kept it.'),
    output: `${formatItems(stackOutput)} | ${formatItems(queueOutput)}`,
  };
}

export const stackQueue = defineAnimation({
  id: 'stack-queue',
  summary: 'Last in or first in: who leaves first?',
  listing,
  fields: { values: createListField([3, 7, 1, 9, 4, 6]) },
  previewIndex: 8,
  generateSteps,
});
