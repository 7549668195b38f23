import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, renameSync } from 'node:fs';
import path from 'node:path';

import { compileAndRunAll, getCompilerFlags } from '../../toolchain/gpp';
import { CACHE_DIRECTORY } from '../paths';
import { createProblem, type Problem } from '../problems';
import type { ProgramCheck, Run } from './programChecks';

/** Appended to incorrect programs, so that an infinite loop ends after one second of CPU time. */
const CPU_LIMIT_SOURCE = `
#undef int
#include <sys/resource.h>
static const rlimit contentCheckCpuLimit = {1, 1};
static const int contentCheckCpuLimitStatus = setrlimit(RLIMIT_CPU, &contentCheckCpuLimit);
`;

/** gold links in a quarter of the default linker's time. It is absent from some toolchains. */
const LINKER_FLAGS = spawnSync('ld.gold', ['--version']).status === 0 ? ['-fuse-ld=gold'] : [];

let iostreamHeaderDirectory: string | undefined;

/**
 * Returns an include directory with a precompiled `<iostream>`. Substituting `<bits/stdc++.h>`
 * would hide a listing's missing `#include`.
 */
function precompileIostream(): string {
  const version = execFileSync('g++', ['-dumpversion'], { encoding: 'utf8' }).trim();
  const directory = path.join(CACHE_DIRECTORY, `headers-${version}`);
  const headerPath = path.join(directory, 'iostream.gch');
  if (existsSync(headerPath)) return directory;

  mkdirSync(directory, { recursive: true });
  const temporaryPath = `${headerPath}.${randomUUID()}`;
  const sourcePath = path.join(__dirname, 'iostream.hpp');
  execFileSync('g++', [...getCompilerFlags({}), sourcePath, '-o', temporaryPath]);
  renameSync(temporaryPath, headerPath);
  return directory;
}

export function runWithGpp(source: string, inputs: string[]): Promise<Run[]> {
  const includeFlags = source.includes('bits/stdc++.h')
    ? []
    : ['-I', (iostreamHeaderDirectory ??= precompileIostream())];
  return compileAndRunAll(source, inputs, { extraFlags: [...LINKER_FLAGS, ...includeFlags] });
}

export async function runChecks(checks: ProgramCheck[]): Promise<Problem[]> {
  const problems = await Promise.all(
    checks.map(async check => {
      const isCorrect = check.role === 'listing' || check.role === 'reference';
      const source = isCorrect ? check.source : check.source + CPU_LIMIT_SOURCE;
      const mismatch = check.findMismatch(await runWithGpp(source, check.inputs));
      return mismatch ? [createProblem(check, `g++: ${mismatch}`)] : [];
    })
  );
  return problems.flat();
}
