import { rejectUnsupported } from '../diagnostics/programError';
import type { Statement, StatementOf } from '../typedTree/statements';
import { needsDestructor } from '../typedTree/typeQueries';
import { emitWithJumpTargets, type Emitter } from './emitter';
import { emitTest } from './expressions';
import { emitFuelCheck } from './loopBodies';
import { emitLoop } from './loops';
import { emitDestruction } from './objects';
import { emitProbedValue, emitSimpleStatement } from './probes';
import { emitDeclaration, emitScope, emitStatements, emitVariableInitialization } from './scopes';

/**
 * Emits the inside of a JavaScript `switch`. A jump may pass a declaration without an initializer,
 * so those come first, in the returned `prologue`.
 */
function emitCases(
  emitter: Emitter,
  body: Statement[],
  emitLabel: (statement: Statement) => string | undefined
) {
  const isBare = (statement: Statement) =>
    statement.kind === 'declaration' &&
    statement.value.kind === 'default' &&
    !statement.value.isZeroed &&
    statement.value.type.kind !== 'library' &&
    statement.value.type.kind !== 'array';
  const destroyed = body.find(
    statement => statement.kind === 'declaration' && needsDestructor(statement.variable.type)
  );
  if (destroyed) rejectUnsupported(destroyed.line, 'an object with a destructor next to a label');
  const prologue = body
    .filter(isBare)
    .map(statement => emitStatement(emitter, { ...statement, isSynthetic: true }));
  const cases = body.map(
    statement =>
      emitLabel(statement) ?? (isBare(statement) ? '' : emitStatement(emitter, statement))
  );
  return { prologue: prologue.join(''), cases: cases.join('') };
}

function emitSwitch(emitter: Emitter, { value, body, line }: StatementOf<'switch'>): string {
  const code = emitProbedValue(
    emitter,
    emitter.emitFullExpression(() => emitter.emitValue(value)),
    line
  );
  const breakLabel = emitter.createName('l');
  const emitLabel = (statement: Statement) => {
    if (statement.kind !== 'case') return undefined;
    return statement.constant === undefined
      ? 'default:'
      : `case ${emitter.emitNumber(statement.constant)}:`;
  };
  const firstCaseIndex = body.findIndex(({ kind }) => kind === 'case');
  return emitWithJumpTargets(emitter, { breakLabel }, () => {
    const { prologue, cases } = emitCases(emitter, body, emitLabel);
    // No integer equals `null`, so statements before the first label never run.
    return `${prologue}${breakLabel}:switch(${code}){${firstCaseIndex === 0 ? '' : 'case null:'}${cases}}`;
  });
}

/** A block with labels is a loop around a `switch`, and `goto` picks the case to continue at. */
function emitLabelledBlock(emitter: Emitter, body: Statement[], line: number): string {
  const position = emitter.createLocal();
  const loopLabel = emitter.createName('l');
  body.forEach((statement, index) => {
    if (statement.kind === 'label')
      emitter.frame.gotos.set(statement.label, `{${position}=${index + 1};continue ${loopLabel}}`);
  });
  const emitLabel = (statement: Statement) =>
    statement.kind === 'label' ? `case ${body.indexOf(statement) + 1}:` : undefined;
  const { prologue, cases } = emitCases(emitter, body, emitLabel);
  return `${prologue}${position}=0;${loopLabel}:for(;;){${emitFuelCheck(emitter, '1', line)}switch(${position}){case 0:${cases}}break}`;
}

function emitTry(emitter: Emitter, { body, handlers }: StatementOf<'try'>): string {
  const caught = emitter.createLocal();
  const branches = handlers.map(({ caughtType, thrown, body: handlerBody }) => {
    const test = `exceptions.matches(${caught},${emitter.defineConstant(caughtType?.key)})`;
    const binding = emitVariableInitialization(emitter, thrown, `${caught}.value`);
    const release =
      caughtType && needsDestructor(caughtType)
        ? emitDestruction(caughtType, `${caught}.value`)
        : '';
    return `if(${test}){${binding};${emitStatement(emitter, handlerBody)}${release}}else `;
  });
  return `try{${emitStatement(emitter, body)}}catch(error){${caught}=error;${branches.join('')}throw error}`;
}

/** An `else if` chain becomes a flat list, because the host's parser limits nesting more than ours. */
function emitIf(emitter: Emitter, first: StatementOf<'if'>): string {
  const branches: { test: string; body: string }[] = [];
  let rest: Statement | undefined = first;
  while (rest?.kind === 'if') {
    branches.push({
      test: emitTest(emitter, rest.condition),
      body: emitStatement(emitter, rest.whenTrue),
    });
    const next: Statement | undefined = rest.whenFalse;
    rest =
      next?.kind === 'block' && next.body.length === 1 && next.body[0].kind === 'if'
        ? next.body[0]
        : next;
  }
  const otherwise = rest ? emitStatement(emitter, rest) : '';
  if (branches.length === 1)
    return `if(${branches[0].test}){${branches[0].body}}${otherwise && `else{${otherwise}}`}`;
  const label = emitter.createName('l');
  return `${label}:{${branches.map(({ test, body }) => `if(${test}){${body}break ${label}}`).join('')}${otherwise}}`;
}

function emitReturn(emitter: Emitter, statement: StatementOf<'return'>): string {
  const { value, line, isSynthetic } = statement;
  const emitCode = () => {
    const code = value ? emitter.emitFullExpression(() => emitter.emitOwned(value)) : 'undefined';
    return `return ${emitProbedValue(emitter, code, line, isSynthetic)}`;
  };
  return emitSimpleStatement(emitter, { ...statement, isSynthetic: true }, emitCode);
}

export function emitStatement(emitter: Emitter, statement: Statement): string {
  const { frame } = emitter;
  const emitJump = (code: string | undefined) =>
    `${emitSimpleStatement(emitter, statement, () => '')}${code};`;
  switch (statement.kind) {
    case 'expression':
      return emitSimpleStatement(emitter, statement, () =>
        emitter.emitFullExpression(() => emitter.emitEffect(statement.value))
      );
    case 'declaration':
      return emitDeclaration(emitter, statement);
    case 'block': {
      const { body, line } = statement;
      const hasLabel = body.some(({ kind }) => kind === 'label');
      return emitScope(emitter, body, () =>
        hasLabel ? emitLabelledBlock(emitter, body, line) : emitStatements(emitter, body)
      );
    }
    case 'if':
      return emitIf(emitter, statement);
    case 'loop':
      return emitLoop(emitter, statement);
    case 'switch':
      return emitScope(emitter, statement.body, () => emitSwitch(emitter, statement));
    case 'try':
      return emitTry(emitter, statement);
    case 'return':
      return emitReturn(emitter, statement);
    case 'break':
      return emitJump(`break ${frame.jumpTargets.breakLabel}`);
    case 'continue':
      return emitJump(`continue ${frame.jumpTargets.continueLabel}`);
    case 'goto':
      return emitJump(frame.gotos.get(statement.label));
    default:
      return '';
  }
}
