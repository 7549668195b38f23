import path from 'node:path';
import type { Browser, Page } from 'playwright-core';

import type { AppDriver, Scenario } from './scenario';

export const OUTPUT_DIRECTORY = 'artifacts/screenshots';

export type Device = { stateSuffix: string; width: number; height: number; fontSize?: number };

export const PHONE: Device = { stateSuffix: '', width: 390, height: 844 };
export const OTHER_DEVICES: Device[] = [
  { stateSuffix: '-small', width: 320, height: 568, fontSize: 24 },
  { stateSuffix: '-tablet', width: 820, height: 1180 },
];

const ACTION_TIMEOUT_MS = 90_000;
/** Longer than a button's double-tap guard. */
const TAP_DELAY_MS = 400;
/** Longer than a staged entrance. */
const SETTLE_DELAY_MS = 700;
const THEME_DELAY_MS = 300;

function createDriver(page: Page, baseUrl: string, device: Device): AppDriver {
  // Screens below the current one stay mounted, and a dialog comes last in the document.
  const findByLabel = (label: string | RegExp) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true }).last();

  return {
    page,
    async launch(routePath) {
      await page.goto(baseUrl + routePath);
      await page.getByRole('button').first().waitFor();
    },
    async tap(label) {
      await findByLabel(label).click();
      await page.waitForTimeout(TAP_DELAY_MS);
    },
    fill: (label, text) => findByLabel(label).fill(text),
    waitForText: text => page.getByText(text).filter({ visible: true }).first().waitFor(),
    waitForLabel: label => findByLabel(label).waitFor(),
    async capture(screen, state) {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(THEME_DELAY_MS);
        const fileName = `${screen}--${state}${device.stateSuffix}--${colorScheme}.png`;
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
      }
    },
  };
}

/** Runs `scenario` on a fresh install and resolves to its failures, console errors included. */
export async function runScenario(
  browser: Browser,
  baseUrl: string,
  scenario: Scenario,
  device: Device
): Promise<string[]> {
  const context = await browser.newContext({
    viewport: { width: device.width, height: device.height },
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // Fast Refresh would reload the page when a file changes during a scenario.
  await context.routeWebSocket(/.*/, () => {});

  const fontStatement = device.fontSize
    ? `UPDATE settings SET font_size = ${device.fontSize};`
    : '';
  const setup = {
    ...scenario.setup,
    statements: fontStatement + (scenario.setup?.statements ?? ''),
  };
  await context.addInitScript(previewSetup => {
    if (sessionStorage.getItem('isSetUp')) return;
    sessionStorage.setItem('isSetUp', 'true');
    globalThis.previewSetup = previewSetup;
  }, setup);

  const failures: string[] = [];
  const page = await context.newPage();
  page.on('pageerror', error => failures.push(String(error.stack)));
  page.on('console', message => {
    if (message.type() === 'error') failures.push(message.text());
  });

  try {
    const app = createDriver(page, baseUrl, device);
    await app.launch(scenario.path);
    await scenario.run(app);
  } catch (error) {
    failures.push(String(error));
    await page.screenshot({ path: `artifacts/failures/${scenario.name}${device.stateSuffix}.png` });
  }
  await context.close();
  return failures;
}
