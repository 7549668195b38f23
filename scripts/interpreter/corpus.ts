/** Loads the C++ programs and diagnostic cases under tests/interpreter. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parse, stringify } from 'yaml';
import { z } from 'zod';

const TEST_DIRECTORY = path.resolve(__dirname, '../../tests/interpreter');
const PROGRAM_DIRECTORY = path.join(TEST_DIRECTORY, 'programs');

const programSchema = z.strictObject({
  /** Present when g++ needs a later standard than the exam's c++11. */
  standard: z.literal('c++17').optional(),
  source: z.string(),
  stdin: z.string().optional(),
  /** Written by `checkAgainstGpp.ts --write`. */
  stdout: z.string().optional(),
});

const diagnosticCaseSchema = z.strictObject({
  name: z.string(),
  source: z.string(),
  line: z.number(),
  /** Fragments that the message and hint must contain between them. */
  mentions: z.array(z.string()).default([]),
});

export type CorpusProgram = z.infer<typeof programSchema> & {
  /** The file's path without its extension, such as `strings/substr`. */
  name: string;
  /** In a generated program, the statement that prints each line of stdout. */
  statements?: string[];
};

export type DiagnosticCase = z.infer<typeof diagnosticCaseSchema>;

export const DIAGNOSTIC_KINDS = ['compile', 'unsupported', 'runtime', 'warning'] as const;
export type DiagnosticKind = (typeof DIAGNOSTIC_KINDS)[number];

/** Returns the programs whose name contains `nameFilter`, sorted by name. */
export function loadPrograms(nameFilter = ''): CorpusProgram[] {
  const programs = readdirSync(PROGRAM_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(filePath => filePath.endsWith('.yaml') && filePath.includes(nameFilter))
    .sort()
    .map(filePath => ({
      name: filePath.slice(0, -'.yaml'.length),
      ...programSchema.parse(readYaml(path.join(PROGRAM_DIRECTORY, filePath))),
    }));
  if (programs.length === 0) throw new Error(`No program name contains "${nameFilter}"`);
  return programs;
}

export function saveProgram({ name, ...fields }: CorpusProgram): void {
  const text = stringify(fields, { lineWidth: 0, blockQuote: 'literal' });
  writeFileSync(path.join(PROGRAM_DIRECTORY, `${name}.yaml`), text);
}

export function loadDiagnosticCases(kind: DiagnosticKind): DiagnosticCase[] {
  const filePath = path.join(TEST_DIRECTORY, 'diagnostics', `${kind}.yaml`);
  return z.array(diagnosticCaseSchema).parse(readYaml(filePath));
}

function readYaml(filePath: string): unknown {
  return parse(readFileSync(filePath, 'utf8'));
}
