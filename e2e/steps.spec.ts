import type { Page } from '@playwright/test';
import { at, expect, expectAccessible, newTask, test } from './support';
import { field, press, shownText } from './support/controls';

async function chooseFor(page: Page, step: number, option: string) {
  await press(page, `Move or delete step ${step}`);
  await press(page, option);
}

test(
  'Check 10: four subtasks are accepted, two are done, and the parent shows 50%',
  { tag: '@acceptance' },
  async ({ world }) => {
    const me = await world.organiser({ pro: true });
    const task = newTask(me.memberId, 'Clean the oven', { estimateMin: 65 });
    await world.save(me, [task]);
    const page = await world.open(me, `/task/${task.id}`);
    await press(page, /^Break down/);
    await expect(field(page, 'Title of step 1')).toHaveValue(/^Put gloves/);
    await expectAccessible(page);

    await chooseFor(page, 2, 'Delete');
    await press(page, 'Undo');
    await chooseFor(page, 5, 'Delete');
    await chooseFor(page, 3, 'Move up');
    await field(page, 'Title of step 4').fill('Wipe it out');
    await field(page, 'Minutes for step 4').fill('4');
    await press(page, 'Schedule all');
    await expect(shownText(page, 'Enter a whole number from 5 to 480 minutes.')).toBeVisible();
    await field(page, 'Minutes for step 4').fill('20');
    await press(page, 'Schedule all');

    await expect.poll(async () => (await world.stored(me)).block?.length).toBe(4);
    const { task: tasks, block: blocks } = await world.stored(me);
    const inTimeOrder = [...blocks].sort((a, b) => a.start - b.start);
    const titles = inTimeOrder.map(({ taskId }) => tasks.find(({ id }) => id === taskId).title.split(' ')[0]);
    expect(titles).toEqual(['Put', 'Coat', 'Take', 'Wipe']);
    expect(inTimeOrder[3].end).toBeLessThanOrEqual(at('2027-03-05T00:00'));

    await page.getByRole('checkbox', { name: /Put gloves/ }).click();
    await page.getByRole('checkbox', { name: /Coat the cold oven/ }).click();
    await expect(shownText(page, /50%/)).toBeVisible();
  },
);

test('offline, steps are typed by hand, and one that cannot fit is named', async ({ world }) => {
  const me = await world.organiser({ pro: true });
  const task = newTask(me.memberId, 'Tune the piano', { deadline: '2027-03-03' });
  await world.save(me, [task]);
  const page = await world.open(me, `/task/${task.id}`);
  await expect(page.getByRole('button', { name: /^Break down/ })).toBeVisible();
  await page.context().setOffline(true);
  await press(page, /^Break down/);
  await expect(shownText(page, 'You can write your own.')).toBeVisible();
  await field(page, 'Title of step 1').fill('Low notes');
  await field(page, 'Minutes for step 1').fill('480');
  await press(page, 'Add a step');
  await page.keyboard.type('High notes');
  await field(page, 'Minutes for step 2').fill('480');
  await press(page, 'Schedule all');
  await expect(shownText(page, /High notes.* does not fit before the due date/)).toBeVisible();

  await press(page, 'Save');
  await page.context().setOffline(false);
  await expect.poll(async () => (await world.stored(me)).task.length).toBe(3);
  expect((await world.stored(me)).block ?? []).toEqual([]);
});
