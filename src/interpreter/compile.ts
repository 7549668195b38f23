import { checkProgram } from './checker/checkProgram';
import { createChecker } from './checker/createChecker';
import { messages } from './diagnostics/catalogue';
import { reject } from './diagnostics/programError';
import { tokenize } from './lexer/tokenize';
import { MAX_SOURCE_LENGTH } from './limits';
import { parseProgram } from './parser/parseProgram';
import { preprocess } from './preprocessor/preprocess';
import type { Deadline } from './runtime/deadline';
import type { Program } from './typedTree/symbols';
import type { Diagnostic } from './types';

/** Runs every stage up to the typed tree, adding to `warnings`. Throws a ProgramError. */
export function compile(source: string, deadline: Deadline, warnings: Diagnostic[]): Program {
  if (source.length > MAX_SOURCE_LENGTH) reject(1, messages.sourceTooLong(MAX_SOURCE_LENGTH));
  const { tokens, headers } = preprocess(tokenize(source), deadline);
  return checkProgram(createChecker(headers, deadline, warnings), parseProgram(tokens));
}
