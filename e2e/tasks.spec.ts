import type { Page } from '@playwright/test';
import { at, expect, expectAccessible, newChild, newEvent, newTask, test } from './support';
import { field, press, shownText } from './support/controls';
import { timeGrid } from './support/timeline';

const openTasks = (page: Page) => page.getByRole('tab', { name: 'Tasks' }).click();

test('on the free plan a title makes a task, which can be given a time, ticked and unticked', async ({
  world,
}) => {
  const me = await world.organiser({ pro: false });
  const page = await world.open(me);
  await openTasks(page);
  await press(page, 'New task');
  await field(page, 'Title').fill('Buy stamps');
  await expect(page.getByRole('switch', { name: 'Errand' })).toBeChecked();
  await field(page, 'Takes about').fill('500');
  await press(page, 'Save');
  await expect(shownText(page, 'Enter a whole number from 5 to 480 minutes.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Takes about').fill('10');
  await press(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Next 7 days' })).toBeVisible();
  await page.getByRole('checkbox', { name: 'Done: Buy stamps' }).click();
  await expect(page.getByRole('heading', { name: 'All done' })).toBeVisible();
  await press(page, 'Undo');
  await press(page, /^Buy stamps/);
  await press(page, 'Pick a time');
  await field(page, 'Starts').fill('10:00');
  await press(page, 'Use this time');
  await expect(shownText(page, 'Today, 10:00 – 10:10')).toBeVisible();
  await expectAccessible(page);
  await expect
    .poll(async () => (await world.stored(me)).block?.map(({ start }) => start))
    .toEqual([at('10:00')]);

  await page.goBack();
  await page.getByRole('tab', { name: 'Today' }).click();
  const block = timeGrid(page).getByRole('button', { name: /^Buy stamps/ });
  await block.click();
  await press(page, 'Mark done');
  await expect(block).toBeHidden();
});

test('a task given to another adult can be declined, or scheduled in their own time', async ({ world }) => {
  const me = await world.organiser({ pro: true });
  const partner = await world.adult(me);
  const names = new Map((await world.stored(me)).member?.map(({ id, displayName }) => [id, displayName]));
  const [myName, theirName] = [names.get(me.memberId), names.get(partner.memberId)];
  await world.save(partner, [newEvent(partner.memberId, 'Shift', '08:00', '12:00')]);
  await world.save(me, [newTask(partner.memberId, 'Ring the bank', { givenBy: me.memberId })]);
  const mine = await world.open(me, '/suggest');
  await field(mine, 'What needs doing?').fill(`ask ${theirName} to book the MOT by Friday`);
  await press(mine, `Give to ${theirName}`);
  await openTasks(mine);
  await expect(mine.getByRole('heading', { name: 'Given to others' })).toBeVisible();

  const theirs = await world.open(partner);
  await openTasks(theirs);
  await press(theirs, new RegExp(`^Book the MOT.*From ${myName}`));
  await press(theirs, 'Decline');
  await expect(
    mine.getByRole('button', { name: new RegExp(`^Book the MOT.*${theirName} declined`) }),
  ).toBeVisible();

  await press(theirs, 'Suggest slots for Ring the bank');
  await press(theirs, /^Accept Today, 12:15/);
  await expect(mine.getByRole('button', { name: /^Ring the bank.*Today, 12:15/ })).toBeVisible();
  await expectAccessible(mine);
});

test('suggestions keep to a child’s day, to working hours, to days away and to a low-energy day', async ({
  world,
}) => {
  const me = await world.organiser({ pro: true });
  const child = newChild('Mia');
  await world.save(me, [
    child,
    newEvent(child.id, 'School', '08:00', '16:00'),
    newTask(child.id, 'Reading log'),
    newTask(me.memberId, 'Tax form', { energy: 'high' }),
  ]);
  const page = await world.open(me);
  await openTasks(page);
  await press(page, 'Working hours');
  await page.getByRole('switch', { name: 'Low energy today' }).click();
  await press(page, 'Change one date');
  await page.getByRole('switch', { name: 'Away' }).click();
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: /^Tomorrow\s*Away/ })).toBeVisible();
  await expectAccessible(page);
  await press(page, /^Thursday/);
  await page.getByLabel('Hours from').fill('10:30');
  await press(page, 'Close');
  await press(page, 'Keep editing');
  await expectAccessible(page);
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: /^Thursday\s*10:30 – 20:00/ })).toBeVisible();

  const best = page.getByRole('button', { name: /^Accept / }).first();
  await page.goBack();
  await press(page, 'Suggest slots for Tax form');
  await expect(best).toHaveAccessibleName(/^Accept Thursday, 10:30/);
  await page.goBack();
  await press(page, 'Suggest slots for Reading log');
  await expect(best).toHaveAccessibleName(/^Accept Today, 16:15/);
});

test('without Pro, a new task goes straight to picking its time', async ({ world }) => {
  const page = await world.open(await world.organiser({ pro: false }), '/edit-task');
  await field(page, 'Title').fill('Water the plants');
  await press(page, 'Add and pick a time');
  await press(page, 'Use this time');
  await expect(shownText(page, 'Today, 08:00 – 08:30')).toBeVisible();
});
