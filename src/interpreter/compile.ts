import { checkProgram } from './checker/checkProgram';
import { createChecker } from './checker/createChecker';
import { messages } from './diagnostics/catalogue';
import { ProgramError, reject } from './diagnostics/programError';
import { tokenize } from './lexer/tokenize';
import { MAX_SOURCE_LENGTH } from './limits';
import type { DeclarationNode } from './parser/ast';
import { createParser, parseTranslationUnit } from './parser/parseProgram';
import { preprocess } from './preprocessor/preprocess';
import { explainError } from './repair/explainError';
import type { Deadline } from './runtime/deadline';
import type { Program } from './typedTree/symbols';
import type { Diagnostic } from './types';

/** Runs every stage up to the typed tree, adding to `warnings`. Throws a ProgramError. */
export function compile(source: string, deadline: Deadline, warnings: Diagnostic[]): Program {
  if (source.length > MAX_SOURCE_LENGTH) reject(1, messages.sourceTooLong(MAX_SOURCE_LENGTH));
  const { tokens, headers } = preprocess(tokenize(source), deadline);
  const parser = createParser(tokens);
  let declarations: DeclarationNode[] | undefined;
  try {
    declarations = parseTranslationUnit(parser);
    return checkProgram(createChecker(headers, deadline, warnings), declarations);
  } catch (error) {
    if (!(error instanceof ProgramError) || error.kind !== 'compile') throw error;
    const check = (nodes: DeclarationNode[]) =>
      checkProgram(createChecker(headers, deadline, []), nodes);
    const tokenIndex = declarations ? undefined : parser.index;
    throw explainError({ source, tokens, check }, { error, tokenIndex }, deadline);
  }
}
