import { POLL_INTERVAL } from '../runtime/deadline';
import type { TraceMap } from '../tracing/traceMap';
import { getBody } from '../typedTree/statements';
import type { Program, Variable } from '../typedTree/symbols';
import { isObjectType } from '../typedTree/typeQueries';
import { createEmitter } from './createEmitter';
import { emitFunction, emitLocals } from './functions';
import { emitZero } from './objects';
import { emitVariableReader } from './probes';
import { getVariableName, isBoxed } from './variables';

export type GeneratedProgram = {
  /** The body of a function of `runtime` and `constants`, which returns a `LoadedProgram`. */
  code: string;
  constants: unknown[];
};

export type LoadedProgram = {
  run: () => void;
  /** The line of the last statement that called into the library. */
  getLine: () => number;
};

function emitStaticVariable(variable: Variable): string {
  const name = getVariableName(variable);
  if (isObjectType(variable.type) || variable.type.kind === 'array') return `var ${name};`;
  return isBoxed(variable)
    ? `var ${name}=[${emitZero(variable.type)}];`
    : `var ${name}=${emitZero(variable.type)};`;
}

/** `runtimeNames` are the properties of the runtime object. With `traceMap`, the code records a trace. */
export function generateProgram(
  program: Program,
  runtimeNames: string[],
  traceMap?: TraceMap
): GeneratedProgram {
  const emitter = createEmitter(program, traceMap);
  const functions = program.functions.map(symbol => emitFunction(emitter, symbol));
  const entry = emitter.emitStatement(getBody(program.entry));
  const traceSetup = traceMap ? `trace.setGlobalReader(${emitVariableReader(emitter)});` : '';
  const code = [
    '"use strict";',
    `var ${runtimeNames.map(name => `${name}=runtime.${name}`).join()};`,
    `var fuel=${POLL_INTERVAL},line=1,imul=math.imul,fround=math.fround;`,
    ...program.staticVariables.map(emitStaticVariable),
    ...emitter.helpers.values(),
    ...functions,
    `function run(){${emitLocals(emitter.frame)}${traceSetup}${entry}}`,
    'return{run:run,getLine:function(){return line}};',
  ].join('\n');
  return { code, constants: emitter.constants };
}
