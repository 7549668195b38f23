/** The integers from 0 to `length - 1`. */
export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

export function replaceAt<Value>(values: readonly Value[], index: number, value: Value): Value[] {
  return values.map((current, currentIndex) => (currentIndex === index ? value : current));
}
