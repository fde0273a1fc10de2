import type { Page } from '@playwright/test';
import { MEMBER_COLOURS } from '@family-calendar/shared/model';
import { signUpUser } from '../server/src/test';
import { expect, expectAccessible, newChild, test } from './support';
import { field, press, shownText } from './support/controls';

const MEMBERS = '/settings/members';
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

test('an invite is shown, shared and revoked, and a used one leaves the list', async ({ world }) => {
  const alex = await world.organiser();
  const page = await world.open(alex, MEMBERS, { permissions: ['clipboard-read', 'clipboard-write'] });
  const guest = await signUpUser(world.server);
  const join = (code: string) => guest.post('/households/join', { code, displayName: 'Sam' });

  await press(page, 'Invite an adult');
  const revoked = await page.getByTestId('invite-code').innerText();
  await press(page, 'Share');
  await expect(shownText(page, 'Invite copied.')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(revoked);
  await expectAccessible(page);
  await press(page, 'Revoke');
  await expect(page.getByTestId('invite')).toHaveCount(0);
  expect((await join(revoked)).status).toBe(410);

  await press(page, 'Invite an adult');
  await join(await page.getByTestId('invite-code').innerText());
  await expect(button(page, 'Sam, Adult')).toBeVisible();
  await expect(page.getByTestId('invite')).toHaveCount(0);
});

test('a child is added in a free colour, edited, removed and brought back', async ({ world }) => {
  const alex = await world.organiser();
  const page = await world.open(alex, MEMBERS);
  await press(page, 'Add a child');
  await press(page, 'Save');
  await expect(shownText(page, 'Add a name.')).toBeVisible();
  await expect(radio(page, 'Orange')).toBeChecked();
  await radio(page, 'Blue, taken by Alex').click();
  await expect(shownText(page, 'This colour is taken by Alex.')).toBeVisible();
  await radio(page, 'Teal').click();
  await field(page, 'Name').fill(' Maya ');
  await press(page, 'Save');

  await press(page, 'Maya, Child');
  await expect(button(page, 'Energy profile')).toBeVisible();
  await expect(button(page, 'Working hours')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Label').fill('Year 4');
  await press(page, 'Save');
  await expect
    .poll(async () => (await world.stored(alex)).member)
    .toContainEqual(
      expect.objectContaining({
        displayName: 'Maya',
        label: 'Year 4',
        colour: MEMBER_COLOURS[5].hex,
        userId: null,
      }),
    );

  await press(page, 'Maya, Year 4, Child');
  await press(page, 'Remove from household');
  await press(page, 'Remove');
  await expect(button(page, 'Add a child')).toBeVisible();
  await expect(button(page, /^Maya/)).toHaveCount(0);
  await press(page, 'Undo');
  await expect(button(page, 'Maya, Year 4, Child')).toBeVisible();
});

test('a child becomes an adult only through an invite for that profile', async ({ world }) => {
  const alex = await world.organiser();
  await world.save(alex, [newChild('Maya')]);
  const page = await world.open(alex, MEMBERS);
  await press(page, 'Maya, Child');
  await page.getByRole('switch', { name: 'Child' }).click();
  await expect(shownText(page, 'Maya becomes an adult by accepting an invite made for them.')).toBeVisible();
  await press(page, 'Invite to take over this profile');
  const code = await page.getByTestId('invite-code').filter({ visible: true }).innerText();
  await (await signUpUser(world.server)).post('/households/join', { code, displayName: 'Maya' });

  await expect(radio(page, 'Adult')).toBeChecked();
  await page.getByRole('switch', { name: 'Child' }).click();
  await expect(shownText(page, 'Maya has a login, so cannot be marked as a child.')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Child' })).not.toBeChecked();
  await press(page, 'Remove from household');
  await expect(shownText(page, 'Their duties become gaps')).toBeVisible();
  await press(page, 'Remove');
  await expect.poll(async () => (await world.stored(alex)).member?.length).toBe(1);
});

test('the only organiser hands over, hears that Pro ends, loses the controls and can then leave', async ({
  world,
}) => {
  const alex = await world.organiser({ pro: true });
  const sam = await world.adult(alex);
  const page = await world.open(alex, MEMBERS);
  await expect(shownText(page, 'To leave, hand the role over first.')).toBeVisible();
  await expect(button(page, 'Leave household')).toHaveCount(0);
  await press(page, 'Hand over the organiser’s role');
  await expect(shownText(page, 'the household goes back to Free')).toBeVisible();
  await press(page, 'Hand over');
  await expect
    .poll(async () => (await world.stored(sam)).member?.map((one) => `${one.displayName} ${one.role}`).sort())
    .toEqual(['Alex adult', 'Sam organiser']);

  await expect(button(page, 'Invite an adult')).toHaveCount(0);
  await expect(button(page, 'Add a child')).toBeVisible();
  await press(page, 'Sam, Organiser');
  await expect(shownText(page, 'An organiser can change an adult’s name')).toBeVisible();
  await expect(button(page, /Save|Remove/)).toHaveCount(0);
  await expectAccessible(page);
  await press(page, 'Close');
  await press(page, 'Leave household');
  await press(page, 'Leave');
  await expect(shownText(page, 'You are no longer in Test household.')).toBeVisible();
});

test('an organiser who has promoted another can step down, after a question', async ({ world }) => {
  const alex = await world.organiser();
  await world.adult(alex);
  const page = await world.open(alex, MEMBERS);
  await press(page, 'Sam, Adult');
  await radio(page, 'Organiser').click();
  await press(page, 'Save');
  await press(page, 'Alex, You, Organiser');
  await radio(page, 'Adult').click();
  await press(page, 'Save');
  await expect(shownText(page, 'Stop being an organiser?')).toBeVisible();
  await expect(shownText(page, 'goes back to Free')).toHaveCount(0);
  await press(page, 'Change role');
  await expect(button(page, 'Alex, You, Adult')).toBeVisible();
  await expect(button(page, 'Sam, Organiser')).toBeVisible();
});
