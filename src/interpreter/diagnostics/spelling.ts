/** Counts insertions, deletions, substitutions and swaps of adjacent characters. */
function computeEditDistance(left: string, right: string): number {
  const rows = [Array.from({ length: right.length + 1 }, (_, index) => index)];
  for (let i = 1; i <= left.length; i++) {
    const row = [i];
    for (let j = 1; j <= right.length; j++) {
      const substitutionCost = left[i - 1] === right[j - 1] ? 0 : 1;
      row[j] = Math.min(rows[i - 1][j] + 1, row[j - 1] + 1, rows[i - 1][j - 1] + substitutionCost);
      const isSwap = i > 1 && j > 1 && left[i - 1] === right[j - 2] && left[i - 2] === right[j - 1];
      if (isSwap) row[j] = Math.min(row[j], rows[i - 2][j - 2] + 1);
    }
    rows.push(row);
  }
  return rows[left.length][right.length];
}

/** Longer names are not typing mistakes, and would make the quadratic comparison slow. */
const MAX_NAME_LENGTH = 40;

/** Returns the candidate that `name` most plausibly misspells. Earlier candidates win ties. */
export function findNearestName(name: string, candidates: readonly string[]): string | undefined {
  if (name.length > MAX_NAME_LENGTH) return undefined;
  const maxDistance = name.length <= 2 ? 0 : name.length <= 5 ? 1 : 2;
  let nearestName: string | undefined;
  let nearestDistance = maxDistance + 1;
  for (const candidate of candidates) {
    if (candidate === name || Math.abs(candidate.length - name.length) > maxDistance) continue;
    const distance = computeEditDistance(name.toLowerCase(), candidate.toLowerCase());
    if (distance < nearestDistance) {
      nearestName = candidate;
      nearestDistance = distance;
    }
  }
  return nearestName;
}
