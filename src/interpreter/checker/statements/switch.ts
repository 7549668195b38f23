import { messages } from '../../diagnostics/catalogue';
import { reject } from '../../diagnostics/programError';
import type { SwitchNode } from '../../parser/ast';
import type { Constant } from '../../typedTree/expressions';
import type { Statement } from '../../typedTree/statements';
import type { Checker } from '../checker';
import { foldConversion } from '../constantFolding';
import { convertArithmetic, promoteType } from '../conversions/arithmetic';
import { toBuiltinOperand } from '../expressions/binary';
import { checkConstant } from '../expressions/expressions';
import { rejectSkippedInitialization } from './controlFlow';
import { checkHeaderValue, checkStatement, withSetup } from './statements';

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
      if (child.kind !== 'case') {
        body.push(...checkStatement(checker, child));
        continue;
      }
      const constant =
        child.value && foldConversion(checkConstant(checker, child.value), type, type);
      if (constants.has(constant))
        reject(child.line, messages.duplicateCase(String(constant ?? 'default')));
      constants.add(constant);
      rejectSkippedInitialization(body, child.line);
      body.push({ kind: 'case', line: child.line, constant });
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
