import type { ByteString } from './containers/byteString';
import type { Comparison, Value } from './storage';

type Sequence = { size: number; toArray: () => Value[] };

/** The casts hold because the checker picks these only for numbers, or only for strings. */
const less: Comparison = (left, right) => (left as number) < (right as number);
const greater: Comparison = (left, right) => (left as number) > (right as number);
const equal: Comparison = (left, right) => left === right;

function compareText(comparison: Comparison): Comparison {
  return (left, right) =>
    comparison((left as ByteString).getText(), (right as ByteString).getText());
}

export const compare = {
  less,
  greater,
  equal,
  lessText: compareText(less),
  greaterText: compareText(greater),
  equalText: compareText(equal),

  areSequencesEqual(left: Sequence, right: Sequence, equals: Comparison): boolean {
    if (left.size !== right.size) return false;
    const rightValues = right.toArray();
    return left.toArray().every((value, index) => equals(value, rightValues[index]));
  },

  isSequenceLess(left: Sequence, right: Sequence, isLess: Comparison): boolean {
    const leftValues = left.toArray();
    const rightValues = right.toArray();
    for (let index = 0; index < left.size && index < right.size; index++) {
      if (isLess(leftValues[index], rightValues[index])) return true;
      if (isLess(rightValues[index], leftValues[index])) return false;
    }
    return left.size < right.size;
  },
};
