import type { Token } from '../lexer/tokenize';
import type { DeclarationNode } from './ast';
import { parseClassSpecifier, parseEnumSpecifier } from './classes';
import { parseDeclaration, parseDeclarations } from './declarations';
import { parseDeclarator } from './declarators';
import type { ParserEntryPoints } from './entryPoints';
import { isAtTypeName, parseName } from './names';
import { parseUnary } from './operands';
import { ParserState, type Parser } from './parser';

export function createParser(tokens: Token[]): Parser {
  const entryPoints: ParserEntryPoints = {
    parseDeclaration: (context, className) => parseDeclaration(parser, context, className),
    parseDeclarator: (baseType, mode) => parseDeclarator(parser, baseType, mode),
    parseClassSpecifier: () => parseClassSpecifier(parser),
    parseEnumSpecifier: () => parseEnumSpecifier(parser),
    parseName: isMember => parseName(parser, isMember),
    isAtTypeName: () => isAtTypeName(parser),
    parseUnary: () => parseUnary(parser),
  };
  const parser: Parser = Object.assign(new ParserState(tokens), entryPoints);
  return parser;
}

/** program: declaration* */
export function parseTranslationUnit(parser: Parser): DeclarationNode[] {
  const declarations = parseDeclarations(parser);
  if (!parser.isAtKind('end')) parser.rejectUnexpected();
  return declarations;
}

export function parseProgram(tokens: Token[]): DeclarationNode[] {
  return parseTranslationUnit(createParser(tokens));
}
