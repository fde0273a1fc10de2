import type { Page } from '@playwright/test';
import { signUpUser } from '../server/src/test';
import { at, expect, expectAccessible, newChild, newEvent, newTask, test, type World } from './support';
import { field, press, shownText } from './support/controls';
import { block } from './support/timeline';

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const gap = (page: Page, name: RegExp) => page.getByTestId('decisions').getByRole('button', { name });
const inSheet = (page: Page, name: RegExp) => page.getByRole('dialog').getByRole('button', { name }).click();

async function familyWithClub(world: World) {
  const me = await world.organiser({ pro: true });
  const sam = await world.adult(me);
  const kit = newChild('Kit');
  const club = newEvent(kit.id, 'Swimming', '10:00', '11:00', { location: 'Pool', repeat: 'FREQ=WEEKLY' });
  await world.save(me, [kit, club]);
  return { me, sam, kit };
}

test('an invited adult accepts a weekly duty, which reaches their Up Next and their slots', async ({
  world,
}) => {
  const me = await world.organiser({ pro: true });
  const mine = await world.open(me, '/settings/members');
  await press(mine, 'Invite an adult');
  const code = await mine.getByTestId('invite-code').innerText();

  const sam = await signUpUser(world.server, 'sam@example.com');
  const theirs = await world.open(sam);
  await theirs.getByRole('radio', { name: 'Join with a code' }).click();
  await field(theirs, 'Invite code').fill(code);
  await press(theirs, 'Continue');
  await press(theirs, 'Join Test household');
  await expect(shownText(theirs, 'Nothing coming up')).toBeVisible();
  await openTab(theirs, 'Tasks');

  await press(mine, 'Add a child');
  await field(mine, 'Name').fill('Kit');
  await press(mine, 'Save');
  await expect(mine.getByRole('button', { name: 'Kit, Child' })).toBeVisible();
  await mine.goto('/event');
  await field(mine, 'Title').fill('Swimming');
  await field(mine, 'Location').fill('Pool');
  await mine.getByLabel('Start time').fill('10:00');
  await press(mine, /^Repeat/);
  await mine.getByRole('radio', { name: 'Weekly' }).click();
  const people = mine.getByRole('group', { name: 'Who is going' });
  await people.getByRole('checkbox', { checked: true }).click();
  await people.getByRole('checkbox', { name: 'Kit' }).click();
  await press(mine, 'Save');

  await openTab(mine, 'Family');
  await expect(shownText(mine, '2 things to decide today')).toBeVisible();
  await gap(mine, /^Take Kit to Swimming/).click();
  await expectAccessible(mine);
  await inSheet(mine, /^Ask Sam/);
  await expect(gap(mine, /Asked Sam, not seen yet/)).toBeVisible();
  await gap(mine, /^Collect Kit from Swimming/).click();
  await inSheet(mine, /^I’ll do it/);

  await openTab(theirs, 'Today');
  await expect(shownText(theirs, /asks you to take Kit to Swimming/)).toBeVisible();
  await expect(gap(mine, /Asked Sam, seen/)).toBeVisible();
  await press(theirs, 'Answer');
  await press(theirs, 'Accept');
  await expect(shownText(mine, 'Today is covered')).toBeVisible();
  await expect(theirs.getByTestId('up-next')).toContainText('Take Kit to Swimming');
  await expect(theirs.getByTestId('up-next')).toContainText('09:40');

  // Without the duty, the best time for this would be 09:00.
  const samId = (await world.stored(me)).member?.find(({ displayName }) => displayName === 'Sam')?.id ?? '';
  const report = { estimateMin: 60, energy: 'high', deadline: '2027-03-03', givenBy: me.memberId } as const;
  await world.save(me, [newTask(samId, 'Write the report', report)]);
  await press(theirs, 'Suggest slots');
  const cards = theirs.getByRole('button', { name: /^Accept Today/ });
  await cards.first().waitFor();
  for (const card of await cards.all()) {
    const [, from = '', to = ''] =
      /(\S+) – (\S+)\./.exec((await card.getAttribute('aria-label')) ?? '') ?? [];
    expect(at(to) <= at('09:25') || at(from) >= at('10:30'), `${from} to ${to}`).toBe(true);
  }
});

test('two adults who claim one duty offline end with one holder, and the other is told', async ({
  world,
}) => {
  const { me, sam } = await familyWithClub(world);
  const [first, second] = await Promise.all([world.open(sam), world.open(me)]);
  for (const page of [first, second]) {
    await openTab(page, 'Family');
    await gap(page, /^Take Kit/).click();
    await page.context().setOffline(true);
    await inSheet(page, /^I’ll do it/);
    await expect(gap(page, /^Take Kit/)).toHaveCount(0);
  }

  const holders = async () => (await world.stored(me)).duty?.map(({ memberId }) => memberId);
  await first.context().setOffline(false);
  await expect.poll(holders).toEqual([sam.memberId]);
  await second.context().setOffline(false);
  await openTab(second, 'Today');
  await expect(shownText(second, 'Sam is already doing this.')).toBeVisible();
  await expect(second.getByTestId('up-next')).not.toContainText('Take Kit');
  expect(await holders()).toEqual([sam.memberId]);
});

test('duties are set in the editor, declined, given to a helper, undone and paused', async ({ world }) => {
  const { me, sam, kit } = await familyWithClub(world);
  await world.save(sam, [newEvent(sam.memberId, 'Therapy', '09:30', '10:30', { private: true })]);
  const page = await world.open(me);
  const { event = [] } = await world.stored(me);
  const clubId = event.find(({ memberId }) => memberId === kit.id)?.id ?? '';
  await page.goto(`/event?eventId=${clubId}&occurrenceKey=2027-03-02`);
  await press(page, /^Take/);
  await inSheet(page, /^Ask Sam anyway Busy then$/);
  await press(page, /^Collect/);
  await inSheet(page, /^I’ll do it/);
  await press(page, 'Save');
  await press(page, 'All of them');
  await press(page, 'Save anyway');

  const theirs = await world.open(sam);
  await press(theirs, 'Answer');
  await expect(shownText(theirs, 'Busy with Therapy')).toBeVisible();
  await press(theirs, 'Decline');
  await expect(shownText(page, 'Sam can’t take Kit to Swimming')).toBeVisible();
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await press(page, 'Decide');
  await press(page, 'Pass on as a message');
  await expect(shownText(page, 'Message copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'Could you take Kit to Swimming each time, from Tuesday 2 March at 10:00? It is at Pool.',
  );
  await press(page, 'Decide');
  await inSheet(page, /^A helper/);
  await press(page, 'Done');
  await expect(shownText(page, 'Add their name.')).toBeVisible();
  await field(page, 'Helper’s name').fill('Gran');
  await press(page, 'Done');
  await expect(shownText(page, 'Sam can’t take')).toHaveCount(0);
  await expect.poll(async () => (await world.stored(me)).duty?.some((row) => row.helperName)).toBe(true);
  await press(page, 'Undo');
  await expect.poll(async () => (await world.stored(me)).duty?.some((row) => row.helperName)).toBe(false);

  await block(page, /^Collect Kit/).click();
  await expect(page.getByRole('button', { name: 'Collect Every time You' })).toBeVisible();
  await press(page, 'Pause for a holiday');
  await expectAccessible(page);
  await expect
    .poll(async () => (await world.stored(me)).event?.find(({ id }) => id === clubId)?.dutyPauses)
    .toEqual([{ from: '2027-03-09', to: '2027-03-15' }]);
});
