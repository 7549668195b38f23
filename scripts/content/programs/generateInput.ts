/** Expands the placeholders of a test's `generate` template. docs/content.md lists them. */
import { createHash } from 'node:crypto';

/** Returns a uniform integer from `low` to `high`, inclusive. */
type Random = (low: bigint, high: bigint) => bigint;
type Generator = { argumentCounts?: number[]; generate(random: Random, args: string[]): string };

const PLACEHOLDER_PATTERN = /\{([a-z]+) ([^{}\n]*)\}/g;
const MAX_VALUE_COUNT = 200_000;

/** SplitMix64. Committed expected outputs depend on this exact sequence. */
function createRandom(seed: string): Random {
  let state = createHash('sha256').update(seed).digest().readBigUInt64BE();
  let valueCount = 0;
  return (low, high) => {
    if (low > high) throw new Error(`low ${low} is greater than high ${high}`);
    if (++valueCount > 10 * MAX_VALUE_COUNT) throw new Error('the generated input is too large');
    state = BigInt.asUintN(64, state + 0x9e3779b97f4a7c15n);
    let value = BigInt.asUintN(64, (state ^ (state >> 30n)) * 0xbf58476d1ce4e5b9n);
    value = BigInt.asUintN(64, (value ^ (value >> 27n)) * 0x94d049bb133111ebn);
    return low + ((value ^ (value >> 31n)) % (high - low + 1n));
  };
}

function parseInteger(text: string): bigint {
  if (!/^-?\d+$/.test(text)) throw new Error(`argument ${text} is not an integer`);
  return BigInt(text);
}

function parseCount(text: string): number {
  const count = Number(parseInteger(text));
  if (count < 0 || count > MAX_VALUE_COUNT) {
    throw new Error(`count ${text} is outside 0..${MAX_VALUE_COUNT}`);
  }
  return count;
}

function createList<Value>(count: string, createValue: (index: number) => Value): Value[] {
  return Array.from({ length: parseCount(count) }, (_, index) => createValue(index));
}

function pickInteger(random: Random, [low, high]: string[]): bigint {
  return random(parseInteger(low), parseInteger(high));
}

function pickIndex(random: Random, length: number): number {
  return Number(random(0n, BigInt(length - 1)));
}

function pickIntegers(random: Random, [count, ...range]: string[]): bigint[] {
  return createList(count, () => pickInteger(random, range));
}

function pickWord(random: Random, [length, characters]: string[]): string {
  return createList(length, () => characters[pickIndex(random, characters.length)]).join('');
}

function pickInterval(random: Random, [lowText, highText]: string[]): string {
  const [low, high] = [parseInteger(lowText), parseInteger(highText)];
  const first = random(low, high);
  const second = random(low, high - 1n);
  return second < first ? `${second} ${first}` : `${first} ${second + 1n}`;
}

function shuffleValues<Value>(random: Random, values: Value[]): Value[] {
  for (let index = values.length - 1; index > 0; index--) {
    const otherIndex = pickIndex(random, index + 1);
    [values[index], values[otherIndex]] = [values[otherIndex], values[index]];
  }
  return values;
}

function pickTreeEdges(random: Random, vertexCount: number): string[] {
  return Array.from(
    { length: vertexCount - 1 },
    (_, index) => `${pickIndex(random, index + 1) + 1} ${index + 2}`
  );
}

function pickGraphEdges(random: Random, vertexCount: number, edgeCount: number): string[] {
  if (edgeCount < vertexCount - 1 || edgeCount > (vertexCount * (vertexCount - 1)) / 2) {
    throw new Error(`no connected simple graph has ${vertexCount} vertices and ${edgeCount} edges`);
  }
  const edges = new Set(pickTreeEdges(random, vertexCount));
  while (edges.size < edgeCount) edges.add(pickInterval(random, ['1', String(vertexCount)]));
  return shuffleValues(random, [...edges]);
}

function formatEdges(random: Random, edges: string[], weightRange: string[]): string {
  return edges
    .map(edge => (weightRange.length > 0 ? `${edge} ${pickInteger(random, weightRange)}` : edge))
    .join('\n');
}

const GENERATORS: Record<string, Generator> = {
  ints: { argumentCounts: [3], generate: (random, args) => pickIntegers(random, args).join(' ') },
  sorted: {
    argumentCounts: [3],
    generate: (random, args) =>
      pickIntegers(random, args)
        .sort((left, right) => Number(left - right))
        .join(' '),
  },
  permutation: {
    argumentCounts: [1],
    generate(random, [count]) {
      const values = createList(count, index => index + 1);
      return shuffleValues(random, values).join(' ');
    },
  },
  rows: {
    generate: (random, [count, ...ranges]) =>
      createList(count, () =>
        ranges.map(range => pickInteger(random, range.split('..'))).join(' ')
      ).join('\n'),
  },
  matrix: {
    argumentCounts: [4],
    generate: (random, [rowCount, ...args]) =>
      createList(rowCount, () => pickIntegers(random, args).join(' ')).join('\n'),
  },
  intervals: {
    argumentCounts: [3],
    generate: (random, [count, ...range]) =>
      createList(count, () => pickInterval(random, range)).join('\n'),
  },
  word: { argumentCounts: [2], generate: pickWord },
  grid: {
    argumentCounts: [3],
    generate: (random, [rowCount, ...args]) =>
      createList(rowCount, () => pickWord(random, args)).join('\n'),
  },
  tree: {
    argumentCounts: [1, 3],
    generate: (random, [vertexCount, ...weightRange]) =>
      formatEdges(random, pickTreeEdges(random, parseCount(vertexCount)), weightRange),
  },
  graph: {
    argumentCounts: [2, 4],
    generate(random, [vertexCount, edgeCount, ...weightRange]) {
      const edges = pickGraphEdges(random, parseCount(vertexCount), parseCount(edgeCount));
      return formatEdges(random, edges, weightRange);
    },
  },
};

export function generateInput(template: string, seed: string): string {
  const random = createRandom(seed);
  return template.replace(
    PLACEHOLDER_PATTERN,
    (placeholder, name: string, argumentText: string) => {
      if (!Object.hasOwn(GENERATORS, name)) throw new Error(`unknown placeholder ${placeholder}`);
      const { argumentCounts, generate } = GENERATORS[name];
      const args = argumentText.trim().split(/ +/);
      if (argumentCounts && !argumentCounts.includes(args.length)) {
        throw new Error(`${placeholder} needs ${argumentCounts.join(' or ')} arguments`);
      }
      return generate(random, args);
    }
  );
}
