import { memo } from 'react';
import { useWindowDimensions } from 'react-native';

import { MIN_TARGET_SIZE } from '@/theme';

import type { TextBuffer } from '../editing/buffer';
import { insertIndent, typeText } from '../editing/typing';
import type { EditorStore } from '../editorStore';
import { EditorKey, KEY_GAP, KeyRow } from './EditorKey';

/** Each symbol with the name that a screen reader gives it. The first 11 need no scrolling. */
const SYMBOLS = Object.entries({
  ';': 'Semicolon',
  '{': 'Opening brace',
  '}': 'Closing brace',
  '<': 'Less than',
  '>': 'Greater than',
  '[': 'Opening square bracket',
  ']': 'Closing square bracket',
  '(': 'Opening bracket',
  ')': 'Closing bracket',
  '"': 'Double quote',
  '#': 'Hash',
  '=': 'Equals',
  '+': 'Plus',
  '-': 'Minus',
  '*': 'Star',
  '/': 'Slash',
  '%': 'Per cent',
  ',': 'Comma',
  '.': 'Dot',
  "'": 'Single quote',
  '!': 'Exclamation mark',
  '&': 'Ampersand',
  '|': 'Vertical bar',
  '\\': 'Backslash',
  _: 'Underscore',
  ':': 'Colon',
  '?': 'Question mark',
  '^': 'Caret',
  '~': 'Tilde',
});

/** Tab, the first 11 symbols, and part of the next, which shows that the bar scrolls. */
const VISIBLE_KEY_COUNT = 12.6;

export const SymbolBar = memo(function SymbolBar({ store }: { store: EditorStore }) {
  const { width } = useWindowDimensions();
  const keyStyle = { width: Math.min(MIN_TARGET_SIZE, width / VISIBLE_KEY_COUNT - KEY_GAP) };

  function pressKey(edit: (buffer: TextBuffer) => TextBuffer) {
    store.setState({ isEditing: true });
    store.applyEdit(edit);
  }

  return (
    <KeyRow>
      <EditorKey label="Tab" text="⇥" style={keyStyle} onPress={() => pressKey(insertIndent)} />
      {SYMBOLS.map(([symbol, name]) => (
        <EditorKey
          key={symbol}
          label={name}
          text={symbol}
          style={keyStyle}
          onPress={() => pressKey(buffer => typeText(buffer, symbol))}
        />
      ))}
    </KeyRow>
  );
});
