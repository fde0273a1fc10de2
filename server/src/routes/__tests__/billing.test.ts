import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '@family-calendar/shared/time';
import { householdHasPro } from '../../services/sync';
import { newAdult, newOrganiser, refusalOf, startTestServer } from '../../test';
import { rowsOf } from '../../test/householdData';

const server = await startTestServer({ clock: () => Date.parse('2027-01-31T10:00Z') });
after(() => server.stop());

const buy = (user, planId, more = {}) => user.post('/billing/purchase', { planId, ...more });
const hasPro = ({ householdId }) => householdHasPro(server.context, householdId);

test('the server sets the expiry, and buying again neither adds to it nor shortens it', async () => {
  const organiser = await newOrganiser(server);
  const { plans } = (await organiser.get('/billing/plans')).body;
  assert.deepEqual(
    plans.map(({ id }) => id),
    ['monthly', 'yearly'],
  );
  const monthly = { isPro: true, planId: 'monthly', expiresAt: Date.parse('2027-02-28T10:00Z') };
  const yearly = { isPro: true, planId: 'yearly', expiresAt: Date.parse('2028-01-31T10:00Z') };
  assert.deepEqual((await buy(organiser, 'monthly', { expiresAt: 4e12 })).body, monthly);
  assert.deepEqual((await buy(organiser, 'monthly')).body, monthly);
  assert.deepEqual((await buy(organiser, 'yearly')).body, yearly);
  assert.deepEqual((await buy(organiser, 'monthly')).body, yearly);
  assert.equal((await rowsOf(organiser)).entitlement[0].expiresAt, yearly.expiresAt);
});

test('only an organiser buys, and a refused purchase leaves the household on free', async () => {
  const organiser = await newOrganiser(server);
  assert.equal(await refusalOf(buy(await newAdult(server, organiser), 'yearly')), '403 forbidden');
  assert.equal(await refusalOf(buy(organiser, 'forever')), '400 invalid planId');
  assert.equal((await organiser.post('/billing/restore')).body.isPro, false);
  assert.equal(await hasPro(organiser), false);
});

test('a purchase follows its buyer to a new household, and can be restored', async () => {
  const buyer = await newOrganiser(server, { pro: true });
  await buyer.delete(`/households/${buyer.householdId}`).expect(200);
  const details = { name: 'Second', timeZone: 'UTC', country: 'GB', displayName: 'Alex' };
  assert.equal(await hasPro((await buyer.post('/households', details)).body.membership), true);
  assert.equal((await buyer.post('/billing/restore')).body.isPro, true);
});

test('Pro ends when the buyer ends it, or when it expires', async () => {
  const [ender, waiter] = [await newOrganiser(server, { pro: true }), await newOrganiser(server)];
  await buy(waiter, 'monthly');
  await ender.delete('/billing/entitlement').expect(200);
  assert.deepEqual([await hasPro(ender), await hasPro(waiter)], [false, true]);
  server.skip(28 * DAY);
  await waiter.refresh();
  assert.equal(await hasPro(waiter), false);
  assert.equal((await waiter.get('/billing/entitlement')).body.isPro, false);
});
