import { messages } from '../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../diagnostics/programError';
import { findNearestName } from '../diagnostics/spelling';
import type { DeclarationNode } from '../parser/ast';
import { createConstant } from '../typedTree/expressions';
import { createBlock, createEffect, type Statement } from '../typedTree/statements';
import type { Program } from '../typedTree/symbols';
import { isObjectType } from '../typedTree/typeQueries';
import { checkLazyBody, createCall, noteCall } from './calls/functionCalls';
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

/** A check may add further checks and request further bodies. Each check sees all bodies so far. */
function runFinalChecks(checker: Checker): void {
  const { finalChecks, requestedBodies } = checker;
  for (let index = 0; index < finalChecks.length || requestedBodies.length > 0;) {
    const symbol = requestedBodies.pop();
    if (symbol) checkLazyBody(checker, symbol);
    else finalChecks[index++]();
  }
}

/** Resolves names and types, and lowers the syntax tree to the typed tree. */
export function checkProgram(checker: Checker, declarations: DeclarationNode[]): Program {
  const body = declarations.flatMap(declaration => {
    const statements = checkDeclaration(checker, declaration);
    return [...checker.staticMemberDeclarations.splice(0), ...statements];
  });
  const mainCall = callMain(checker, declarations);
  runFinalChecks(checker);
  body.push(...checker.staticMemberDeclarations, mainCall);
  const { entry, functions, staticVariables } = checker;
  entry.body = createBlock(body, 1);
  return { entry, functions, staticVariables };
}
