import { rejectUnsupported } from '../../diagnostics/programError';
import {
  createConstant,
  createExpression,
  createIntrinsic,
  createSequence,
  type Expression,
} from '../../typedTree/expressions';
import { visitOperands, type Statement, type StatementOf } from '../../typedTree/statements';
import { containsType } from '../../typedTree/typeQueries';
import { VOID } from '../../typedTree/types';
import { createDefault, referToVariable } from '../values';

/** Each element or field gets its value before the next one's is computed. */
function initializeInOrder(target: Expression, value: Expression): Expression[] {
  const { type, line, operands } = value;
  if (value.kind === 'arrayValue') {
    return value.leafIndices.map((index, position) =>
      createIntrinsic(`($0[${index}]=$1)`, VOID, line, [target, operands[position]])
    );
  }
  if (value.kind !== 'aggregate' || type.kind !== 'class')
    return [createExpression({ kind: 'assign' }, type, line, [target, value])];
  return type.fields.map((field, index) =>
    createExpression({ kind: 'initializeField', field }, VOID, line, [target, operands[index]])
  );
}

/** In `Node head = {1, &head};` the variable must exist before its initializer runs. */
export function splitSelfReference(declaration: StatementOf<'declaration'>): Statement[] {
  const { variable, value, line } = declaration;
  const { type } = variable;
  let refersToItself = false;
  visitOperands(
    value,
    operand => (refersToItself ||= operand.kind === 'variable' && operand.variable === variable)
  );
  if (!refersToItself) return [declaration];
  const hasSpecialMembers = containsType(
    type,
    part =>
      part.kind === 'class' &&
      !!(part.constructors.length || part.destructor || part.copyAssignment)
  );
  if (variable.isReference || hasSpecialMembers)
    rejectUnsupported(line, 'a variable in its own initializer');
  const assignment = createSequence(
    initializeInOrder(referToVariable(variable, line), value),
    createConstant(0, VOID, line)
  );
  return [
    { ...declaration, value: createDefault(type, line), isSynthetic: true },
    { kind: 'expression', line, value: assignment },
  ];
}
