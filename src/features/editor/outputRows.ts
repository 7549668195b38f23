/** A longer line continues in the next row, which bounds the size of one native text view. */
export const MAX_ROW_LENGTH = 200;

const ROW = new RegExp(`[^]{1,${MAX_ROW_LENGTH}}`, 'gu');

/** The rows that show `stdout`. A final newline does not start a row. */
export function splitOutputRows(stdout: string): string[] {
  if (stdout === '') return [];
  return stdout
    .replace(/\n$/, '')
    .split('\n')
    .flatMap(line => (line.length > MAX_ROW_LENGTH ? (line.match(ROW) ?? []) : line));
}
