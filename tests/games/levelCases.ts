/** `[levelNumber, level]` rows for `test.each`. */
export function listLevelCases(levels) {
  return levels.map((level, index) => [index + 1, level]);
}

export function createSeeds(seedCount) {
  return Array.from({ length: seedCount }, (_, index) => `seed:${index}`);
}
