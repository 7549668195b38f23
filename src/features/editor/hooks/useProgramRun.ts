import { useState } from 'react';
import { Keyboard } from 'react-native';

import { hasSourceLine } from '@/components/code/RunErrorNotice';
import type { RunResult } from '@/interpreter/types';
import { useServices } from '@/services/services';

import type { EditorStore } from '../editorStore';
import { useAbortableTask } from './useAbortableTask';

/** An input other than the Input box, with its name for the learner. */
export type NamedInput = { name: string; stdin: string };

export type RunState =
  { status: 'idle' | 'running' } | { status: 'finished'; result: RunResult; inputName?: string };

export type ProgramRun = { state: RunState; start(input?: NamedInput): void; stop(): void };

export function useProgramRun(store: EditorStore): ProgramRun {
  const { codeRunner } = useServices();
  const { startTask, abortTask } = useAbortableTask();
  const [state, setState] = useState<RunState>({ status: 'idle' });

  async function start(input?: NamedInput) {
    const { signal, isCurrent } = startTask();
    const { code, stdin } = store.getState();
    Keyboard.dismiss();
    store.setState({ isEditing: false, consoleTab: 'output', markedError: undefined });
    setState({ status: 'running' });

    const result = await codeRunner.run({ source: code, stdin: input?.stdin ?? stdin }, signal);
    if (!isCurrent()) return;
    if (result.error && hasSourceLine(result.error)) store.markError(result.error, code);
    setState({ status: 'finished', result, inputName: input?.name });
  }

  return { state, start, stop: abortTask };
}
