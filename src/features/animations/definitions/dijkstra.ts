import { defineAnimation, type Step } from '../defineAnimation';
import { createIntegerField } from '../input/fields';
import { createHeader } from '../listings';
import { createRect } from '../scene/layout';
import {
  drawBox,
  drawLabel,
  drawLine,
  drawMovingBox,
  type Shape,
  type ShapeTone,
} from '../scene/shapes';

const listing = `${createHeader()}
const int N = 6, INF = 1000000;
int w[N][N], dist[N];
bool done[N];

int main() {
  char a, b;
  int len;
  while (cin >> a >> b >> len) {
    w[a - 'A'][b - 'A'] = len;
    w[b - 'A'][a - 'A'] = len;
  }
  for (int v = 1; v < N; v++)
    dist[v] = INF; @start
  for (int k = 0; k < N; k++) {
    int u = -1;
    for (int v = 0; v < N; v++)
      if (!done[v] &&
          (u < 0 || dist[v] < dist[u]))
        u = v;
    done[u] = true; @settle
    for (int v = 0; v < N; v++)
      if (w[u][v] > 0 && !done[v])
        if (dist[u] + w[u][v] < dist[v]) @compare
          dist[v] = dist[u] + w[u][v]; @improve
  }
  for (int v = 0; v < N; v++)
    cout << dist[v] << " "; @print
  return 0;
}`;

const NODES = [
  { name: 'A', x: 22, y: 100 },
  { name: 'B', x: 108, y: 38 },
  { name: 'C', x: 108, y: 162 },
  { name: 'D', x: 212, y: 38 },
  { name: 'E', x: 212, y: 162 },
  { name: 'F', x: 298, y: 100 },
];

/** An edge is named by its two nodes, in alphabetical order. */
const DEFAULT_WEIGHTS = { AB: 7, AC: 2, BC: 3, BD: 4, BE: 1, CE: 8, DE: 5, DF: 2, EF: 9 };

type Weights = Record<string, number>;

function getEdgeName(u: number, v: number): string {
  return NODES[Math.min(u, v)].name + NODES[Math.max(u, v)].name;
}

function drawEdge(name: string, weight: number, tone: ShapeTone): Shape[] {
  const [from, to] = NODES.filter(node => name.includes(node.name));
  const middle = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
  return [
    drawLine(`edge-${name}`, from, to, tone, { thickness: tone === 'empty' ? 2 : 4 }),
    drawBox(
      `weight-${name}`,
      createRect(middle, 22, 19),
      weight,
      tone === 'active' ? 'active' : 'plain'
    ),
  ];
}

function* generateSteps(weights: Weights): Generator<Step> {
  const distances = NODES.map((_, index) => (index === 0 ? 0 : Infinity));
  /** For each node, the last edge of the shortest route found so far. */
  const routeEdges: string[] = [];
  const settled = new Set<number>();
  const formatDistance = (index: number) =>
    distances[index] === Infinity ? '∞' : distances[index];

  function drawNode(index: number, u?: number, v?: number): Shape[] {
    const node = NODES[index];
    const restingTone = settled.has(index)
      ? 'done'
      : distances[index] < Infinity
        ? 'pending'
        : 'plain';
    const tone = index === u ? 'active' : index === v ? 'source' : restingTone;
    const point = { x: node.x, y: node.y + (node.y > 100 ? 28 : -28) };
    return [
      drawBox(node.name, createRect(node, 36, 36), node.name, tone, { isRound: true }),
      drawLabel(`distance-${node.name}`, point, formatDistance(index), { fontSize: 15, tone }),
    ];
  }

  function createStep(label: string, caption: string, u?: number, v?: number): Step {
    const activeEdge = u !== undefined && v !== undefined ? getEdgeName(u, v) : undefined;
    const edges = Object.entries(weights).flatMap(([name, weight]) => {
      const target = routeEdges.indexOf(name);
      const routeTone = target < 0 ? 'empty' : settled.has(target) ? 'visited' : 'pending';
      return drawEdge(name, weight, name === activeEdge ? 'active' : routeTone);
    });
    const shapes = [...edges, ...NODES.flatMap((_, index) => drawNode(index, u, v))];
    if (u !== undefined && v !== undefined && label === 'improve') {
      const origin = createRect(NODES[u], 36, 36);
      const rect = createRect(NODES[v], 36, 36);
      shapes.push(
        drawMovingBox(`visit-${activeEdge}`, rect, NODES[v].name, 'source', {
          isRound: true,
          origin,
        })
      );
    }
    const variables = {
      u: u === undefined ? undefined : NODES[u].name,
      v: v === undefined ? undefined : NODES[v].name,
      'dist[u]': u === undefined ? undefined : formatDistance(u),
      'dist[v]': v === undefined ? undefined : formatDistance(v),
    };
    return { label, caption, variables, shapes };
  }

  function relaxEdge(u: number, v: number): Step {
    const weight = weights[getEdgeName(u, v)];
    const total = distances[u] + weight;
    const route = `Through ${NODES[u].name}, ${NODES[v].name} is ${distances[u]} + ${weight} = ${total} away`;
    const previous = formatDistance(v);
    if (total >= distances[v])
      return createStep('compare', `${route}, which is no better than ${previous}.`, u, v);
    distances[v] = total;
    routeEdges[v] = getEdgeName(u, v);
    return createStep('improve', `${route}, which beats ${previous}.`, u, v);
  }

  yield createStep('start', 'A is 0 away from itself, and every other town starts at infinity.');
  while (settled.size < NODES.length) {
    const unsettled = [...NODES.keys()].filter(index => !settled.has(index));
    const u = unsettled.reduce((best, index) =>
      distances[index] < distances[best] ? index : best
    );
    settled.add(u);
    const caption = `${NODES[u].name} is the nearest town left, so no detour can beat its ${distances[u]}.`;
    yield createStep('settle', caption, u);
    for (const v of unsettled) if (getEdgeName(u, v) in weights) yield relaxEdge(u, v);
  }
  yield {
    ...createStep(
      'print',
      `The thick roads are the shortest routes from A, and F is ${distances[5]} away.`
    ),
    output: distances.join(' '),
  };
}

export const dijkstra = defineAnimation<Weights>({
  id: 'dijkstra',
  summary: 'Settle the nearest town first',
  listing,
  fields: Object.fromEntries(
    Object.entries(DEFAULT_WEIGHTS).map(([name, weight]) => [
      name,
      createIntegerField(`Road ${name[0]}–${name[1]}`, weight, { minimum: 1, maximum: 20 }),
    ])
  ),
  formatStdin: weights =>
    Object.entries(weights)
      .map(([name, weight]) => `${name[0]} ${name[1]} ${weight}`)
      .join('\n'),
  previewIndex: 16,
  generateSteps,
});
