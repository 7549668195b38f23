import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'mistakes-empty',
    path: '/mistakes',
    async run(app) {
      await app.waitForText('No mistakes yet');
      await app.capture('mistakes', 'empty');
      await app.tap(/^Streak: /);
      await app.capture('progress', 'new');
    },
  },
  {
    name: 'mistakes-list',
    path: '/mistakes',
    setup: { hasSampleProfile: true },
    isMain: true,
    async run(app) {
      await app.waitForLabel('Retry');
      await app.capture('mistakes', 'list');
      await app.tap('Topic');
      await app.capture('mistakes', 'topics');
      await app.tap('All topics');
      await app.tap(/^Mastered /);
      await app.capture('mistakes', 'none-mastered');
      await app.tap(/^To review /);
      await app.page.getByLabel('Delete').first().click();
      await app.capture('mistakes', 'deleted');
      await app.tap(/^Review \d+$/);
      await app.capture('retry', 'question');
    },
  },
  {
    name: 'progress',
    path: '/progress',
    setup: { hasSampleProfile: true },
    isMain: true,
    async run(app) {
      await app.waitForText('Topics to work on');
      await app.capture('progress', 'calendar');
      await app.page.getByText('skipped').scrollIntoViewIfNeeded();
      await app.capture('progress', 'chart');
      await app.page.getByText('Algorithm Path').last().scrollIntoViewIfNeeded();
      await app.capture('progress', 'units');
    },
  },
];
