import { useState } from 'react';

export function useUndoableState<Value>(initialValue: Value) {
  const [history, setHistory] = useState([initialValue]);
  const value = history[history.length - 1];
  return {
    value,
    canUndo: history.length > 1,
    setValue(nextValue: Value) {
      if (nextValue !== value) setHistory([...history, nextValue]);
    },
    resetValue(nextValue: Value) {
      setHistory([nextValue]);
    },
    undoChange() {
      if (history.length > 1) setHistory(history.slice(0, -1));
    },
  };
}
