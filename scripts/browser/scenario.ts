import type { Page } from 'playwright-core';

import type { PreviewSetup } from '../../dev/previewSetup';

/** Drives the preview as a learner would. Controls are found by their accessibility label. */
export type AppDriver = {
  page: Page;
  /** Loads `path` afresh with the stored data kept, as a relaunch or a deep link does. */
  launch(path: string): Promise<void>;
  tap(label: string | RegExp): Promise<void>;
  fill(label: string | RegExp, text: string): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  waitForLabel(label: string | RegExp): Promise<void>;
  /** Writes `<screen>--<state>--light.png` and `<screen>--<state>--dark.png`. */
  capture(screen: string, state: string): Promise<void>;
};

export type Scenario = {
  name: string;
  /** The route to start at. */
  path: string;
  setup?: PreviewSetup;
  /** Also runs at 320 × 568 with font size 24, and at tablet width. */
  isMain?: boolean;
  run(app: AppDriver): Promise<void>;
};
