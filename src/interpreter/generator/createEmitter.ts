import type { TraceMap } from '../tracing/traceMap';
import type { Program } from '../typedTree/symbols';
import { emitElementAddress, emitElementLocation, emitNewArray } from './arrays';
import { EmitterState, type Emitter } from './emitter';
import type { EmitterEntryPoints } from './entryPoints';
import {
  emitCondition,
  emitEffect,
  emitFullExpression,
  emitOperands,
  emitOwned,
  emitValue,
} from './expressions';
import { emitIntrinsicLocation, emitIntrinsicSlot } from './intrinsics';
import { emitStatement } from './statements';
import { emitTraits } from './traits';

export function createEmitter(program: Program, traceMap?: TraceMap): Emitter {
  const entryPoints: EmitterEntryPoints = {
    emitStatement: statement => emitStatement(emitter, statement),
    emitFullExpression: emit => emitFullExpression(emitter, emit),
    emitValue: expression => emitValue(emitter, expression),
    emitOwned: expression => emitOwned(emitter, expression),
    emitCondition: expression => emitCondition(emitter, expression),
    emitEffect: expression => emitEffect(emitter, expression),
    emitOperands: operands => emitOperands(emitter, operands),
    emitNewArray: (type, line, isZeroed) => emitNewArray(emitter, type, line, isZeroed),
    emitElementLocation: (element, setup, isReused) =>
      emitElementLocation(emitter, element, setup, isReused),
    emitElementAddress: lvalue => emitElementAddress(emitter, lvalue),
    emitIntrinsicLocation: (intrinsic, setup) => emitIntrinsicLocation(emitter, intrinsic, setup),
    emitIntrinsicSlot: (intrinsic, setup) => emitIntrinsicSlot(emitter, intrinsic, setup),
    emitTraits: type => emitTraits(emitter, type),
  };
  const emitter: Emitter = Object.assign(new EmitterState(program, traceMap), entryPoints);
  return emitter;
}
