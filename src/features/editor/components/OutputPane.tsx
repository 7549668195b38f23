import { ActivityIndicator, View } from 'react-native';

import { CodeWindowAction, CopyAction } from '@/components/code/CodeWindow';
import { hasSourceLine, RunErrorNotice, RunWarningNotice } from '@/components/code/RunErrorNotice';
import { Button, Icon, Row, Text, type IconName, useAnnouncement } from '@/components/ui';
import type { RunResult } from '@/interpreter/types';
import { createStyles, MIN_TARGET_SIZE, radius, spacing, useTheme, type ColorRole } from '@/theme';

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

type Status = { label: string; icon: IconName; color: ColorRole };

function getStatus({ isTruncated, error }: RunResult, inputName?: string): Status {
  if (isTruncated) return { label: 'output truncated', icon: 'alert-circle', color: 'warningText' };
  // A tick beside a test's name would read as a pass.
  if (inputName) return { label: `Run on ${inputName}`, icon: 'terminal', color: 'secondaryText' };
  if (error) return { label: 'Stopped early', icon: 'alert-circle', color: 'warningText' };
  return { label: 'Finished', icon: 'check-circle', color: 'correctText' };
}

/** One short row, so that the output below it stays in view. */
function InputExhaustedNotice({ onEditInput }: { onEditInput?: () => void }) {
  const styles = useStyles();
  return (
    <Row aria-live="polite" style={styles.inputNotice}>
      <Icon name="inbox" size={18} color="warningText" />
      <Text variant="label" color="warningText" style={styles.statusText}>
        The input ran out
      </Text>
      {onEditInput && <Button label="Add input" variant="link" isCompact onPress={onEditInput} />}
    </Row>
  );
}

export function OutputPane({ store, run, isExpanded, onToggleExpanded }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { state } = run;
  // RunErrorNotice announces a run that ends in an error.
  useAnnouncement(state.status === 'finished' && !state.result.error ? 'Finished' : undefined);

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
  const { stdout, error, warnings, isInputExhausted } = result;
  const isErrorOnly = error !== undefined && stdout === '' && !isExpanded;
  const editInput = inputName ? undefined : () => store.setState({ consoleTab: 'input' });
  const status = getStatus(result, inputName);

  return (
    <View style={[styles.pane, isErrorOnly && styles.bare]}>
      {!isErrorOnly && (
        <Row gap={spacing.md} style={styles.status}>
          <Row gap={6} style={styles.statusText}>
            <Icon name={status.icon} size={14} color={status.color} />
            <Text variant="captionStrong" color={status.color} style={styles.statusText}>
              {status.label}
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
  inputNotice: {
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.warningTint,
  },
  notices: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.sm },
  spaced: { paddingBottom: spacing.sm },
  footer: { paddingVertical: spacing.sm },
}));
