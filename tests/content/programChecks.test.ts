import { runChecks } from '../../scripts/content/programs/gppEngine';
import { listProgramChecks } from '../../scripts/content/programs/programChecks';
import { recordOutputs } from '../../scripts/content/programs/recordOutputs';
import { loadContent } from '../../scripts/content/source/loadContent';
import { createChoice, createNote, createProgram, loadFixture } from './fixtures';

function loadNote(fields) {
  return loadFixture({ 'notes/bits.yaml': createNote(fields) }).content;
}

async function checkItem(item) {
  const problems = await runChecks(listProgramChecks(loadNote({ questions: [item] })));
  return problems.map(problem => problem.message);
}

test('check: output accepts the key that the code prints', async () => {
  expect(await checkItem(createChoice({ code: 'cout << 1;', check: 'output' }))).toEqual([]);
});

test('check: output reports a wrong key', async () => {
  const item = createChoice({ code: 'cout << 1;', check: 'output', answer: 'B' });
  expect(await checkItem(item)).toEqual([expect.stringContaining('an option other than the key')]);
});

test('check: compileError reports code that compiles', async () => {
  const item = createChoice({ code: 'cout << 1;', check: 'compileError' });
  expect(await checkItem(item)).toEqual([expect.stringContaining('expected compileError')]);
});

test('check: fill reports a second option that also works', async () => {
  const item = createChoice({ code: 'cout << ____ % 3;', check: 'fill', prints: '1' });
  expect(await checkItem(item)).toEqual(['g++: option "4" also prints "1"']);
});

test('a reference program that fails a test is reported', async () => {
  const tests = createProgram().tests.with(2, { input: '3\n', expected: '7\n' });
  expect(await checkItem(createProgram({ tests }))).toEqual([
    'g++: tests[2]: printed "6\\n", expected "7\\n"',
  ]);
});

test('wrongCode that passes every test is reported', async () => {
  const item = createProgram({ wrongCode: 'int n;\ncin >> n;\ncout << n + n;' });
  expect(await checkItem(item)).toEqual(['g++: no test rejects it']);
});

test('an example with a missing #include is reported', async () => {
  const code = '#include <iostream>\nint main() { std::vector<int> values; }';
  const problems = await runChecks(listProgramChecks(loadNote({ example: { code, output: '' } })));
  expect(problems.map(problem => problem.message)).toEqual([
    expect.stringContaining('compileError'),
  ]);
});

test('recordOutputs writes the output of the reference program for a generated test', async () => {
  const tests = createProgram().tests.with(0, { generate: '{ints 1 9 9}\n' });
  const content = loadNote({ questions: [createProgram({ tests })] });
  await recordOutputs(content);
  const [note] = loadContent(content.directory).content.notes;
  expect(note.data.questions[0].tests[0]).toEqual({ generate: '{ints 1 9 9}\n', expected: '18\n' });
});
