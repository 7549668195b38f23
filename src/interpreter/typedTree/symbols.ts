import type { Access, ExpressionNode } from '../parser/ast';
import type { Constant, Expression } from './expressions';
import type { Statement } from './statements';
import type { IntegerType, QualifiedType, Type } from './types';

export type Variable = QualifiedType & {
  id: number;
  /** Empty for a variable that the checker introduced. */
  name: string;
  /** Absent for a variable with static storage. */
  owner?: FunctionSymbol;
  /** Replaces each read of a `const` variable with a constant initializer. */
  constant?: Constant;
  /** Set by any `&` or reference. g++ then keeps it in memory, which changes when it is read. */
  isAddressTaken: boolean;
  /** Set by the generator when a pointer to it remains in the tree, so that it must live in storage. */
  hasPointer?: boolean;
  /** Set when a lambda refers to it, and so may change it during any call. */
  isCaptured: boolean;
  /** Set when the function's result takes over the object, which is then not destroyed. */
  isReturned: boolean;
};

export type FunctionSymbol = {
  id: number;
  name: string;
  line: number;
  role: 'ordinary' | 'constructor' | 'destructor' | 'lambda';
  result: QualifiedType;
  parameterTypes: QualifiedType[];
  parameters: Variable[];
  /** The object of a non-static member function, passed before the parameters. */
  self?: Variable;
  ownerClass?: ClassType;
  isStatic: boolean;
  isConst: boolean;
  /** Shared by a virtual function and its overriders. */
  virtualSlot?: number;
  /** True for library code and other code that the learner did not write. */
  isSynthetic: boolean;
  /** Set when a function pointer or `std::function` may hold it. */
  isAddressTaken: boolean;
  body?: Statement;
};

export type Field = QualifiedType & {
  name: string;
  /** The JavaScript property that holds it. */
  property: string;
  access: Access;
  isMutable: boolean;
  defaultValues?: ExpressionNode[];
};

type NamedType<Kind> = { kind: Kind; name: string; key: string };

export type ClassType = NamedType<'class'> & {
  id: number;
  /** `pair` and `tuple` are classes whose operations the checker provides. */
  tupleKind?: 'pair' | 'tuple';
  /** Present in an instance of a class template. */
  templateArguments?: (Type | number | undefined)[];
  isComplete: boolean;
  size: number;
  alignment: number;
  bases: ClassType[];
  /** How each of `bases` is inherited. */
  baseAccesses: Access[];
  fields: Field[];
  constructors: FunctionSymbol[];
  /** Each is absent when the implicit operation runs none of the learner's code by itself. */
  defaultConstructor?: FunctionSymbol;
  copyConstructor?: FunctionSymbol;
  copyAssignment?: FunctionSymbol;
  destructor?: FunctionSymbol;
  /** The final overrider for each virtual slot. */
  virtualFunctions: Map<number, FunctionSymbol>;
};

export type EnumType = NamedType<'enum'> & {
  isScoped: boolean;
  underlying: IntegerType;
  enumerators: { name: string; value: Constant }[];
};

export type ClosureType = NamedType<'closure'> & {
  /** One function, or for a lambda with `auto` parameters, one for each set of argument types. */
  instances: FunctionSymbol[];
  /** The lambda's own copies of the variables that it captures by value. */
  captures: { variable: Variable; value: Expression }[];
  isMutable: boolean;
  /** The default values of the parameters after the first `givenCount`. */
  listDefaultValues: (givenCount: number) => Expression[];
  selectInstance: (values: Expression[], line: number) => FunctionSymbol;
};

export type Program = {
  /** Every function with a body, except lambdas, which their expressions hold. */
  functions: FunctionSymbol[];
  staticVariables: Variable[];
  /** Initializes the global variables, then calls `main`. */
  entry: FunctionSymbol;
};
