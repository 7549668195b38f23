import { runProgram } from '@/interpreter';

const HEADERS = ['algorithm', 'cmath', 'iostream', 'string'].map(name => `#include <${name}>`);

/** Runs `statements` as the body of `main`. */
export function runStatements(statements, options) {
  const source = [...HEADERS, 'using namespace std;', 'int main() {', statements, '}'].join('\n');
  return runProgram(source, '', options);
}
