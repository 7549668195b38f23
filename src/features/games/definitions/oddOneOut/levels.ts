import type { Level } from './rules';

export const LEVELS: Level[] = [
  { columnCount: 3, rowCount: 2, patterns: ['shape', 'shape', 'shape'] },
  { columnCount: 3, rowCount: 3, patterns: ['shape', 'direction', 'dots'] },
  { columnCount: 3, rowCount: 3, patterns: ['direction', 'sprite', 'dots'] },
  { columnCount: 4, rowCount: 3, patterns: ['dots', 'sprite', 'direction'] },
  { columnCount: 3, rowCount: 3, patterns: ['twins', 'symmetry', 'twins'] },
  { columnCount: 3, rowCount: 3, patterns: ['sequence', 'turning', 'sprite'] },
  { columnCount: 4, rowCount: 4, patterns: ['sprite', 'dots', 'symmetry'] },
  { columnCount: 4, rowCount: 3, patterns: ['turning', 'sequence', 'symmetry'] },
  { columnCount: 3, rowCount: 2, patterns: ['mirror', 'mirror', 'mirror'] },
  { columnCount: 5, rowCount: 3, patterns: ['twins', 'dots', 'turning'] },
  { columnCount: 4, rowCount: 4, patterns: ['symmetry', 'sequence', 'mirror'] },
  { columnCount: 5, rowCount: 4, patterns: ['sprite', 'turning', 'symmetry'] },
  { columnCount: 5, rowCount: 4, patterns: ['mirror', 'dots', 'sequence'] },
  { columnCount: 5, rowCount: 5, patterns: ['twins', 'symmetry', 'turning'] },
  { columnCount: 5, rowCount: 5, patterns: ['sequence', 'twins', 'mirror'] },
];
