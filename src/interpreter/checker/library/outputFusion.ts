/** Plain output in fewer library calls, each of which costs more than the formatting. */
import type { PrintfFormat } from '../../runtime/io';
import { createIntrinsic, createSequence, type Expression } from '../../typedTree/expressions';
import { CHAR, INT, TEXT } from '../../typedTree/types';
import { createText } from './conversions';

const INTEGER_WRITE = /^(\$0\.output\.writeInteger\(.*)\)$/;

function getLiteralBytes(value: Expression): string | undefined {
  if (value.kind === 'bytes') return value.bytes.split('\0')[0];
  const isCharacter = value.kind === 'constant' && value.type === CHAR;
  return isCharacter ? String.fromCharCode(Number(value.value) & 0xff) : undefined;
}

/** In `cout << number << " "`, the literal becomes an argument of the call that writes the number. */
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

/** The code for the text that `directiveText` makes of `value`, if it needs no formatting. */
function findPlainCode(directiveText: string, { type }: Expression, code: string) {
  if (directiveText === '%s') return type === TEXT ? code : undefined;
  if (type.kind !== 'integer') return undefined;
  if (directiveText === '%c') return type.size <= 4 ? `strings.fromChar(${code})` : undefined;
  const size = directiveText === '%d' ? 4 : /^%ll?d$/.test(directiveText) ? 8 : 0;
  return type.size < size || (type.size === size && type.isSigned) ? code : undefined;
}

/** Lowers a `printf` whose directives are all `%d`, `%lld`, `%c` or `%s` to one concatenation. */
export function findPlainPrint(
  format: PrintfFormat,
  values: Expression[],
  line: number
): Expression | undefined {
  if (format.arguments.length !== values.length) return undefined;
  const operands = [...values];
  let valueIndex = 0;
  const pieces = format.parts.map(part =>
    typeof part === 'string'
      ? `$${operands.push(createText(part, line)) - 1}`
      : findPlainCode(part.text, values[valueIndex], `$${valueIndex++}`)
  );
  if (pieces.includes(undefined)) return undefined;
  const isText = (index: number) => typeof format.parts[index] === 'string';
  const terms = isText(0) || isText(1) ? pieces : ['""', ...pieces];
  return createIntrinsic(`stdio.print(${terms.join('+')})`, INT, line, operands);
}
