import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { formatDiagnostic } from '@/components/code/RunErrorNotice';
import { BacktickText } from '@/components/markdown/InlineCode';
import { Screen, Text } from '@/components/ui';
import { useSettings } from '@/database/settings';
import { createStyles, spacing, ThemeProvider } from '@/theme';

import type { EditorStore } from '../editorStore';
import type { ProgramRun } from '../hooks/useProgramRun';
import { CodeInput } from './CodeInput';
import { Console } from './Console';
import { EditingBar } from './EditingBar';
import { SymbolBar } from './SymbolBar';

type Props = { store: EditorStore; run: ProgramRun };

function KeyBars({ store, run }: Props) {
  const styles = useStyles();
  const isEditing = useStore(store, state => state.isEditing);
  const error = useStore(store, state => state.markedError);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  if (isKeyboardVisible && !isEditing) return null;

  return (
    <>
      {isEditing && error && (
        <Text variant="captionStrong" color="errorText" numberOfLines={2} style={styles.error}>
          <BacktickText text={formatDiagnostic(error)} />
        </Text>
      )}
      <View style={styles.bars}>
        {isEditing && <EditingBar store={store} onRun={run.start} />}
        <SymbolBar store={store} />
      </View>
    </>
  );
}

/** The code with its keys and console. While the code is edited, the keys sit on the keyboard. */
export function Workspace({ store, run }: Props) {
  const { data: settings } = useSettings();
  const isEditing = useStore(store, state => state.isEditing);

  return (
    <View style={layoutStyles.fill}>
      <ThemeProvider scheme={settings?.editorTheme}>
        <CodeInput store={store} />
        <KeyBars store={store} run={run} />
      </ThemeProvider>
      {!isEditing && <Console store={store} run={run} />}
    </View>
  );
}

type ScreenProps = {
  /** The height at the bottom of `children` that the keyboard may cover. */
  bottomInset?: number;
  children: ReactNode;
};

/** A screen that shrinks to the space above the keyboard. */
export function WorkspaceScreen({ bottomInset = 0, children }: ScreenProps) {
  return (
    <Screen>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={layoutStyles.fill}
      >
        {children}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const layoutStyles = StyleSheet.create({ fill: { flex: 1 } });

const useStyles = createStyles(({ colors }) => ({
  bars: { paddingVertical: spacing.xs, backgroundColor: colors.bar },
  error: { paddingHorizontal: spacing.md, paddingVertical: 6, backgroundColor: colors.errorTint },
}));
