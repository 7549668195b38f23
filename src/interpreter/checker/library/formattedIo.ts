/** The `printf` and `scanf` families, with warnings for formats that do not match their arguments. */
import { messages } from '../../diagnostics/catalogue';
import { reject, rejectUnsupported } from '../../diagnostics/programError';
import type { NameNode } from '../../parser/ast';
import {
  parsePrintfFormat,
  parseScanfFormat,
  type FormatArgumentType,
  type PrintfFormat,
  type ScanfFormat,
} from '../../runtime/io';
import {
  createConstant,
  createIntrinsic,
  createPureIntrinsic,
  createSequence,
  type Expression,
} from '../../typedTree/expressions';
import {
  getIntegerType,
  getLeafType,
  isArithmetic,
  isCharacterType,
  isIntegral,
} from '../../typedTree/typeQueries';
import {
  BOOL,
  CHAR,
  createPointerType,
  DOUBLE,
  INT,
  LONG,
  OPAQUE,
  TEXT,
  UNSIGNED_INT,
  UNSIGNED_LONG,
  VOID,
  type Type,
} from '../../typedTree/types';
import type { Checker } from '../checker';
import { convertArithmetic, promoteType } from '../conversions/arithmetic';
import { convertTo } from '../conversions/implicit';
import { bindOnce, createConditional, createDereference, reinterpret, toValue } from '../values';
import { isCString } from './conversions';
import { findPlainPrint } from './outputFusion';
import { bindScanTargets } from './scanTargets';
import type { SpecialForm } from './specialForms';
import { resolveTypeWord } from './typeWords';

type Format = {
  arguments: { directiveText: string; type: FormatArgumentType }[];
  invalidDirectives: string[];
};

/** The parameters that come before the format. */
const LEADING_WORDS: Record<string, string[]> = {
  printf: [],
  fprintf: ['FILE*'],
  sprintf: ['char*'],
  snprintf: ['char*', 'index'],
  scanf: [],
  fscanf: ['FILE*'],
  sscanf: ['text'],
};

function splitArguments(checker: Checker, { identifier, line }: NameNode, values: Expression[]) {
  const words = LEADING_WORDS[identifier];
  if (values.length <= words.length)
    reject(line, messages.wrongArgumentCount(identifier, words.length + 1, values.length));
  const leading = words.map((word, index) =>
    convertTo(checker, values[index], resolveTypeWord(checker, word, { line }))
  );
  const formatValue = values[words.length];
  if (!isCString(formatValue))
    reject(
      line,
      messages.wrongArgumentType(identifier, words.length + 1, 'const char*', formatValue.type.name)
    );
  return {
    leading,
    format: convertTo(checker, formatValue, TEXT),
    rest: values.slice(words.length + 1),
  };
}

function matchesDirective(type: Type, expected: FormatArgumentType): boolean {
  if (expected.kind === 'float')
    return type.kind === 'float' && type.size * 8 === expected.bitCount;
  if (expected.kind === 'integer')
    return isIntegral(type) && getIntegerType(type).size * 8 === expected.bitCount;
  return expected.kind === 'pointer' ? type.kind === 'pointer' : isCharacterType(type);
}

function matchesPrintfDirective(value: Expression, expected: FormatArgumentType): boolean {
  const { type } = value;
  if (expected.kind === 'string') return isCString(value);
  if (expected.kind === 'char' || (expected.kind === 'integer' && expected.bitCount < 32))
    return isIntegral(type);
  if (type.kind === 'float' && type.size < 8) return matchesDirective(DOUBLE, expected);
  return matchesDirective(isArithmetic(type) ? promoteType(type) : type, expected);
}

