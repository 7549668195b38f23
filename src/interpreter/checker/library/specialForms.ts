/** Library functions whose types depend on their arguments in ways that no signature can state. */
import { messages } from '../../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../../diagnostics/programError';
import type { SpecialFormName } from '../../library/functions';
import type { NameNode } from '../../parser/ast';
import { createConstant, createIntrinsic, type Expression } from '../../typedTree/expressions';
import {
  containsType,
  hasObservableCopy,
  isLibraryClass,
  isObjectType,
  ownsMemory,
} from '../../typedTree/typeQueries';
import { INT, VOID } from '../../typedTree/types';
import { requireArgumentCount } from '../calls/overloads';
import type { Checker } from '../checker';
import { convertToCondition } from '../conversions/implicit';
import { checkSubscript } from '../expressions/members';
import { createDefault, referToField, requireModifiable } from '../values';
import { lowerPrintf, lowerScanf } from './formattedIo';
import { hasLibraryMember } from './members';
import { callPreludeFunction } from './prelude';
import { lowerAllocation, lowerBlockOperation, lowerFree, lowerMemset } from './rawMemory';
import { makeTuple } from './tuples';
import { resolveTypeWord } from './typeWords';

export type SpecialForm = (
  checker: Checker,
  values: Expression[],
  line: number,
  name: NameNode
) => Expression;

const lowerAssert: SpecialForm = (checker, values, line, name) => {
  requireArgumentCount(name, values, 1);
  return createIntrinsic('($0||fail.assertion($line))', VOID, line, [
    convertToCondition(checker, values[0]),
  ]);
};

const lowerGet: SpecialForm = (checker, values, line, name) => {
  requireArgumentCount(name, values, 1);
  const [argument] = name.templateArguments ?? [];
  if (!argument || !('value' in argument)) return rejectUnsupported(line, '`get` without an index');
  const index = Number(checker.checkConstant(argument.value));
  const [object] = values;
  if (isLibraryClass(object.type, 'array'))
    return checkSubscript(checker, object, createConstant(index, INT, line), line);
  const field =
    object.type.kind === 'class' && object.type.tupleKind ? object.type.fields[index] : undefined;
  return referToField(
    object,
    field ?? reject(line, messages.noMatchingCall('get', [object.type.name])),
    line
  );
};

/** Moving a string or container leaves it empty. Moving anything else copies it. */
const lowerMove: SpecialForm = (_, values, line, name) => {
  if (values.length === 3) rejectUnsupported(line, '`move` of a range');
  requireArgumentCount(name, values, 1);
  const [value] = values;
  const { type } = value;
  if (!value.isLvalue || value.isConst || !ownsMemory(type)) return value;
  if (type.kind !== 'library' || type.className === 'array')
    rejectUnsupported(line, `moving a \`${type.name}\``);
  return createIntrinsic('($t=$1,$t.swap($0),$t)', type, line, [value, createDefault(type, line)]);
};

/** `inserter` is supported on sets and maps, which ignore its position. */
const lowerInserter: SpecialForm = (checker, values, line, name) => {
  const isBack = name.identifier === 'back_inserter';
  requireArgumentCount(name, values, isBack ? 1 : 2);
  const { type: self } = values[0];
  if (self.kind !== 'library' || !hasLibraryMember(self, isBack ? 'push_back' : 'equal_range')) {
    return rejectUnsupported(line, `\`${name.identifier}\` on a \`${self.name}\``);
  }
  const element = resolveTypeWord(checker, 'Element', { self, line });
  const type = checker.getLibraryType(
    isBack ? 'back_insert_iterator' : 'insert_iterator',
    [element],
    line
  );
  return createIntrinsic('$0', type, line, [requireModifiable(checker, values[0])]);
};

/** Swaps two objects' contents without copying, unless the copies would run the learner's code. */
const lowerExchange: SpecialForm = (checker, values, line) => {
  const { type } = values[0];
  const hasOwnAssignment = containsType(
    type,
    part => part.kind === 'class' && !!part.copyAssignment
  );
  // Copying a few numbers is quicker than exchanging properties by name.
  const isSmall = !containsType(type, part => part.kind === 'array' || part.kind === 'library');
  if (isSmall || !isObjectType(type) || hasObservableCopy(type) || hasOwnAssignment) {
    return callPreludeFunction(checker, '__swapByCopy', values, line);
  }
  const operands = values.map(value => requireModifiable(checker, value));
  return createIntrinsic(
    type.kind === 'library' ? '$0.swap($1)' : 'swapContents($0,$1)',
    VOID,
    line,
    operands
  );
};

/** Built on first use, because the handlers' modules import this one. */
function listSpecialForms(): Record<SpecialFormName, SpecialForm> {
  return {
    __exchange: lowerExchange,
    assert: lowerAssert,
    back_inserter: lowerInserter,
    inserter: lowerInserter,
    get: lowerGet,
    move: lowerMove,
    make_pair: (checker, values, line) => makeTuple(checker, 'pair', values, line),
    make_tuple: (checker, values, line) => makeTuple(checker, 'tuple', values, line),
    tie: (checker, values, line) => ({
      ...makeTuple(checker, 'tuple', values, line),
      isConst: true,
    }),
    printf: lowerPrintf,
    fprintf: lowerPrintf,
    sprintf: lowerPrintf,
    snprintf: lowerPrintf,
    scanf: lowerScanf,
    fscanf: lowerScanf,
    sscanf: lowerScanf,
    memset: lowerMemset,
    memcpy: lowerBlockOperation,
    memmove: lowerBlockOperation,
    memcmp: lowerBlockOperation,
    malloc: lowerAllocation,
    calloc: lowerAllocation,
    free: lowerFree,
  };
}

export function findSpecialForm(identifier: string): SpecialForm | undefined {
  return Object.entries(listSpecialForms()).find(([name]) => name === identifier)?.[1];
}
