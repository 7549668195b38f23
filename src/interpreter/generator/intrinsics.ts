/** Expands the code templates of the library table. */
import { rejectUnsupported } from '../diagnostics/programError';
import type { Expression, ExpressionOf } from '../typedTree/expressions';
import { isObjectType } from '../typedTree/typeQueries';
import { orderArguments } from './calls';
import { isRepeatable, joinCode, type Emitter } from './emitter';
import { createLocation, emitLocation, type Location } from './locations';
import { addStreamFastPath } from './optimizations/inlineStreams';

export type Intrinsic = ExpressionOf<'intrinsic'>;

const PLACEHOLDER = /\$(\d+|line|name|t)\b/g;

function countUses(code: string, operandCount: number): number[] {
  const counts = new Array<number>(operandCount).fill(0);
  for (const placeholder of code.match(/\$\d+/g) ?? []) counts[Number(placeholder.slice(1))]++;
  return counts;
}

/** What an error message calls the container, such as `grid[…]`. Empty if it has no name. */
function describeContainer(container: Expression): string {
  if (container.kind === 'variable') return container.variable.name;
  if (container.kind === 'field') return container.field.name;
  const isElement =
    container.kind === 'element' ||
    (container.kind === 'intrinsic' && container.template.subscriptOf);
  const outer = isElement ? describeContainer(container.operands[0]) : '';
  return outer && `${outer}[…]`;
}

/** Fills in `templates`, having stored in `setup` each operand that they cannot simply repeat. */
function expandTemplates(
  emitter: Emitter,
  intrinsic: Intrinsic,
  templates: readonly string[],
  setup: string[],
  isReused = false
): string[] {
  const { operands, locationIndices = [], template, line } = intrinsic;
  const text = templates.join();
  const useCounts = countUses(text, operands.length);
  const fastUseCounts = text.includes('??')
    ? countUses(text.slice(0, text.indexOf('??')), operands.length)
    : useCounts;
  const emitOperand = template.keepsOperands ? emitter.emitOwned : emitter.emitValue;
  const unordered = operands.map((operand, index) =>
    locationIndices.includes(index)
      ? emitLocation(emitter, operand, setup, true).write
      : emitOperand(operand)
  );
  const hasReceiver = operands.length > 0 && isObjectType(operands[0].type);
  const isReadLast = ({ isLvalue, hasSideEffects }: Expression) =>
    template.selectsSecondIf && isLvalue && !hasSideEffects;
  const isOrdered = (index: number) =>
    !locationIndices.includes(index) &&
    !isReadLast(operands[index]) &&
    (operands.length > 1 || useCounts[index] !== 1);
  const codes = orderArguments(emitter, operands, unordered, setup, hasReceiver, isOrdered).map(
    (code, index) => {
      if (locationIndices.includes(index) || (useCounts[index] <= 1 && !isReused)) return code;
      return fastUseCounts[index] <= 1 && !isReused && isRepeatable(code, operands[index])
        ? code
        : emitter.reuse(code, setup);
    }
  );
  const temporary = text.includes('$t') ? emitter.createTemporary() : '';
  emitter.frame.callsRuntime ||= !intrinsic.isPure || isObjectType(intrinsic.type);
  const fill = (_: string, name: string) => {
    if (name === 'name') return emitter.emitErrorArgument(describeContainer(operands[0]));
    return name === 'line' ? String(line) : name === 't' ? temporary : codes[Number(name)];
  };
  return templates.map(code => code.replace(PLACEHOLDER, fill));
}

export function emitIntrinsic(emitter: Emitter, intrinsic: Intrinsic): string {
  const { code: plainTemplate, property } = intrinsic.template;
  const isInLoop = emitter.frame.jumpTargets.continueLabel !== undefined && !emitter.traceMap;
  const template = isInLoop ? addStreamFastPath(plainTemplate) : plainTemplate;
  const setup: string[] = [];
  const [code] = expandTemplates(emitter, intrinsic, [template], setup);
  const result = joinCode(setup, template.startsWith('new ') ? `(${code})` : code);
  return property ? `${result}.${property}` : result;
}

export function emitIntrinsicLocation(
  emitter: Emitter,
  intrinsic: Intrinsic,
  setup: string[]
): Location {
  const { code, slot, property } = intrinsic.template;
  if (property)
    return createLocation(
      `${emitter.reuse(expandTemplates(emitter, intrinsic, [code], setup)[0], setup)}.${property}`
    );
  if (!slot) return rejectUnsupported(intrinsic.line, 'assigning to this expression');
  const [storage, index] = expandTemplates(emitter, intrinsic, slot, setup, true);
  return createLocation(`${storage}[${index}]`);
}

/** Returns the storage and index for a pointer to the result, unless it is an object outside any array. */
export function emitIntrinsicSlot(
  emitter: Emitter,
  intrinsic: Intrinsic,
  setup: string[]
): [string, string] | undefined {
  const { code, slot, lastingSlot = slot, property } = intrinsic.template;
  if (property && !isObjectType(intrinsic.type))
    return [expandTemplates(emitter, intrinsic, [code], setup)[0], `"${property}"`];
  if (!lastingSlot) return undefined;
  const [storage, index] = expandTemplates(emitter, intrinsic, lastingSlot, setup, true);
  return [storage, index];
}