function warnAboutFormat(
  checker: Checker,
  format: Format,
  values: Expression[],
  line: number,
  matches: typeof matchesPrintfDirective
) {
  for (const directive of format.invalidDirectives)
    checker.warn(line, messages.invalidDirective(directive));
  if (format.arguments.length !== values.length)
    checker.warn(line, messages.formatCount(format.arguments.length, values.length));
  format.arguments.slice(0, values.length).forEach(({ directiveText, type }, index) => {
    const { type: actualType } = values[index];
    const shownType =
      matches === matchesPrintfDirective || actualType.kind !== 'pointer'
        ? actualType
        : actualType.target;
    if (!matches(values[index], type))
      checker.warn(line, messages.formatMismatch(directiveText, shownType.name));
  });
}

function toPrintfArgument(
  checker: Checker,
  value: Expression,
  expected: PrintfFormat['arguments'][number] | undefined
): Expression {
  const { type, line } = value;
  if (type === VOID) reject(line, messages.voidValue());
  if (isCString(value) && (!expected || expected.type.kind === 'string')) {
    // With a precision, as in `%.3s`, the array needs no terminator.
    const precision = expected?.precision;
    return typeof precision === 'number' && precision >= 0
      ? createPureIntrinsic(`cstrings.readPrefix($0,${precision},$line)`, TEXT, line, [value])
      : convertTo(checker, value, TEXT);
  }
  if (type.kind === 'pointer')
    return createPureIntrinsic('pointers.getAddress($0,1)', LONG, line, [value]);
  if (isArithmetic(type) || type.kind === 'enum') return value;
  return createIntrinsic('fail.formatArgument($line)', OPAQUE, line, []);
}

/** Builds `[$first, …]`. */
function listOperands(first: number, count: number): string {
  return `[${Array.from({ length: count }, (_, index) => `$${first + index}`).join()}]`;
}

export const lowerPrintf: SpecialForm = (checker, values, line, name) => {
  const { leading, format, rest } = splitArguments(checker, name, values);
  const parsed = format.kind === 'bytes' ? parsePrintfFormat(format.bytes) : undefined;
  if (parsed?.invalidDirectives.includes('%n')) rejectUnsupported(line, '`%n` in `printf`');
  const printed = rest.map(value => toValue(checker, value));
  if (parsed) warnAboutFormat(checker, parsed, printed, line, matchesPrintfDirective);
  const converted = printed.map((value, index) =>
    toPrintfArgument(checker, value, parsed?.arguments[index])
  );
  const plainPrint =
    name.identifier === 'printf' && parsed && findPlainPrint(parsed, converted, line);
  if (plainPrint) return plainPrint;
  const fixedOperands = listOperands(0, leading.length + 1).slice(1, -1);
  const code = `stdio.${name.identifier}(${fixedOperands},${listOperands(leading.length + 1, rest.length)},$line)`;
  return createIntrinsic(code, INT, line, [...leading, format, ...converted]);
};

/** `&x` is stored to directly, so that `x` need not live in storage. */
function findScanTarget(checker: Checker, pointer: Expression): Expression | undefined {
  if (pointer.kind === 'address' && pointer.operands[0].type.kind !== 'array')
    return pointer.operands[0];
  const value = toValue(checker, pointer);
  if (value.type.kind !== 'pointer' || value.type.target === VOID) return undefined;
  return createDereference(reinterpret(value, createPointerType(getLeafType(value.type.target))));
}

function storeScannedValue(
  checker: Checker,
  pointer: Expression,
  read: (type: Type) => Expression,
  expected: FormatArgumentType
) {
  const { line } = pointer;
  const target = findScanTarget(checker, pointer);
  if (!target || !isArithmetic(target.type))
    return createIntrinsic('fail.scanTarget($line)', VOID, line, []);
  if (expected.kind === 'string') {
    return createIntrinsic('cstrings.write($0,$1,$line)', VOID, line, [
      toValue(checker, pointer),
      read(TEXT),
    ]);
  }
  let value = read(expected.kind === 'float' ? DOUBLE : CHAR);
  if (expected.kind === 'integer')
    value = read(
      matchesDirective(target.type, expected) &&
        getIntegerType(target.type).isSigned === expected.isSigned
        ? target.type
        : expected.isSigned
          ? LONG
          : UNSIGNED_LONG
    );
  // `%d` fills only the low half of a `long long`.
  if (
    expected.kind === 'integer' &&
    expected.bitCount === 32 &&
    target.type.kind === 'integer' &&
    target.type.size === 8
  ) {
    value = convertArithmetic(value, UNSIGNED_INT);
  }
  return checker.checkAssignment('=', target, value, line);
}

