/**
 * `cout << number << " "` is the commonest output there is, and each library call costs more than
 * the formatting. So the literal becomes a further argument of the call that writes the number.
 */
import { createSequence, type Expression } from '../../typedTree/expressions';
import { CHAR } from '../../typedTree/types';
import { createText } from './conversions';

const INTEGER_WRITE = /^(\$0\.output\.writeInteger\(.*)\)$/;

function getLiteralBytes(value: Expression): string | undefined {
  if (value.kind === 'bytes') return value.bytes.split('\0')[0];
  const isCharacter = value.kind === 'constant' && value.type === CHAR;
  return isCharacter ? String.fromCharCode(Number(value.value) & 0xff) : undefined;
}

export function findFusedOutput(stream: Expression, value: Expression): Expression | undefined {
  const bytes = getLiteralBytes(value);
  if (stream.kind !== 'sequence' || bytes === undefined) return undefined;
  const [write, receiver] = stream.operands.slice(-2);
  if (write.kind !== 'intrinsic' || write.operands.length !== 2 || write.operands[0] !== receiver)
    return undefined;
  const call = INTEGER_WRITE.exec(write.template.code)?.[1];
  if (!call) return undefined;
  const operands = [...write.operands, createText(bytes, value.line)];
  const fused = { ...write, template: { code: `${call},$2)` }, operands };
  return createSequence([...stream.operands.slice(0, -2), fused], receiver);
}
