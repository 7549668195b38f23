import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Button, Row } from '@/components/ui';
import { spacing } from '@/theme';

import { applyCompletion, findCompletions } from '../editing/completions';
import type { EditorState, EditorStore } from '../editorStore';
import { EditorKey, KEY_GAP, KeyRow } from './EditorKey';

const CARET_DIRECTIONS = ['left', 'right', 'up', 'down'] as const;

/** Only typing offers completions, so that the caret keys stay put while they are in use. */
function selectCompletions(state: EditorState): string[] {
  const isTyping = state.lastEditKind === 'word' || state.lastEditKind === 'deletion';
  return isTyping ? findCompletions(state, state.lines) : [];
}

const CaretKeys = memo(function CaretKeys({ store }: { store: EditorStore }) {
  return CARET_DIRECTIONS.map(direction => (
    <EditorKey
      key={direction}
      label={`Move ${direction}`}
      icon={`arrow-${direction}`}
      style={styles.key}
      onPress={() => store.moveCaret(direction)}
    />
  ));
});

type Props = { store: EditorStore; onRun: () => void };

/** The row above the symbol bar while the code has the keyboard. */
export function EditingBar({ store, onRun }: Props) {
  const completions = useStore(store, useShallow(selectCompletions));
  const canUndo = useStore(store, state => state.undoStack.length > 0);
  const canRedo = useStore(store, state => state.redoStack.length > 0);

  return (
    <Row gap={KEY_GAP} style={styles.bar}>
      {/* The key scrolls the row back to its start when completions appear. */}
      <KeyRow key={completions.length > 0 ? 'completions' : 'keys'}>
        {completions.map(word => (
          <EditorKey
            key={word}
            label={`Complete ${word}`}
            text={word}
            style={styles.completion}
            onPress={() => store.applyEdit(buffer => applyCompletion(buffer, word))}
          />
        ))}
        <EditorKey
          label="Undo"
          icon="corner-up-left"
          isDisabled={!canUndo}
          style={styles.key}
          onPress={store.undo}
        />
        <EditorKey
          label="Redo"
          icon="corner-up-right"
          isDisabled={!canRedo}
          style={styles.key}
          onPress={store.redo}
        />
        <CaretKeys store={store} />
      </KeyRow>
      <EditorKey
        label="Hide keyboard"
        icon="chevrons-down"
        style={styles.key}
        onPress={() => store.setState({ isEditing: false })}
      />
      <Button label="Run" icon="play" variant="success" isCompact onPress={onRun} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingRight: KEY_GAP, paddingBottom: 2 },
  key: { width: 38 },
  completion: { minWidth: 44, paddingHorizontal: spacing.md },
});
