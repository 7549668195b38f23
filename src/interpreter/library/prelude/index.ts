import type { PreludeEntry } from '../tableTypes';
import { TEMPLATES_BY_HEADER } from './algorithms';
import { RANDOM_SOURCES } from './random';

const COMPARATOR_PARAMETER = ', C less)';

/** Adds the `template <…>` line for the single capital letters that the declaration uses. */
function declareTemplate(definition: string): string {
  const letters = new Set(definition.slice(0, definition.indexOf('{')).match(/\b[A-Z]\b/g));
  const parameters = [...letters].map(letter => (letter === 'N' ? 'int N' : `class ${letter}`));
  return `template <${parameters.join(', ')}> ${definition}\n`;
}

function removeComparator(definition: string): string {
  return definition
    .replace(COMPARATOR_PARAMETER, ')')
    .replace(/less\(([^,]+), ([^)]+)\)/g, '$1 < $2');
}

function listPreludeFunctions(): Map<string, PreludeEntry> {
  const functions = new Map<string, PreludeEntry>();
  for (const [header, definitions] of Object.entries(TEMPLATES_BY_HEADER)) {
    for (const definition of definitions.trim().split('\n')) {
      const name = /(\w+)\(/.exec(definition)?.[1] ?? '';
      const forms = definition.includes(COMPARATOR_PARAMETER)
        ? [removeComparator(definition), definition]
        : [definition];
      functions.set(name, {
        header,
        source: (functions.get(name)?.source ?? '') + forms.map(declareTemplate).join(''),
      });
    }
  }
  return functions;
}

export const PRELUDE_FUNCTIONS: ReadonlyMap<string, PreludeEntry> = listPreludeFunctions();

function deriveException(name: string, base: string): string {
  return `struct ${name} : ${base} { explicit ${name}(const string& text) : ${base}(text) {} };`;
}

function defineMessageException(name: string): string {
  return `class ${name} : public exception {
    string message;
  public:
    explicit ${name}(const string& text) : message(text) {}
    const char* what() const override { return message.c_str(); }
  };`;
}

const EXCEPTION_SOURCES = {
  exception: 'struct exception { virtual const char* what() const { return "std::exception"; } };',
  bad_alloc:
    'struct bad_alloc : exception { const char* what() const override { return "std::bad_alloc"; } };',
  logic_error: defineMessageException('logic_error'),
  runtime_error: defineMessageException('runtime_error'),
  invalid_argument: deriveException('invalid_argument', 'logic_error'),
  domain_error: deriveException('domain_error', 'logic_error'),
  length_error: deriveException('length_error', 'logic_error'),
  out_of_range: deriveException('out_of_range', 'logic_error'),
  range_error: deriveException('range_error', 'runtime_error'),
  overflow_error: deriveException('overflow_error', 'runtime_error'),
  underflow_error: deriveException('underflow_error', 'runtime_error'),
};

function defineFunctionObject(
  name: string,
  result: string,
  parameters: string,
  value: string
): string {
  return `template <class T> struct ${name} { ${result} operator()(${parameters}) const { return ${value}; } };`;
}

const FUNCTION_OBJECT_SOURCES = {
  negate: defineFunctionObject('negate', 'T', 'const T& a', '-a'),
  logical_not: defineFunctionObject('logical_not', 'bool', 'const T& a', '!a'),
  logical_and: defineFunctionObject('logical_and', 'bool', 'const T& a, const T& b', 'a && b'),
  logical_or: defineFunctionObject('logical_or', 'bool', 'const T& a, const T& b', 'a || b'),
};

function describeClasses(header: string, sources: Record<string, string>) {
  return Object.entries(sources).map(([name, source]) => [name, { header, source }] as const);
}

export const PRELUDE_CLASSES: ReadonlyMap<string, PreludeEntry> = new Map([
  ...describeClasses('stdexcept', EXCEPTION_SOURCES),
  ...describeClasses('function objects', FUNCTION_OBJECT_SOURCES),
  ...describeClasses('random', RANDOM_SOURCES),
]);

/** The exceptions that the runtime itself throws. */
export const RUNTIME_EXCEPTION_NAMES = [
  'out_of_range',
  'invalid_argument',
  'length_error',
  'overflow_error',
] as const;

export type RuntimeExceptionName = (typeof RUNTIME_EXCEPTION_NAMES)[number];
