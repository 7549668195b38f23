import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'home-new',
    path: '/',
    async run(app) {
      await app.waitForLabel('Start lesson');
      await app.capture('home', 'new');
      await app.tap(/^Course, /);
      await app.capture('course', 'new');
      await app.launch('/no/such/page');
      await app.capture('not-found', 'default');
    },
  },
  {
    name: 'home-returning',
    path: '/',
    setup: { hasSampleProfile: true },
    isMain: true,
    async run(app) {
      await app.waitForLabel('Continue');
      await app.capture('home', 'returning');
      await app.tap(/^Algorithms, /);
      await app.capture('algorithms', 'new');
      await app.tap('Back');
      await app.tap(/^Course, /);
      await app.capture('course', 'returning');
    },
  },
  {
    name: 'home-newer-database',
    path: '/',
    setup: { statements: 'PRAGMA user_version = 9999;' },
    async run(app) {
      await app.waitForText('newer version');
      await app.capture('startup', 'newer-database');
    },
  },
];
