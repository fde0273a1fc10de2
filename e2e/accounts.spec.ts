import type { Page } from '@playwright/test';
import { tokenInLink } from '@family-calendar/shared/protocol';
import { bodyOf, signUpUser, TEST_PASSWORD } from '../server/src/test';
import { expect, expectAccessible, test, type World } from './support';
import { field, press, shownText } from './support/controls';

const todayTab = (page: Page) => page.getByRole('tab', { name: 'Today' });
const latestLink = (world: World) => `/sign-in#token=${tokenInLink(world.server.mails.at(-1)?.text ?? '')}`;

test(
  'Check 01: a new user signs up, accepts every default and sees an empty Today',
  { tag: '@acceptance' },
  async ({ world }) => {
    const page = await world.open(null, '/', { locale: 'en-US' });
    await press(page, 'New here? Sign up');
    await field(page, 'Email').fill('Alex.Example@example.com');
    await field(page, 'Password').fill('short');
    await press(page, 'Create account');
    await expect(shownText(page, 'Use at least 8 characters.')).toBeVisible();
    await expectAccessible(page);
    await field(page, 'Password').fill(TEST_PASSWORD);
    await press(page, 'Create account');

    await expect(field(page, 'Your name')).toHaveValue('Alex');
    await expect(page.getByRole('button', { name: /Country/ })).toContainText('United Kingdom');
    await expectAccessible(page);
    await press(page, 'Continue');
    await expect(shownText(page, '3 daytime events, or 1 daytime event and an evening out')).toBeVisible();
    await press(page, 'Finish');

    await expect(shownText(page, 'Nothing coming up')).toBeVisible();
    await expect(todayTab(page)).toHaveAttribute('aria-selected', 'true');
    await page.reload();
    await expect(shownText(page, 'Nothing coming up')).toBeVisible();
  },
);

test('a wrong code is explained, the right one joins, and a removed member is back in onboarding', async ({
  world,
}) => {
  const organiser = await world.organiser();
  const { code } = await bodyOf<{ code: string }>(organiser.post('/households/invites', {}));
  const page = await world.open(await signUpUser(world.server, 'sam@example.com'));
  await page.getByRole('radio', { name: 'Join with a code' }).click();
  await field(page, 'Invite code').fill('AAAAA-AAAAA');
  await press(page, 'Continue');
  await expect(shownText(page, 'No invite has this code.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Invite code').fill(code.toLowerCase());
  await press(page, 'Continue');
  await field(page, 'Buffer').fill('5');
  await press(page, 'Join Test household');
  await expect(todayTab(page)).toBeVisible();

  const { member, profile } = await world.stored(organiser);
  const id = member?.find(({ displayName }) => displayName === 'Sam')?.id ?? '';
  expect(profile).toMatchObject([{ id, bufferMin: 5 }]);
  await world.save(organiser, [{ entity: 'member', id, fields: { deleted: true } }]);
  await expect(shownText(page, 'You are no longer in Test household.')).toBeVisible();
});

test('a slow sign-in shows a spinner, then a retry after 10 seconds', async ({ world }) => {
  const { email } = await world.organiser();
  const page = await world.open(null);
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill('not the password');
  await press(page, 'Sign in');
  await expect(shownText(page, 'That email and password do not match.')).toBeVisible();

  await page.route('**/auth/login', () => {}, { times: 1 });
  await field(page, 'Password').fill(TEST_PASSWORD);
  await press(page, 'Sign in');
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toHaveAttribute(
    'aria-busy',
    'true',
  );
  await page.getByRole('button', { name: 'Try again' }).click({ timeout: 20_000 });
  await expect(todayTab(page)).toBeVisible();
});

test('a link signs in only on a tap, is good for a new password, and works once', async ({ world }) => {
  const me = await world.organiser();
  const page = await world.open(null);
  await field(page, 'Email').fill(me.email);
  await press(page, 'No password? Email me a link');
  await expectAccessible(page);
  await press(page, 'Send link');
  await expect(shownText(page, 'This server sends no email')).toBeVisible();

  const scanner = await world.open(null, latestLink(world));
  await expect(scanner.getByRole('button', { name: 'Sign in with this link' })).toBeVisible();
  expect(scanner.url()).not.toContain('token');

  await page.goto(latestLink(world));
  await press(page, 'Sign in with this link');
  await press(page, 'Set a password');
  await field(page, 'New password').fill('a newer password');
  await expectAccessible(page);
  await press(page, 'Save');
  await expect(shownText(page, 'Your password is set.')).toBeVisible();
  await me.post('/auth/login', { email: me.email, password: 'a newer password' }).expect(200);

  await press(scanner, 'Sign in with this link');
  await expect(shownText(scanner, 'This link was used')).toBeVisible();
  await expect(scanner.getByRole('button', { name: 'Send link' })).toBeVisible();
});

test('a link opened while signed in asks before it changes the account', async ({ world }) => {
  const [me, other] = [await world.organiser(), await world.organiser({ displayName: 'Sam' })];
  await me.post('/auth/magic', { email: other.email }).expect(200);
  const page = await world.open(me, latestLink(world));
  await expect(shownText(page, `You are signed in as ${me.email}.`)).toBeVisible();
  await press(page, 'Sign in');
  await press(page, 'Later');
  await press(page, 'Settings');
  await expect(shownText(page, other.email)).toBeVisible();
});

test('a first link asks who made a shared account, and each answer leads on', async ({ world }) => {
  const maker = await world.organiser();
  const second = await world.adult(maker);
  const page = await world.open(null);
  const useLinkOf = async ({ email }: { email: string }) => {
    await maker.post('/auth/magic', { email }).expect(200);
    await page.goto(latestLink(world));
  };

  await useLinkOf(second);
  await press(page, 'Sign in with this link');
  await page.route('**/account/maker', (route) => route.abort(), { times: 1 });
  await press(page, 'Yes, I made it');
  await expect(shownText(page, 'Needs a connection')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Yes, I made it');
  await press(page, 'Later');
  await expect(todayTab(page)).toBeVisible();

  await useLinkOf(maker);
  await press(page, 'Sign in');
  await press(page, 'No, it was not me');
  await press(page, 'Start afresh');
  await expect(shownText(page, `Signed in as ${maker.email}`)).toBeVisible();
});
