import type { BillingOutcome } from '../../dev/fakeBilling';
import type { AppDriver } from './scenario';

export async function passParentalGate(app: AppDriver) {
  const question = await app.page.getByText(/^What is \d+ × \d+\?$/).innerText();
  const [first, second] = question.split(/\D+/).filter(Boolean).map(Number);
  await app.fill('Parent’s answer', String(first * second));
  await app.tap('Continue');
}

export async function subscribe(app: AppDriver, outcome: BillingOutcome = 'succeed') {
  await setBillingOutcome(app, outcome);
  await app.tap('Subscribe');
  await passParentalGate(app);
}

export function setBillingOutcome({ page }: AppDriver, outcome: BillingOutcome) {
  return page.evaluate(value => previewServices.billing.setOutcome(value), outcome);
}

export function setIsConnected({ page }: AppDriver, isConnected: boolean) {
  return page.evaluate(value => previewServices.connectivity.setIsConnected(value), isConnected);
}
