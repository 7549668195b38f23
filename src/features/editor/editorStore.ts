import { createStore, type StoreApi } from 'zustand';

import type { Program } from '@/database/drafts';
import { MAX_CODE_LENGTH, MAX_STDIN_LENGTH } from '@/domain/programs';
import type { RunError } from '@/interpreter/types';

import { createCaret, findLineRange, type Selection, type TextBuffer } from './editing/buffer';
import { moveCaret, type CaretDirection } from './editing/caret';
import { highlightCode, type HighlightedLine } from './editing/highlighting';
import { interpretInputChange, type Edit, type EditKind } from './editing/inputChange';

const MAX_UNDO_COUNT = 200;

export type ConsoleTab = 'input' | 'output' | 'closed';

export type EditorState = TextBuffer & {
  stdin: string;
  lines: HighlightedLine[];
  /** The selection that the app has chosen and the native input has not yet been given. */
  pendingSelection?: Selection;
  undoStack: TextBuffer[];
  redoStack: TextBuffer[];
  /** Undefined once the caret has moved away from the last edit. */
  lastEditKind?: EditKind;
  /** The error of the last run, until the code changes. */
  markedError?: RunError;
  /** True while the code has the keyboard. */
  isEditing: boolean;
  consoleTab: ConsoleTab;
};

type EditorActions = {
  handleInputChange(inputText: string, reportedCaret?: number): void;
  handleSelectionChange(selection: Selection): void;
  applyEdit(edit: (buffer: TextBuffer) => TextBuffer): void;
  moveCaret(direction: CaretDirection): void;
  goToLine(line: number): void;
  undo(): void;
  redo(): void;
  setStdin(stdin: string): void;
  /** Does nothing when the code is no longer `source`. */
  markError(error: RunError | undefined, source: string): void;
};

export type EditorStore = StoreApi<EditorState> & EditorActions;

export type LengthRefusal = { field: 'code' | 'stdin'; length: number; maxLength: number };

export type InitialState = Program & { consoleTab?: ConsoleTab };

export function createEditorStore(
  { code, stdin, consoleTab = stdin === '' ? 'output' : 'input' }: InitialState,
  onRefuse: (refusal: LengthRefusal) => void
): EditorStore {
  const store = createStore<EditorState>(() => ({
    code,
    stdin,
    selection: createCaret(0),
    lines: highlightCode(code),
    undoStack: [],
    redoStack: [],
    isEditing: false,
    consoleTab,
  }));
  const { getState, setState } = store;

  function getBuffer(): TextBuffer {
    return { code: getState().code, selection: getState().selection };
  }

  function setSelection(selection: Selection) {
    setState({ selection, pendingSelection: { ...selection }, lastEditKind: undefined });
  }

  function setBuffer(buffer: TextBuffer, changes: Partial<EditorState>) {
    setState({
      code: buffer.code,
      selection: buffer.selection,
      lines: highlightCode(buffer.code, getState().lines),
      pendingSelection: { ...buffer.selection },
      lastEditKind: undefined,
      markedError: undefined,
      ...changes,
    });
  }

  /** `inputText` is the native input's text, when the edit came from it. */
  function commitEdit(edit: Edit, inputText?: string) {
    const { undoStack, lastEditKind, ...state } = getState();
    if (edit.code.length > MAX_CODE_LENGTH) {
      onRefuse({ field: 'code', length: edit.code.length, maxLength: MAX_CODE_LENGTH });
      return setSelection(edit.undoSelection);
    }
    if (edit.code === state.code) return setSelection(edit.selection);

    const undoBuffer = { code: state.code, selection: edit.undoSelection };
    const continuesStep = edit.kind !== 'other' && edit.kind === lastEditKind;
    setBuffer(edit, {
      undoStack: continuesStep ? undoStack : [...undoStack, undoBuffer].slice(-MAX_UNDO_COUNT),
      redoStack: [],
      lastEditKind: edit.kind,
      // Setting the selection of an unaltered input would end an input method's composition.
      ...(edit.code === inputText && { pendingSelection: undefined }),
    });
  }

  function restoreBuffer(source: 'undoStack' | 'redoStack', target: 'undoStack' | 'redoStack') {
    const state = getState();
    const buffer = state[source].at(-1);
    if (!buffer) return;
    setBuffer(buffer, {
      [source]: state[source].slice(0, -1),
      [target]: [...state[target], getBuffer()],
    });
  }

  return {
    ...store,
    handleInputChange(inputText, reportedCaret) {
      if (inputText === getState().code) return;
      commitEdit(interpretInputChange(getBuffer(), inputText, reportedCaret), inputText);
    },
    handleSelectionChange({ start, end }) {
      const { selection, pendingSelection, lastEditKind } = getState();
      if (pendingSelection || (start === selection.start && end === selection.end)) return;
      // iOS reports a keystroke's caret before its text, so a move of one does not end the edit.
      const isAdjacent = start === end && Math.abs(end - selection.end) <= 1;
      setState({ selection: { start, end }, lastEditKind: isAdjacent ? lastEditKind : undefined });
    },
    applyEdit: edit =>
      commitEdit({ ...edit(getBuffer()), kind: 'other', undoSelection: getState().selection }),
    moveCaret: direction => setSelection(moveCaret(getBuffer(), direction)),
    goToLine(line) {
      setSelection(createCaret(findLineRange(getState().code, line).end));
      setState({ isEditing: true });
    },
    undo: () => restoreBuffer('undoStack', 'redoStack'),
    redo: () => restoreBuffer('redoStack', 'undoStack'),
    setStdin(text) {
      if (text.length <= MAX_STDIN_LENGTH) return setState({ stdin: text });
      onRefuse({ field: 'stdin', length: text.length, maxLength: MAX_STDIN_LENGTH });
    },
    markError(error, source) {
      if (source === getState().code) setState({ markedError: error });
    },
  };
}
