import type { Level } from './rules';

export const LEVELS: Level[] = [
  { layers: [[['AND', 0, 1]]], solution: '11' },
  {
    layers: [
      [
        ['OR', 0, 1],
        ['WIRE', 2],
      ],
      [['AND', 0, 1]],
    ],
    solution: '101',
  },
  {
    layers: [
      [
        ['NOT', 0],
        ['AND', 1, 2],
      ],
      [['AND', 0, 1]],
    ],
    solution: '011',
  },
  {
    layers: [
      [
        ['XOR', 0, 1],
        ['AND', 1, 2],
      ],
    ],
    solution: '011',
  },
  {
    layers: [
      [
        ['AND', 0, 1],
        ['AND', 1, 2],
      ],
      [
        ['XOR', 0, 1],
        ['NOT', 1],
      ],
    ],
    solution: '110',
  },
  {
    layers: [
      [
        ['AND', 0, 1],
        ['XOR', 2, 3],
      ],
      [['AND', 0, 1]],
    ],
    solution: '1101',
  },
  {
    layers: [
      [
        ['AND', 0, 1],
        ['NOT', 2],
        ['OR', 2, 3],
      ],
      [
        ['AND', 0, 1],
        ['XOR', 1, 2],
      ],
    ],
    solution: '1100',
  },
  {
    layers: [
      [
        ['OR', 0, 1],
        ['AND', 1, 2],
        ['AND', 2, 3],
      ],
      [
        ['NOT', 0],
        ['XOR', 1, 2],
      ],
      [['AND', 0, 1]],
    ],
    solution: '0011',
  },
  {
    layers: [
      [
        ['XOR', 0, 1],
        ['NOT', 1],
        ['NOT', 2],
        ['NOT', 3],
      ],
      [
        ['OR', 0, 1],
        ['OR', 1, 2],
        ['XOR', 2, 3],
      ],
      [
        ['NOT', 0],
        ['AND', 1, 2],
      ],
    ],
    solution: '1101',
  },
  {
    layers: [
      [
        ['AND', 0, 1],
        ['XOR', 1, 2],
        ['OR', 2, 3],
        ['NOT', 4],
      ],
      [
        ['AND', 0, 1],
        ['AND', 2, 3],
      ],
    ],
    solution: '11010',
  },
  {
    layers: [
      [
        ['OR', 0, 1],
        ['AND', 1, 2],
        ['OR', 2, 3],
        ['OR', 3, 4],
      ],
      [
        ['XOR', 0, 1],
        ['OR', 1, 2],
        ['AND', 2, 3],
      ],
      [
        ['AND', 0, 1],
        ['NOT', 2],
      ],
    ],
    solution: '10100',
  },
  {
    layers: [
      [
        ['AND', 0, 1],
        ['XOR', 1, 2],
        ['XOR', 2, 3],
        ['OR', 3, 4],
      ],
      [
        ['NOT', 0],
        ['XOR', 0, 1],
        ['OR', 1, 2],
        ['AND', 2, 3],
      ],
      [
        ['XOR', 0, 1],
        ['XOR', 1, 2],
        ['XOR', 2, 3],
      ],
    ],
    solution: '01100',
  },
  {
    layers: [
      [
        ['AND', 0, 1],
        ['XOR', 1, 2],
        ['OR', 2, 3],
        ['NOT', 4],
        ['AND', 4, 5],
      ],
      [
        ['AND', 0, 1],
        ['AND', 1, 2],
        ['XOR', 3, 4],
      ],
      [
        ['AND', 0, 1],
        ['NOT', 2],
      ],
    ],
    solution: '110110',
  },
  {
    layers: [
      [
        ['AND', 0, 1],
        ['XOR', 1, 2],
        ['NOT', 3],
        ['AND', 3, 4],
        ['OR', 4, 5],
      ],
      [
        ['AND', 0, 1],
        ['AND', 1, 2],
        ['OR', 2, 3],
        ['OR', 3, 4],
      ],
      [
        ['OR', 0, 1],
        ['NOT', 2],
        ['NOT', 3],
      ],
    ],
    solution: '110100',
  },
  {
    layers: [
      [
        ['OR', 0, 1],
        ['NOT', 1],
        ['AND', 2, 3],
        ['AND', 3, 4],
        ['AND', 4, 5],
      ],
      [
        ['AND', 0, 1],
        ['OR', 1, 2],
        ['AND', 2, 3],
        ['AND', 3, 4],
      ],
      [
        ['AND', 0, 1],
        ['AND', 1, 2],
        ['OR', 2, 3],
      ],
      [
        ['OR', 0, 1],
        ['XOR', 1, 2],
      ],
    ],
    solution: '100111',
  },
];
