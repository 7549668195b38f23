export type KeyPath = (string | number)[];

/** A value in a source file. `file` is relative to the content directory. */
export type Location = { file: string; keyPath: KeyPath };

export type Problem = Location & { message: string };

export function extendLocation({ file, keyPath }: Location, ...keys: KeyPath): Location {
  return { file, keyPath: [...keyPath, ...keys] };
}

export function createProblem({ file, keyPath }: Location, message: string): Problem {
  return { file, keyPath, message };
}

export function formatProblem({ file, keyPath, message }: Problem): string {
  const accessor = keyPath
    .map(key => (typeof key === 'number' ? `[${key}]` : `.${key}`))
    .join('')
    .replace(/^\./, '');
  return [`content/${file}`, accessor, message].filter(Boolean).join(': ');
}

/** Prints `problems` and sets a failing exit code if there are any. */
export function reportProblems(problems: Problem[]): void {
  if (problems.length === 0) return;
  for (const problem of problems) console.error(formatProblem(problem));
  console.error(`Problem count: ${problems.length}`);
  process.exitCode = 1;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
