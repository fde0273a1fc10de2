import type { Page } from '@playwright/test';
import { checklistItemIdOf } from '@family-calendar/shared/model';
import { MINUTE } from '@family-calendar/shared/time';
import { at, expect, expectAccessible, newEvent, newRow, test, type World } from './support';
import { field, press, shownText } from './support/controls';

const card = (page: Page) => page.getByTestId('up-next');
const nudge = (page: Page) => page.getByTestId('nudge');
const armedKinds = (page: Page) =>
  page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.endsWith('armedNudges'));
    return key && (JSON.parse(localStorage[key]) as string[]).map((id) => id.split('|')[0]);
  });
/** Waits for the plan, so that "no nudge" is not merely "no nudge yet". */
const expectArmed = (page: Page, kinds: string[]) => expect.poll(() => armedKinds(page)).toEqual(kinds);

/** Get ready at 08:25, leave at 08:40, swim at 09:00. */
async function swimAtNine(world: World) {
  const me = await world.organiser({ pro: true });
  const swim = newEvent(me.memberId, 'Swim', '09:00', '10:00', { location: 'Pool', travelMin: 20 });
  const towel = { eventId: swim.id, text: 'Towel', order: 0 };
  await world.save(me, [swim, newRow('checklistItem', towel, checklistItemIdOf(swim.id, 0))]);
  const page = await world.open(me);
  await expectArmed(page, ['getReady', 'leave', 'late']);
  return { me, page, swim };
}

test('Check 02: Up Next counts down each second', { tag: '@acceptance' }, async ({ world }) => {
  const page = await world.open(await world.organiser(), '/event');
  await field(page, 'Title').fill('Call the school');
  await page.getByLabel('Start time').fill('07:10');
  await press(page, 'Save');
  await expect(card(page)).toContainText('Call the school');
  await page.clock.pauseAt(at('07:02'));
  for (const left of ['7m 59s', '7m 58s', '7m 57s']) {
    await page.clock.runFor(1000);
    await expect(page.getByTestId('countdown')).toHaveText(left);
  }
});

test("Check 03: after I'm Here there is no late alert", { tag: '@acceptance' }, async ({ world }) => {
  const me = await world.organiser();
  await world.save(me, [newEvent(me.memberId, 'Stand-up', '07:20', '08:00')]);
  const page = await world.open(me);
  await expectArmed(page, ['getReady', 'late']);
  await press(page, /^Up next: Stand-up/);
  await press(page, "I'm Here");
  await expect(shownText(page, 'Arrived at 07:00')).toBeVisible();
  await expect
    .poll(async () => (await world.stored(me)).arrival?.[0]?.arrivedAt)
    .toBeGreaterThan(at('07:00'));
  await expectArmed(page, []);
  await world.skipTo('07:25');
  await press(page, 'Back');
  await expect(card(page)).toContainText('Now');
  await expect(nudge(page)).toHaveCount(0);
});

test('Check 04: one late alert, and On my way is recorded', { tag: '@acceptance' }, async ({ world }) => {
  const me = await world.organiser();
  await world.save(me, [newEvent(me.memberId, 'Stand-up', '07:20', '08:00')]);
  const page = await world.open(me);
  await expectArmed(page, ['getReady', 'late']);
  await world.skipTo('07:24');
  await expectArmed(page, ['late']);
  await expect(nudge(page)).toHaveCount(0);
  await world.skipTo('07:25');
  await expect(nudge(page)).toContainText('Stand-up began at 07:20.');
  await expect(nudge(page).getByRole('button', { name: 'Skip' })).toBeVisible();
  await press(page, 'On my way');
  await expect
    .poll(async () => (await world.stored(me)).arrival?.[0]?.lateAckAt)
    .toBeGreaterThanOrEqual(at('07:25'));
  await world.skip(5 * MINUTE);
  await page.reload();
  await expect(card(page)).toContainText('On your way');
  await expect(nudge(page)).toHaveCount(0);
});

test('leave-by has three stages, and the leave nudge comes exactly once', async ({ world }) => {
  const { page } = await swimAtNine(world);
  await expect(card(page)).toContainText('Get ready at 08:25');
  await world.skipTo('08:28');
  await expect(card(page)).toContainText('Leave in 12 min');
  await expect(nudge(page)).toContainText('Time to get ready');
  await world.skipTo('08:40');
  await expect(card(page)).toContainText('Time to leave');
  await expect(page.getByTestId('countdown')).toHaveText(/^(20m 00s|19m)/);
  await expect(nudge(page)).toContainText(/Time to leave.*Still to pack: Towel/s);
  await expectAccessible(page);

  await press(page, 'Dismiss nudge');
  await expectArmed(page, ['late']);
  await world.skip(MINUTE);
  await page.reload();
  await expect(card(page)).toContainText('Time to leave');
  await page.clock.runFor(1000);
  await expectArmed(page, ['late']);
  await expect(nudge(page)).toHaveCount(0);
});

test('5 more minutes brings it back, and a move from another device takes it away', async ({ world }) => {
  const { me, page, swim } = await swimAtNine(world);
  await world.skipTo('08:40');
  await press(page, '5 more minutes');
  await expect(card(page)).toContainText(/Leave in [56] min/);
  await expectArmed(page, ['leave', 'late']);
  await expect(nudge(page)).toHaveCount(0);
  await world.skipTo('08:46');
  await expect(nudge(page)).toContainText('Time to leave');

  // At its new time both the leave nudge and the late alert are already past.
  await world.save(
    me,
    [newEvent(me.memberId, 'Swim', '08:35', '10:00')].map((edit) => ({ ...edit, id: swim.id })),
  );
  await expectArmed(page, []);
  await expect(nudge(page)).toHaveCount(0);
});

test('nudges can be turned off, and the listening link is checked and kept', async ({ world }) => {
  const { me, page } = await swimAtNine(world);
  await press(page, 'Settings');
  await press(page, /Notifications/);
  await page.getByRole('switch', { name: 'Get ready' }).click();
  await field(page, 'Listening link').fill('my podcast');
  await press(page, 'Save');
  await expect(shownText(page, 'Enter a link that starts with https://')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Listening link').fill(' https://example.org/show ');
  await press(page, 'Save');
  await expectArmed(page, ['leave', 'late']);
  await expect
    .poll(async () => (await world.stored(me)).profile)
    .toMatchObject([{ nudgeGetReady: false, listeningUrl: 'https://example.org/show' }]);
});

test('a tab in the background uses the browser’s own notification', async ({ world }) => {
  const { page } = await swimAtNine(world);
  await page.addInitScript(`
    window.shown = [];
    document.hasFocus = () => false;
    window.Notification = class {
      static permission = 'granted';
      constructor(title) { window.shown.push(title); }
      close() {}
    };`);
  await page.reload();
  await expect(card(page)).toContainText('Swim');
  await page.clock.runFor(1000);
  await world.skipTo('08:40');
  await expect.poll(() => page.evaluate('window.shown')).toEqual(['Time to leave']);
});
