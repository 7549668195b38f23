/** Usage: npm run bundles:check -- [--skip-export]. Exports the phone bundles and checks them. */
import { parse } from '@ungap/structured-clone/json';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { RunResult } from '../../src/interpreter/types';
import { loadRunnerWorklet } from './workletRuntime';

const OUTPUT_DIRECTORY = 'artifacts/bundles';
const PLATFORMS = ['ios', 'android'] as const;

/** A reserved name that never resolves: these bundles are checked, not shipped. */
const UNUSED_VIDEO_BASE_URL = 'https://videos.invalid/';

const HELLO_WORLD = `#include <iostream>
using namespace std;
int main() { cout << "Hello" << endl; }`;

type IndexSourceMap = { sections: { map: { sources: string[] } }[] };
type PlatformFiles = { bundle: string; assets: { path: string }[] };
type ExportMetadata = { fileMetadata: Record<(typeof PLATFORMS)[number], PlatformFiles> };

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));
}

/** Without bytecode, so that Node can evaluate the bundles. */
function exportBundles(): void {
  const platformFlags = PLATFORMS.flatMap(platform => ['--platform', platform]);
  execFileSync(
    'npx',
    [
      'expo',
      'export',
      ...platformFlags,
      '--no-bytecode',
      '--source-maps',
      '--max-workers',
      '2',
      '--output-dir',
      OUTPUT_DIRECTORY,
    ],
    {
      stdio: 'inherit',
      env: { VIDEO_BASE_URL: UNUSED_VIDEO_BASE_URL, ...process.env, EXPO_OFFLINE: '1' },
    }
  );
}

function checkSources(bundlePath: string): void {
  const { sections } = readJson<IndexSourceMap>(`${bundlePath}.map`);
  const sources = sections.flatMap(section => section.map.sources);
  // If the form of the paths changed, the search for dev/ below would find nothing and pass.
  assert(sources.includes('/src/registerApp.tsx'), `${bundlePath}.map lacks /src/registerApp.tsx`);
  const devSources = sources.filter(source => /^\/(dev|tests)\//.test(source));
  assert.deepEqual(devSources, [], `${bundlePath} contains development modules`);
}

function checkWorklet(bundlePath: string): void {
  const worklet = loadRunnerWorklet(readFileSync(path.join(OUTPUT_DIRECTORY, bundlePath), 'utf8'));
  const runSource = (source: string, isCancelled: boolean): RunResult =>
    parse(worklet({ mode: 'run', source, stdin: '' }, { getBlocking: () => isCancelled }));

  const { stdout, error } = runSource(HELLO_WORLD, false);
  assert.deepEqual({ stdout, error }, { stdout: 'Hello\n', error: undefined });
  assert.equal(runSource('int main() { while (true) {} }', true).error?.kind, 'cancelled');
}

function formatSize(filePaths: string[]): string {
  const sizeBytes = [...new Set(filePaths)].reduce(
    (sum, filePath) => sum + statSync(path.join(OUTPUT_DIRECTORY, filePath)).size,
    0
  );
  return `${(sizeBytes / 1e6).toFixed(1)} MB`;
}

const { values } = parseArgs({ options: { 'skip-export': { type: 'boolean' } } });
if (!values['skip-export']) exportBundles();

for (const platform of PLATFORMS) {
  const { bundle, assets } = readJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  checkSources(bundle);
  checkWorklet(bundle);
  console.log(
    `${platform}: ${formatSize([bundle])} of JavaScript, ${formatSize(assets.map(asset => asset.path))} of assets; ` +
      'no dev/ module; the worklet runs Hello World and obeys the cancel flag'
  );
}
