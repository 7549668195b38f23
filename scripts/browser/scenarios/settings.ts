import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'settings',
    path: '/settings',
    isMain: true,
    async run(app) {
      await app.waitForText('Free plan');
      await app.capture('settings', 'free');
      await app.tap('Smaller text');
      await app.tap('Light');
      await app.page.getByText(/^Loopling \d+\.\d+\.\d+$/).scrollIntoViewIfNeeded();
      await app.capture('settings', 'about');
      await app.tap(/^Reset progress, /);
      await app.capture('settings', 'reset');
      await app.tap('Cancel');
      await app.tap('Privacy Policy');
      await app.capture('settings', 'privacy');
      await app.tap('Back');
      await app.tap('Licences');
      await app.capture('settings', 'licences');
      await app.tap(/^Feather icons, /);
      await app.waitForText('Cole Bemis');
      await app.capture('settings', 'licence');
    },
  },
  {
    name: 'settings-dev-panel',
    path: '/',
    async run(app) {
      // The panel hides from an automated browser.
      await app.page.addInitScript(
        "Object.defineProperty(navigator, 'webdriver', { value: false })"
      );
      await app.launch('/');
      await app.tap('Open the dev panel');
      await app.capture('dev-panel', 'open');
      await app.tap('Approve or renew');
      await app.tap('Replace progress with the sample');
      await app.waitForLabel(/^Course, 9 of /);
      await app.tap('Settings');
      await app.waitForText(/^Renews on /);
    },
  },
];
