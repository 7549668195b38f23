/** Prints each failure and a summary. Any failure makes the process exit with code 1. */
export function reportResults(title: string, results: (string | null | undefined)[]): void {
  const failures = results.filter(Boolean);
  for (const failure of failures) console.log(failure);
  console.log(`${title}: ${results.length - failures.length} of ${results.length} passed`);
  if (failures.length > 0) process.exitCode = 1;
}
