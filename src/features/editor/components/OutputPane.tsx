import { ActivityIndicator, View } from 'react-native';

import { CodeWindowAction, CopyAction } from '@/components/code/CodeWindow';
import { hasSourceLine, RunErrorNotice, RunWarningNotice } from '@/components/code/RunErrorNotice';
import { Button, Icon, Notice, Row, Text } from '@/components/ui';
import type { RunResult } from '@/interpreter/types';
import { createStyles, radius, spacing, useTheme } from '@/theme';

import type { EditorStore } from '../editorStore';
import type { ProgramRun } from '../hooks/useProgramRun';
import { ErrorActions } from './ErrorActions';
import { OutputList } from './OutputList';

type Props = {
  store: EditorStore;
  run: ProgramRun;
  isExpanded: boolean;
  onToggleExpanded: () => void;
};

function describeResult({ isTruncated, error }: RunResult, inputName?: string): string {
  if (isTruncated) return 'output truncated';
  return inputName ?? (error ? 'Stopped early' : 'Finished');
}

function InputExhaustedNotice({ onEditInput }: { onEditInput?: () => void }) {
  return (
    <Notice tone="warning" icon="inbox" title="The input ran out">
      <Text>Your program tried to read more than the input holds.</Text>
      {onEditInput && <Button label="Add input" isCompact onPress={onEditInput} />}
    </Notice>
  );
}

export function OutputPane({ store, run, isExpanded, onToggleExpanded }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { state } = run;

  if (state.status !== 'finished') {
    const isRunning = state.status === 'running';
    return (
      <View style={[styles.pane, styles.placeholder]}>
        {isRunning ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <Icon name="terminal" color="secondaryText" />
        )}
        <Text color="secondaryText" isCentered>
          {isRunning ? 'Running…' : 'Tap Run to see what your program prints.'}
        </Text>
      </View>
    );
  }

  const { result, inputName } = state;
  const { stdout, error, warnings, isTruncated, isInputExhausted } = result;
  const isErrorOnly = error !== undefined && stdout === '' && !isExpanded;
  const editInput = inputName ? undefined : () => store.setState({ consoleTab: 'input' });
  const needsAttention = isTruncated || error !== undefined;

  return (
    <View style={[styles.pane, isErrorOnly && styles.bare]}>
      {!isErrorOnly && (
        <Row gap={spacing.md} style={styles.status}>
          <Row gap={6} aria-live="polite" style={styles.statusText}>
            <Icon
              name={needsAttention ? 'alert-circle' : 'check-circle'}
              size={14}
              color={needsAttention ? 'warningText' : 'correctText'}
            />
            <Text
              variant="captionStrong"
              color={needsAttention ? 'warningText' : 'correctText'}
              style={styles.statusText}
            >
              {describeResult(result, inputName)}
            </Text>
          </Row>
          {stdout !== '' && <CopyAction text={stdout} />}
          <CodeWindowAction
            icon={isExpanded ? 'minimize-2' : 'maximize-2'}
            label={isExpanded ? 'Less' : 'More'}
            onPress={onToggleExpanded}
          />
        </Row>
      )}
      <OutputList
        stdout={stdout}
        header={
          <View
            style={[
              styles.notices,
              !isErrorOnly && styles.inset,
              (error || isInputExhausted) && styles.spaced,
            ]}
          >
            {error && (
              <RunErrorNotice error={error}>
                {hasSourceLine(error) && (
                  <ErrorActions store={store} diagnostic={error} onFixed={run.start} />
                )}
              </RunErrorNotice>
            )}
            {isInputExhausted && <InputExhaustedNotice onEditInput={editInput} />}
          </View>
        }
        footer={
          <View style={[styles.notices, !isErrorOnly && styles.inset, styles.footer]}>
            {stdout === '' && !error && (
              <Text color="secondaryText" style={styles.inset}>
                Your program printed nothing.
              </Text>
            )}
            {warnings.map((warning, index) => (
              <RunWarningNotice key={index} warning={warning}>
                <ErrorActions store={store} diagnostic={warning} />
              </RunWarningNotice>
            ))}
          </View>
        }
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pane: { flex: 1, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.bar },
  bare: { backgroundColor: colors.background },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  status: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  statusText: { flex: 1 },
  notices: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.sm },
  spaced: { paddingBottom: spacing.sm },
  footer: { paddingVertical: spacing.sm },
}));
