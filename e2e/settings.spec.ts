import { readFile } from 'node:fs/promises';
import { expect, expectAccessible, newEvent, test } from './support';
import { field, press, shownText } from './support/controls';

test('a failed purchase leaves the household on free, and a good one reaches the other adult', async ({
  world,
}) => {
  const me = await world.organiser();
  const partner = await world.open(await world.adult(me), '/pro');
  await expect(shownText(partner, 'Alex can start Pro for the whole household.')).toBeVisible();

  const page = await world.open(me, '/pro');
  await expect(shownText(page, 'No payment is taken')).toBeVisible();
  await press(page, 'Restore purchase');
  await expect(shownText(page, 'There is no purchase to restore.')).toBeVisible();
  await page.getByRole('radio', { name: /Monthly/ }).click();
  await page.route('**/billing/purchase', (route) => route.abort(), { times: 1 });
  await press(page, 'Start Pro');
  await expect(shownText(page, 'You are still on the free plan')).toBeVisible();
  await expectAccessible(page);
  expect((await world.stored(me)).entitlement?.some(({ isPro }) => isPro)).toBeFalsy();

  await press(page, 'Start Pro');
  await expect(shownText(page, 'It runs until 2 Apr 2027.')).toBeVisible();
  await expect(shownText(partner, 'Your household has Pro')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'End Pro');
  await expectAccessible(page);
  await page.getByRole('dialog').getByRole('button', { name: 'End Pro' }).click();
  await expect(page.getByRole('button', { name: 'Start Pro' })).toBeVisible();
});

test('settings are saved, and a bad value keeps what was typed', async ({ world }) => {
  const me = await world.organiser();
  const page = await world.open(me, '/settings');
  await press(page, /Hyperfocus limit/);
  await page.getByRole('radio', { name: '60 min', exact: true }).click();
  await expectAccessible(page);

  await press(page, 'Energy profile');
  await page.getByLabel('Peak hours from').fill('10:00');
  await field(page, 'Drain threshold').fill('11');
  await press(page, 'Save');
  await expect(shownText(page, 'Enter a whole number from 1 to 10.')).toBeVisible();
  await expect(field(page, 'Drain threshold')).toHaveValue('11');
  await expectAccessible(page);
  await field(page, 'Drain threshold').fill('4');
  await expect(shownText(page, '2 daytime events, or one evening out')).toBeVisible();
  await press(page, 'Save');

  await press(page, /Name and time zone/);
  await press(page, /^Region/);
  await field(page, 'Search').fill('scot');
  await expectAccessible(page);
  await press(page, 'Scotland');
  await expectAccessible(page);
  await press(page, 'Save');
  await expect
    .poll(() => world.stored(me))
    .toMatchObject({
      household: [{ country: 'GB', region: 'SCT' }],
      profile: [{ hyperfocusMin: 60, peakStart: 600, drainThreshold: 4 }],
    });

  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('signing out warns of changes that have not been sent', async ({ world }) => {
  const page = await world.open(await world.organiser(), '/settings');
  await press(page, /^Buffer/);
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: '30 min' }).click();
  await expect(page.getByRole('button', { name: /^Buffer/ })).toContainText('30 min');
  await press(page, 'Sign out');
  await expect(shownText(page, '1 change is only on this device')).toBeVisible();
  await press(page, 'Sign out anyway');
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});

test('a user exports their data, deletes the household, then deletes the account', async ({ world }) => {
  const me = await world.organiser();
  await world.save(me, [newEvent(me.memberId, 'Dentist', '09:00', '10:00')]);
  const page = await world.open(me, '/settings/data');
  const exported = async (row: RegExp) => {
    const [download] = await Promise.all([page.waitForEvent('download'), press(page, row)]);
    return readFile(await download.path(), 'utf8');
  };
  expect(JSON.parse(await exported(/Export everything/)).rows.event).toMatchObject([{ title: 'Dentist' }]);
  expect(await exported(/Export my calendar/)).toContain('SUMMARY:Dentist');
  await expectAccessible(page);

  await press(page, 'Delete the household');
  await press(page, 'Delete household');
  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
  await press(page, 'Delete my account');
  await press(page, 'Delete account');
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await me.get('/account').expect(401);
});
