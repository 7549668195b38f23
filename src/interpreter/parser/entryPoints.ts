import type { DeclarationNode, ExpressionNode, NameNode, TypeNode } from './ast';
import type { DeclarationContext } from './declarations';
import type { NameMode } from './typeSpecifiers';

/**
 * The functions through which the parser's modules recurse into each other. Importing them would
 * form a cycle, so `createParser` binds each as a method. Each is documented at its definition.
 */
export type ParserEntryPoints = {
  parseDeclaration(context: DeclarationContext, className?: string): DeclarationNode;
  parseDeclarator(baseType: TypeNode, mode: NameMode): { name?: NameNode; type: TypeNode };
  parseClassSpecifier(): TypeNode;
  parseEnumSpecifier(): TypeNode;
  parseName(isMember?: boolean): NameNode;
  isAtTypeName(): boolean;
  parseUnary(): ExpressionNode;
};
