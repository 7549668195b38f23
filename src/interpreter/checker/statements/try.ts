import type { TryNode } from '../../parser/ast';
import { createBlock, type Handler, type Statement } from '../../typedTree/statements';
import { isObjectType } from '../../typedTree/typeQueries';
import { byReference, byValue, OPAQUE } from '../../typedTree/types';
import type { Checker } from '../checker';
import { declareLocal } from '../declarations/bindings';
import { resolveParameterType } from '../declarations/functions';
import { registerLibraryExceptions } from '../library/prelude';
import { referToVariable } from '../values';
import { checkBranch } from './substatements';

function checkHandler(checker: Checker, { parameter, body }: TryNode['handlers'][number]): Handler {
  const declared = parameter && resolveParameterType(checker, parameter.type);
  const type = declared?.type ?? OPAQUE;
  const thrown = checker.createVariable('', isObjectType(type) ? byReference(type) : byValue(type));
  const setup: Statement[] = [];
  if (declared)
    declareLocal(
      checker,
      parameter.name ?? '',
      declared,
      referToVariable(thrown, parameter.line),
      setup
    );
  return {
    caughtType: declared?.type,
    thrown,
    body: createBlock([...setup, checkBranch(checker, body)], body.line),
  };
}

export function checkTry(checker: Checker, node: TryNode): Statement[] {
  const { line } = node;
  const body = checkBranch(checker, node.body);
  const handlers = node.handlers.map(handler =>
    checker.checkInNewScope(() => checkHandler(checker, handler))
  );
  const catchesClass = handlers.some(({ caughtType }) => caughtType?.kind === 'class');
  return [
    ...(catchesClass ? registerLibraryExceptions(checker, line) : []),
    { kind: 'try', line, body, handlers },
  ];
}
