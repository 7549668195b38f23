import { millisecondsInDay as DAY, millisecondsInMinute as MINUTE } from 'date-fns/constants';

import { createInactiveEntitlement } from '@/services/billing';

import { openNodeSqlConnection } from '../../tests/support/nodeSqlConnection';
import { openDatabase } from './database';
import { getSubscription, recordClockReading, saveEntitlement } from './entitlement';

const CHECKED_AT = new Date(2027, 0, 10).getTime();

const activeEntitlement = {
  ...createInactiveEntitlement(CHECKED_AT),
  active: true,
  productId: 'yearly',
  willRenew: true,
};

async function openSql(entitlement = activeEntitlement) {
  const sql = openNodeSqlConnection();
  await openDatabase(sql);
  if (entitlement) await saveEntitlement(sql, entitlement);
  return sql;
}

const getStatus = async (sql, ageMs) => (await getSubscription(sql, CHECKED_AT + ageMs)).status;

test('a fresh install has no subscription', async () => {
  expect(await getStatus(await openSql(null), 0)).toBe('none');
});

test.each([
  [0, 'active'],
  [5 * DAY - 1, 'active'],
  [5 * DAY, 'confirmationDue'],
  [7 * DAY, 'confirmationDue'],
  [7 * DAY + 1, 'unconfirmed'],
])('an active record aged %d ms is %s', async (ageMs, expectedStatus) => {
  expect(await getStatus(await openSql(), ageMs)).toBe(expectedStatus);
});

test('an active record is honoured offline past expiresAt', async () => {
  const sql = await openSql({ ...activeEntitlement, expiresAt: CHECKED_AT + DAY });
  expect(await getStatus(sql, 3 * DAY)).toBe('active');
});

test('setting the clock back does not revive a record past the limit', async () => {
  const sql = await openSql();
  await recordClockReading(sql, CHECKED_AT + 7 * DAY + MINUTE);
  await recordClockReading(sql, CHECKED_AT + 7 * DAY - MINUTE);
  expect(await getStatus(sql, 7 * DAY - MINUTE)).toBe('unconfirmed');
});

test('setting the clock back within the limit requires a confirmation', async () => {
  const sql = await openSql();
  await recordClockReading(sql, CHECKED_AT + 3 * DAY);
  expect(await getStatus(sql, DAY)).toBe('unconfirmed');
});

test('a small clock correction keeps access', async () => {
  expect(await getStatus(await openSql(), -5 * MINUTE)).toBe('active');
});

test('a successful check clears a clock reading from the future', async () => {
  const sql = await openSql();
  await recordClockReading(sql, CHECKED_AT + 400 * DAY);
  await saveEntitlement(sql, { ...activeEntitlement, checkedAt: CHECKED_AT + DAY });
  expect(await getStatus(sql, DAY)).toBe('active');
});

test.each([
  [3, true],
  [8, false],
])('a check without dates on day %d of a 7-day trial leaves inTrial %s', async (day, inTrial) => {
  const expiresAt = CHECKED_AT + 7 * DAY;
  const checkedAt = CHECKED_AT + day * DAY;
  const sql = await openSql({ ...activeEntitlement, inTrial: true, expiresAt });
  await saveEntitlement(sql, { ...activeEntitlement, checkedAt });
  expect((await getSubscription(sql, checkedAt)).entitlement.inTrial).toBe(inTrial);
});

test('a fractional expiresAt from StoreKit is stored', async () => {
  const sql = await openSql({ ...activeEntitlement, expiresAt: CHECKED_AT + 0.25 });
  expect((await getSubscription(sql, CHECKED_AT)).entitlement.expiresAt).toBe(CHECKED_AT);
});
