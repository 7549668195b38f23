import { messages } from '../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../diagnostics/programError';
import { findNearestName } from '../diagnostics/spelling';
import type { DeclarationNode } from '../parser/ast';
import { createConstant } from '../typedTree/expressions';
import { createBlock, createEffect, type Statement } from '../typedTree/statements';
import type { Program } from '../typedTree/symbols';
import { isObjectType } from '../typedTree/typeQueries';
import { createCall, noteCall } from './calls/functionCalls';
import type { Checker } from './checker';
import { checkDeclaration } from './declarations/declarations';

function callMain(checker: Checker, declarations: DeclarationNode[]): Statement {
  const entity = checker.globalScope.entities.get('main');
  if (entity?.kind !== 'functions' || entity.overloads.length === 0) {
    const misspelt = declarations.find(
      node => node.kind === 'function' && findNearestName(node.name.identifier, ['main'])
    );
    const name = misspelt?.kind === 'function' ? misspelt.name.identifier : undefined;
    reject(misspelt?.line ?? 1, messages.missingMain(name));
  }
  const { symbol } = entity.overloads[0];
  const { line } = symbol;
  const hasObjectParameter = symbol.parameterTypes.some(
    ({ type, isReference }) => isReference || isObjectType(type)
  );
  if (hasObjectParameter) rejectUnsupported(line, 'these parameters for `main`');
  noteCall(checker, symbol, line);
  // `argc` is 1 and `argv` is null.
  const values = symbol.parameterTypes.map(({ type }) =>
    createConstant(Number(type.kind === 'integer'), type, line)
  );
  return createEffect(createCall(symbol, values, line));
}

/** Resolves names and types, and lowers the syntax tree to the typed tree. */
export function checkProgram(checker: Checker, declarations: DeclarationNode[]): Program {
  const body = declarations.flatMap(declaration => {
    const statements = checkDeclaration(checker, declaration);
    return [...checker.staticMemberDeclarations.splice(0), ...statements];
  });
  body.push(callMain(checker, declarations));
  // A check may add further checks.
  for (let index = 0; index < checker.finalChecks.length; index++) checker.finalChecks[index]();
  const { entry, functions, staticVariables } = checker;
  entry.body = createBlock(body, 1);
  return { entry, functions, staticVariables };
}
