import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { openDatabase } from '@/database/database';
import { ServicesContext } from '@/services/services';

import { createFakeBilling } from '../../dev/fakeBilling';
import { createFakeClock } from '../../dev/fakeClock';
import { createFakeConnectivity } from '../../dev/fakeConnectivity';
import { createFakeVideoHost, createFakeVideoStorage } from '../../dev/fakeVideoServices';
import { applyPreviewSetup, type PreviewSetup } from '../../dev/previewSetup';
import { createDirectCodeRunner } from './directCodeRunner';
import { openNodeSqlConnection } from './nodeSqlConnection';

/** Longer than a button's double-tap guard. */
const SETTLE_MS = 400;

/** Runs Jest's fake timers, and the queries and renders that follow from them. */
export async function advanceTimers(durationMs = SETTLE_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** A fresh install: the real routes and SQL, with stand-ins for the device. */
export async function installApp(setup: PreviewSetup = {}) {
  const sql = openNodeSqlConnection();
  const clock = createFakeClock();
  const connectivity = createFakeConnectivity();
  const services = {
    billing: createFakeBilling({ clock, connectivity, isSubscriber: setup.isSubscriber }),
    clock,
    codeRunner: createDirectCodeRunner(),
    connectivity,
    videoHost: createFakeVideoHost(),
    videoStorage: createFakeVideoStorage(),
    openSqlConnection: async () => sql,
  };
  await applyPreviewSetup(sql, setup, services.clock.getTime());
  let root;

  async function quit() {
    await root?.unmount();
    root = undefined;
  }

  return {
    services,
    sql,
    database: await openDatabase(sql),
    getPathname: () => root.getPathname(),
    quit,
    /** Quits the app if it is running, and launches it with the stored data kept. */
    async launch(initialUrl = '/') {
      await quit();
      root = await renderRouter('app', {
        initialUrl,
        wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
      });
      await screen.findAllByRole('button', {}, { timeout: 10_000 });
      await advanceTimers();
    },
  };
}

export async function launchApp(initialUrl = '/', setup: PreviewSetup = {}) {
  const app = await installApp(setup);
  await app.launch(initialUrl);
  return app;
}

/** Presses the control with this accessibility label. A dialog's control wins over the screen's. */
export async function tap(label: string | RegExp) {
  const controls = await screen.findAllByLabelText(label);
  await fireEvent.press(controls.at(-1));
  await advanceTimers();
}

export async function fill(label: string | RegExp, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTimers();
}

export { screen };
