/** Finds what a loop cannot change, so that it can be computed once before the loop. */
import type { Expression } from '../../typedTree/expressions';
import { visitExpressions, visitStatements, type Statement } from '../../typedTree/statements';
import type { Variable } from '../../typedTree/symbols';
import { isObjectType } from '../../typedTree/typeQueries';
import { BOOL } from '../../typedTree/types';
import { isUnchangedBy, makesOnlyHarmlessCalls, type CountedLoop } from './countedLoops';

export function isVectorSubscript(expression: Expression): boolean {
  return expression.kind === 'intrinsic' && expression.template.isVectorSubscript === true;
}

/** True when the expression may resize a container, replace an object or free memory. */
function changesStorage(expression: Expression): boolean {
  if (expression.kind === 'assign') return isObjectType(expression.type);
  if (expression.kind !== 'intrinsic' || expression.isPure) return false;
  return expression.operands.some(({ type }) =>
    type.kind === 'library' ? !type.className.endsWith('stream') : type.kind === 'class' || type.kind === 'pointer'
  );
}

export class LoopInvariants {
  /** True when every container keeps its size and storage throughout the loop. */
  readonly keepsStorage: boolean;
  private readonly declaredVariables = new Set<Variable>();

  constructor(
    private readonly loop: CountedLoop,
    body: Statement
  ) {
    let keepsStorage = makesOnlyHarmlessCalls(loop.effects);
    visitExpressions(body, expression => {
      keepsStorage &&= !changesStorage(expression);
      if (expression.kind === 'initialize') this.declaredVariables.add(expression.variable);
    });
    visitStatements(body, statement => {
      if (statement.kind === 'declaration') this.declaredVariables.add(statement.variable);
    });
    this.keepsStorage = keepsStorage;
  }

  /** True for a number or pointer that is the same in every iteration. Evaluating it may fail. */
  isInvariant(expression: Expression): boolean {
    const { operands, type } = expression;
    if (isObjectType(type) || type.kind === 'array') return false;
    switch (expression.kind) {
      case 'constant':
        return true;
      case 'variable':
        return expression.variable !== this.loop.counter && isUnchangedBy(expression.variable, this.loop.effects);
      case 'arithmetic':
      case 'convert':
        return type !== BOOL && operands.every(operand => this.isInvariant(operand));
      case 'intrinsic':
        return expression.template.code === '$0.size' && this.keepsStorage && this.isSameObject(operands[0]);
      default:
        return false;
    }
  }

  /** True for an array or object that is the same one in every iteration, whatever happens inside it. */
  isSameObject(expression: Expression): boolean {
    const [owner, index] = expression.operands;
    if (expression.kind === 'variable') return !this.declaredVariables.has(expression.variable);
    if (!this.keepsStorage) return false;
    if (expression.kind === 'field') return this.isSameObject(owner);
    const isSubscript = expression.kind === 'element' || isVectorSubscript(expression);
    return isSubscript && this.isSameObject(owner) && this.isInvariant(index);
  }
}
