/**
 * Hermes reaches a variable of an enclosing function with an extra instruction. Most programs do
 * their work in `main`, on global variables, so `main`'s body runs in the scope that holds those.
 */
import { createBlock, getBody, listChildStatements } from '../../typedTree/statements';
import type { FunctionSymbol } from '../../typedTree/symbols';
import { Frame, type Emitter } from '../emitter';
import { emitLocals } from '../functions';

/** Returns `main` if the call that ends the program's entry is its only use. */
export function findInlinableMain({ program, recursion, traceMap }: Emitter) {
  const statements = listChildStatements(getBody(program.entry));
  const last = statements[statements.length - 1];
  if (traceMap || last.kind !== 'expression' || last.value.kind !== 'call') return undefined;
  const main = last.value.callee;
  const isUsedElsewhere = main.isAddressTaken || recursion.countCalls(main) > 1;
  return isUsedElsewhere || main.parameters.length > 0 ? undefined : main;
}

export function emitEntryWithMain(emitter: Emitter, main: FunctionSymbol): string {
  const { frame: entryFrame, program } = emitter;
  const initializers = listChildStatements(getBody(program.entry)).slice(0, -1);
  const setup = emitter.emitStatement(createBlock(initializers, 1));
  const frame = new Frame(main, false);
  emitter.frame = frame;
  const body = emitter.emitStatement(getBody(main));
  emitter.frame = entryFrame;
  return `${setup}${emitLocals(frame)}${body}`;
}
