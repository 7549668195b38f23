import { MAX_CODE_LENGTH, MAX_STDIN_LENGTH } from '@/domain/programs';

import { createCaret } from './editing/buffer';
import { applyCompletion, findCompletions } from './editing/completions';
import { insertIndent } from './editing/typing';
import { createEditorStore } from './editorStore';

/** Drives the store as the native input does. In `markedCode`, `¦` is the caret. */
function createEditor(markedCode = '¦') {
  const onRefuse = jest.fn();
  const store = createEditorStore({ code: markedCode.replace('¦', ''), stdin: '' }, onRefuse);
  store.handleSelectionChange(createCaret(markedCode.indexOf('¦')));

  function insertText(text, deletedCount = 0) {
    const { code, selection } = store.getState();
    const start = selection.start - deletedCount;
    store.handleInputChange(
      code.slice(0, start) + text + code.slice(selection.end),
      start + text.length
    );
    store.setState({ pendingSelection: undefined });
  }

  return {
    store,
    onRefuse,
    insertText,
    typeKeys: keys =>
      [...keys].forEach(key => (key === '\b' ? insertText('', 1) : insertText(key))),
    getMarkedCode() {
      const { code, selection } = store.getState();
      return `${code.slice(0, selection.end)}¦${code.slice(selection.end)}`;
    },
    getCompletions: () => findCompletions(store.getState(), store.getState().lines),
  };
}

describe('typing', () => {
  test.each([
    ['closes a bracket', 'f¦', '(', 'f(¦)'],
    ['closes a quote', 'cout << ¦;', '"', 'cout << "¦";'],
    ['types over a closer', '¦', 'f(a[i], "x");', 'f(a[i], "x");¦'],
    ['leaves an opener before a word unclosed', '¦x', '(', '(¦x'],
    ['leaves a bracket in a string unclosed', '"¦"', '(', '"(¦"'],
    ['leaves an apostrophe in a comment unclosed', '// ¦', "'", "// '¦"],
    ['inserts an escaped quote before the closer', '"¦"', '\\"', '"\\"¦"'],
    ['closes an open string with one quote', '"a ¦', '"', '"a "¦'],
    ['keeps the indentation on a new line', '  a;¦', '\n', '  a;\n  ¦'],
    ['opens a block on its own lines', '  if (a) ¦', '{\n', '  if (a) {\n    ¦\n  }'],
    ['does not indent after a commented brace', '// {¦', '\n', '// {\n¦'],
    ['outdents a closing brace', '{\n  a;\n  ¦', '}', '{\n  a;\n}¦'],
    ['deletes both halves of an empty pair', 'f(¦)', '\b', 'f¦'],
    ['deletes only the closer of a string', '"a"¦"b"', '\b', '"a¦"b"'],
    ['straightens curly quotes', '¦', '“Hi” ‘a’', '"Hi" \'a\'¦'],
    ['keeps Chinese text', '"¦"', '你好，', '"你好，¦"'],
  ])('%s', (_title, before, keys, expected) => {
    const editor = createEditor(before);
    editor.typeKeys(keys);
    expect(editor.getMarkedCode()).toBe(expected);
  });

  test('turns the em dash that iOS makes of two hyphens back into them', () => {
    const editor = createEditor('i-¦');
    editor.insertText('—', 1);
    expect(editor.getMarkedCode()).toBe('i--¦');
  });

  test('straightens the quote pair of a Chinese keyboard', () => {
    const editor = createEditor();
    editor.insertText('“”');
    expect(editor.getMarkedCode()).toBe('"¦"');
  });

  test('types over a closer when the caret is reported before the text', () => {
    const { store, getMarkedCode } = createEditor('f(¦);');
    store.handleSelectionChange(createCaret(3));
    store.handleInputChange('f());', 3);
    expect(getMarkedCode()).toBe('f()¦;');
  });

  test('locates a keystroke by the old selection when no caret is reported', () => {
    const { store, getMarkedCode } = createEditor('f(¦);');
    store.handleInputChange('f());');
    expect(getMarkedCode()).toBe('f()¦;');
  });

  test('sets no selection on the input after a keystroke that it left unaltered', () => {
    const { store } = createEditor();
    store.handleInputChange('n', 1);
    expect(store.getState().pendingSelection).toBeUndefined();
  });

  test('ignores the stale selection that follows an altered keystroke', () => {
    const { store } = createEditor('  a;¦');
    store.handleInputChange('  a;\n', 5);
    store.handleSelectionChange(createCaret(5));
    expect(store.getState().selection).toEqual(createCaret(7));
  });
});

