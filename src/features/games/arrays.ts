export function replaceAt<Value>(values: readonly Value[], index: number, value: Value): Value[] {
  return values.map((current, currentIndex) => (currentIndex === index ? value : current));
}
