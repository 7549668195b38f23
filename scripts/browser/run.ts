/** Usage: npm run screenshots -- [name-pattern] [--phone-only] */
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { chromium } from 'playwright-core';

import { findChromium } from './findChromium';
import { startPreviewServer } from './previewServer';
import { OTHER_DEVICES, PHONE, runScenario } from './runScenario';
import type { Scenario } from './scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

/** A scenario mostly waits for animations, so several share two cores well. */
const CONCURRENCY = Number(process.env.BROWSER_CONCURRENCY ?? 3);

async function loadScenarios(): Promise<Scenario[]> {
  const modules: { scenarios: Scenario[] }[] = await Promise.all(
    readdirSync(SCENARIO_DIRECTORY).map(
      fileName => import(pathToFileURL(path.join(SCENARIO_DIRECTORY, fileName)).href)
    )
  );
  return modules.flatMap(module => module.scenarios);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'phone-only': { type: 'boolean' } },
  });
  const namePattern = new RegExp(positionals[0] ?? '');
  const runs = (await loadScenarios())
    .filter(scenario => namePattern.test(scenario.name))
    .flatMap(scenario => {
      const devices =
        scenario.isMain && !values['phone-only'] ? [PHONE, ...OTHER_DEVICES] : [PHONE];
      return devices.map(device => ({ scenario, device }));
    });
  if (runs.length === 0) throw new Error(`No scenario name matches ${namePattern}`);

  // Without a GPU, Chromium's emulation of one costs more than drawing in software.
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu'],
  });
  const server = await startPreviewServer();
  const pendingRuns = runs.values();
  let failedCount = 0;

  async function runPendingScenarios(): Promise<void> {
    for (const { scenario, device } of pendingRuns) {
      const failures = await runScenario(browser, server.url, scenario, device);
      console.log(`${failures.length > 0 ? 'FAIL' : 'ok'} ${scenario.name}${device.stateSuffix}`);
      new Set(failures).forEach(failure => console.log(`  ${failure.slice(0, 1200)}`));
      if (failures.length > 0) failedCount++;
    }
  }

  try {
    await Promise.all(Array.from({ length: CONCURRENCY }, runPendingScenarios));
  } finally {
    server.stop();
    await browser.close();
  }
  console.log(`browser: ${runs.length - failedCount} passed, ${failedCount} failed`);
  if (failedCount > 0) process.exitCode = 1;
}

main();
