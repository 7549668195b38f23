/** Runs on Hermes, started by checkOnHermes.ts. */
import type { CorpusProgram } from './corpus';
import { findProgramFailure } from './programFailure';

declare const HERMES_INPUT: CorpusProgram[];
declare function print(text: string): void;

print(JSON.stringify(HERMES_INPUT.map(findProgramFailure)));
