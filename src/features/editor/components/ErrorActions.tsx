import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button, Row } from '@/components/ui';
import type { Diagnostic } from '@/interpreter/types';
import { spacing } from '@/theme';

import { applyPunctuationFix } from '../editing/punctuationFix';
import type { EditorStore } from '../editorStore';

type Props = {
  store: EditorStore;
  diagnostic: Diagnostic;
  /** Called after the one-tap fix has changed the code. */
  onFixed?: () => void;
};

/** "Go to line", and the one-tap fix while the code is still the code that failed. */
export function ErrorActions({ store, diagnostic, onFixed }: Props) {
  const { line, fix } = diagnostic;
  const isCurrent = useStore(store, state => state.markedError === diagnostic);
  return (
    <Row isWrapping style={styles.actions}>
      <Button
        label={`Go to line ${line}`}
        variant="link"
        isCompact
        onPress={() => store.goToLine(line)}
      />
      {fix && isCurrent && (
        <Button
          label="Fix it for me"
          icon="tool"
          variant="link"
          isCompact
          onPress={() => {
            store.applyEdit(({ code }) => applyPunctuationFix(code, line, fix));
            onFixed?.();
          }}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: -spacing.md, marginTop: -spacing.sm, marginBottom: -spacing.md },
});
