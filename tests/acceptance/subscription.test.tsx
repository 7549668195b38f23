import { focusManager } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { act } from 'expo-router/testing-library';
import { Linking, StyleSheet } from 'react-native';

import { getLessonSummaries, getPapers } from '@/catalog';
import { getStoredEntitlement } from '@/database/entitlement';
import { getSettings } from '@/database/settings';

import { FAKE_STORE_ERROR_TEXT } from '../../dev/fakeBilling';
import { advanceTimers, fill, installApp, launchApp, screen, tap } from '../support/app';
import { passParentalGate, subscribe } from '../support/subscription';

const premiumPaper = getPapers().find(paper => paper.premium);
const paperPath = `/papers/${premiumPaper.id}`;
const UNCONFIRMED_TITLE = 'Connect once to confirm your subscription';

/** Runs something that happens outside the app, and what follows from it. */
async function runExternalEvent(event) {
  await act(async () => event());
  await advanceTimers();
}

async function launchPaywall(outcome = 'succeed') {
  const app = await installApp();
  app.services.billing.setOutcome(outcome);
  await app.launch(paperPath);
  await advanceTimers();
  return app;
}

async function launchOfflineSubscriber(dayCount, path) {
  const app = await installApp({ isSubscriber: true });
  app.services.connectivity.setIsConnected(false);
  app.services.clock.advanceTime(dayCount * millisecondsInDay);
  await app.launch(path);
  return app;
}

test('check 11: a premium paper opens the Paywall, and a purchase opens the paper', async () => {
  const app = await launchApp('/gesp');
  await tap(`Level ${premiumPaper.level}`);
  await tap(new RegExp(`^${premiumPaper.title}, `));
  expect(app.getPathname()).toBe('/paywall');

  await subscribe();

  expect(app.getPathname()).toBe(paperPath);
  expect(screen.getByText('Two ways to sit it')).toBeOnTheScreen();
});

