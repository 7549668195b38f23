import { runProgram } from '@/interpreter';

import { STARTER_PROGRAMS } from './starterPrograms';

const EXPECTED_LAST_LINES = {
  'My program': '',
  'Say hello': 'Hello, Ada!',
  'Times table': '12 x 7 = 84',
  'Star pyramid': '*********',
  'Prime finder': '2 3 5 7 11 13 17 19 23 29',
};

test.each(STARTER_PROGRAMS)(
  'the starter "$title" runs cleanly on its input',
  ({ title, code, stdin }) => {
    const { stdout, error, warnings } = runProgram(code, stdin);
    expect({ error, warnings }).toEqual({ warnings: [] });
    expect(stdout.trimEnd().split('\n').at(-1)).toBe(EXPECTED_LAST_LINES[title]);
  }
);
