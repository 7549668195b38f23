import type { AppDriver, Scenario } from '../scenario';
import { scrubTo } from './animations';

const HEADER = '#include <bits/stdc++.h>\nusing namespace std;\n';

const RECURSION = `${HEADER}int memo[8];
int fib(int n) {
  if (n < 2) return n;
  int sum = fib(n - 1) + fib(n - 2);
  memo[n] = sum;
  cout << sum << " ";
  return sum;
}
int main() {
  int n = 6, answer;
  answer = fib(n);
  return 0;
}`;

const DATA_STRUCTURES = `${HEADER}struct Pet { string name; int age; };
int big[1000000];
int main() {
  int x = 2147483647, zero = 0;
  int *p = &x;
  int g[2][3] = {{1, 2, 3}, {40, 500, 6}};
  Pet pet = {"Rex", 3};
  queue<int> q;
  q.push(4); q.push(8); q.push(15);
  map<string, int> m = {{"ann", 9}};
  x++;
  cout << x / zero;
}`;

function createSetup(code: string) {
  const literal = code.replaceAll("'", "''");
  return {
    statements: `INSERT INTO drafts (key, code, stdin, updated_at) VALUES ('step-through', '${literal}', '', 0);`,
  };
}

async function scrollToText(app: AppDriver, text: string) {
  await app.page
    .getByText(text)
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

export const scenarios: Scenario[] = [
  {
    name: 'step-through-recursion',
    path: '/step-through',
    setup: createSetup(RECURSION),
    isMain: true,
    async run(app) {
      await app.tap('Step forward');
      await scrubTo(app, 0.4);
      await app.capture('step-through', 'recursion');
      await scrubTo(app, 1);
      await app.waitForText('The program finished');
      await app.capture('step-through', 'finished');
    },
  },
  {
    name: 'step-through-values',
    path: '/step-through',
    setup: createSetup(DATA_STRUCTURES),
    async run(app) {
      await app.tap(/^Go to the overflow/);
      await app.capture('step-through', 'overflow');
      await scrollToText(app, 'pet: Pet');
      await app.capture('step-through', 'grid');
      await scrollToText(app, 'big: int');
      await app.capture('step-through', 'containers');
      await scrubTo(app, 1);
      await app.waitForText('Stopped on line 14');
      await app.capture('step-through', 'runtime-error');
    },
  },
  {
    name: 'step-through-compile-error',
    path: '/step-through',
    setup: createSetup(`${HEADER}int main() {\n  int x = 1\n  cout << x;\n}`),
    async run(app) {
      await app.waitForLabel('Back to the code');
      await app.capture('step-through', 'compile-error');
    },
  },
];
