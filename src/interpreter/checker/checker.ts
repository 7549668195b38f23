import type { Message } from '../diagnostics/programError';
import { MAX_WARNING_COUNT } from '../limits';
import type { LambdaNode, TypeNode } from '../parser/ast';
import type { Deadline } from '../runtime/deadline';
import type { Statement, StatementOf } from '../typedTree/statements';
import type { ClassType, ClosureType, FunctionSymbol, Variable } from '../typedTree/symbols';
import { byValue, VOID, type QualifiedType, type Type } from '../typedTree/types';
import type { Diagnostic } from '../types';
import type { CheckerEntryPoints } from './entryPoints';
import { Scope, type FunctionSet, type Overload } from './scope';
import { UnassignedReads } from './unassignedReads';

export type LambdaContext = {
  node: Pick<LambdaNode, 'defaultCapture' | 'captures'>;
  closure: ClosureType;
  enclosing: FunctionContext;
  /** The lambda's copy of each variable that it captures by value. */
  copies: Map<Variable, Variable>;
};

/** The state of checking one function body. */
export type FunctionContext = {
  symbol: FunctionSymbol;
  lambda?: LambdaContext;
  returns: StatementOf<'return'>[];
  loopDepth: number;
  switchDepth: number;
};

export type ClassDetails = {
  scope: Scope;
  constructors: Overload[];
  friendNames: Set<string>;
  /** True when `{a, b}` initializes the fields directly. */
  isAggregate: boolean;
  isAbstract: boolean;
};

/** A result type that the function's first `return` will decide. */
export const UNDEDUCED: QualifiedType = byValue({ ...VOID, name: 'auto', key: 'auto' });

/** The state that all checking functions share. */
export class CheckerState {
  readonly globalScope = new Scope();
  /** Holds the library classes that are written in C++. */
  readonly libraryScope = new Scope();
  scope = this.globalScope;
  readonly functions: FunctionSymbol[] = [];
  readonly staticVariables: Variable[] = [];
  readonly classDetails = new Map<ClassType, ClassDetails>();
  readonly enumScopes = new Map<Type, Scope>();
  /** The type that each struct or enum definition last produced. */
  readonly definedTypes = new Map<TypeNode, Type>();
  /** Library and tuple types by key, so that each exists once. */
  readonly internedTypes = new Map<string, Type>();
  readonly libraryTemplates = new Map<string, FunctionSet>();
  /** The names of variables whose scope has ended, for a better message than "undeclared". */
  readonly expiredNames = new Set<string>();
  /** Static variables that are declared but not yet defined. */
  readonly undefinedVariables = new Set<Variable>();
  /** The types that a `void*` may point to. */
  readonly erasedTypes = new Set<Type>();
  readonly pureFunctions = new Set<FunctionSymbol>();
  /** Initializes the constants that are defined inside classes, before any global variable. */
  readonly staticMemberDeclarations: Statement[] = [];
  /** Checks that need the whole program, such as whether a called function has a body. */
  readonly finalChecks: (() => void)[] = [];
  /** Checks a template's body that is needed only if it is used, or that comes later. */
  readonly lazyBodies = new Map<FunctionSymbol, () => void>();
  /** The functions that were used before they had a body. */
  readonly requestedBodies: FunctionSymbol[] = [];
  /** Member function bodies, which are checked once the outermost class is complete. */
  deferredBodies?: (() => void)[];
  /** Evaluates the lengths of the variable-length arrays in the declaration being checked. */
  lengthDeclarations?: Statement[];
  instantiationDepth = 0;
  readonly unassignedReads = new UnassignedReads(this);
  private lastId = 0;
  readonly entry = this.createFunction('', 1, byValue(VOID), []);
  context = createFunctionContext(this.entry);

  constructor(
    readonly headers: ReadonlySet<string>,
    readonly deadline: Deadline,
    private readonly warnings: Diagnostic[]
  ) {}

  createId(): number {
    return ++this.lastId;
  }

  /** The function starts as synthetic; declaring it from the learner's source clears that. */
  createFunction(
    name: string,
    line: number,
    result: QualifiedType,
    parameterTypes: QualifiedType[]
  ) {
    const symbol: FunctionSymbol = {
      id: this.createId(),
      name,
      line,
      role: 'ordinary',
      result,
      parameterTypes,
      parameters: [],
      isStatic: true,
      isConst: false,
      isSynthetic: true,
      isAddressTaken: false,
    };
    return symbol;
  }

  /** Creates a local variable of the current function. */
  createVariable(name: string, { type, isConst, isReference }: QualifiedType): Variable {
    return {
      id: this.createId(),
      name,
      type,
      isConst,
      isReference,
      owner: this.context.symbol,
      isAddressTaken: false,
      isCaptured: false,
      isReturned: false,
    };
  }

  getClassDetails(type: ClassType): ClassDetails {
    const details = this.classDetails.get(type);
    if (!details) throw new Error(`class ${type.name} has no details`);
    return details;
  }

  checkInScope<Result>(scope: Scope, check: () => Result): Result {
    const enclosingScope = this.scope;
    this.scope = scope;
    const result = check();
    this.scope = enclosingScope;
    return result;
  }

  checkInNewScope<Result>(check: () => Result): Result {
    const scope = new Scope(this.scope);
    const result = this.checkInScope(scope, check);
    scope.entities.forEach((_, name) => this.expiredNames.add(name));
    return result;
  }

  checkInContext<Result>(context: FunctionContext, check: () => Result): Result {
    const { context: enclosingContext, lengthDeclarations } = this;
    this.context = context;
    this.lengthDeclarations = undefined;
    const result = check();
    this.context = enclosingContext;
    this.lengthDeclarations = lengthDeclarations;
    return result;
  }

  warn(line: number, details: Message): void {
    const isRepeated = this.warnings.some(
      warning => warning.line === line && warning.message === details.message
    );
    if (!isRepeated && this.warnings.length < MAX_WARNING_COUNT) {
      this.warnings.push({ line, ...details });
    }
  }
}

/** The first parameter of the checker's functions. */
export type Checker = CheckerState & CheckerEntryPoints;

export function createFunctionContext(
  symbol: FunctionSymbol,
  lambda?: LambdaContext
): FunctionContext {
  return { symbol, lambda, returns: [], loopDepth: 0, switchDepth: 0 };
}
