import { editYaml } from '../../scripts/content/source/editYaml';

function setOutput(text, value) {
  return editYaml(text, [{ keyPath: ['pages', 0], key: 'output', value }]);
}

test('editYaml adds a key to a flow mapping and keeps comments and spacing', () => {
  expect(setOutput('# note\npages:   [ { id: a } ] # end\n', '1\n')).toBe(
    '# note\npages:   [ { id: a, output: "1\\n" } ] # end\n'
  );
});

test('editYaml adds several lines as a literal block after a block scalar', () => {
  expect(setOutput('pages:\n  - code: |\n      x\n\n  - id: b\n', '1\n2\n')).toBe(
    'pages:\n  - code: |\n      x\n    output: |\n      1\n      2\n\n  - id: b\n'
  );
});

test('editYaml replaces an existing block value', () => {
  expect(setOutput('pages:\n  - output: |\n      old\n      text\n    id: a\n', 'new')).toBe(
    'pages:\n  - output: "new"\n    id: a\n'
  );
});

test('editYaml quotes output with leading or trailing spaces', () => {
  expect(setOutput('pages:\n  - output:\n', ' *\n** \n')).toBe(
    'pages:\n  - output: " *\\n** \\n"\n'
  );
});

test('editYaml refuses an edit that would change another value', () => {
  expect(() => setOutput('pages:\n  - input: |+\n      x\n\n', '1')).toThrow('another value');
});
