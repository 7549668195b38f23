/** Fragments that several listings share. */

export function createHeader(...extraHeaders: string[]): string {
  const includes = ['iostream', ...extraHeaders].map(name => `#include <${name}>`);
  return `${includes.join('\n')}\nusing namespace std;\n`;
}

/** Needs `int n, a[100];` in scope. */
export const READ_ARRAY = `  cin >> n;
  for (int i = 0; i < n; i++)
    cin >> a[i]; @read`;

export const PRINT_ARRAY = `  for (int i = 0; i < n; i++)
    cout << a[i] << " "; @print`;

/** The globals of a search in a 6 × 6 maze. The directions match `getNeighbours`. */
export const MAZE_GLOBALS = `const int N = 6;
string g[N];
int dr[4] = {1, 0, -1, 0};
int dc[4] = {0, 1, 0, -1};

bool isOpen(int r, int c) {
  return r >= 0 && r < N && c >= 0 &&
         c < N && g[r][c] == '.';
}
`;

/** Brackets a negative number that follows an operator in a caption. */
export function formatOperand(value: number): string {
  return value < 0 ? `(${value})` : String(value);
}
