import { millisecondsInDay } from 'date-fns/constants';

import type { AppDriver, Scenario } from '../scenario';
import {
  passParentalGate,
  setBillingOutcome,
  setIsConnected,
  subscribe,
} from '../subscriptionActions';

async function advanceDaysOffline(app: AppDriver, dayCount: number) {
  await app.page.evaluate(
    durationMs => previewServices.clock.advanceTime(durationMs),
    dayCount * millisecondsInDay
  );
  await setIsConnected(app, false);
}

async function reopenPaywall(app: AppDriver) {
  await app.tap('Close');
  await app.tap(/^Loopling Premium, /);
}

export const scenarios: Scenario[] = [
  {
    name: 'subscription-paywall',
    path: '/paywall',
    isMain: true,
    async run(app) {
      await app.waitForText('$39.99');
      await app.capture('paywall', 'plans');
      await app.tap('Subscribe');
      await app.fill('Parent’s answer', '1');
      await app.tap('Continue');
      await app.capture('paywall', 'gate');
      await setBillingOutcome(app, 'fail');
      await passParentalGate(app);
      await app.waitForText('Your payment method was declined.');
      await app.capture('paywall', 'failed');
    },
  },
  {
    name: 'subscription-states',
    path: '/settings',
    async run(app) {
      await setBillingOutcome(app, 'unsupported');
      await app.tap(/^Loopling Premium, /);
      await app.waitForText('no supported store');
      await app.capture('paywall', 'unsupported');

      await setBillingOutcome(app, 'succeed');
      await setIsConnected(app, false);
      await reopenPaywall(app);
      await app.waitForText('No connection');
      await app.capture('paywall', 'offline');

      await setIsConnected(app, true);
      await app.waitForText('$39.99');
      await app.tap('Restore');
      await app.waitForText('Nothing to restore');
      await app.capture('paywall', 'nothing-to-restore');

      await subscribe(app, 'pending');
      await app.waitForText('Waiting for a parent’s approval');
      await app.capture('paywall', 'pending');
      await app.page.evaluate(() => previewServices.billing.setSubscriptionState('suspended'));
      await app.waitForText('Your subscription is on hold');
      await app.capture('paywall', 'on-hold');
      await app.page.evaluate(() => previewServices.billing.setSubscriptionState('purchased'));
      await app.waitForText('Premium free trial');
      await app.capture('settings', 'trial');

      await app.tap('Back');
      await advanceDaysOffline(app, 5);
      await app.waitForText('Connect soon to keep Premium');
      await app.capture('home', 'confirmation-due');
      await advanceDaysOffline(app, 3);
      await app.tap(/^GESP, /);
      await app.tap(/, Premium/);
      await app.waitForLabel('Check now');
      await app.capture('paywall', 'unconfirmed');
    },
  },
  {
    name: 'subscription-journey',
    path: '/',
    setup: { hasSampleProfile: true },
    async run(app) {
      const videoTitle = 'How letters become numbers';
      await app.tap(/^Videos, /);
      await app.tap(`Download ${videoTitle}`);
      await subscribe(app, 'delay');
      await app.waitForLabel(`Download ${videoTitle}`);

      await app.launch('/videos');
      await app.tap(`Download ${videoTitle}`);
      await app.waitForText('Downloaded');
      await setIsConnected(app, false);
      await app.tap('Back');
      await app.tap('Settings');
      await app.waitForText('Premium free trial');
      await app.tap(/^Progress, /);
      await app.waitForText(/^9Lessons done$/);
      await app.tap('Back');

      await app.tap(/^Reset progress, /);
      await app.tap('Reset');
      await app.waitForText('Progress reset');
      await app.tap(/^Progress, /);
      await app.waitForText(/^0Lessons done$/);
      await app.tap('Back');
      await app.tap('Back');
      await app.tap(/^Videos, 1 downloaded/);
      await app.tap(new RegExp(`^${videoTitle}, `));
      await app.page.locator('video[src^="blob:"]').waitFor();
    },
  },
];
