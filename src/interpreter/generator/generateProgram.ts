import { POLL_INTERVAL } from '../runtime/deadline';
import type { TraceMap } from '../tracing/traceMap';
import { getBody } from '../typedTree/statements';
import type { Program, Variable } from '../typedTree/symbols';
import { isObjectType } from '../typedTree/typeQueries';
import { createEmitter } from './createEmitter';
import { emitFunction, emitLocals } from './functions';
import { emitZero } from './objects';
import { emitEntryWithMain, findInlinableMain } from './optimizations/inlinedMain';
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
  const inlinedMain = findInlinableMain(emitter);
  const functions = program.functions
    .filter(symbol => symbol !== inlinedMain)
    .map(symbol => emitFunction(emitter, symbol));
  const entry = inlinedMain
    ? emitEntryWithMain(emitter, inlinedMain)
    : emitter.emitStatement(getBody(program.entry));
  const traceSetup = traceMap ? `trace.setGlobalReader(${emitVariableReader(emitter)});` : '';
  const code = [
    '"use strict";',
    `var ${runtimeNames.map(name => `${name}=runtime.${name}`).join()};`,
    ...[...emitter.constants.values()].map((name, index) => `var ${name}=constants[${index}];`),
    'var imul=math.imul,fround=math.fround,getLine;',
    `function run(){var fuel=${POLL_INTERVAL},line=1;getLine=function(){return line};`,
    ...program.staticVariables.map(emitStaticVariable),
    ...emitter.helpers.values(),
    ...functions,
    `${emitLocals(emitter.frame)}${traceSetup}${entry}}`,
    'return{run:run,getLine:function(){return getLine?getLine():1}};',
  ].join('\n');
  return { code, constants: [...emitter.constants.keys()] };
}
