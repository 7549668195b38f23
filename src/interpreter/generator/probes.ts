/** The calls that record a trace. Without a trace map, each function here adds nothing. */
import type { Statement } from '../typedTree/statements';
import type { Variable } from '../typedTree/symbols';
import { OFFSET } from '../typedTree/types';
import type { Emitter } from './emitter';
import { getVariableName, isBoxed } from './variables';

function isTraced({ traceMap, frame }: Emitter): boolean {
  return traceMap !== undefined && !frame.symbol.isSynthetic;
}

export function declareTracedVariable(emitter: Emitter, variable: Variable): void {
  const { frame, traceMap, program } = emitter;
  // The only hidden variables that a trace needs are the lengths of arrays.
  if (!traceMap || (!variable.name && variable.type !== OFFSET)) return;
  const isStillVisible = ({ name }: Variable) => !name || name !== variable.name;
  frame.visibleVariables = [...frame.visibleVariables.filter(isStillVisible), variable];
  frame.tracedVariables.push(variable);
  if (frame.symbol === program.entry)
    traceMap.globals.push({
      variable,
      index: frame.tracedVariables.length - 1,
      isBoxed: isBoxed(variable),
    });
}

/** Code that moves the frame to `line`, with the variables that are in scope now. */
function emitSite({ frame, traceMap }: Emitter, line: number): string {
  const { visibleVariables, tracedVariables } = frame;
  const slots = visibleVariables.map(variable => ({
    variable,
    index: tracedVariables.lastIndexOf(variable),
    isBoxed: isBoxed(variable),
  }));
  return `frame.site=${(traceMap?.sites.push({ line, functionName: frame.symbol.name, slots }) ?? 0) - 1}`;
}

/** Emits a statement without substatements, and notes its line where a limit could be hit. */
export function emitSimpleStatement(
  emitter: Emitter,
  { line, isSynthetic }: Statement,
  emitCode: () => string
): string {
  const { frame } = emitter;
  const before = isTraced(emitter) ? `${emitSite(emitter, line)};` : '';
  frame.callsRuntime = false;
  const code = `${emitCode()};`;
  const after =
    isTraced(emitter) && !isSynthetic ? `${emitSite(emitter, line)};trace.record();` : '';
  return `${frame.callsRuntime ? `line=${line};` : ''}${before}${code}${after}`;
}

/** Makes the evaluation of `code` a step, and passes its value on. */
export function emitProbedValue(
  emitter: Emitter,
  code: string,
  line: number,
  isSynthetic = false
): string {
  if (!isTraced(emitter)) return code;
  return `(${emitSite(emitter, line)},${isSynthetic ? code : `trace.record(${code})`})`;
}

export function emitVariableReader({ frame }: Emitter): string {
  return `function(){return[${frame.tracedVariables.map(getVariableName).join()}]}`;
}

/** `emitBody` runs after the parameters are declared. A call is a step, except that of `main`. */
export function emitTracedFunction(emitter: Emitter, emitBody: () => string): string {
  if (!isTraced(emitter)) return emitBody();
  const { symbol, locals } = emitter.frame;
  for (const variable of symbol.self ? [symbol.self, ...symbol.parameters] : symbol.parameters)
    declareTracedVariable(emitter, variable);
  const entry = `${emitSite(emitter, symbol.line)};${symbol.name === 'main' ? '' : 'trace.record();'}`;
  const body = emitBody();
  locals.add('frame');
  return `frame=trace.enter(${emitVariableReader(emitter)});try{${entry}${body}}catch(error){throw trace.noteError(error)}finally{trace.leave()}`;
}
