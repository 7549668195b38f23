import type { TraceFrame, TraceVariable } from '@/interpreter/types';
import type { Trace } from '@/services/codeRunner';

import { createValueView, type ValueView } from './valueViews';

const MAX_OUTPUT_LINE_COUNT = 12;
const MAX_OUTPUT_LENGTH = 1000;

export type StepView = {
  /** The call whose variables are shown. Undefined while globals are being initialised. */
  frame: TraceFrame | undefined;
  locals: ValueView[];
  globals: ValueView[];
  /** The end of the output so far. */
  output: string;
  isOutputCut: boolean;
};

function createVariableViews(variables: TraceVariable[], previousVariables: TraceVariable[] = []) {
  return variables.map(({ name, typeName, value }) => {
    const previous = previousVariables.find(variable => variable.name === name)?.value;
    const view = createValueView({ name, label: name, value, previous });
    if (view.kind === 'cell') return view;
    const text = value.kind === 'string' && value.length > 0 ? ` "${value.text}"` : '';
    return { ...view, label: `${name}: ${typeName}${text}` };
  });
}

/**
 * Reads only the step at `stepIndex` and the one before it, so every seek costs the same. Shows the
 * call with `callId` if it is on the stack, and otherwise the innermost call.
 */
export function createStepView(trace: Trace, stepIndex: number, callId?: number): StepView {
  const { frames, globals, stdoutLength } = trace.getStep(stepIndex);
  const previousStep = stepIndex > 0 ? trace.getStep(stepIndex - 1) : undefined;
  const frame: TraceFrame | undefined =
    frames.find(candidate => candidate.callId === callId) ?? frames[frames.length - 1];
  const previousFrame = previousStep?.frames.find(candidate => candidate.callId === frame?.callId);
  const output = trace.stdout
    .slice(Math.max(0, stdoutLength - MAX_OUTPUT_LENGTH), stdoutLength)
    .split('\n')
    .slice(-MAX_OUTPUT_LINE_COUNT)
    .join('\n');

  return {
    frame,
    locals: createVariableViews(frame?.variables ?? [], previousFrame?.variables),
    // Globals exist before the first step, so that step does not mark them as new.
    globals: createVariableViews(globals, previousStep?.globals ?? globals),
    output,
    isOutputCut: output.length < stdoutLength,
  };
}
