import { pickInteger } from '@/domain/random';

import { defineAnimation, type Step } from '../defineAnimation';
import { InputError, normalizeText, quoteText, type Field } from '../input/fields';
import { createHeader } from '../listings';
import { createTable, drawHeadings, drawTable, type TableFocus } from '../scene/grids';
import { isSameCell, layOutGrid, type Cell } from '../scene/layout';

const listing = `${createHeader('algorithm', 'string')}
int dp[101][101];

int main() {
  string s, t;
  cin >> s >> t; @read
  int n = s.size(), m = t.size();
  for (int i = 1; i <= n; i++)
    for (int j = 1; j <= m; j++)
      if (s[i - 1] == t[j - 1])
        dp[i][j] = dp[i - 1][j - 1] + 1; @match
      else
        dp[i][j] = max(dp[i - 1][j], @differ
                       dp[i][j - 1]);
  cout << dp[n][m]; @print
  return 0;
}`;

const MAX_WORD_LENGTH = 7;
/** A small alphabet gives random words letters in common. */
const RANDOM_LETTERS = 'AERST';

function createWordField(label: string, defaultText: string): Field<string> {
  return {
    label,
    hint: `Up to ${MAX_WORD_LENGTH} letters from A to Z`,
    editor: { kind: 'word' },
    defaultText,
    parseText(text) {
      const word = normalizeText(text);
      const stray = [...word].find(character => !/[a-z]/i.test(character));
      if (word === '') throw new InputError('Type a word.');
      if (stray) throw new InputError(`${quoteText(stray)} isn’t a letter from A to Z.`);
      if (word.length > MAX_WORD_LENGTH) {
        throw new InputError(`${quoteText(word)} has more than ${MAX_WORD_LENGTH} letters.`);
      }
      return word.toUpperCase();
    },
    formatStdin: word => word,
    createRandomText: random =>
      Array.from(
        { length: pickInteger(random, 3, MAX_WORD_LENGTH) },
        () => RANDOM_LETTERS[pickInteger(random, 0, RANDOM_LETTERS.length - 1)]
      ).join(''),
  };
}

function* generateSteps({ s, t }: { s: string; t: string }): Generator<Step> {
  const grid = layOutGrid(s.length + 1, t.length + 1, { x: 16, y: 16, width: 296, height: 184 });
  const table = createTable(s.length + 1, t.length + 1);
  const getLength = ({ row, column }: Cell) => table[row][column] ?? 0;
  const headings = { rows: ['', ...s], columns: ['', ...t] };
  table[0].fill(0);
  for (const cells of table) cells[0] = 0;

  /** The cells that `cell` depends on, with the one that gives its value first. */
  function getSources({ row, column }: Cell): Cell[] {
    if (s[row - 1] === t[column - 1]) return [{ row: row - 1, column: column - 1 }];
    const above = { row: row - 1, column };
    const left = { row, column: column - 1 };
    return getLength(above) >= getLength(left) ? [above, left] : [left, above];
  }

  function createStep(label: string, caption: string, focus: TableFocus = {}): Step {
    const { row: i, column: j } = focus.active ?? {};
    const variables = { i, j, 's[i-1]': i && `'${s[i - 1]}'`, 't[j-1]': j && `'${t[j - 1]}'` };
    const shapes = [
      ...drawHeadings(grid, headings, focus.active),
      ...drawTable(grid, table, focus),
    ];
    return { label, caption, variables, shapes };
  }

  yield createStep(
    'read',
    `Each cell will count the letters that the starts of ${s} and ${t} share in order.`
  );
  for (let row = 1; row <= s.length; row++) {
    for (let column = 1; column <= t.length; column++) {
      const active = { row, column };
      const sources = getSources(active);
      const isMatch = sources.length === 1;
      const length = getLength(sources[0]);
      table[row][column] = isMatch ? length + 1 : length;
      const caption = isMatch
        ? `Both letters are ${s[row - 1]}, so add 1 to the ${length} from before them.`
        : `${s[row - 1]} and ${t[column - 1]} differ, so drop one and keep the better result, ${length}.`;
      yield createStep(isMatch ? 'match' : 'differ', caption, { active, sources });
    }
  }

  const last = { row: s.length, column: t.length };
  const route: Cell[] = [];
  for (let cell = last; cell.row > 0 && cell.column > 0; [cell] = getSources(cell))
    route.unshift(cell);
  const isMatchCell = (cell: Cell) => getSources(cell).length === 1;
  const letters = route.filter(isMatchCell).map(({ row }) => s[row - 1]);
  const caption =
    letters.length > 0
      ? `Following the cells back spells ${letters.join('')}, so the answer is ${getLength(last)}.`
      : `${s} and ${t} share no letter, so the answer is 0.`;
  yield {
    ...createStep('print', caption, {
      getTone(cell) {
        if (!route.some(other => isSameCell(cell, other))) return undefined;
        return isMatchCell(cell) ? 'done' : 'visited';
      },
    }),
    output: getLength(last),
  };
}

export const lcs = defineAnimation({
  id: 'lcs',
  summary: 'Find what two words share',
  listing,
  fields: {
    s: createWordField('First word', 'PLANT'),
    t: createWordField('Second word', 'PAINTS'),
  },
  previewIndex: 31,
  generateSteps,
});