describe('the Paywall', () => {
  test('closes to the screen that opened it', async () => {
    const app = await launchApp('/settings');
    await tap(/^Loopling Premium, /);
    await tap('Close');
    expect(app.getPathname()).toBe('/settings');
  });

  test('buys the selected plan', async () => {
    const app = await launchPaywall();
    await tap(/^Monthly, /);
    expect(screen.getByText(/^\$5\.99 every month, starting today/)).toBeOnTheScreen();
    await subscribe();
    expect((await getStoredEntitlement(app.sql)).productId).toBe('premium_monthly');
  });

  test('buys nothing after a wrong answer at the parental gate', async () => {
    const app = await launchPaywall();
    await tap('Subscribe');
    await fill('Parent’s answer', '1');
    await tap('Continue');
    expect(screen.getByText(/^That isn’t right/)).toBeOnTheScreen();
    expect((await app.services.billing.getEntitlement()).active).toBe(false);
  });

  test('is silent after a cancelled purchase', async () => {
    await launchPaywall('cancel');
    await subscribe();
    expect(screen.getByLabelText('Subscribe')).toBeEnabled();
    expect(screen.queryByText(/Retry|Waiting|Nothing to restore/)).toBeNull();
  });

  test('shows the store’s text after a failure, and Retry buys', async () => {
    const app = await launchPaywall('fail');
    await subscribe();
    expect(screen.getByText(FAKE_STORE_ERROR_TEXT)).toBeOnTheScreen();
    app.services.billing.setOutcome('succeed');
    await tap('Retry');
    expect(app.getPathname()).toBe(paperPath);
  });

  test('takes no second tap while a purchase is running', async () => {
    await launchPaywall('delay');
    await subscribe();
    expect(screen.getByLabelText('Subscribe')).toBeDisabled();
    expect(screen.getByLabelText('Restore')).toBeDisabled();
  });

  test('saves a purchase that completes after it was closed', async () => {
    const app = await launchPaywall('delay');
    await subscribe();
    await tap('Close');
    await advanceTimers(3000);
    expect(app.getPathname()).toBe('/');
    expect((await getStoredEntitlement(app.sql)).active).toBe(true);
  });

  test('waits for approval, and opens the paper on the store’s update', async () => {
    const app = await launchPaywall('pending');
    await subscribe();
    expect(screen.getByText('Waiting for a parent’s approval')).toBeOnTheScreen();
    await runExternalEvent(() => app.services.billing.setSubscriptionState('purchased'));
    expect(app.getPathname()).toBe(paperPath);
  });

  test.each([
    ['purchase', subscribe],
    ['restore', () => tap('Restore')],
  ])('shows No connection and changes nothing on an offline %s', async (_, sendRequest) => {
    const app = await launchPaywall();
    const before = await getStoredEntitlement(app.sql);
    await runExternalEvent(() => app.services.connectivity.setIsConnected(false));
    await sendRequest();
    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(await getStoredEntitlement(app.sql)).toEqual(before);
  });

  test('loads the plans on Retry after they failed', async () => {
    const app = await launchPaywall('unreachable');
    expect(screen.getByLabelText('Subscribe')).toBeDisabled();
    app.services.billing.setOutcome('succeed');
    await tap('Retry');
    expect(screen.getByLabelText('Yearly, $39.99 every year, 7 days free')).toBeChecked();
  });

  test('says so when the phone has no supported store', async () => {
    await launchPaywall('unsupported');
    expect(screen.getByText('This phone has no supported store')).toBeOnTheScreen();
  });

  test('says so when there is nothing to restore', async () => {
    await launchPaywall();
    await tap('Restore');
    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('restores a subscription bought on another phone', async () => {
    const app = await launchPaywall();
    app.services.billing.setSubscriptionState('purchased', { shouldNotify: false });
    await tap('Restore');
    expect(app.getPathname()).toBe(paperPath);
  });

  test('recovers a purchase that could not be saved', async () => {
    const app = await launchPaywall();
    jest.spyOn(app.sql, 'run').mockRejectedValueOnce(new Error('disk full'));
    await subscribe();
    expect(screen.getByText(/^Any purchase is safe/)).toBeOnTheScreen();
    await tap('Retry');
    expect(app.getPathname()).toBe(paperPath);
  });

  test('goes back after a purchase when next is a locked lesson', async () => {
    const lockedLesson = getLessonSummaries('basics').find(lesson => lesson.premium);
    const app = await launchApp(`/lessons/${lockedLesson.id}`);
    await subscribe();
    expect(app.getPathname()).toBe('/');
  });

  test('goes back after a purchase when next is not an in-app path', async () => {
    const app = await launchApp('/paywall?next=https%3A%2F%2Fsite.invalid');
    await subscribe();
    expect(app.getPathname()).toBe('/');
  });
});

describe('a subscriber', () => {
  test('opens a premium paper offline on day 6', async () => {
    const app = await launchOfflineSubscriber(6, paperPath);
    expect(app.getPathname()).toBe(paperPath);
  });

  test('is warned on Home from day 5', async () => {
    await launchOfflineSubscriber(5, '/');
    expect(screen.getByText(/^Go online within 2 days/)).toBeOnTheScreen();
  });

  test('is asked to connect on day 8, and is not offered a plan', async () => {
    await launchOfflineSubscriber(8, paperPath);
    expect(screen.getByRole('heading', { name: UNCONFIRMED_TITLE })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Subscribe')).toBeNull();
  });

  test('reaches the paper as soon as the network returns', async () => {
    const app = await launchOfflineSubscriber(8, paperPath);
    await runExternalEvent(() => app.services.connectivity.setIsConnected(true));
    expect(app.getPathname()).toBe(paperPath);
  });

  test('gains nothing by setting the clock back after the limit', async () => {
    const app = await launchOfflineSubscriber(8, '/');
    app.services.clock.advanceTime(-7 * millisecondsInDay);
    await app.launch(paperPath);
    expect(app.getPathname()).toBe('/paywall');
  });

  test('keeps checkedAt when the check at launch fails', async () => {
    const app = await installApp({ isSubscriber: true });
    const { checkedAt } = await getStoredEntitlement(app.sql);
    app.services.billing.setOutcome('unreachable');
    app.services.clock.advanceTime(millisecondsInDay);
    await app.launch();
    expect(await getStoredEntitlement(app.sql)).toMatchObject({ active: true, checkedAt });
  });

  test('is deactivated on foreground after a refund', async () => {
    const app = await launchApp('/', { isSubscriber: true });
    app.services.billing.setSubscriptionState(null, { shouldNotify: false });
    await runExternalEvent(() => focusManager.setFocused(false));
    await runExternalEvent(() => focusManager.setFocused(true));
    expect((await getStoredEntitlement(app.sql)).active).toBe(false);
  });

  test('stays on an open paper when access ends', async () => {
    const app = await launchApp(paperPath, { isSubscriber: true });
    await runExternalEvent(() => app.services.billing.setSubscriptionState(null));
    expect(app.getPathname()).toBe(paperPath);
  });
});

describe('Settings', () => {
  test('opens the manage link only after the parental gate', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const app = await launchApp('/settings', { isSubscriber: true });
    await tap(/^Manage subscription, /);
    expect(openUrl).not.toHaveBeenCalled();
    await passParentalGate();
    expect(openUrl).toHaveBeenCalledWith(app.services.billing.manageUrl());
  });

  test('previews and saves the font size', async () => {
    const app = await launchApp('/settings');
    await tap('Larger text');
    const preview = screen.getByText('Lessons and questions look like this.');
    expect(StyleSheet.flatten(preview.props.style).fontSize).toBe(17);
    expect((await getSettings(app.sql)).fontSize).toBe(17);
  });

  test('saves the editor theme', async () => {
    const app = await launchApp('/settings');
    await tap('Light');
    expect((await getSettings(app.sql)).editorTheme).toBe('light');
  });

  test.each([
    ['Reset', /^Course, 0 of /],
    ['Cancel', /^Course, 9 of /],
  ])('after %s in the reset dialog, Home shows %s', async (action, expectedLabel) => {
    await launchApp('/', { hasSampleProfile: true });
    await tap('Settings');
    await tap(/^Reset progress, /);
    await tap(action);
    await tap('Back');
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('reports a reset that could not be saved', async () => {
    const app = await launchApp('/settings', { hasSampleProfile: true });
    await tap(/^Reset progress, /);
    jest.spyOn(app.sql, 'run').mockRejectedValueOnce(new Error('disk full'));
    await tap('Reset');
    expect(screen.getByText(/^That wasn’t saved/)).toBeOnTheScreen();
  });
});
