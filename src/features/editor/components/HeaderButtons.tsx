import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Dialog, IconButton, Row } from '@/components/ui';
import { spacing } from '@/theme';

import { createCaret } from '../editing/buffer';
import type { EditorStore } from '../editorStore';

export function HeaderButtons({ children }: { children: ReactNode }) {
  return (
    <Row gap={0} style={styles.buttons}>
      {children}
    </Row>
  );
}

type ResetProps = { store: EditorStore; originalCode: string; label?: string };

/** Restores `originalCode` after a confirmation, as one edit that Undo reverses. */
export function ResetButton({ store, originalCode, label = 'Start again' }: ResetProps) {
  const isChanged = useStore(store, state => state.code !== originalCode);
  const [isAsking, setIsAsking] = useState(false);

  function askToReset() {
    store.setState({ isEditing: false });
    setIsAsking(true);
  }

  function resetCode() {
    setIsAsking(false);
    store.applyEdit(() => ({ code: originalCode, selection: createCaret(0) }));
  }

  return (
    <>
      <IconButton icon="refresh-ccw" label={label} isDisabled={!isChanged} onPress={askToReset} />
      {isAsking && (
        <Dialog
          title={`${label}?`}
          message="This clears the changes you have made to the code."
          actions={[{ label: 'Clear my changes', variant: 'danger', onPress: resetCode }]}
          dismissLabel="Keep my code"
          onDismiss={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ buttons: { marginRight: -10, marginLeft: -spacing.xs } });
