/** Structured bindings: `auto [a, b] = value`. */
import { messages } from '../../diagnostics/catalogue';
import { reject } from '../../diagnostics/programError';
import type { BindingNode } from '../../parser/ast';
import { createConstant, type Expression } from '../../typedTree/expressions';
import type { Statement } from '../../typedTree/statements';
import { isLibraryClass, isObjectType, needsDestructor } from '../../typedTree/typeQueries';
import { byReference, INT, type QualifiedType } from '../../typedTree/types';
import { deduceAuto } from '../calls/templates';
import type { Checker } from '../checker';
import { convertForStorage } from '../conversions/implicit';
import { checkSubscript } from '../expressions/members';
import { declareEntity } from '../names';
import { referToField, referToVariable } from '../values';

/** Declares a local variable, which is hidden if `name` is empty. */
export function declareLocal(
  checker: Checker,
  name: string,
  declared: QualifiedType,
  source: Expression,
  statements: Statement[]
): Expression {
  const { line } = source;
  const variable = checker.createVariable(name, declared);
  const value = convertForStorage(checker, source, declared);
  if (name) declareEntity(checker, name, { kind: 'variable', variable }, line);
  statements.push({ kind: 'declaration', line, variable, value, isSynthetic: !name });
  return referToVariable(variable, line);
}

function listParts(checker: Checker, whole: Expression): Expression[] {
  const { type, line } = whole;
  if (type.kind === 'class') return type.fields.map(field => referToField(whole, field, line));
  const length = type.kind === 'array' ? type.length : isLibraryClass(type, 'array') && type.count;
  if (typeof length !== 'number' || length > 64) return [];
  return Array.from({ length }, (_, index) =>
    checkSubscript(checker, whole, createConstant(index, INT, line), line)
  );
}

export function declareBinding(
  checker: Checker,
  node: BindingNode,
  source: Expression
): Statement[] {
  const { line, names } = node;
  const declared = deduceAuto(checker, node.type, source) ?? reject(line, messages.cannotDeduce());
  const statements: Statement[] = [];
  // Copying each part instead of the whole saves an object, and lets a number stay a plain variable.
  const copiesParts = !declared.isReference && source.isLvalue && !needsDestructor(source.type);
  const whole = declareLocal(
    checker,
    '',
    copiesParts ? byReference(source.type, source.isConst) : declared,
    source,
    statements
  );
  const parts = listParts(checker, whole);
  if (parts.length !== names.length)
    reject(line, messages.bindingCount(names.length, source.type.name));
  parts.forEach((part, index) => {
    const { type } = part;
    const isReference =
      declared.isReference || type.kind === 'array' || (!copiesParts && isObjectType(type));
    const isConst = declared.isConst || (isReference && part.isConst);
    declareLocal(
      checker,
      names[index],
      { type, isConst, isReference },
      { ...part, line },
      statements
    );
  });
  return statements;
}
