import type { Page } from '@playwright/test';
import { expect, expectAccessible, newRow, newTask, test } from './support';
import { field, press, shownText } from './support/controls';

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const listed = (page: Page, title: string) => page.getByRole('checkbox', { name: `Done: ${title}` });

async function rename(page: Page, title: string, newTitle: string) {
  await openTab(page, 'Tasks');
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
  await press(page, 'Edit');
  await field(page, 'Title').fill(newTitle);
  await press(page, 'Save');
  await press(page, 'Back');
  await expect(listed(page, newTitle)).toBeVisible();
}

test(
  'Check 12: a task edited offline appears on a second device after reconnecting',
  { tag: '@acceptance' },
  async ({ world }) => {
    const me = await world.organiser();
    await world.save(me, [newTask(me.memberId, 'Call the dentist')]);
    const [phone, second] = await Promise.all([world.open(me), world.open(me)]);
    await openTab(second, 'Tasks');
    await openTab(phone, 'Tasks');

    await phone.context().setOffline(true);
    await rename(phone, 'Call the dentist', 'Book the dentist');
    await openTab(phone, 'Today');
    await press(phone, 'Needs a connection, 1 change waiting');
    await expect(shownText(phone, '1 change is saved on this device')).toBeVisible();
    await expect(listed(second, 'Call the dentist')).toBeVisible();

    await phone.context().setOffline(false);
    await expect(listed(second, 'Book the dentist')).toBeVisible();
    await expect(shownText(phone, 'Everything is saved')).toBeVisible();
  },
);

test('two tabs edit at once with the server out of reach, and neither loses an edit', async ({ world }) => {
  const me = await world.organiser();
  await world.save(me, [newTask(me.memberId, 'Bins'), newTask(me.memberId, 'Tax')]);
  const first = await world.open(me);
  await openTab(first, 'Tasks');
  const second = await first.context().newPage();
  await second.goto('/');
  await openTab(second, 'Tasks');
  await first.context().route(/\/(sync|auth)\b/, (route) => route.abort());

  await Promise.all([rename(first, 'Bins', 'Bins out'), rename(second, 'Tax', 'Tax return')]);
  await expect(listed(first, 'Tax return')).toBeVisible();
  await second.reload();
  await expect(listed(second, 'Bins out')).toBeVisible();

  // Both tabs now meet an old access token at the same moment.
  await first.context().unrouteAll();
  await world.skip(3_600_000);
  await expect
    .poll(async () => (await world.stored(me)).task?.map(({ title }) => title).sort())
    .toEqual(['Bins out', 'Tax return']);
  await world.save(me, [newTask(me.memberId, 'Post')]);
  for (const tab of [first, second]) await expect(listed(tab, 'Post')).toBeVisible();
});

test('an edit that the server refuses waits on Review with what was typed, and can be tried again', async ({
  world,
}) => {
  const me = await world.organiser();
  const sam = await world.adult(me);
  const task = newTask(me.memberId, 'Bins');
  await world.save(me, [task]);
  const page = await world.open(me);
  await openTab(page, 'Tasks');
  await page.route(/\/sync\b/, (route) => route.abort());
  await rename(page, 'Bins', 'Bins and recycling');
  await world.save(me, [newRow('task', { memberId: sam.memberId, givenBy: me.memberId }, task.id)]);
  await page.unrouteAll();

  await page.goto('/');
  await press(page, '1 change to review');
  await expect(shownText(page, 'Bins and recycling')).toBeVisible();
  await expect(shownText(page, 'Only Sam can change their tasks.')).toBeVisible();
  await expectAccessible(page);

  await world.save(me, [newRow('task', { memberId: me.memberId, givenBy: null }, task.id)]);
  await press(page, 'Try again');
  await expect(shownText(page, 'Everything is saved')).toBeVisible();
  expect((await world.stored(me)).task?.[0]?.title).toBe('Bins and recycling');
});
