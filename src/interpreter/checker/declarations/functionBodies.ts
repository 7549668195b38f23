import { messages } from '../../diagnostics/catalogue';
import type { FunctionNode, LambdaNode } from '../../parser/ast';
import { createBlock, type Statement } from '../../typedTree/statements';
import type { FunctionSymbol } from '../../typedTree/symbols';
import { byReference, byValue, VOID } from '../../typedTree/types';
import { createFunctionContext, UNDEDUCED, type Checker, type LambdaContext } from '../checker';
import { rejectIncompleteType } from '../conversions/construction';
import { declareEntity } from '../names';
import type { Scope } from '../scope';
import { canCompleteNormally, checkJumps } from '../statements/controlFlow';
import { elideReturnCopies } from '../statements/returns';
import { createDefault, getStoredType } from '../values';

/** Gives a member function its `*this`. Call it in the function's own context. */
export function declareSelf(checker: Checker, symbol: FunctionSymbol): void {
  if (symbol.ownerClass && !symbol.isStatic) {
    symbol.self = checker.createVariable('this', byReference(symbol.ownerClass, symbol.isConst));
  }
}

function declareParameters(
  checker: Checker,
  symbol: FunctionSymbol,
  node: FunctionNode | LambdaNode
) {
  symbol.parameters = node.type.parameters.map(({ name = '', line }, index) => {
    const variable = checker.createVariable(name, symbol.parameterTypes[index]);
    if (!variable.isReference) rejectIncompleteType(checker, variable.type, line);
    if (name) declareEntity(checker, name, { kind: 'variable', variable }, line);
    return variable;
  });
}

/** Reaching the end without a `return` is undefined in C++; here it yields zero, with a warning. */
function createImplicitReturn(
  checker: Checker,
  symbol: FunctionSymbol,
  body: Statement[],
  line: number
): Statement[] {
  if (symbol.result.type === VOID || !canCompleteNormally(createBlock(body, line))) return [];
  if (symbol.name !== 'main' && !symbol.isSynthetic)
    checker.warn(line, messages.missingReturn(symbol.name));
  return [
    {
      kind: 'return',
      line,
      value: createDefault(getStoredType(symbol.result), line),
      isSynthetic: true,
    },
  ];
}

export function checkFunctionBody(
  checker: Checker,
  symbol: FunctionSymbol,
  node: FunctionNode | LambdaNode,
  scope: Scope,
  lambda?: LambdaContext
): void {
  const { body: block } = node;
  if (!block) return;
  const { deferredBodies } = checker;
  checker.deferredBodies = undefined;
  symbol.line = node.line;
  symbol.body = createBlock([], block.line);
  if (!lambda) checker.functions.push(symbol);
  const checkBody = () => {
    declareSelf(checker, symbol);
    declareParameters(checker, symbol, node);
    const isConstructor = node.kind === 'function' && node.role === 'constructor';
    const prologue = isConstructor
      ? checker.initializeMembers(symbol, node.memberInitializers)
      : [];
    const body = checker.checkStatements(block.body);
    if (symbol.result === UNDEDUCED) symbol.result = byValue(VOID);
    elideReturnCopies(checker.context, body);
    const epilogue = createImplicitReturn(checker, symbol, body, block.endLine);
    symbol.body = createBlock([...prologue, ...body, ...epilogue], block.line);
    checkJumps(symbol.body);
  };
  checker.checkInContext(createFunctionContext(symbol, lambda), () =>
    checker.checkInScope(scope, () => checker.checkInNewScope(checkBody))
  );
  checker.deferredBodies = deferredBodies;
}
