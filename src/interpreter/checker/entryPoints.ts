import type {
  DeclarationNode,
  ExpressionNode,
  MemberInitializerNode,
  NameNode,
  StatementNode,
  TemplateArgumentNode,
  TypeNode,
} from '../parser/ast';
import type { Constant, Expression } from '../typedTree/expressions';
import type { Statement } from '../typedTree/statements';
import type { ClassType, Field, FunctionSymbol, Variable } from '../typedTree/symbols';
import type { ArrayType, FunctionType, LibraryType, QualifiedType, Type } from '../typedTree/types';
import type { InstantiableCandidate } from './calls/templates';
import type { ConstructionStyle } from './conversions/construction';
import type { Conversion } from './conversions/ranks';
import type { LibraryTypeOptions } from './library/types';
import type { FunctionSet, FunctionTemplate } from './scope';

/**
 * The functions through which the checker's modules recurse into each other. Importing them would
 * form a cycle, so `createChecker` binds each as a method. Each is documented at its definition.
 */
export type CheckerEntryPoints = {
  checkDeclarations(nodes: DeclarationNode[]): Statement[];
  initializeMembers(symbol: FunctionSymbol, initializers: MemberInitializerNode[]): Statement[];
  checkFieldDefault(owner: ClassType, field: Field, line: number, isZeroed: boolean): Expression;
  resolveType(node: TypeNode, autoType?: Type): QualifiedType;
  resolveTypeName(name: NameNode): QualifiedType;
  defineBaseType(node: TypeNode): void;
  checkStatement(node: StatementNode): Statement[];
  checkStatements(nodes: StatementNode[]): Statement[];
  checkExpression(node: ExpressionNode): Expression;
  checkExpressions(nodes: ExpressionNode[]): Expression[];
  checkConstant(node: ExpressionNode): Constant;
  checkAssignment(
    operator: string,
    target: Expression,
    source: Expression,
    line: number
  ): Expression;
  checkVariableUse(variable: Variable, line: number): Expression;
  applyBinary(operator: string, left: Expression, right: Expression, line: number): Expression;
  callNamedFunction(
    name: NameNode,
    functions: FunctionSet,
    values: Expression[],
    line: number
  ): Expression;
  callValue(callable: Expression, values: Expression[], line: number): Expression;
  listTemplateCandidates(
    templates: FunctionTemplate[],
    values: Expression[],
    explicitArguments: TemplateArgumentNode[]
  ): InstantiableCandidate[];
  construct(type: Type, values: Expression[], line: number): Expression;
  findConstruction(
    type: Type,
    values: Expression[],
    line: number,
    style: ConstructionStyle
  ): Conversion | undefined;
  findAggregateInitialization(
    type: ArrayType | ClassType,
    list: Expression
  ): Conversion | undefined;
  findConversionOperator(
    object: Expression,
    to: Type,
    allowsExplicit: boolean
  ): Conversion | undefined;
  findFunctionConversion(value: Expression, to: FunctionType): Conversion | undefined;
  getLibraryType(
    className: string,
    typeArguments: Type[],
    line: number,
    options?: LibraryTypeOptions
  ): LibraryType;
  applyLibraryFunction(name: NameNode, values: Expression[], line: number): Expression;
  findLibraryConstruction(
    type: LibraryType,
    items: Expression[],
    line: number,
    list: Expression | undefined,
    style: ConstructionStyle
  ): Conversion | undefined;
  findTupleConversion(value: Expression, to: ClassType): Conversion | undefined;
};
