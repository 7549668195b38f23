/** Runs TypeScript on Hermes, the JavaScript engine of the app on a phone. */
import { transformAsync } from '@babel/core';
import { build } from 'esbuild';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export type HermesOptions = {
  /** JSON data that the entry reads through `declare const HERMES_INPUT: SomeType`. */
  input?: unknown;
  /** Import paths to replace with an empty module, for packages that import Node built-ins. */
  emptyModules?: string[];
};

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const HERMES_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-engine-cli',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermes'
);

/**
 * Bundles the module at `entryPath`, runs it precompiled (`-O`) and returns its stdout. The entry
 * writes with Hermes's global `print`; there is no `console`.
 */
export async function runOnHermes(entryPath: string, options: HermesOptions = {}): Promise<string> {
  const bundle = await bundleForHermes(entryPath, options.emptyModules);
  const inputLiteral = JSON.stringify(JSON.stringify(options.input ?? null));
  const directory = await mkdtemp(path.join(tmpdir(), 'loopling-hermes-'));
  try {
    const scriptPath = path.join(directory, 'bundle.js');
    await writeFile(scriptPath, `var HERMES_INPUT = JSON.parse(${inputLiteral});\n${bundle}`);
    const hermes = spawn(HERMES_PATH, ['-O', '-w', scriptPath], {
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    let stdout = '';
    hermes.stdout.setEncoding('utf8').on('data', (chunk: string) => (stdout += chunk));
    const [exitCode, signal] = await once(hermes, 'close');
    if (exitCode !== 0) {
      throw new Error(`Hermes exited with ${signal ?? exitCode} while running ${entryPath}`);
    }
    return stdout;
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

/** Returns one script, with syntax lowered by React Native's Babel preset. */
export async function bundleForHermes(
  entryPath: string,
  emptyModules: string[] = []
): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    absWorkingDir: PROJECT_DIRECTORY,
    bundle: true,
    write: false,
    format: 'iife',
    // Class fields are left to Babel, whose plain assignments are what a phone runs.
    target: 'es2022',
    plugins: [
      {
        name: 'empty-modules',
        setup(builder) {
          builder.onResolve({ filter: /^[^.]/ }, ({ path: importPath }) =>
            emptyModules.includes(importPath) ? { path: importPath, namespace: 'empty' } : null
          );
          builder.onLoad({ filter: /./, namespace: 'empty' }, () => ({ contents: '' }));
        },
      },
    ],
  });
  const transformed = await transformAsync(outputFiles[0].text, {
    filename: path.join(PROJECT_DIRECTORY, 'bundle.js'),
    cwd: PROJECT_DIRECTORY,
    babelrc: false,
    configFile: false,
    compact: false,
    sourceType: 'script',
    presets: [
      [
        '@react-native/babel-preset',
        { unstable_transformProfile: 'default', enableBabelRuntime: false, dev: false },
      ],
    ],
  });
  if (!transformed?.code) throw new Error(`Babel produced no code for ${entryPath}`);
  return transformed.code;
}
