/**
 * A compiler stops where the program stops making sense, which is often not where the mistake is.
 * This stage tries likely edits near the error, and reports the one that gets past it.
 */
import { ProgramError } from '../diagnostics/programError';
import type { Token } from '../lexer/tokenize';
import type { DeclarationNode } from '../parser/ast';
import { createParser, parseTranslationUnit } from '../parser/parseProgram';
import type { Deadline } from '../runtime/deadline';
import { listSyntaxRepairs, listTypeErrorRepairs } from './candidates';
import type { Repair } from './repair';

export type FailedProgram = {
  source: string;
  tokens: Token[];
  /** Runs the checker from a clean state. Throws a ProgramError. */
  check: (declarations: DeclarationNode[]) => void;
};

/** `tokenIndex` is where the parser stopped, and is absent for an error of the checker. */
export type Failure = { error: ProgramError; tokenIndex?: number };

/** Bounds the search to about a third of a second on Hermes, in tokens parsed. */
const WORK_BUDGET = 60_000;
/** Checking a token costs about as much as parsing this many. */
const CHECK_COST = 6;

/** An error within this many lines of the first is probably the same mistake. */
const MIN_LINE_GAP = 2;

class RepairSearch {
  private remainingWork = WORK_BUDGET;

  constructor(
    private readonly program: FailedProgram,
    private readonly deadline: Deadline
  ) {}

  /** Compiles `tokens`, and returns undefined if they have no error. */
  private findFailure(tokens: Token[]): Failure | undefined {
    const parser = createParser(tokens);
    let isParsed = false;
    try {
      const declarations = parseTranslationUnit(parser);
      isParsed = true;
      this.remainingWork -= tokens.length * CHECK_COST;
      this.program.check(declarations);
      return undefined;
    } catch (error) {
      const isSourceError =
        error instanceof ProgramError && /^(compile|unsupported)$/.test(error.kind);
      if (!isSourceError) throw error;
      return { error, tokenIndex: isParsed ? undefined : parser.index };
    } finally {
      this.remainingWork -= parser.index;
    }
  }

  /**
   * Returns the first repair that leaves no error. Failing that, the program has several mistakes,
   * and the first repair that gets furthest wins.
   */
  findBestRepair(repairs: Repair[], original: Failure): Repair | undefined {
    let best: { repair: Repair; progress: number } | undefined;
    for (const repair of repairs) {
      if (this.remainingWork < 0) break;
      this.deadline.poll(repair.line);
      const tokens = repair.apply();
      const failure = this.findFailure(tokens);
      if (!failure) return repair;
      const progress = this.measureProgress(failure, original, repair, tokens.length);
      if (progress > (best?.progress ?? 0)) best = { repair, progress };
    }
    return best?.repair;
  }

  /** Counts the original tokens before `failure`, or 0 unless it is a separate mistake. */
  private measureProgress(
    { error, tokenIndex }: Failure,
    original: Failure,
    repair: Repair,
    repairedLength: number
  ): number {
    // An edit that only moves a type error elsewhere proves nothing.
    if (original.tokenIndex === undefined) return 0;
    const { tokens } = this.program;
    const stopLine = (tokens[original.tokenIndex] ?? tokens[tokens.length - 1]).line;
    if (tokenIndex === undefined) {
      return error.line === repair.line || error.line === stopLine ? 0 : tokens.length + 1;
    }
    const isSeparate = error.line > Math.max(stopLine, repair.line) + MIN_LINE_GAP;
    return isSeparate ? tokenIndex - (repairedLength - tokens.length) : 0;
  }
}

/** Returns a more exact error than that of `failure`, or the same one. */
export function explainError(
  program: FailedProgram,
  failure: Failure,
  deadline: Deadline
): ProgramError {
  const { error, tokenIndex } = failure;
  const repairs =
    tokenIndex === undefined
      ? listTypeErrorRepairs(program.tokens, error.line)
      : listSyntaxRepairs(program.tokens, tokenIndex, program.source);
  try {
    const repair = new RepairSearch(program, deadline).findBestRepair(repairs, failure);
    return repair ? new ProgramError('compile', repair.line, repair.details) : error;
  } catch (thrown) {
    // The original error is still true when the search runs out of time.
    if (thrown instanceof ProgramError && thrown.kind === 'timeLimit') return error;
    throw thrown;
  }
}
