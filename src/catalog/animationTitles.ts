/** The Animation Room's ids and titles. Lessons link to animations by these ids. */
export const ANIMATION_TITLES = {
  'bubble-sort': 'Bubble sort',
  'selection-sort': 'Selection sort',
  'insertion-sort': 'Insertion sort',
  'counting-sort': 'Counting sort',
  'merge-sort': 'Merge sort',
  'quick-sort': 'Quicksort',
  'linear-search': 'Linear search',
  'binary-search': 'Binary search',
  'maze-bfs': 'BFS in a maze',
  'flood-fill': 'DFS flood fill',
  'n-queens': 'N queens',
  sieve: 'Sieve of primes',
  'euclid-gcd': 'Euclid’s GCD',
  'prime-factorisation': 'Prime factorisation',
  'base-conversion': 'Base conversion',
  knapsack: '0/1 knapsack',
  lis: 'Longest increasing subsequence',
  lcs: 'Longest common subsequence',
  'grid-paths': 'Grid paths',
  swap: 'Swap',
  'running-sum': 'Running sum',
  'taking-digits': 'Taking digits',
  reverse: 'Reverse',
  'insert-delete': 'Insert and delete',
  'prefix-sums': 'Prefix sums',
  'stack-queue': 'Stack and queue',
  fibonacci: 'Fibonacci',
  'pascal-triangle': 'Pascal’s triangle',
  'factorial-stack': 'Factorial call stack',
  hanoi: 'Tower of Hanoi',
  'interval-scheduling': 'Interval scheduling',
  dijkstra: 'Dijkstra',
};

export type AnimationId = keyof typeof ANIMATION_TITLES;

export function getAnimationTitle(id: string): string | undefined {
  return Object.hasOwn(ANIMATION_TITLES, id) ? ANIMATION_TITLES[id as AnimationId] : undefined;
}
