import type { GradientName } from '@/theme';

import type { Animation } from './defineAnimation';
import { baseConversion } from './definitions/baseConversion';
import { binarySearch } from './definitions/binarySearch';
import { bubbleSort } from './definitions/bubbleSort';
import { countingSort } from './definitions/countingSort';
import { dijkstra } from './definitions/dijkstra';
import { euclidGcd } from './definitions/euclidGcd';
import { factorialStack } from './definitions/factorialStack';
import { fibonacci } from './definitions/fibonacci';
import { floodFill } from './definitions/floodFill';
import { gridPaths } from './definitions/gridPaths';
import { hanoi } from './definitions/hanoi';
import { insertDelete } from './definitions/insertDelete';
import { insertionSort } from './definitions/insertionSort';
import { intervalScheduling } from './definitions/intervalScheduling';
import { knapsack } from './definitions/knapsack';
import { lcs } from './definitions/lcs';
import { linearSearch } from './definitions/linearSearch';
import { lis } from './definitions/lis';
import { mazeBfs } from './definitions/mazeBfs';
import { mergeSort } from './definitions/mergeSort';
import { nQueens } from './definitions/nQueens';
import { pascalTriangle } from './definitions/pascalTriangle';
import { prefixSums } from './definitions/prefixSums';
import { primeFactorisation } from './definitions/primeFactorisation';
import { quickSort } from './definitions/quickSort';
import { reverse } from './definitions/reverse';
import { runningSum } from './definitions/runningSum';
import { selectionSort } from './definitions/selectionSort';
import { sieve } from './definitions/sieve';
import { stackQueue } from './definitions/stackQueue';
import { swap } from './definitions/swap';
import { takingDigits } from './definitions/takingDigits';

export type AnimationGroup = { title: string; gradient: GradientName; animations: Animation[] };

export const ANIMATION_GROUPS: AnimationGroup[] = [
  {
    title: 'Sorting',
    gradient: 'blue',
    animations: [bubbleSort, selectionSort, insertionSort, countingSort, mergeSort, quickSort],
  },
  {
    title: 'Search',
    gradient: 'teal',
    animations: [linearSearch, binarySearch, mazeBfs, floodFill, nQueens],
  },
  {
    title: 'Number theory',
    gradient: 'purple',
    animations: [sieve, euclidGcd, primeFactorisation, baseConversion],
  },
  { title: 'Dynamic programming', gradient: 'green', animations: [knapsack, lis, lcs, gridPaths] },
  { title: 'Variable changes', gradient: 'orange', animations: [swap, runningSum, takingDigits] },
  {
    title: 'Array states',
    gradient: 'accent',
    animations: [reverse, insertDelete, prefixSums, stackQueue],
  },
  {
    title: 'Recurrence',
    gradient: 'red',
    animations: [fibonacci, pascalTriangle, factorialStack, hanoi],
  },
  { title: 'Greedy and graphs', gradient: 'slate', animations: [intervalScheduling, dijkstra] },
];

export const ANIMATIONS = ANIMATION_GROUPS.flatMap(group => group.animations);
