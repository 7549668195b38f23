import { runProgram } from '@/interpreter';

import { createProgram } from './createProgram';

const DECLARATIONS = 'int a[4][4], b[8]; int get(int i) { return a[1][i]; }';

describe('an index that is out of range is still reported', () => {
  test.each([
    ['after the variable changes', 'a[0][i] = 1; i += 3; a[0][i] = 1;'],
    ['after one branch changes it', 'a[0][i] = 1; if (i > 0) i = 5; a[0][i] = 1;'],
    ['after a later iteration changes it', 'a[0][i] = 1; for (;;) { a[0][i] = 1; i += 3; }'],
    ['after a case changes it', 'a[0][i] = 1; switch (i) { case 2: i = 5; default: a[0][i] = 1; }'],
    ['after a try block changes it', 'try { i = 5; throw 1; } catch (int) { a[0][i] = 1; }'],
    ['after input changes it', 'a[0][i] = 1; cin >> i; a[0][i] = 1;'],
    ['after a reference changes it', 'int &r = i; a[0][i] = 1; r = 5; a[0][i] = 1;'],
    ['after a lambda changes it', 'a[0][i] = 1; [&] { i = 5; }(); a[0][i] = 1;'],
    ['after a goto', 'i = 0; again: a[0][i] = 1; i = 5; goto again;'],
    ['when its own condition changes it', 'if (i >= 0 && i < 4 && (i = 5)) a[0][i] = 1;'],
    ['when only a longer array checked it', 'cin >> i; b[i] = 1; a[0][i] = 1;'],
    ['when the earlier check was skipped', 'cin >> i; if (i > 0 || a[0][i]) a[0][i] = 1;'],
    ['when only its address was taken', 'cin >> i; int *p = &a[0][i]; a[0][i] = 1;'],
    ['in the else branch of its test', 'cin >> i; if (i >= 0 && i < 4) i++; else a[0][i] = 1;'],
    ['when one of several calls passes it', 'get(0); get(i + 3); get(1);'],
    ['when it comes from an array', 'b[0] = 1; b[i] = 5; a[0][b[2]] = 1;'],
    ['when a pointer stored it in an array', 'int *p = b; p[i] = 5; a[0][b[2]] = 1;'],
  ])('%s', (_name, body) => {
    const { error } = runProgram(createProgram(`int i; cin >> i; ${body}`, DECLARATIONS), '2 5');
    expect(error).toMatchObject({ kind: 'runtime', message: expect.stringContaining('Index 5') });
  });
});

test.each([
  ['i > -2 && i < 4', -1],
  ['i >= -1 && i < 4', -1],
  ['i >= 0 && i < 5', 4],
  ['i >= 0 && i <= 4', 4],
  ['!(i < 0 || 4 < i)', 4],
])('the condition %s lets index %i reach the bounds check', (condition, index) => {
  const source = createProgram(`int i; cin >> i; if (${condition}) a[1][i] = 1;`, DECLARATIONS);
  expect(runProgram(source, String(index)).error?.message).toContain(`Index ${index} `);
});

describe('a long run of integers', () => {
  const COUNT = 500;
  const numbers = Array.from({ length: COUNT }, (_, index) => index + 1);
  const sumBody = `long long sum = 0; for (int i = 0; i < ${COUNT}; i++) { int x; cin >> x; sum += x; } cout << sum;`;

  test.each([
    ['getline', 'string s; getline(cin, s); cout << s;', ' 7 8'],
    ['getchar', 'cout << "|" << getchar();', '|32'],
    ['a word', 'string s; cin >> s; cout << "|" << s;', '|7'],
    ['scanf', 'int x, y; scanf("%d%d", &x, &y); cout << "|" << x << y;', '|78'],
    ['a hexadecimal read', 'int x; cin >> x >> x >> hex >> x; cout << "|" << x;', '|16'],
  ])('leaves the following input to %s', (_name, body, expectedSuffix) => {
    const { stdout } = runProgram(
      createProgram(sumBody + body),
      `${numbers.join(' ')} 7 8\n10 9\n`
    );
    expect(stdout).toBe(`125250${expectedSuffix}`);
  });

  test.each([' ', '\n', ' \n', '\r\n', '   ', '\t'])('is read with the separator %j', separator => {
    expect(runProgram(createProgram(sumBody), numbers.join(separator)).stdout).toBe('125250');
  });

  test('fails at a value that does not fit an int', () => {
    const body = 'int x, count = 0; while (cin >> x) count++; cout << count << " " << x;';
    const stdin = `${numbers.join(' ')} 2147483648 1 2 3\n`;
    expect(runProgram(createProgram(body), stdin).stdout).toBe('500 2147483647');
  });
});
