import type { Deadline } from '../deadline';
import type { Comparison, Storage } from '../storage';

/** A stable sort of the elements from `start` to `end`. */
export function mergeSort(
  data: Storage,
  start: number,
  end: number,
  isLess: Comparison,
  deadline: Deadline
): void {
  const buffer: Storage = Array.prototype.slice.call(data, start, (start + end + 1) >> 1);

  function sortRange(low: number, high: number): void {
    if (high - low < 2) return;
    const middle = (low + high) >> 1;
    sortRange(low, middle);
    sortRange(middle, high);
    deadline.spend(high - low, 0);
    const leftLength = middle - low;
    for (let index = 0; index < leftLength; index++) buffer[index] = data[low + index];
    for (let left = 0, right = middle, target = low; left < leftLength; target++) {
      data[target] =
        right < high && isLess(data[right], buffer[left]) ? data[right++] : buffer[left++];
    }
  }

  sortRange(start, end);
}
