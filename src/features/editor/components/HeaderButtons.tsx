import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { IconButton, Row, useShowToast } from '@/components/ui';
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

/** Restores `originalCode` as one edit, which Undo reverses. */
export function ResetButton({ store, originalCode, label = 'Start again' }: ResetProps) {
  const showToast = useShowToast();
  const isChanged = useStore(store, state => state.code !== originalCode);

  function replaceCode(code: string) {
    store.applyEdit(() => ({ code, selection: createCaret(0) }));
  }

  function resetCode() {
    const { code } = store.getState();
    replaceCode(originalCode);
    showToast({
      message: 'Your changes were cleared',
      action: { label: 'Undo', onPress: () => replaceCode(code) },
    });
  }

  return <IconButton icon="rotate-ccw" label={label} isDisabled={!isChanged} onPress={resetCode} />;
}

const styles = StyleSheet.create({ buttons: { marginRight: -10, marginLeft: -spacing.xs } });
