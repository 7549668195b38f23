import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { useOpenStepThrough } from '@/components/code/useOpenCode';
import {
  Button,
  CODE_KEYBOARD_PROPS,
  IconButton,
  Row,
  SegmentedControl,
  useSinglePress,
} from '@/components/ui';
import { createStyles, radius, spacing, useTheme } from '@/theme';

import type { ConsoleTab, EditorStore } from '../editorStore';
import type { ProgramRun } from '../hooks/useProgramRun';
import { OutputPane } from './OutputPane';

const SEGMENTS: { value: ConsoleTab; label: string }[] = [
  { value: 'input', label: 'Input' },
  { value: 'output', label: 'Output' },
];

function StdinInput({ store }: { store: EditorStore }) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const stdin = useStore(store, state => state.stdin);
  return (
    <TextInput
      aria-label="Program input"
      {...CODE_KEYBOARD_PROPS}
      multiline
      allowFontScaling={false}
      keyboardAppearance={scheme}
      placeholder="Type what your program reads with cin."
      placeholderTextColor={colors.secondaryText}
      value={stdin}
      onChangeText={store.setStdin}
      style={styles.stdin}
    />
  );
}

/** Run and its input and output. Tapping the selected tab closes the panel. */
export function Console({ store, run }: { store: EditorStore; run: ProgramRun }) {
  const styles = useStyles();
  const openStepThrough = useOpenStepThrough();
  const stepThrough = useSinglePress(() => openStepThrough(store.getState()));
  const tab = useStore(store, state => state.consoleTab);
  const [isExpanded, setIsExpanded] = useState(false);
  const isRunning = run.state.status === 'running';

  return (
    <View
      style={[
        styles.console,
        tab !== 'closed' && styles.open,
        tab === 'output' && isExpanded && styles.expanded,
      ]}
    >
      <Row>
        <View style={styles.tabs}>
          <SegmentedControl
            segments={SEGMENTS}
            value={tab}
            onChange={value => store.setState({ consoleTab: value === tab ? 'closed' : value })}
          />
        </View>
        <IconButton icon="eye" label="Step through" fill="control" onPress={stepThrough} />
        <Button
          label={isRunning ? 'Stop' : 'Run'}
          icon={isRunning ? 'square' : 'play'}
          variant={isRunning ? 'danger' : 'success'}
          isCompact
          onPress={isRunning ? run.stop : run.start}
          style={styles.runButton}
        />
      </Row>
      {tab === 'input' && <StdinInput store={store} />}
      {tab === 'output' && (
        <OutputPane
          store={store}
          run={run}
          isExpanded={isExpanded}
          onToggleExpanded={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, typography }) => ({
  console: { gap: 10, paddingHorizontal: spacing.md, paddingVertical: 10 },
  open: { flexBasis: '38%', minHeight: 150 },
  expanded: { flexBasis: '78%' },
  tabs: { flexShrink: 1, marginRight: 'auto' },
  runButton: { minWidth: 88 },
  stdin: {
    ...typography.code,
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.bar,
    color: colors.text,
    textAlignVertical: 'top',
  },
}));
