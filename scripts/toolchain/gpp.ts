/** Compiles and runs C++ with g++, the reference for the interpreter and for all content. */
import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';

export type CppStandard = 'c++11' | 'c++14' | 'c++17';

export type GppOptions = {
  /** Defaults to the exam's standard, c++11. */
  standard?: CppStandard;
  /** Appended to `-O2 -std=…`, for example `['-fsanitize=undefined']`. */
  extraFlags?: string[];
};

export type GppResult = {
  /** `runtimeError` is a non-zero exit code or a signal. */
  status: 'success' | 'compileError' | 'runtimeError' | 'timeout';
  stdout: string;
  /** The compiler's diagnostics when `status` is `compileError`, otherwise the program's. */
  stderr: string;
};

const CACHE_DIRECTORY = path.resolve(__dirname, '../../node_modules/.cache/gpp');
const MAX_CONCURRENT_JOBS = availableParallelism();
const COMPILE_TIMEOUT_MS = 300_000;
const RUN_TIMEOUT_MS = 20_000;
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** gold links in a quarter of the default linker's time. It is absent from some toolchains. */
const LINKER_FLAGS = spawnSync('ld.gold', ['--version']).status === 0 ? ['-fuse-ld=gold'] : [];

let compilerVersion: string | undefined;
let activeJobCount = 0;
const pendingJobs: (() => void)[] = [];
const precompiledHeaderDirectories = new Map<string, Promise<string>>();

/** Compiles `source` and runs it on `stdin`. Results are cached on disk. */
export async function compileAndRun(
  source: string,
  stdin = '',
  options: GppOptions = {}
): Promise<GppResult> {
  const [result] = await compileAndRunAll(source, [stdin], options);
  return result;
}

/** Compiles `source` once and returns one result per entry of `inputs`. Results are cached on disk. */
export async function compileAndRunAll(
  source: string,
  inputs: string[],
  options: GppOptions = {}
): Promise<GppResult[]> {
  const flags = getCompilerFlags(options);
  const cachePath = path.join(CACHE_DIRECTORY, `${computeCacheKey([flags, source, inputs])}.json`);
  if (existsSync(cachePath)) return JSON.parse(await readFile(cachePath, 'utf8')) as GppResult[];

  const results = await runInJobSlot(() => compileAndRunUncached(source, inputs, flags));
  // A timeout depends on machine load, so it is not a property of the program.
  if (results.every(result => result.status !== 'timeout')) {
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    const temporaryPath = `${cachePath}.${randomUUID()}`;
    await writeFile(temporaryPath, JSON.stringify(results));
    await rename(temporaryPath, cachePath);
  }
  return results;
}

export function getCompilerFlags({ standard = 'c++11', extraFlags = [] }: GppOptions): string[] {
  return ['-O2', `-std=${standard}`, ...extraFlags];
}

function computeCacheKey(parts: unknown[]): string {
  compilerVersion ??= execFileSync('g++', ['--version'], { encoding: 'utf8' });
  return createHash('sha256')
    .update(JSON.stringify([compilerVersion, parts]))
    .digest('hex');
}

async function runInJobSlot<Result>(job: () => Promise<Result>): Promise<Result> {
  if (activeJobCount < MAX_CONCURRENT_JOBS) activeJobCount++;
  else await new Promise<void>(resolve => pendingJobs.push(resolve));
  try {
    return await job();
  } finally {
    const startNextJob = pendingJobs.shift();
    if (startNextJob) startNextJob();
    else activeJobCount--;
  }
}

async function compileAndRunUncached(
  source: string,
  inputs: string[],
  flags: string[]
): Promise<GppResult[]> {
  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'loopling-gpp-'));
  try {
    await writeFile(path.join(buildDirectory, 'main.cpp'), source);
    // Substituting <bits/stdc++.h> for <iostream> would hide a program's missing #include.
    const header = source.includes('bits/stdc++.h') ? 'bits/stdc++.h' : 'iostream';
    const headerDirectory = await getPrecompiledHeaderDirectory(header, flags);
    const compilation = await runCompiler(
      [...flags, ...LINKER_FLAGS, '-I', headerDirectory, 'main.cpp', '-o', 'main'],
      buildDirectory
    );
    if (compilation.status !== 'success') {
      return inputs.map(() => ({ status: 'compileError', stdout: '', stderr: compilation.stderr }));
    }

    const results: GppResult[] = [];
    for (const stdin of inputs) {
      // A directory per run keeps files that the program writes from reaching the next run.
      const runDirectory = await mkdtemp(path.join(buildDirectory, 'run-'));
      results.push(await runProcess('../main', [], runDirectory, stdin, RUN_TIMEOUT_MS));
    }
    return results;
  } finally {
    await rm(buildDirectory, { recursive: true, force: true });
  }
}

/** Returns an include directory in which g++ finds `header` precompiled for `flags`. */
function getPrecompiledHeaderDirectory(header: string, flags: string[]): Promise<string> {
  const directory = path.join(CACHE_DIRECTORY, `headers-${computeCacheKey([header, flags])}`);
  const build =
    precompiledHeaderDirectories.get(directory) ?? precompileHeader(header, directory, flags);
  precompiledHeaderDirectories.set(directory, build);
  return build;
}

async function precompileHeader(
  header: string,
  directory: string,
  flags: string[]
): Promise<string> {
  const outputPath = path.join(directory, `${header}.gch`);
  if (existsSync(outputPath)) return directory;

  await mkdir(path.dirname(outputPath), { recursive: true });
  const temporaryPath = `${outputPath}.${randomUUID()}`;
  const headerPath = `${temporaryPath}.h`;
  await writeFile(headerPath, `#include <${header}>\n`);
  const { status, stderr } = await runCompiler(
    [...flags, headerPath, '-o', temporaryPath],
    directory
  );
  await rm(headerPath);
  if (status !== 'success') throw new Error(`g++ failed to precompile ${header}: ${stderr}`);
  await rename(temporaryPath, outputPath);
  return directory;
}

async function runCompiler(args: string[], directory: string): Promise<GppResult> {
  const result = await runProcess('g++', args, directory, '', COMPILE_TIMEOUT_MS);
  if (result.status === 'timeout') throw new Error(`g++ exceeded ${COMPILE_TIMEOUT_MS} ms`);
  return result;
}

function runProcess(
  command: string,
  args: string[],
  workingDirectory: string,
  stdin: string,
  timeoutMs: number
): Promise<GppResult> {
  return new Promise((resolve, reject) => {
    const child = spawn(command, args, { cwd: workingDirectory, timeout: timeoutMs });
    const chunks = { stdout: [] as Buffer[], stderr: [] as Buffer[] };
    let outputByteCount = 0;
    for (const streamName of ['stdout', 'stderr'] as const) {
      child[streamName].on('data', (chunk: Buffer) => {
        outputByteCount += chunk.length;
        if (outputByteCount > MAX_OUTPUT_BYTES) child.kill();
        else chunks[streamName].push(chunk);
      });
    }
    child.stdin.on('error', (error: NodeJS.ErrnoException) => {
      // A program may exit without reading all of stdin.
      if (error.code !== 'EPIPE') reject(error);
    });
    child.on('error', reject);
    child.on('close', exitCode => {
      const exitStatus = exitCode === 0 ? 'success' : 'runtimeError';
      resolve({
        status: child.killed ? 'timeout' : exitStatus,
        stdout: Buffer.concat(chunks.stdout).toString('utf8'),
        stderr: Buffer.concat(chunks.stderr).toString('utf8'),
      });
    });
    child.stdin.end(stdin);
  });
}