describe('pasting', () => {
  test('keeps punctuation, tabs and brackets', () => {
    const editor = createEditor();
    editor.insertText('\tcout << “a”；{\n');
    expect(editor.getMarkedCode()).toBe('\tcout << “a”；{\n¦');
  });

  test('turns CRLF into LF', () => {
    const editor = createEditor();
    editor.insertText('a;\r\nb;');
    expect(editor.getMarkedCode()).toBe('a;\nb;¦');
  });

  test('accepts code of exactly the maximum length', () => {
    const editor = createEditor();
    editor.insertText('x'.repeat(MAX_CODE_LENGTH));
    expect(editor.store.getState().code).toHaveLength(MAX_CODE_LENGTH);
  });

  test('refuses the whole paste past the maximum length', () => {
    const editor = createEditor('a¦b');
    editor.insertText('x'.repeat(MAX_CODE_LENGTH - 1));
    expect(editor.getMarkedCode()).toBe('a¦b');
    expect(editor.onRefuse).toHaveBeenCalledWith({
      field: 'code',
      length: 20_001,
      maxLength: 20_000,
    });
  });

  test('refuses stdin past its maximum length', () => {
    const { store, onRefuse } = createEditor();
    store.setStdin('1'.repeat(MAX_STDIN_LENGTH + 1));
    expect(store.getState().stdin).toBe('');
    expect(onRefuse).toHaveBeenCalledTimes(1);
  });
});

describe('undo and redo', () => {
  test('undo removes a whole word', () => {
    const editor = createEditor();
    editor.typeKeys('int total');
    editor.store.undo();
    expect(editor.getMarkedCode()).toBe('int ¦');
  });

  test('redo restores what undo removed', () => {
    const editor = createEditor();
    editor.typeKeys('f(');
    editor.store.undo();
    editor.store.redo();
    expect(editor.getMarkedCode()).toBe('f(¦)');
  });

  test('a new edit discards the redo steps', () => {
    const editor = createEditor();
    editor.typeKeys('a');
    editor.store.undo();
    editor.typeKeys('b');
    editor.store.redo();
    expect(editor.getMarkedCode()).toBe('b¦');
  });
});

describe('keys', () => {
  test.each([
    ['left', '¦ab', '¦ab'],
    ['left', 'a😀¦', 'a¦😀'],
    ['right', '¦😀a', '😀¦a'],
    ['right', 'ab¦', 'ab¦'],
    ['up', 'a\nbcd¦', 'a¦\nbcd'],
    ['up', '\nb¦', '¦\nb'],
    ['down', 'a¦b\ncd', 'ab\nc¦d'],
    ['down', 'a¦b', 'ab¦'],
  ])('moveCaret %s from %j gives %j', (direction, before, expected) => {
    const editor = createEditor(before);
    editor.store.moveCaret(direction);
    expect(editor.getMarkedCode()).toBe(expected);
  });

  test('Tab indents each selected line', () => {
    const { store } = createEditor('¦a;\nb;\nc;');
    store.handleSelectionChange({ start: 1, end: 6 });
    store.applyEdit(insertIndent);
    expect(store.getState().code).toBe('  a;\n  b;\nc;');
  });

  test('goToLine puts the caret at the end of the line', () => {
    const editor = createEditor('¦a;\nb\nc;');
    editor.store.goToLine(2);
    expect(editor.getMarkedCode()).toBe('a;\nb¦\nc;');
  });
});

describe('completions', () => {
  test('the names of the program come before keywords', () => {
    expect(createEditor('int counter; co¦').getCompletions().slice(0, 2)).toEqual([
      'counter',
      'cout',
    ]);
  });

  test('none are offered in a string', () => {
    expect(createEditor('"co¦"').getCompletions()).toEqual([]);
  });

  test('a completion replaces the typed prefix', () => {
    const editor = createEditor('{ wh¦ }');
    editor.store.applyEdit(buffer => applyCompletion(buffer, 'while'));
    expect(editor.getMarkedCode()).toBe('{ while¦ }');
  });
});

describe('markError', () => {
  const error = { kind: 'compile', line: 1, message: 'A `;` is missing' };

  test('an edit clears the marked error', () => {
    const editor = createEditor('a¦');
    editor.store.markError(error, 'a');
    editor.typeKeys(';');
    expect(editor.store.getState().markedError).toBeUndefined();
  });

  test('ignores the error of code that has changed since the run began', () => {
    const { store } = createEditor('a;¦');
    store.markError(error, 'a');
    expect(store.getState().markedError).toBeUndefined();
  });
});
