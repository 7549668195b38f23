/** The part of the library that is written in C++, and compiled only where a program uses it. */
import { tokenize } from '../../lexer/tokenize';
import { PRELUDE_CLASSES, PRELUDE_FUNCTIONS, RUNTIME_EXCEPTION_NAMES } from '../../library/prelude';
import { parseProgram } from '../../parser/parseProgram';
import { rewriteTree } from '../../parser/rewrite';
import { createExpression, createIntrinsic, type Expression } from '../../typedTree/expressions';
import { createEffect, type Statement } from '../../typedTree/statements';
import { byValue, OPAQUE, TEXT, VOID } from '../../typedTree/types';
import { callFunction, listFunctionCandidates, matchFunction } from '../calls/functionCalls';
import { rejectCall } from '../calls/overloads';
import { synthesizeBody } from '../calls/synthesizedBodies';
import { createFunctionContext, type Checker } from '../checker';
import { type Entity, type FunctionSet } from '../scope';
import { createTraits } from '../values';
import { createString, createText } from './conversions';

function parsePrelude(source: string, line: number) {
  return parseProgram(tokenize(source).map(token => ({ ...token, line })));
}

/** Copies a syntax tree with every line replaced, so that errors inside it name the caller's line. */
export function relocateTemplate<Node>(node: Node, line: number): Node {
  return rewriteTree(node, (key, child) => (key === 'line' ? line : child));
}

export function findPreludeFunctions(checker: Checker, name: string): FunctionSet | undefined {
  const source = PRELUDE_FUNCTIONS.get(name)?.source;
  if (!source) return undefined;
  const functions = checker.libraryTemplates.get(name) ?? {
    kind: 'functions',
    overloads: [],
    templates: parsePrelude(source, 1).flatMap(node =>
      node.kind === 'template'
        ? { node, scope: checker.libraryScope, isSynthetic: true, instances: new Map() }
        : []
    ),
  };
  checker.libraryTemplates.set(name, functions);
  return functions;
}

export function callPreludeFunction(
  checker: Checker,
  name: string,
  values: Expression[],
  line: number
): Expression {
  const functions = findPreludeFunctions(checker, name);
  const match = functions && matchFunction(checker, functions, values, line);
  if (match) return callFunction(checker, match, line);
  return rejectCall(
    checker,
    name,
    functions ? listFunctionCandidates(checker, functions, values) : [],
    values,
    line
  );
}

/** Declares the class or class template `name` in the library's scope, if the prelude has it. */
export function loadPreludeClass(checker: Checker, name: string, line: number): Entity | undefined {
  const { libraryScope, entry, deferredBodies } = checker;
  const source = PRELUDE_CLASSES.get(name)?.source;
  if (source && !libraryScope.entities.has(name)) {
    checker.deferredBodies = undefined;
    checker.checkInContext(createFunctionContext(entry), () =>
      checker.checkInScope(libraryScope, () =>
        checker.checkDeclarations(parsePrelude(source, line))
      )
    );
    checker.deferredBodies = deferredBodies;
  }
  return libraryScope.entities.get(name);
}

/** Tells the runtime how to build the exceptions that `at` and `stoi` throw, for a handler to catch. */
export function registerLibraryExceptions(checker: Checker, line: number): Statement[] {
  return RUNTIME_EXCEPTION_NAMES.flatMap(name => {
    const entity = loadPreludeClass(checker, name, line);
    if (entity?.kind !== 'type') return [];
    const { type } = entity.type;
    const symbol = checker.createFunction('', line, byValue(type), [byValue(TEXT)]);
    checker.functions.push(symbol);
    synthesizeBody(checker, symbol, ([text]) =>
      checker.construct(type, [createString(checker, text)], line)
    );
    const operands = [
      createText(name, line),
      createTraits(type, line),
      createExpression({ kind: 'function', symbol }, OPAQUE, line),
    ];
    return createEffect(
      createIntrinsic('exceptions.defineLibraryType($0,$1,$2)', VOID, line, operands)
    );
  });
}