function matchesScanfDirective(pointer: Expression, expected: FormatArgumentType): boolean {
  const { type } = pointer;
  return (
    (type.kind !== 'pointer' && type.kind !== 'array') ||
    matchesDirective(getLeafType(type.kind === 'pointer' ? type.target : type), expected)
  );
}

/** A format of only `%d` and `%lld`, the usual one for large input, reads without a list of results. */
function lowerIntegerScan(
  checker: Checker,
  format: ScanfFormat,
  pointers: Expression[],
  line: number
): Expression | undefined {
  const bitCounts = format.directives.map(item =>
    item.kind === 'conversion' ? item.plainBitCount : 0
  );
  if (bitCounts.includes(0)) return undefined;
  const scanFrom = (index: number): Expression => {
    const count = createConstant(index, INT, line);
    if (index === pointers.length) return count;
    const effects: Expression[] = [];
    const scan = createIntrinsic(`stdio.scanInteger(${bitCounts[index]},$line)`, OPAQUE, line, []);
    const value = bindOnce(checker, scan, effects);
    const read = (type: Type) => createPureIntrinsic('$0', type, line, [value]);
    const store = storeScannedValue(checker, pointers[index], read, format.arguments[index].type);
    const isRead = createPureIntrinsic('($0!==undefined)', BOOL, line, [value]);
    const failure =
      index > 0 ? count : createPureIntrinsic('stdio.lastScan.returnValue', INT, line, []);
    const rest = createSequence([store], scanFrom(index + 1));
    return createSequence(effects, createConditional(isRead, rest, failure));
  };
  return scanFrom(0);
}

export const lowerScanf: SpecialForm = (checker, values, line, name) => {
  const { leading, format, rest } = splitArguments(checker, name, values);
  if (format.kind !== 'bytes')
    return rejectUnsupported(line, `\`${name.identifier}\` with a format in a variable`);
  const parsed = parseScanfFormat(format.bytes);
  if (parsed.arguments.some(({ directiveText }) => /[2-9]\d*c$|1\d+c$/.test(directiveText)))
    rejectUnsupported(line, '`%c` with a width');
  if (rest.some(({ type }) => isArithmetic(type)))
    checker.warn(line, messages.scanfWithoutAddress());
  warnAboutFormat(checker, parsed, rest, line, matchesScanfDirective);
  const effects: Expression[] = [];
  const pointers = bindScanTargets(checker, rest, effects);
  const isPlain = name.identifier === 'scanf' && rest.length === parsed.directives.length;
  const plainScan = isPlain && lowerIntegerScan(checker, parsed, pointers, line);
  if (plainScan) return createSequence(effects, plainScan);
  const operands = [...leading, format];
  const code = `stdio.${name.identifier}(${listOperands(0, operands.length).slice(1, -1)},$line)`;
  const result = bindOnce(checker, createIntrinsic(code, OPAQUE, line, operands), effects);
  pointers.slice(0, parsed.arguments.length).forEach((pointer, index) => {
    const isRead = createPureIntrinsic(`($0.values.length>${index})`, BOOL, line, [result]);
    const read = (type: Type) => createPureIntrinsic(`$0.values[${index}]`, type, line, [result]);
    const store = storeScannedValue(checker, pointer, read, parsed.arguments[index].type);
    effects.push(
      createConditional(
        isRead,
        createSequence([store], createConstant(0, VOID, line)),
        createConstant(0, VOID, line)
      )
    );
  });
  return createSequence(effects, createPureIntrinsic('$0.returnValue', INT, line, [result]));
};
