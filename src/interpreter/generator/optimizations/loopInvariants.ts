/** Finds what a loop cannot change, so that it can be computed once before the loop. */
import type { Expression } from '../../typedTree/expressions';
import { visitExpressions, visitStatements, type Statement } from '../../typedTree/statements';
import type { Variable } from '../../typedTree/symbols';
import { isObjectType, ownsMemory, isStreamType } from '../../typedTree/typeQueries';
import { BOOL } from '../../typedTree/types';
import { isUnchangedBy, makesOnlyHarmlessCalls, type CountedLoop } from './countedLoops';

export function isVectorSubscript(expression: Expression): boolean {
  return expression.kind === 'intrinsic' && expression.template.subscriptOf === 'vector';
}

export function isStringSubscript(expression: Expression): boolean {
  return expression.kind === 'intrinsic' && expression.template.subscriptOf === 'string';
}

function writesCharacter(expression: Expression): boolean {
  const { kind, operands } = expression;
  if (kind === 'assign' || kind === 'update') return isStringSubscript(operands[0]);
  return (
    expression.kind === 'intrinsic' &&
    !!expression.locationIndices?.some(index => isStringSubscript(operands[index]))
  );
}

/** True when the expression may use a string's text, or change a character in some other way. */
function usesWholeString(expression: Expression): boolean {
  const { kind, operands } = expression;
  if (
    expression.kind === 'intrinsic' &&
    (isStringSubscript(expression) || expression.template.code === '$0.size')
  )
    return false;
  if (isVectorSubscript(expression) || kind === 'field' || kind === 'element') return false;
  const passesCharacter =
    (kind === 'address' || kind === 'sequence') && operands.some(isStringSubscript);
  return (
    passesCharacter ||
    'callee' in expression ||
    operands.some(({ type }) => ownsMemory(type) && !isStreamType(type))
  );
}

/** True when the expression may resize a container, replace an object or free memory. */
function changesStorage(expression: Expression): boolean {
  if (expression.kind === 'assign') return isObjectType(expression.type);
  if (expression.kind !== 'intrinsic' || expression.isPure) return false;
  return expression.operands.some(({ type }) =>
    type.kind === 'library' ? !isStreamType(type) : type.kind === 'class' || type.kind === 'pointer'
  );
}

export class LoopInvariants {
  /** True when every container keeps its size and storage throughout the loop. */
  readonly keepsStorage: boolean;
  /** The method that gives a string's bytes for the whole loop, if the loop can use them directly. */
  readonly stringDataMethod?: 'getReadableData' | 'getWritableData';
  private readonly declaredVariables = new Set<Variable>();

  constructor(
    private readonly loop: CountedLoop,
    body: Statement
  ) {
    let keepsStorage = makesOnlyHarmlessCalls(loop.effects);
    let writesCharacters = false;
    let usesWholeStrings = false;
    visitExpressions(body, expression => {
      writesCharacters ||= writesCharacter(expression);
      usesWholeStrings ||= usesWholeString(expression);
      keepsStorage &&= !changesStorage(expression);
      if (expression.kind === 'initialize') this.declaredVariables.add(expression.variable);
    });
    visitStatements(body, statement => {
      if (statement.kind === 'declaration') this.declaredVariables.add(statement.variable);
    });
    this.keepsStorage = keepsStorage;
    if (!usesWholeStrings)
      this.stringDataMethod = writesCharacters ? 'getWritableData' : 'getReadableData';
  }

  /** True for a number or pointer that is the same in every iteration. Evaluating it may fail. */
  isInvariant(expression: Expression): boolean {
    const { operands, type } = expression;
    if (isObjectType(type) || type.kind === 'array') return false;
    switch (expression.kind) {
      case 'constant':
        return true;
      case 'variable':
        return (
          expression.variable !== this.loop.counter &&
          isUnchangedBy(expression.variable, this.loop.effects)
        );
      case 'arithmetic':
      case 'convert':
        return type !== BOOL && operands.every(operand => this.isInvariant(operand));
      case 'intrinsic':
        if (expression.template.code.startsWith('cstrings.measure('))
          return this.isUnchangedText(operands[0]);
        return (
          expression.template.code === '$0.size' &&
          this.keepsStorage &&
          this.isSameObject(operands[0])
        );
      default:
        return false;
    }
  }

  /** Like g++, this calls `strlen` only once in `for (i = 0; i < strlen(s); i++)` if `s` stays the same. */
  private isUnchangedText(pointer: Expression): boolean {
    const [base, offset] = pointer.operands;
    if (pointer.kind === 'pointerOffset')
      return this.isInvariant(offset) && this.isUnchangedText(base);
    const { writtenVariables, hasUnknownWrite } = this.loop.effects;
    const isArray =
      pointer.kind === 'address' && base.kind === 'variable' && base.type.kind === 'array';
    return (
      isArray &&
      !writtenVariables.has(base.variable) &&
      !hasUnknownWrite &&
      makesOnlyHarmlessCalls(this.loop.effects)
    );
  }

  /** True for an element at a fixed position of an array or vector that the loop only reads. */
  isUnchangedElement(expression: Expression): boolean {
    const { effects } = this.loop;
    let owner = expression;
    while (owner.kind === 'element' || isVectorSubscript(owner)) owner = owner.operands[0];
    if (owner === expression || owner.kind !== 'variable' || !this.isSameObject(expression))
      return false;
    const { variable } = owner;
    // A reference may be another name for any object.
    const mayAlias = (written: Variable) =>
      written === variable ||
      (isObjectType(written.type) && written.isReference) ||
      (variable.isReference && (isObjectType(written.type) || written.type.kind === 'array'));
    return !effects.hasUnknownWrite && ![...effects.writtenVariables].some(mayAlias);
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
