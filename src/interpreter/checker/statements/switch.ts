import { messages } from '../../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../../diagnostics/programError';
import { findNearestName } from '../../diagnostics/spelling';
import type { StatementNode, SwitchNode } from '../../parser/ast';
import type { Constant } from '../../typedTree/expressions';
import type { Statement } from '../../typedTree/statements';
import type { Type } from '../../typedTree/types';
import type { Checker } from '../checker';
import { foldConversion } from '../constantFolding';
import { convertArithmetic, promoteType } from '../conversions/arithmetic';
import { toBuiltinOperand } from '../expressions/binary';
import { rejectSkippedInitialization } from './controlFlow';
import { checkHeaderValue, withSetup } from './substatements';

const MAX_CASE_RANGE_LENGTH = 1000;

function isMistypedCase(label: string): boolean {
  return label.startsWith('case') || findNearestName(label, ['default']) !== undefined;
}

/** Undefined stands for `default`. */
function listCaseConstants(
  checker: Checker,
  { value, lastValue, line }: StatementNode & { kind: 'case' },
  type: Type
): (Constant | undefined)[] {
  if (!value) return [undefined];
  const first = foldConversion(checker.checkConstant(value), type, type);
  if (!lastValue) return [first];
  const length = Number(checker.checkConstant(lastValue)) - Number(first) + 1;
  if (length > MAX_CASE_RANGE_LENGTH || typeof first === 'bigint')
    rejectUnsupported(line, 'a `case` with such a wide range');
  return Array.from({ length }, (_, offset) => first + offset);
}

export function checkSwitch(checker: Checker, node: SwitchNode): Statement {
  const setup: Statement[] = [];
  const operand = toBuiltinOperand(checker, checkHeaderValue(checker, node.value, setup));
  if (operand.type.kind !== 'integer' && operand.type.kind !== 'enum')
    reject(node.line, messages.switchType(operand.type.name));
  const type = promoteType(operand.type);
  const constants = new Set<Constant | undefined>();
  const body: Statement[] = [];
  checker.context.switchDepth++;
  checker.unassignedReads.checkBranch(() => {
    for (const child of node.body.body) {
      if (child.kind === 'label' && isMistypedCase(child.label))
        checker.warn(child.line, messages.labelInSwitch(child.label));
      if (child.kind !== 'case') {
        body.push(...checker.checkStatement(child));
        continue;
      }
      rejectSkippedInitialization(body, child.line);
      for (const constant of listCaseConstants(checker, child, type)) {
        if (constants.has(constant))
          reject(child.line, messages.duplicateCase(String(constant ?? 'default')));
        constants.add(constant);
        body.push({ kind: 'case', line: child.line, constant });
      }
    }
  });
  checker.context.switchDepth--;
  return withSetup(setup, {
    kind: 'switch',
    line: node.line,
    value: convertArithmetic(operand, type),
    body,
  });
}
