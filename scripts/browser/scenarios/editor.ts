import assert from 'node:assert/strict';

import type { AppDriver, Scenario } from '../scenario';

const EXERCISE_PATH = '/solve/input-decimals.write-it';

function createProgram(...statements: string[]): string {
  const body = statements.map(statement => `  ${statement}\n`).join('');
  return `#include <iostream>\nusing namespace std;\n\nint main() {\n${body}  return 0;\n}\n`;
}

const EXAMPLE = createProgram('int n;', 'cin >> n;', 'cout << n * 2 << endl;');

async function enterProgram(app: AppDriver, ...statements: string[]) {
  await app.fill('Code', createProgram(...statements));
  await app.tap('Hide keyboard');
}

async function runProgram(app: AppDriver, expectedText: string | RegExp, ...statements: string[]) {
  await enterProgram(app, ...statements);
  await app.tap('Run');
  await app.waitForText(expectedText);
}

/** Uses real key events, which `fill` does not send. */
async function typeSumProgram(app: AppDriver) {
  const { keyboard } = app.page;
  const input = app.page.getByLabel('Code', { exact: true });
  await input.focus();
  await keyboard.press('ControlOrMeta+Home');
  for (let lineIndex = 0; lineIndex < 4; lineIndex++) await app.tap('Move down');
  await keyboard.press('End');
  await keyboard.type('int first, second;\ncin >> first >> se', { delay: 20 });
  await app.capture('editor', 'typing');
  await app.tap('Complete second');
  await keyboard.type('\nif (first) {\ncout << “Sum ” << first + second', { delay: 20 });
  await app.tap('Semicolon');
  assert.equal(
    await input.inputValue(),
    createProgram(
      'int first, second;',
      'cin >> first >> second',
      'if (first) {',
      '  cout << "Sum " << first + second;',
      '}'
    )
  );
}

export const scenarios: Scenario[] = [
  {
    name: 'editor-main',
    path: '/editor',
    isMain: true,
    async run(app) {
      await app.capture('editor', 'new');
      await typeSumProgram(app);
      await app.tap('Run');
      await app.waitForText(/^Line 6/);
      await app.capture('editor', 'error');
      await app.tap('Go to line 6');
      await app.tap('Semicolon');
      await app.tap('Hide keyboard');
      await app.tap('Input');
      await app.fill('Program input', '3 4');
      await app.tap('Run');
      await app.waitForText('Sum 7');
      await app.tap('Save to My Programs');
      await app.fill('Title', 'Sum');
      await app.capture('editor', 'save');
      await app.tap('Save');
      await app.tap('My Programs');
      await app.tap('New');
      await app.capture('programs', 'starters');
      await app.tap(/^Star pyramid/);
      await app.tap('Run');
      await app.waitForText('*********');
      await app.capture('editor', 'output');
      await app.tap('My Programs');
      await app.capture('programs', 'list');
    },
  },
  {
    name: 'editor-states',
    path: '/try/example',
    setup: {
      statements: `
        UPDATE settings SET editor_theme = 'light';
        INSERT INTO drafts (key, title, code, stdin, original_code, original_stdin, updated_at)
        VALUES ('example', 'Double it', '${EXAMPLE}', '21', '${EXAMPLE}', '21', 0);`,
    },
    async run(app) {
      await app.waitForText('Double it');
      await app.capture('editor', 'example');
      await app.fill('Code', createProgram(...Array<string>(80).fill('cout << "你好"; // hello')));
      await app.page.keyboard.type('// end');
      const lastLine = await app.page.getByText('// end', { exact: true }).boundingBox();
      const keys = await app.page.getByLabel('Hide keyboard').boundingBox();
      assert(
        lastLine && keys && lastLine.y + lastLine.height <= keys.y,
        'The caret line is hidden'
      );
      await app.capture('editor', 'long');
      await app.tap('Back');
      await app.tap('Editor');
      await app.tap('My Programs');
      await app.waitForText('Saved programs appear here.');
      await app.capture('programs', 'empty');
      await app.tap('Back');
      await runProgram(
        app,
        'The input ran out',
        'int a = 0;',
        'cin >> a;',
        'if (a = 1) cout << a;'
      );
      await app.tap('More');
      await app.capture('editor', 'warnings');
      await runProgram(
        app,
        'output truncated',
        'for (int i = 0; i < 20000; i++) {',
        '  cout << i << " squared is " << i * i << endl;',
        '}'
      );
      await app.capture('editor', 'truncated');
      await runProgram(app, 'Fix it for me', 'cout << “你好”;');
      await app.capture('editor', 'punctuation');
      await runProgram(app, /time limit/i, 'while (true) {}');
      await app.capture('editor', 'time-limit');
      await app.tap('Run');
      await app.tap('Stop');
      await app.waitForText('You stopped the program');
    },
  },
  {
    name: 'editor-solve',
    path: EXERCISE_PATH,
    setup: {
      isSubscriber: true,
      statements: `INSERT INTO lesson_progress (lesson_id, updated_at) VALUES ('input-decimals', 0);`,
    },
    isMain: true,
    async run(app) {
      await app.waitForLabel('Submit');
      await app.capture('solve', 'code');
      await app.tap('Problem');
      await app.capture('solve', 'problem');
      await app.tap('My code');
      await enterProgram(app, 'double a, b;', 'cin >> a >> b;', 'cout << int(b - a);');
      await app.tap('Run samples');
      await app.waitForText(/samples passed/);
      await app.capture('solve', 'samples');
      await app.tap('Submit');
      await app.waitForText(/tests passed/);
      await app.capture('solve', 'failed');
      await app.tap('Run this input');
      await app.capture('solve', 'test-input');
      await enterProgram(app, 'double a, b;', 'cin >> a >> b;', 'cout << b - a;');
      await app.tap('Submit');
      await app.waitForLabel('Done');
      await app.capture('solve', 'solved');
    },
  },
];
